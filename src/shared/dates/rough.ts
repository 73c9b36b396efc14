import { addDays, addMonths, isDay, type Day } from './days';

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. It is shown and spoken only as precisely as it was given. */
export type RoughDate = string;

export type Precision = 'year' | 'month' | 'day';

export const precisionOf = ({ length }: RoughDate): Precision =>
  length === 4 ? 'year' : length === 7 ? 'month' : 'day';

/** The day that a rough date counts from. */
export const earliestDay = (date: RoughDate): Day => date + '-01-01'.slice(date.length - 4);

/** The last day that it can mean. */
export const latestDay = (date: RoughDate): Day =>
  isDay(date) ? date : addDays(addMonths(earliestDay(date), date.length === 4 ? 12 : 1), -1);

export const isRoughDate = (text: string): boolean =>
  [4, 7, 10].includes(text.length) && isDay(earliestDay(text));

/** A day, cut down to the precision of the rough date that it was worked out from. */
export const asRoughAs = (day: Day, model: RoughDate): RoughDate => day.slice(0, model.length);

/** Whether two rough dates can mean the same day. */
export const overlap = (a: RoughDate, b: RoughDate): boolean => a.startsWith(b) || b.startsWith(a);
