import { UNSURE_TEST } from '../content/ids';
import type { Check } from '../content/schemas/check';
import type { Rule } from '../content/schemas/rules';
import {
  addDays,
  addMonths,
  asRoughAs,
  earliestDay,
  monthNumber,
  type Day,
  type RoughDate,
} from '../dates';
import type { CheckRecord } from '../stored/schemas';
import type { PastTest } from './pastTests';
import type { Decision } from './status';

const DUE_SOON_DAYS = 90;

export const intervalsOf = (rule: Rule | undefined) =>
  typeof rule?.schedule === 'object' ? rule.schedule : null;

/** A rule's intervals or, where it recommends a test and gives none, the test's own reminder. */
export function scheduleOf(
  rule: Rule | undefined,
  { tests }: Check,
): Record<string, number> | null {
  if (rule?.schedule !== null || rule.recommendation !== 'recommended') return intervalsOf(rule);
  const reminders = tests.flatMap(({ id, remindMonths }) =>
    remindMonths ? [[id, remindMonths]] : [],
  );
  return reminders.length > 0 ? Object.fromEntries(reminders) : null;
}

/** Undefined for a test that the rule gives no interval for. */
function monthsAfter({ record, day }: PastTest, rule: Rule | undefined, check: Check) {
  const intervals =
    rule?.earlier && day < rule.earlier.before ? rule.earlier.schedule : scheduleOf(rule, check);
  if (!intervals) return undefined;
  return record.test === UNSURE_TEST || record.result === 'abnormal'
    ? Math.min(...Object.values(intervals))
    : intervals[record.test];
}

/** Orders as the due date would, without working it out. Of two on one day, the more precise wins. */
const rankOf = (day: Day, from: RoughDate, months: number): number =>
  ((monthNumber(day) + months) * 32 + Number(day.slice(8))) * 16 + from.length;

/** The latest date that any record gives, each by the shorter of this rule and the rule of its day. */
export function latestDate(
  tests: PastTest[],
  check: Check,
  rule: Rule,
  ruleOn: (day: Day) => Rule | undefined,
) {
  let best: { from: RoughDate; record: CheckRecord; months: number; rank: number } | undefined;
  for (const test of tests) {
    const { day, record } = test;
    const { doneOn, returnOn } = record;
    const own = monthsAfter(test, rule, check);
    // The rule of its day can only shorten the wait, so most records lose without it.
    if (own === undefined || (best && rankOf(day, doneOn, own) <= best.rank)) continue;
    const months = Math.min(own, monthsAfter(test, ruleOn(day), check) ?? own);
    const routine = { from: doneOn, record, months, rank: rankOf(day, doneOn, months) };
    // A test covers no longer than the person was told that it would.
    const told = returnOn && {
      from: returnOn,
      record,
      months: 0,
      rank: rankOf(earliestDay(returnOn), returnOn, 0),
    };
    const cover = told && told.rank < routine.rank ? told : routine;
    if (!best || cover.rank > best.rank) best = cover;
  }
  if (!best) return undefined;
  const nextDue = addMonths(earliestDay(best.from), best.months);
  return { nextDue, dueAs: asRoughAs(nextDue, best.from), record: best.record };
}

/** How a date stands. */
export function stateOn(today: Day, due: RoughDate): Pick<Decision, 'state' | 'need'> {
  const day = earliestDay(due);
  if (day <= today) return { state: 'due_now', need: 'due' };
  return day <= addDays(today, DUE_SOON_DAYS)
    ? { state: 'due_soon', need: 'soon' }
    : { state: 'later', need: 'covered' };
}
