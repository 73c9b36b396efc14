import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useToday } from '../../services/clock';
import { save } from '../../services/storage';
import { checks } from '../../shared/content/guidelines';
import { addMonths, dayProblem, type Day } from '../../shared/dates';
import { useWords, type Words } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { setProgress } from '../../shared/stored/changes';
import { Button, Card, DateInput, Field, Heading, Screen, Text, Wrap } from '../../shared/ui';
import type { CheckId } from '../../shared/vocabulary';
import { useProgress } from './useRoutes';

const FURTHEST_MONTHS = 36;

export const bookingLine = (bookedOn: Day, today: Day, { t, date }: Words): string =>
  t(bookedOn < today ? 'booking.didItHappen' : 'booking.reminder', { date: date(bookedOn) });

export function BookingCard({ checkId, bookedOn }: { checkId: CheckId; bookedOn: Day }) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const today = useToday();
  const passed = bookedOn < today;
  return (
    <Card kind="main">
      <Heading level={3}>{bookingLine(bookedOn, today, words)}</Heading>
      {passed ? (
        <Button
          kind="primary"
          label={t('booking.happened')}
          onPress={() => navigate('Record', { checkId, doneOn: bookedOn })}
        />
      ) : (
        <Text preset="small">{t('booking.noAlert')}</Text>
      )}
      <Wrap>
        <Button grow label={t('booking.change')} onPress={() => navigate('Booking', { checkId })} />
        <Button
          grow
          label={t(passed ? 'booking.missed' : 'booking.remove')}
          onPress={() => save(setProgress(checkId, { bookedOn: null }))}
        />
      </Wrap>
    </Card>
  );
}

export function BookingScreen({ route, navigation }: ScreenProps<'Booking'>) {
  const { t, say, date } = useWords();
  const { checkId } = route.params;
  const today = useToday();
  const { bookedOn } = useProgress(checkId);
  const [day, setDay] = useState(bookedOn && bookedOn >= today ? bookedOn : '');
  const [submitted, setSubmitted] = useState(false);
  const limits = { min: today, max: addMonths(today, FURTHEST_MONTHS) };
  const problem = dayProblem(day, limits);

  async function submit() {
    setSubmitted(true);
    const saved = !problem && (await save(setProgress(checkId, { bookedOn: day })));
    if (saved && navigation.isFocused()) navigation.goBack();
  }

  const label = t('booking.date');
  return (
    <Screen
      title={t('booking.title')}
      footer={<Button kind="primary" label={t('common.save')} onPress={submit} />}
    >
      <Text tone="muted">{say(checks[checkId].name)}</Text>
      <Field
        label={label}
        hint={t('booking.hint')}
        error={submitted && problem ? t(`booking.${problem}`, { max: date(limits.max) }) : ''}
      >
        <DateInput label={label} value={day} limits={limits} today={today} onChange={setDay} />
      </Field>
    </Screen>
  );
}
