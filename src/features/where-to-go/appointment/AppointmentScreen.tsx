import { useIsFocused, useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useEffect } from 'react';
import { now, useToday } from '../../../services/device/clock';
import { savePerson, useGuidance, usePerson } from '../../../services/plan';
import { alertFor } from '../../../shared/calendar';
import { useWords } from '../../../shared/i18n';
import { putAppointment, removeAppointment, type Appointment } from '../../../shared/stored';
import { Button, Card, Heading, Screen, space, Text, Wrap } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/navigation';
import { bookingInWords, phoneOf } from '../../../shared/wording/answers';
import { checkNames } from '../../../shared/wording/steps';
import { OtherSteps } from '../step/StepsScreen';
import { keyOf } from '../step/useStep';
import { AfterVisit } from './AfterVisit';
import { BookingPhone } from './BookingPhone';

export function AppointmentScreen({ route, navigation }: ScreenProps<'Appointment'>) {
  const appointment = usePerson(({ appointments }) =>
    appointments.find(({ id }) => id === route.params.id),
  );
  const focused = useIsFocused();
  // Its last check has been settled, here or in a form over this screen.
  useEffect(() => {
    if (!appointment && focused) navigation.goBack();
  }, [appointment, focused, navigation]);
  return appointment && <AppointmentPage appointment={appointment} />;
}

/** When and where it is, and from its day on, how it went for each check. */
export function AppointmentPage({ appointment }: { appointment: Appointment }) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const today = useToday();
  const { checks } = useGuidance();
  const { id, day, place } = appointment;
  const phone = phoneOf(appointment);
  const remove = () =>
    savePerson(removeAppointment(id), {
      say: t('booking.removed'),
      undo: putAppointment(appointment),
    });

  return (
    <Screen
      title={t(day < today ? 'visit.title' : 'booking.yours')}
      about={checkNames(appointment.checks, checks)}
    >
      <Card kind={day > today ? 'main' : undefined}>
        <Heading level={2} preset="strong">
          {bookingInWords(appointment, words)}
        </Heading>
        {place && <Text>{place}</Text>}
        {alertFor(appointment, Date.parse(now())) && (
          <Button
            kind={day > today ? 'primary' : 'secondary'}
            icon={CalendarPlus}
            label={t('checks.addToCalendar')}
            onPress={() => navigate('Calendar', { event: 'booking', appointmentId: id })}
          />
        )}
        {phone && <BookingPhone typed={phone} />}
        <Wrap gap="none" style={{ justifyContent: 'space-between', marginBottom: -space.s }}>
          <Button
            kind="link"
            label={t('booking.change')}
            onPress={() => navigate('Booking', { appointmentId: id, checks: appointment.checks })}
          />
          <Button kind="link" label={t('booking.remove')} onPress={remove} />
        </Wrap>
      </Card>
      {day <= today ? (
        appointment.checks.map((check) => (
          <AfterVisit key={keyOf(check)} appointment={appointment} check={check} />
        ))
      ) : (
        <OtherSteps />
      )}
    </Screen>
  );
}
