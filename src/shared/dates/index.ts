import dayjs from 'dayjs';
import frenchCanada from 'dayjs/locale/fr-ca';
import type { Language } from '../vocabulary';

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

export const addDays = (day: Day, days: number): Day => dayjs(day).add(days, 'day').format(DAY);

export const addMonths = (day: Day, months: number): Day =>
  dayjs(day).add(months, 'month').format(DAY);

export const daysBetween = (from: Day, to: Day): number =>
  dayjs(toDate(to)).diff(toDate(from), 'day');

export const yearOf = (day: Day): number => Number(day.slice(0, 4));

export function wholeYearsBetween(from: Day, to: Day): number {
  const years = yearOf(to) - yearOf(from);
  return addMonths(from, years * 12) <= to ? years : years - 1;
}

export function formatDay(day: Day, language: Language): string {
  const date = dayjs(day);
  if (language === 'en') return date.format('MMMM\u00a0D, YYYY');
  return date
    .locale(frenchCanada)
    .format(date.date() === 1 ? 'D[er]\u00a0MMMM YYYY' : 'D\u00a0MMMM YYYY');
}

export type DayLimits = { min: Day; max: Day };

/** Why a day cannot be entered, or undefined when it can. */
export function dayProblem(text: string, { min, max }: DayLimits) {
  if (!isDay(text)) return 'notADay';
  if (text < min) return 'tooEarly';
  return text > max ? 'tooLate' : undefined;
}
