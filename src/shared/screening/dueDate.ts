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
import { UNSURE_TEST } from '../vocabulary';
import type { PastTest } from './history';
import type { Decision } from './status';

const DUE_SOON_DAYS = 90;

export const intervalsOf = (rule: Rule | undefined) =>
  typeof rule?.schedule === 'object' ? rule.schedule : null;

/** Undefined for a test that the rule gives no interval for. */
function monthsAfter({ record, day }: PastTest, rule: Rule | undefined): number | undefined {
  const intervals =
    rule?.earlier && day < rule.earlier.before ? rule.earlier.schedule : intervalsOf(rule);
  if (!intervals) return undefined;
  return record.test === UNSURE_TEST || record.result === 'abnormal'
    ? Math.min(...Object.values(intervals))
    : intervals[record.test];
}

/** Orders as the due date would, without working it out. Of two on one day, the more precise wins. */
const rankOf = ({ day, record }: PastTest, months: number): number =>
  ((monthNumber(day) + months) * 32 + Number(day.slice(8))) * 16 + record.doneOn.length;

/** The latest date that any record gives, each by the shorter of this rule and the rule of its day. */
export function latestDate(tests: PastTest[], rule: Rule, ruleOn: (day: Day) => Rule | undefined) {
  let best: (PastTest & { months: number; rank: number }) | undefined;
  for (const test of tests) {
    const own = monthsAfter(test, rule);
    // The rule of its day can only shorten the wait, so most records lose without it.
    if (own === undefined || (best && rankOf(test, own) <= best.rank)) continue;
    const months = Math.min(own, monthsAfter(test, ruleOn(test.day)) ?? own);
    const rank = rankOf(test, months);
    if (!best || rank > best.rank) best = { day: test.day, record: test.record, months, rank };
  }
  if (!best) return undefined;
  const nextDue = addMonths(best.day, best.months);
  return { nextDue, dueAs: asRoughAs(nextDue, best.record.doneOn), record: best.record };
}

export function stateOn(today: Day, due: RoughDate): Decision['state'] {
  const day = earliestDay(due);
  if (day <= today) return 'due_now';
  return day <= addDays(today, DUE_SOON_DAYS) ? 'due_soon' : 'later';
}
