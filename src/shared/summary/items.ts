import type { Guidance } from '../content/guidance';
import { byId } from '../content/lookup';
import type { Check } from '../content/schemas/check';
import type { Rule } from '../content/schemas/rules';
import { earliestDay } from '../dates';
import { isDeclined, NEEDS, pastTestsOf, type CheckStatus } from '../screening';
import type { Answered, CheckRecord } from '../stored';
import { sortedBy } from '../wording/sortedBy';
import type { SummaryContext } from './context';

/** A row lists further abnormal results until it has this many tests. The rest follow the table. */
const TESTS_IN_A_ROW = 3;

const newestFirst = (records: Iterable<CheckRecord>) =>
  sortedBy(records, ({ doneOn }) => earliestDay(doneOn), 'descending');

/** `check` is undefined for one that only a later release knows, and `status` for one off the plan. */
function itemOf(
  id: string,
  check: Check | undefined,
  status: CheckStatus | undefined,
  person: Answered,
) {
  const records = person.records.filter(({ checkId }) => checkId === id);
  const { newest, followUp, pending, returnDates } = pastTestsOf(records, check?.tests ?? []);
  const declined = status && isDeclined(status, person.choices);
  const abnormal = newestFirst(records.filter(({ result }) => result === 'abnormal'));

  const telling = [newest, status?.record, followUp, pending, returnDates[0]?.record];
  const listed = new Set(declined ? [] : telling.filter((record) => !!record));
  for (const record of abnormal) if (!declined && listed.size < TESTS_IN_A_ROW) listed.add(record);
  return {
    id,
    check,
    status,
    name: check?.shortName ?? id,
    declined,
    /** Nothing is known of an unknown check's plan, but its records can still leave this open. */
    need: status?.need ?? (followUp ? 'follow_up' : pending ? 'waiting' : undefined),
    returnDates,
    /** The tests in its row. */
    listed: newestFirst(listed),
    otherAbnormal: abnormal.filter((record) => !listed.has(record)),
  } as const;
}

/** All that the summary says of one check. */
export type Item = ReturnType<typeof itemOf>;

const rankOf = ({ need, declined }: Item) =>
  need && !declined ? NEEDS.indexOf(need) : NEEDS.length;

/** A status holds its rules in the app's language, and the summary may be in the other. */
function withRulesOf({ rules }: Guidance, status: CheckStatus): CheckStatus {
  const own = ({ id }: Rule) => byId(rules, id);
  const { rule, familyRule, ownRules } = status;
  return {
    ...status,
    rule: rule && own(rule),
    familyRule: familyRule && own(familyRule),
    ownRules: ownRules.map(own),
  };
}

/** Every check that is on the plan or has a record, the most pressing first. */
export function itemsOf({ person, guidance, ...plan }: SummaryContext): Item[] {
  const statuses = plan.statuses.map((status) => withRulesOf(guidance, status));
  const ids = new Set([...statuses, ...person.records].map(({ checkId }) => checkId));
  return Array.from(ids, (id) =>
    itemOf(
      id,
      guidance.checks.find((check) => check.id === id),
      statuses.find(({ checkId }) => checkId === id),
      person,
    ),
  ).sort((a, b) => rankOf(a) - rankOf(b));
}
