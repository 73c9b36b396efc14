import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { addToCalendar, calendarMethod } from '../../services/device/calendar';
import { now } from '../../services/device/clock';
import type { SaveOutcome } from '../../services/device/files';
import { useProfile, type CheckView } from '../../services/plan';
import { withCheck } from '../../services/ui/withCheck';
import { eventOf } from '../../shared/calendar';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/ui/navigation';
import { Button, Checkbox, Notice, Screen, Stack, Text } from '../../shared/ui';
import { EventPreview } from './EventPreview';

function Calendar({ route, navigation, view }: ScreenProps<'Calendar'> & { view: CheckView }) {
  const words = useWords();
  const { t } = words;
  const { event: kind } = route.params;
  const { check, status, appointment: booking } = view;
  const subject = { kind, check, status, booking, profile: useProfile() };
  const [choices, setChoices] = useState({ named: false, withPlace: true });
  const [outcome, setOutcome] = useState<SaveOutcome>();
  const [asOf, setAsOf] = useState(now);
  const eventAt = (instant: string) => eventOf({ ...subject, now: instant }, choices, words);
  const event = eventAt(asOf);
  const way = calendarMethod();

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
    // The alert that was shown may have passed while the screen stayed open.
    const instant = now();
    const current = eventAt(instant);
    setAsOf(instant);
    if (!current) return;
    setOutcome(await addToCalendar(current, t('calendar.fileName', { day: current.day })));
  };

  const footer =
    outcome === 'saved' ? (
      <Stack>
        <Notice announced icon={CircleCheck} text={t(`calendar.saved.${way}`)}>
          <Button kind="link" tight label={t(`calendar.again.${way}`)} onPress={add} />
        </Notice>
        <Button kind="primary" label={t('common.done')} onPress={() => navigation.goBack()} />
      </Stack>
    ) : (
      <Stack>
        {outcome === 'failed' && (
          <Notice announced tone="error" icon={CircleAlert} text={t(`calendar.failed.${way}`)} />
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
        {`${t(`calendar.how.${way}`)} ${t('calendar.ifChanged')}`}
      </Text>
    </Screen>
  );
}

export const CalendarScreen = withCheck<ScreenProps<'Calendar'>>(Calendar);
