import { useState } from 'react';
import { useToday } from '../../../services/device/clock';
import { newId } from '../../../services/device/ids';
import { savePerson, useGuidance, usePerson } from '../../../services/plan';
import {
  changedFields,
  EditForm,
  FormScreen,
  useValues,
  type Saving,
} from '../../../services/ui/forms';
import { book } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { including, type CheckGoal, type PersonChange } from '../../../shared/stored';
import { Checkbox, DateInput, Field, TextField } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/navigation';
import { phoneOf } from '../../../shared/wording/answers';
import { checkNames, errandLabel } from '../../../shared/wording/steps';
import { keyOf } from '../step/useStep';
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

export function BookingScreen({ route }: ScreenProps<'Booking'>) {
  const words = useWords();
  const { t } = words;
  const { checks, appointmentId, place, kit } = route.params;
  const offered = route.params.offered ?? checks;
  const today = useToday();
  const guidance = useGuidance();
  const stored = usePerson(({ appointments }) =>
    appointments.find(({ id }) => id === appointmentId),
  );
  // One id for the life of the form, so that saving twice adds no second appointment.
  const [id] = useState(() => appointmentId ?? newId());
  const initialValues: BookingValues = {
    covers: checks.map(keyOf),
    day: stored && stored.day >= today ? stored.day : '',
    time: stored?.time ? words.time(stored.time) : '',
    place: (kit ? t('booking.kit.place') : place?.name) ?? stored?.place ?? '',
    ...(place
      ? phoneValues(place.phone, place.afterDialling)
      : phoneValues(stored && phoneOf(stored))),
  };
  // A number that is let through unread is never dialled unread: the booking shows it as text.
  const readPhone = usePhoneReader();
  const canDial = (phone: string) =>
    phone === initialValues.phone || !readPhone || readPhone(phone) !== null;

  function onSave(values: BookingValues, { initial, close }: Saving<BookingValues>) {
    const typed = toBooking(values);
    const changed = changedFields(typed, toBooking(initial));
    // A stored number may have its extension in it, so the two are only ever written together.
    if (changed.includes('phone') || changed.includes('extension'))
      changed.push('phone', 'extension');
    const own = Object.fromEntries(changed.map((key) => [key, typed[key]]));
    const covered = offered.filter((check) => values.covers.includes(keyOf(check)));
    const change: PersonChange = (person) => {
      // Fields that were left alone keep what another window saved meanwhile.
      const before = person.appointments.find((other) => other.id === appointmentId);
      return book({ id, ...typed, ...before, ...own, checks: covered }, today)(person);
    };
    return savePerson(change, { say: t('booking.saved'), onSaved: close });
  }

  return (
    <EditForm
      initialValues={initialValues}
      validate={(values) => bookingProblems(values, today, canDial)}
      onSave={onSave}
    >
      <FormScreen
        title={t(kit ? 'booking.kit.title' : 'booking.title')}
        about={offered.length > 1 ? undefined : checkNames(checks, guidance.checks)}
      >
        {offered.length > 1 && <Covers offered={offered} />}
        <Fields kit={kit} />
      </FormScreen>
    </EditForm>
  );
}

function Covers({ offered }: { offered: CheckGoal[] }) {
  const words = useWords();
  const { t } = words;
  const { checks } = useGuidance();
  const { values, problems, attempted, set } = useValues<BookingValues, BookingProblem>();
  return (
    <Field
      label={t('booking.covers')}
      error={attempted && problems.covers ? t('booking.noCheck') : undefined}
    >
      {offered.map((check) => (
        <Checkbox
          key={keyOf(check)}
          label={errandLabel(check, checks, words)}
          checked={values.covers.includes(keyOf(check))}
          onChange={(on) => set({ covers: including(values.covers, keyOf(check), on) })}
        />
      ))}
    </Field>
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
  const text = (field: Exclude<keyof BookingValues, 'day' | 'covers'>) => ({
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
