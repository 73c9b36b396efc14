import type { GuidelineRule } from '../content/schemas/guidelines';
import type { CheckRecord } from '../stored/schemas';

/** That test's interval, or the rule's shortest when the test is unknown or not the rule's. */
export function intervalFor({ intervalMonths }: GuidelineRule, { test }: CheckRecord) {
  if (!intervalMonths) return null;
  const own = test === 'unsure' ? undefined : intervalMonths[test];
  return own ?? Math.min(...Object.values(intervalMonths));
}

/** The newest record. Of several on one day, the one that runs out first. */
export function newest(records: readonly CheckRecord[], rule: GuidelineRule): CheckRecord | null {
  const months = (record: CheckRecord) => intervalFor(rule, record) ?? 0;
  const outranks = (a: CheckRecord, b: CheckRecord) =>
    a.doneOn === b.doneOn ? months(a) < months(b) : a.doneOn > b.doneOn;
  return records.reduce<CheckRecord | null>(
    (best, record) => (!best || outranks(record, best) ? record : best),
    null,
  );
}

/** The newest record that needs follow-up and that no later colonoscopy has settled. */
export function openFollowUp(records: readonly CheckRecord[], rule: GuidelineRule) {
  const flagged = newest(
    records.filter((record) => record.needsFollowUp),
    rule,
  );
  const settled =
    flagged &&
    records.some(({ test, doneOn }) => test === 'colonoscopy' && doneOn > flagged.doneOn);
  return settled ? null : flagged;
}
