import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useToday } from '../../../services/clock';
import { useCheck, useProgress } from '../../../services/person';
import { useWords } from '../../../shared/i18n';
import type { CheckStatus } from '../../../shared/screening';
import { Button, Stack, Text, Wrap } from '../../../shared/ui';
import { headlineOf, notesOf } from '../../../shared/wording/explain';
import { StatusChips } from '../StatusChip';
import { useDecidingQuestion, useQuestionsOf } from '../../../services/questions';

/** The status, why, and the one thing to do when that is not a call or a booking. */
export function StatusBlock({ status }: { status: CheckStatus }) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { checkId, state, nextDue } = status;
  const { booking, lastTest: undated } = useProgress(checkId);
  const notes = notesOf(status, useCheck(checkId), words);
  const lastTest = useQuestionsOf(checkId).find(({ about }) => about === 'lastTest');
  const deciding = useDecidingQuestion(status);
  const today = useToday();
  const headline =
    undated && state === 'due_now' && !status.record
      ? t(`why.lastTest.${undated}`)
      : headlineOf(status, today, words, Boolean(deciding));
  const ahead = (state === 'later' || state === 'due_soon') && !booking;

  return (
    <Stack>
      <Wrap gap="xs" style={{ columnGap: 8 }}>
        <StatusChips status={status} booked={booking !== null} />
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
      {notes.length > 0 && (
        <Text preset="small" tone="muted">
          {notes.join(' ')}
        </Text>
      )}
      {deciding && (
        <Button
          kind="primary"
          label={t('details.answerOne')}
          onPress={() => navigate('Details', { key: deciding.key })}
        />
      )}
      {ahead && (
        <Button
          kind={status.waiting ? 'primary' : 'link'}
          tight={!status.waiting}
          icon={CalendarPlus}
          label={t('checks.addToCalendar')}
          onPress={() => navigate('Calendar', { checkId, event: nextDue ? 'due' : 'start' })}
        />
      )}
    </Stack>
  );
}
