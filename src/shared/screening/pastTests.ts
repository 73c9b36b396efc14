import type { Test } from '../content/schemas/check';
import { addMonths, earliestDay, type Day } from '../dates';
import type { CheckRecord } from '../stored/schemas';

export type PastTest = { record: CheckRecord; day: Day };

/** Of several on one day, the first. */
function newestOf(tests: readonly PastTest[]): PastTest | undefined {
  let newest: PastTest | undefined;
  for (const test of tests) if (!newest || test.day > newest.day) newest = test;
  return newest;
}

/** What one check's records say, whatever the rule. Each part takes one pass over them. */
export function pastTestsOf(records: readonly CheckRecord[], tests: readonly Test[], today: Day) {
  const all = records.map((record) => ({ record, day: earliestDay(record.doneOn) }));
  const newest = newestOf(all);
  const abnormal = all.filter(({ record }) => record.result === 'abnormal');
  const lastAbnormalDay = newestOf(abnormal)?.day ?? '';
  const newestWhere = (wanted: (test: Test) => unknown) => {
    const ids = tests.filter(wanted).map(({ id }) => id);
    return newestOf(all.filter(({ record }) => ids.includes(record.test)));
  };

  return {
    newest: newest?.record,

    /** The records that can give a date: none from before the newest abnormal one. */
    datable: all.filter(({ day }) => day >= lastAbnormalDay),

    /** The soonest return date on a record than which none is newer. */
    toldToReturn: () =>
      all
        .flatMap(({ record, day }) =>
          record.returnOn && day === newest?.day ? { record, returnOn: record.returnOn } : [],
        )
        .sort((a, b) => (a.returnOn < b.returnOn ? -1 : 1))[0],

    /** The newest abnormal record that is not settled. */
    followUp() {
      if (abnormal.length === 0) return undefined;
      const settling = tests.filter((test) => test.settlesFollowUp).map(({ id }) => id);
      const settledTo = newestWhere((test) => test.settlesFollowUp)?.day ?? '';
      const open = abnormal.filter(
        ({ record, day }) =>
          !record.backToRoutine && (settling.includes(record.test) || day > settledTo),
      );
      return newestOf(open)?.record;
    },

    /** The newest record of any such test that still counts as recent. */
    recent: (wanted: (test: Test) => unknown) =>
      newestOf(
        tests.filter(wanted).flatMap((test) => {
          const last = test.recentMonths && newestWhere((other) => other === test);
          return last && addMonths(last.day, test.recentMonths ?? 0) > today ? last : [];
        }),
      )?.record,
  };
}

export type PastTests = ReturnType<typeof pastTestsOf>;
