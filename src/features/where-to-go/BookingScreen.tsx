import { useToday } from '../../services/device/clock';
import {
  changedFields,
  EditForm,
  FormScreen,
  useValues,
  type Saving,
} from '../../services/ui/forms';
import { newId } from '../../services/device/ids';
import { savePerson, useCheck, usePerson } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/ui/navigation';
import {
  appointmentFor,
  putAppointment,
  setDeclined,
  together,
  type PersonChange,
} from '../../shared/stored';
import { DateInput, Field, TextField } from '../../shared/ui';
import {
  bookingLimits,
  bookingProblems,
  MAX_PLACE_LENGTH,
  phoneValues,
  toBooking,
  type BookingProblem,
  type BookingValues,
} from './bookingForm';
import { usePhoneReader } from './usePhoneReader';

export function BookingScreen({ route, navigation }: ScreenProps<'Booking'>) {
  const words = useWords();
  const { t } = words;
  const { checkId, place, kit } = route.params;
  const today = useToday();
  const { name } = useCheck(checkId);
  const booking = usePerson((person) => appointmentFor(person, checkId));
  const initialValues: BookingValues = {
    day: booking && booking.day >= today ? booking.day : '',
    time: booking?.time ? words.time(booking.time) : '',
    place: (kit ? t('booking.kit.place') : place?.name) ?? booking?.place ?? '',
    ...(place ? phoneValues(place.phone, place.afterDialling) : phoneValues(booking?.phone)),
  };
  // A number that is let through unread is never dialled unread: the booking shows it as text.
  const readPhone = usePhoneReader();
  const canDial = (phone: string) =>
    phone === initialValues.phone || !readPhone || readPhone(phone) !== null;

  function onSave(values: BookingValues, { initial, close }: Saving<BookingValues>) {
    const typed = toBooking(values);
    const changed = changedFields(typed, toBooking(initial));
    const own = Object.fromEntries(changed.map((key) => [key, typed[key]]));
    const book: PersonChange = (person) => {
      const before = appointmentFor(person, checkId);
      const blank = { id: newId(), checks: [{ checkId, goal: 'test' as const }], extension: null };
      // Fields that were left alone keep what another window saved meanwhile.
      const fields = before && !place && !kit ? { ...before, ...own } : typed;
      return putAppointment({ ...blank, ...before, ...fields })(person);
    };
    const change = together(book, setDeclined(checkId, undefined));
    return savePerson(change, { say: t('booking.saved'), onSaved: close });
  }

  return (
    <EditForm
      initialValues={initialValues}
      validate={(values) => bookingProblems(values, today, canDial)}
      onSave={onSave}
      onFinished={() => navigation.popTo('Check', { checkId })}
    >
      <FormScreen title={t(kit ? 'booking.kit.title' : 'booking.title')} about={name}>
        <Fields kit={kit} />
      </FormScreen>
    </EditForm>
  );
}

function Fields({ kit }: { kit?: boolean }) {
  const { t, date } = useWords();
  const today = useToday();
  const limits = bookingLimits(today);
  const { values, problems, attempted, set } = useValues<BookingValues, BookingProblem>();
  const errorOf = (field: keyof BookingValues) => {
    const problem = attempted ? problems[field] : undefined;
    return problem && t(`booking.${problem}`, { last: date(limits.max), max: MAX_PLACE_LENGTH });
  };
  const text = (field: Exclude<keyof BookingValues, 'day'>) => ({
    label: t(`booking.${field}`),
    value: values[field],
    error: errorOf(field),
    onChangeText: (typed: string) => set({ [field]: typed }),
  });
  return (
    <>
      <Field
        label={t('booking.day')}
        hint={t(kit ? 'booking.kit.hint' : 'booking.hint')}
        error={errorOf('day')}
      >
        <DateInput
          label={t('booking.day')}
          value={values.day}
          limits={limits}
          today={today}
          onChange={(day) => set({ day })}
        />
      </Field>
      {!kit && (
        <>
          <TextField {...text('time')} hint={t('booking.timeHint')} />
          <TextField {...text('place')} />
          <TextField {...text('phone')} inputMode="tel" />
          <TextField {...text('extension')} />
        </>
      )}
    </>
  );
}
