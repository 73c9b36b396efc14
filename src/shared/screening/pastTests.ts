import type { Test } from '../content/schemas/check';
import { addMonths, earliestDay, type Day, type RoughDate } from '../dates';
import type { CheckRecord } from '../stored';
import { sortedBy } from '../wording/sortedBy';

export type PastTest = { record: CheckRecord; day: Day };

/** Of several on one day, the first. */
function newestOf(tests: readonly PastTest[]): PastTest | undefined {
  let newest: PastTest | undefined;
  for (const test of tests) if (!newest || test.day > newest.day) newest = test;
  return newest;
}

/** Of two dates that count from one day, the rougher comes first. */
const orderOf = (date: RoughDate): string => earliestDay(date) + date;

const lastDayOf = (tests: readonly PastTest[]): Day => newestOf(tests)?.day ?? '';

/** What one check's records say, whatever the rule. Each part takes a pass or two over them. */
export function pastTestsOf(records: readonly CheckRecord[], tests: readonly Test[]) {
  const all = records.map((record) => ({ record, day: earliestDay(record.doneOn) }));
  const newest = newestOf(all);
  const abnormal = all.filter(({ record }) => record.result === 'abnormal');
  const lastAbnormalDay = lastDayOf(abnormal);

  // A colonoscopy, for one, looks at what the other tests only point to.
  const definitiveIds = tests.filter((test) => test.settlesFollowUp).map(({ id }) => id);
  const isDefinitive = ({ record }: PastTest) => definitiveIds.includes(record.test);
  const definitive = all.filter(isDefinitive);
  const lastDefinitiveDay = lastDayOf(definitive);

  const settledTo = lastDayOf(
    definitive.filter(({ record: { result } }) => result === 'normal' || result === 'abnormal'),
  );
  const unsettled = abnormal.filter(
    (test) => !test.record.backToRoutine && (isDefinitive(test) || test.day > settledTo),
  );

  // Two abnormal results on one day, with no return date, do not put each other in hand.
  const handledTo = lastDayOf(
    definitiveIds.length > 0
      ? definitive.filter(({ record }) => record.returnOn ?? !isOpenAbnormal(record))
      : all.filter(({ record }) => record.returnOn),
  );
  const isInHand = ({ record, day }: PastTest) =>
    record.followed || day <= handledTo || day < lastDefinitiveDay;

  const openDates = all
    .filter(
      (test) =>
        test.record.returnOn && test.day === (isDefinitive(test) ? lastDefinitiveDay : newest?.day),
    )
    .map((test) => ({
      ...test,
      returnOn: test.record.returnOn ?? '',
      definitive: isDefinitive(test),
    }));

  return {
    all,
    newest: newest?.record,
    /** Those that can give a date: none from before the newest abnormal one, nor one never cleared. */
    datable: all.filter(({ record, day }) => day >= lastAbnormalDay && !isOpenAbnormal(record)),
    /** The abnormal records that nothing has settled, and the newest of them. */
    unsettled: unsettled.map(({ record }) => record),
    lastUnsettled: newestOf(unsettled)?.record,
    /** The newest of them that is not in hand either. */
    followUp: newestOf(unsettled.filter((test) => !isInHand(test)))?.record,
    pending: newestOf(all.filter(({ record }) => record.result === 'pending'))?.record,
    /** Those that no later test has closed, the soonest first. */
    returnDates: sortedBy(openDates, ({ returnOn }) => orderOf(returnOn)),

    /** The newest record of any such test that still counts as recent on a day, and until when. */
    recentOn(day: Day, wanted: (test: Test) => unknown, among = all) {
      const recent = tests.filter(wanted).flatMap(({ id, recentMonths }) => {
        const last = recentMonths && newestOf(among.filter(({ record }) => record.test === id));
        const until = last && addMonths(last.day, recentMonths);
        return last && until && until > day ? { ...last, until } : [];
      });
      return newestOf(recent) as (PastTest & { until: Day }) | undefined;
    },
  };
}

const isOpenAbnormal = ({ result, backToRoutine }: CheckRecord) =>
  result === 'abnormal' && !backToRoutine;

export type PastTests = ReturnType<typeof pastTestsOf>;
