import { addMonths, dateProblem, isDay, typedTime, type Day } from '../../../shared/dates';
import type { Appointment } from '../../../shared/stored';
import { readExtension, splitPhone } from '../../../shared/wording/phone';

const FURTHEST_MONTHS = 36;
export const MAX_PLACE_LENGTH = 200;
const MAX_PHONE_LENGTH = 60;

export type Booking = Pick<Appointment, 'day' | 'time' | 'place' | 'phone' | 'extension'>;

/** As typed. */
export type BookingValues = Record<keyof Booking, string> & {
  /** The keys of the checks that it covers. */
  covers: string[];
};

export const bookingLimits = (today: Day) => ({
  min: today,
  max: addMonths(today, FURTHEST_MONTHS),
});

/** The two phone fields, from a stored number or from a place's number and what follows it. */
export function phoneValues(phone: string | null | undefined, afterDialling?: string | null) {
  const { number, extension } = splitPhone(phone ?? '');
  return { phone: number, extension: extension ?? readExtension(afterDialling ?? '') ?? '' };
}

function phoneProblem({ phone, extension }: BookingValues, canDial: (phone: string) => boolean) {
  const { number } = splitPhone(phone);
  if (!number) return extension.trim() ? 'noNumber' : undefined;
  return number.length > MAX_PHONE_LENGTH || !canDial(phone) ? 'notAPhone' : undefined;
}

function extensionProblem({ phone, extension: typed }: BookingValues) {
  if (!typed.trim()) return undefined;
  const extension = readExtension(typed);
  if (!extension || extension.length > MAX_PHONE_LENGTH) return 'notAnExtension';
  return (splitPhone(phone).extension ?? extension) === extension ? undefined : 'twoExtensions';
}

export function bookingProblems(
  values: BookingValues,
  today: Day,
  canDial: (phone: string) => boolean,
) {
  const { day, time, place } = values;
  const clock = time.trim() ? typedTime(time) : undefined;
  return {
    covers: values.covers.length > 0 ? undefined : 'noCheck',
    day: isDay(day) ? dateProblem(day, bookingLimits(today)) : 'notADate',
    time: clock && 'problem' in clock ? clock.problem : undefined,
    place: place.trim().length > MAX_PLACE_LENGTH ? 'longPlace' : undefined,
    phone: phoneProblem(values, canDial),
    extension: extensionProblem(values),
  } as const;
}

export type BookingProblem = NonNullable<ReturnType<typeof bookingProblems>[keyof BookingValues]>;

export function toBooking({ day, time, place, phone, extension }: BookingValues): Booking {
  const clock = typedTime(time);
  const typed = splitPhone(phone);
  return {
    day,
    time: 'time' in clock ? clock.time : null,
    place: place.trim() || null,
    phone: typed.number || null,
    extension: typed.extension ?? (readExtension(extension) || null),
  };
}
