import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useToday } from '../../services/device/clock';
import { removeBooking } from '../../services/plan';
import type { CheckId } from '../../shared/content/ids';
import { useWords } from '../../shared/i18n';
import type { Appointment } from '../../shared/stored';
import { Button, Card, Heading, Text, Wrap } from '../../shared/ui';
import { bookingLine } from '../../shared/wording/answers';
import { BookingPhone } from './BookingPhone';

export function BookingCard({ checkId, booking }: { checkId: CheckId; booking: Appointment }) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const today = useToday();
  const come = booking.day <= today;
  return (
    <Card kind="main">
      <Heading level={2} preset="strong">
        {bookingLine(booking, today, words)}
      </Heading>
      {booking.place && <Text>{booking.place}</Text>}
      {come && (
        <Button
          kind="primary"
          label={t(booking.day < today ? 'booking.happened' : 'booking.done')}
          onPress={() => navigate('Record', { checkId, booked: true })}
        />
      )}
      {booking.day >= today && (
        <Button
          kind={come ? 'secondary' : 'primary'}
          icon={CalendarPlus}
          label={t('checks.addToCalendar')}
          onPress={() => navigate('Calendar', { checkId, event: 'booking' })}
        />
      )}
      {booking.phone && <BookingPhone typed={booking.phone} />}
      <Wrap gap="none" style={{ justifyContent: 'space-between' }}>
        <Button
          kind="link"
          label={t('booking.change')}
          onPress={() => navigate('Booking', { checkId })}
        />
        <Button
          kind="link"
          label={t('booking.remove')}
          onPress={() => removeBooking(checkId, booking, words)}
        />
      </Wrap>
    </Card>
  );
}
