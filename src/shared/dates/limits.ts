import type { Day } from './days';
import { asRoughAs, isRoughDate, type RoughDate } from './rough';

export type DayLimits = { min: Day; max: Day };

/** Why a date cannot be entered, or undefined when some day of it lies within the limits. */
export function dateProblem(text: RoughDate, { min, max }: DayLimits) {
  if (!isRoughDate(text)) return 'notADate';
  if (text < asRoughAs(min, text)) return 'tooEarly';
  return text > asRoughAs(max, text) ? 'tooLate' : undefined;
}
