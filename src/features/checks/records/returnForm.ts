import {
  addMonths,
  asRoughAs,
  dateProblem,
  earliestDay,
  isDay,
  isRoughDate,
  precisionOf,
  type Day,
  type RoughDate,
} from '../../../shared/dates';

/** The waits that clinicians name, in months. */
export const RETURN_MONTHS = [6, 12, 24, 36, 60, 120] as const;
const [SHORTEST_MONTHS] = RETURN_MONTHS;
const FURTHEST_MONTHS = 240;

/** A return date as a wait, or as a date in `returnOn`. Each function counts it `from` a rough date. */
export type ReturnValues = {
  returnIn: (typeof RETURN_MONTHS)[number] | 'date' | '';
  returnOn: string;
};

export const NO_RETURN: ReturnValues = { returnIn: '', returnOn: '' };

/** As rough as the date that it counts from, except that half a year needs its month. */
function dateAfter(from: RoughDate, months: number): RoughDate {
  const day = addMonths(earliestDay(from), months);
  return months % 12 > 0 && precisionOf(from) === 'year' ? day.slice(0, 7) : asRoughAs(day, from);
}

export function returnValues(returnOn: RoughDate | null, from: RoughDate): ReturnValues {
  if (!returnOn) return NO_RETURN;
  const months = RETURN_MONTHS.find((wait) => dateAfter(from, wait) === returnOn);
  return { returnIn: months ?? 'date', returnOn };
}

export function returnDateOf({ returnIn, returnOn }: ReturnValues, from: string): RoughDate | null {
  if (returnIn === 'date') return returnOn || null;
  return returnIn && isRoughDate(from) ? dateAfter(from, returnIn) : null;
}

export const returnLimits = (from: string, today: Day) => ({
  min: isRoughDate(from) && from <= today ? earliestDay(from) : today,
  max: addMonths(today, FURTHEST_MONTHS),
});

/** A rough date counts from its first day, so "2027" can be due days after a test in December. */
function isTooRough(returnOn: RoughDate, from: string, start: Day, today: Day): boolean {
  if (isDay(returnOn)) return false;
  if (precisionOf(returnOn) === 'month') return earliestDay(returnOn) <= start;
  const dueAtOnce = today.startsWith(returnOn) && from.length > returnOn.length;
  return dueAtOnce || earliestDay(returnOn) < addMonths(start, SHORTEST_MONTHS);
}

export function returnProblem({ returnIn, returnOn }: ReturnValues, from: string, today: Day) {
  if (returnIn !== 'date') return undefined;
  const limits = returnLimits(from, today);
  return (
    dateProblem(returnOn, limits) ??
    (isTooRough(returnOn, from, limits.min, today) ? 'tooRough' : undefined)
  );
}

export type ReturnProblem = NonNullable<ReturnType<typeof returnProblem>> | 'unanswered';
