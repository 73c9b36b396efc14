import dayjs from 'dayjs';

/** A local calendar date, `YYYY-MM-DD`. Days sort and compare as plain strings. */
export type Day = string;

const DAY = 'YYYY-MM-DD';

/**
 * Refuses days such as 2026-02-31, which would roll over to March 3. It runs on every stored record
 * at start-up, so it does without dayjs.
 */
export const isDay = (text: string): boolean =>
  /^[1-9]\d{3}-\d\d-\d\d$/.test(text) && new Date(text).getUTCDate() === Number(text.slice(8));

export const toDay = (instant: Date): Day => dayjs(instant).format(DAY);

/** Noon, so that no clock change can move the date that a picker shows. */
export const toDate = (day: Day): Date => dayjs(day).hour(12).toDate();

const twoDigits = (part: number) => String(part).padStart(2, '0');

/** A month or day past its range rolls over. Every plan adds many, so this does without dayjs. */
function shifted(day: Day, months: number, date: number): Day {
  const sum = new Date(Date.UTC(yearOf(day), Number(day.slice(5, 7)) - 1 + months, date));
  return `${sum.getUTCFullYear()}-${twoDigits(sum.getUTCMonth() + 1)}-${twoDigits(sum.getUTCDate())}`;
}

export const addDays = (day: Day, days: number): Day =>
  shifted(day, 0, Number(day.slice(8)) + days);

/** A day that the month lacks becomes its last. */
export function addMonths(day: Day, months: number): Day {
  const sum = shifted(day, months, Number(day.slice(8)));
  return sum.slice(8) === day.slice(8) ? sum : shifted(day, months + 1, 0);
}

const DAY_MS = 86_400_000;

/** A bare date is read as UTC, where every day is as long. */
export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

/** Months since year 0, for comparing sums of months without working out each day. */
export const monthNumber = (day: Day): number => yearOf(day) * 12 + Number(day.slice(5, 7)) - 1;

/** Negative when `to` comes first. A year from February 29 is whole on March 1. */
export const wholeYearsBetween = (from: Day, to: Day): number =>
  yearOf(to) - yearOf(from) - (to.slice(5) < from.slice(5) ? 1 : 0);
