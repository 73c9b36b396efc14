import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useToday } from '../../../services/device/clock';
import { useProfile, useQuestionsOf, type CheckView } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { Button, Stack, Text, Wrap } from '../../../shared/ui';
import { caveatOf, headlineOf, notesOf } from '../../../shared/wording/explain';
import { StatusChips } from '../StatusChip';

/** The status, why, and the one thing to do when that is not a call or a booking. */
export function StatusBlock({ view }: { view: CheckView }) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { status, check, appointment, deciding, lastTest: undated } = view;
  const { checkId, state, nextDue } = status;
  const notes = notesOf(status, check, useProfile(), words);
  const lastTest = useQuestionsOf(checkId).find(({ about }) => about === 'lastTest');
  const today = useToday();
  const headline =
    undated && state === 'due_now' && !status.record
      ? t(`why.lastTest.${undated}`)
      : headlineOf(status, today, words, Boolean(deciding));
  const caveat = caveatOf(status, words);
  const date = nextDue ?? status.startsAtAge ?? status.recommendedAtAge;
  const ahead = date !== null && state !== 'due_now' && !appointment;

  return (
    <Stack>
      <Wrap gap="xs" style={{ columnGap: 8 }}>
        <StatusChips view={view} />
        {lastTest ? (
          <Button
            tight
            kind="link"
            label={t('details.lastTest.title')}
            onPress={() => navigate('Details', { key: lastTest.key })}
          />
        ) : (
          <Text preset={nextDue ? 'smallStrong' : 'small'}>{headline}</Text>
        )}
      </Wrap>
      {caveat && <Text preset="smallStrong">{caveat}</Text>}
      {notes.length > 0 && (
        <Text preset="small" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
      {deciding && (
        <Button
          kind="primary"
          label={t('details.answerOne')}
          onPress={() => navigate('Details', { key: deciding })}
        />
      )}
      {ahead && (
        <Button
          kind={status.nothingToBook ? 'primary' : 'link'}
          tight={!status.nothingToBook}
          icon={CalendarPlus}
          label={t('checks.addToCalendar')}
          onPress={() => navigate('Calendar', { checkId, event: nextDue ? 'due' : 'start' })}
        />
      )}
    </Stack>
  );
}
