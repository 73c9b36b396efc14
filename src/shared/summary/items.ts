import type { Guidance } from '../content/guidance';
import type { Check } from '../content/schemas/check';
import { earliestDay, type Day } from '../dates';
import { buildPlan, isDeclined, NEEDS, pastTestsOf, type CheckStatus } from '../screening';
import type { Answered, CheckRecord } from '../stored';

/** A row lists further abnormal results until it has this many tests. The rest follow the table. */
const TESTS_IN_A_ROW = 3;

const newestFirst = (records: Iterable<CheckRecord>) =>
  Array.from(records, (record) => ({ record, day: earliestDay(record.doneOn) }))
    .sort((a, b) => Number(a.day < b.day) - Number(a.day > b.day))
    .map(({ record }) => record);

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

/** Every check that is on the plan or has a record, the most pressing first. */
export function itemsOf(person: Answered, guidance: Guidance, today: Day): Item[] {
  const { profile, records } = person;
  // A status holds its rule, whose words are in the language of the guidance that it came from.
  const { statuses } = buildPlan({ profile, records, today }, guidance);
  const ids = new Set([...statuses, ...records].map(({ checkId }) => checkId));
  return Array.from(ids, (id) =>
    itemOf(
      id,
      guidance.checks.find((check) => check.id === id),
      statuses.find(({ checkId }) => checkId === id),
      person,
    ),
  ).sort((a, b) => rankOf(a) - rankOf(b));
}
