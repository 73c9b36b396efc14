import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { Errand } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import type { Appointment } from '../../../shared/stored';
import { Icon, Row } from '../../../shared/ui';
import { bookingLine } from '../../../shared/wording/answers';
import { chaseFrom, checkNames, waitTitle } from '../../../shared/wording/steps';
import { useToday } from '../../device/clock';
import { useGuidance } from '../../plan';

type RowProps = { first?: boolean };

export function AppointmentRow({ appointment, first }: RowProps & { appointment: Appointment }) {
  const words = useWords();
  const { navigate } = useNavigation();
  return (
    <Row
      small
      first={first}
      lead={<Icon glyph={CalendarCheck} />}
      title={bookingLine(appointment, useToday(), words)}
      detail={checkNames(appointment.checks, useGuidance().checks)}
      onPress={() => navigate('Appointment', { id: appointment.id })}
    />
  );
}

export function WaitRow({ errand, first }: RowProps & { errand: Errand }) {
  const words = useWords();
  const { navigate } = useNavigation();
  const { checkId, goal, wait } = errand;
  const name = checkNames([errand], useGuidance().checks);
  return (
    wait && (
      <Row
        small
        first={first}
        lead={<Icon glyph={Hourglass} />}
        title={waitTitle(wait, words)}
        detail={`${name} · ${chaseFrom(wait, words)}`}
        onPress={() => navigate('Step', { checkId, goal })}
      />
    )
  );
}
