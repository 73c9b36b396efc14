import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { addToCalendar } from '../../services/calendar';
import { useToday } from '../../services/clock';
import type { SaveOutcome } from '../../services/files';
import { useCheck, useProfile, useProgress } from '../../services/person';
import { withStatus } from '../../services/withStatus';
import { eventOf } from '../../shared/calendar';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/navigation';
import type { CheckStatus } from '../../shared/screening';
import { Button, Checkbox, Notice, Screen, Stack, Text } from '../../shared/ui';
import { EventPreview } from './EventPreview';

function Calendar({
  route,
  navigation,
  status,
}: ScreenProps<'Calendar'> & { status: CheckStatus }) {
  const words = useWords();
  const { t } = words;
  const { checkId, event: kind } = route.params;
  const check = useCheck(checkId);
  const { booking } = useProgress(checkId);
  const subject = { kind, check, status, booking, profile: useProfile(), today: useToday() };
  const [choices, setChoices] = useState({ named: false, withPlace: true });
  const [outcome, setOutcome] = useState<SaveOutcome | 'saving'>();
  const event = eventOf(subject, choices, words);

  if (!event) {
    return (
      <Screen title={t('calendar.title')}>
        <Text>{t('calendar.noDate')}</Text>
      </Screen>
    );
  }

  const choose = (change: Partial<typeof choices>) => {
    setChoices({ ...choices, ...change });
    setOutcome(undefined);
  };
  const add = async () => {
    if (outcome === 'saving') return;
    setOutcome('saving');
    setOutcome(await addToCalendar(event, t('calendar.fileName', { day: event.day })));
  };

  const footer =
    outcome === 'saved' ? (
      <Stack>
        <Notice announced icon={CircleCheck} text={t('calendar.saved')}>
          <Button kind="link" tight label={t('calendar.again')} onPress={add} />
        </Notice>
        <Button kind="primary" label={t('common.done')} onPress={() => navigation.goBack()} />
      </Stack>
    ) : (
      <Stack>
        {outcome === 'failed' && (
          <Notice announced tone="error" icon={CircleAlert} text={t('calendar.failed')} />
        )}
        <Button kind="primary" icon={CalendarPlus} label={t('calendar.add')} onPress={add} />
      </Stack>
    );
  return (
    <Screen title={t('calendar.title')} footer={footer}>
      <Text>{t('calendar.lead')}</Text>
      <EventPreview event={event} />
      <Checkbox
        label={t('calendar.nameIt')}
        hint={t('calendar.nameItHint')}
        checked={choices.named}
        onChange={(named) => choose({ named })}
      />
      {kind === 'booking' && (booking?.place ?? booking?.phone) ? (
        <Checkbox
          label={t('calendar.withPlace')}
          hint={t('calendar.withPlaceHint')}
          checked={choices.withPlace}
          onChange={(withPlace) => choose({ withPlace })}
        />
      ) : null}
      <Text preset="small" tone="muted">
        {t('calendar.how')}
      </Text>
    </Screen>
  );
}

export const CalendarScreen = withStatus<ScreenProps<'Calendar'>>(Calendar);
