import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { addToCalendar, calendarMethod } from '../../services/device/calendar';
import { now } from '../../services/device/clock';
import type { SaveOutcome } from '../../services/device/files';
import { useGuidance, usePerson, usePlan } from '../../services/plan';
import { eventOf } from '../../shared/calendar';
import type { EventSubject } from '../../shared/calendar/event';
import { useWords } from '../../shared/i18n';
import { Button, Checkbox, Notice, Screen, Stack, Text } from '../../shared/ui';
import type { ScreenProps, StackParams } from '../../shared/ui/navigation';
import { EventPreview } from './EventPreview';

/** Undefined once its check has left the plan. */
function useSubject(params: StackParams['Calendar']): EventSubject | undefined {
  const { checks, person } = usePlan((plan) => plan);
  const guidance = useGuidance();
  if (params.event === 'booking') {
    const booking = person.appointments.find(({ id }) => id === params.appointmentId);
    const names = booking?.checks.map(
      ({ checkId }) => guidance.checks.find(({ id }) => id === checkId)?.name,
    );
    return { kind: 'booking', booking, name: [...new Set(names)].filter(Boolean).join(', ') };
  }
  const view = checks.find(({ check }) => check.id === params.checkId);
  return (
    view && {
      kind: params.event,
      status: view.status,
      profile: person.profile,
      name: view.check.name,
    }
  );
}

export function CalendarScreen({ route, navigation }: ScreenProps<'Calendar'>) {
  const words = useWords();
  const { t } = words;
  const subject = useSubject(route.params);
  const booking = subject?.kind === 'booking' ? subject.booking : undefined;
  const [choices, setChoices] = useState({
    named: false,
    withPlace: true,
    person: null as string | null,
  });
  const name = usePerson((person) => person.name);
  const [outcome, setOutcome] = useState<SaveOutcome>();
  const [asOf, setAsOf] = useState(now);
  const eventAt = (instant: string) =>
    subject && eventOf({ ...subject, now: instant }, choices, words);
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
      {name !== null && (
        <Checkbox
          label={t('people.inTitle', { name })}
          checked={choices.person !== null}
          onChange={(on) => choose({ person: on ? name : null })}
        />
      )}
      {(booking?.place ?? booking?.phone) ? (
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
