import type { Check } from '../../../shared/content/schemas/check';
import {
  addMonths,
  dateProblem,
  earliestDay,
  isDay,
  isRoughDate,
  overlap,
  type Day,
} from '../../../shared/dates';
import { earliestBirthDay } from '../../../shared/screening';
import type { Profile } from '../../../shared/stored';
import type { CheckRecord } from '../../../shared/stored/schemas';

export const MAX_NOTE_LENGTH = 500;
const FURTHEST_RETURN_MONTHS = 240;

/** Dates and the note are as entered. Empty is not given. */
export type RecordValues = {
  doneOn: string;
  test: string;
  result: CheckRecord['result'] | '';
  backToRoutine: boolean;
  returnOn: string;
  note: string;
};

/** Nothing is preselected where there is a choice: a wrong test or result gives a wrong date. */
export const blankRecord = ({ tests }: Check, doneOn = ''): RecordValues => ({
  doneOn,
  test: tests.length > 1 ? '' : tests[0].id,
  result: '',
  backToRoutine: false,
  returnOn: '',
  note: '',
});

export const valuesOf = ({ doneOn, test, result, backToRoutine, returnOn, note }: CheckRecord) =>
  ({
    doneOn,
    test,
    result,
    backToRoutine,
    returnOn: returnOn ?? '',
    note: note ?? '',
  }) as RecordValues;

/** Of values that have no problem. */
export const fieldsOf = ({
  doneOn,
  test,
  result,
  backToRoutine,
  returnOn,
  note,
}: RecordValues) => ({
  doneOn,
  test,
  result: result || ('unknown' as const),
  backToRoutine,
  returnOn: returnOn || null,
  note: note.trim() || null,
});

export const recordLimits = ({ doneOn }: RecordValues, profile: Profile, today: Day) => ({
  doneOn: { min: earliestBirthDay(profile, today), max: today },
  returnOn: {
    min: isRoughDate(doneOn) && doneOn <= today ? earliestDay(doneOn) : today,
    max: addMonths(today, FURTHEST_RETURN_MONTHS),
  },
});

/** Limits apply on entry only: a stored date that was left alone is never refused. */
export function recordProblems(
  values: RecordValues,
  profile: Profile,
  today: Day,
  stored?: CheckRecord,
) {
  const limits = recordLimits(values, profile, today);
  // "2027" counts from January 1, so after a test in 2027 it would be due at once.
  const returnOn =
    values.returnOn &&
    (dateProblem(values.returnOn, limits.returnOn) ??
      (!isDay(values.returnOn) &&
        earliestDay(values.returnOn) <= limits.returnOn.min &&
        'tooRough'));
  return {
    doneOn:
      values.doneOn === stored?.doneOn ? undefined : dateProblem(values.doneOn, limits.doneOn),
    test: values.test ? undefined : 'noTest',
    result: values.result ? undefined : 'noResult',
    returnOn: returnOn ? (`return.${returnOn}` as const) : undefined,
    note: values.note.trim().length > MAX_NOTE_LENGTH ? 'longNote' : undefined,
  } as const;
}

export type RecordProblem = NonNullable<
  ReturnType<typeof recordProblems>[keyof ReturnType<typeof recordProblems>]
>;

/**
 * A record that, with this one, makes an abnormal result count as settled by a test whose rough
 * date may in truth have come before it.
 */
export function unorderedWith(
  record: CheckRecord,
  records: readonly CheckRecord[],
  { tests }: Check,
) {
  const settles = ({ test }: CheckRecord) =>
    tests.some((it) => it.id === test && it.settlesFollowUp);
  const inDoubt = (abnormal: CheckRecord, other: CheckRecord) =>
    abnormal.result === 'abnormal' &&
    !abnormal.backToRoutine &&
    !settles(abnormal) &&
    settles(other) &&
    !isDay(abnormal.doneOn) &&
    overlap(abnormal.doneOn, other.doneOn) &&
    earliestDay(other.doneOn) >= earliestDay(abnormal.doneOn);
  return records.find(
    (other) =>
      other.id !== record.id &&
      other.checkId === record.checkId &&
      (inDoubt(record, other) || inDoubt(other, record)),
  );
}

/** Another record of the same test on what may be the same day. */
export const twinOf = (record: CheckRecord, records: readonly CheckRecord[]) =>
  records.find(
    ({ id, checkId, test, doneOn }) =>
      id !== record.id &&
      checkId === record.checkId &&
      test === record.test &&
      overlap(doneOn, record.doneOn),
  );
