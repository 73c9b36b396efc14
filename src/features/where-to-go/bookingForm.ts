import { addMonths, dateProblem, isDay, typedTime, type Day } from '../../shared/dates';
import type { Booking } from '../../shared/stored/schemas';
import { dialDigits } from '../../shared/text/phone';

const FURTHEST_MONTHS = 36;
export const MAX_PLACE_LENGTH = 200;
const MAX_PHONE_LENGTH = 40;

/** As typed. */
export type BookingValues = Record<keyof Booking, string>;

export const bookingLimits = (today: Day) => ({
  min: today,
  max: addMonths(today, FURTHEST_MONTHS),
});

export function bookingProblems({ day, time, place, phone }: BookingValues, today: Day) {
  const clock = time.trim() ? typedTime(time) : undefined;
  const number = phone.trim();
  return {
    day: isDay(day) ? dateProblem(day, bookingLimits(today)) : 'notADate',
    time: clock && 'problem' in clock ? clock.problem : undefined,
    place: place.trim().length > MAX_PLACE_LENGTH ? 'longPlace' : undefined,
    phone:
      number && (dialDigits(number).length < 3 || number.length > MAX_PHONE_LENGTH)
        ? 'notAPhone'
        : undefined,
  } as const;
}

export type BookingProblem = NonNullable<ReturnType<typeof bookingProblems>[keyof Booking]>;

export function toBooking({ day, time, place, phone }: BookingValues): Booking {
  const clock = typedTime(time);
  return {
    day,
    time: 'time' in clock ? clock.time : null,
    place: place.trim() || null,
    phone: phone.trim() || null,
  };
}
