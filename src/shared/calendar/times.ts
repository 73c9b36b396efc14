import dayjs from 'dayjs';
import { addDays, twoDigits, type Day } from '../dates';

/** Milliseconds since 1970. */
export type Instant = number;

/** `time` is `HH:mm` on this device's clock. Null lasts all day. */
export type When = { day: Day; time: string | null };

export const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const TIME_TO_SAVE = 5 * MINUTE;
const WAKING_HOURS = Array.from({ length: 17 }, (_, index) => `${twoDigits(7 + index)}:00`);

/** With the offset that this device's zone has on that day, which may not be today's. */
const instantOf = (day: Day, time: string): Instant => dayjs(`${day}T${time}`).valueOf();

export const clockAt = (instant: Instant): When => ({
  day: dayjs(instant).format('YYYY-MM-DD'),
  time: dayjs(instant).format('HH:mm'),
});

export const startOf = ({ day, time }: When): Instant => instantOf(day, time ?? '00:00');

/** For an event that has a time. */
export const endOf = (when: When): Instant => startOf(when) + HOUR;

/**
 * The first of the usual alerts that can still ring. There is only one, close to the event, since
 * Outlook keeps a single alert and Google drops any that is over four weeks ahead.
 */
export function alertFor(when: When, now: Instant): Instant | undefined {
  const eve = addDays(when.day, -1);
  const later = when.time
    ? [2 * HOUR, HOUR / 2, 0].map((before) => startOf(when) - before)
    : [instantOf(eve, '18:00'), ...WAKING_HOURS.map((time) => instantOf(when.day, time))];
  return [instantOf(eve, '09:00'), ...later].find((alert) => alert >= now + TIME_TO_SAVE);
}
