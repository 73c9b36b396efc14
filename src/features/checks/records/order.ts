import type { Check } from '../../../shared/content/schemas/check';
import {
  addDays,
  addMonths,
  earliestDay,
  isDay,
  latestDay,
  overlap,
  type Day,
  type RoughDate,
} from '../../../shared/dates';
import type { CheckRecord } from '../../../shared/stored';

/** An abnormal result, and a test that settles it if it came after. Their dates do not say. */
export type Pair = { abnormal: CheckRecord; settling: CheckRecord };

/** The earliest date within the abnormal test's own that counts as after the other, if there is one. */
function justAfter({ abnormal, settling }: Pair, today: Day): RoughDate | undefined {
  const day = earliestDay(settling.doneOn);
  if (earliestDay(abnormal.doneOn) > day) return abnormal.doneOn;
  const next = isDay(settling.doneOn) ? [] : [addMonths(day, 1).slice(0, 7)];
  return [...next, addDays(day, 1)].find(
    (date) => earliestDay(date) <= latestDay(abnormal.doneOn) && earliestDay(date) <= today,
  );
}

function pairsWith(record: CheckRecord, records: readonly CheckRecord[], { tests }: Check) {
  const settles = ({ test }: CheckRecord) =>
    tests.some((it) => it.id === test && it.settlesFollowUp);
  return records
    .filter(({ id, checkId }) => id !== record.id && checkId === record.checkId)
    .flatMap((other): Pair[] => [
      { abnormal: record, settling: other },
      { abnormal: other, settling: record },
    ])
    .filter(
      ({ abnormal, settling }) =>
        abnormal.result === 'abnormal' &&
        !abnormal.backToRoutine &&
        !settles(abnormal) &&
        settles(settling) &&
        overlap(abnormal.doneOn, settling.doneOn),
    );
}

export const samePair = (a: Pair, b: Pair): boolean =>
  a.abnormal.id === b.abnormal.id && a.settling.id === b.settling.id;

/**
 * The pairs whose order saving a record puts in doubt, the latest result first. None that was there
 * before an edit is asked about again, unless the date has changed.
 */
export function unorderedPairs(
  record: CheckRecord,
  records: readonly CheckRecord[],
  check: Check,
  today: Day,
): Pair[] {
  const stored = records.find(({ id }) => id === record.id);
  const known = stored?.doneOn === record.doneOn ? pairsWith(stored, records, check) : [];
  return pairsWith(record, records, check)
    .filter((pair) => justAfter(pair, today) && !known.some((other) => samePair(pair, other)))
    .sort((a, b) => (a.abnormal.doneOn < b.abnormal.doneOn ? 1 : -1));
}

/**
 * A date counts from its earliest day, so the answer narrows the later test's date to the earliest
 * that it can now be. Undefined when the dates already give that order.
 */
export function redated(pair: Pair, first: keyof Pair, today: Day): CheckRecord | undefined {
  const { abnormal, settling } = pair;
  if (first === 'abnormal') {
    const inOrder = earliestDay(settling.doneOn) >= earliestDay(abnormal.doneOn);
    return inOrder ? undefined : { ...settling, doneOn: abnormal.doneOn };
  }
  const doneOn = justAfter(pair, today);
  return doneOn && doneOn !== abnormal.doneOn ? { ...abnormal, doneOn } : undefined;
}
