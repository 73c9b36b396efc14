import type { Check } from '../../../shared/content/schemas/check';
import { dateProblem, overlap, type Day } from '../../../shared/dates';
import { earliestBirthDay } from '../../../shared/screening';
import type { Profile } from '../../../shared/stored';
import type { CheckRecord } from '../../../shared/stored/schemas';
import {
  NO_RETURN,
  returnDateOf,
  returnProblem,
  returnValues,
  type ReturnValues,
} from './returnForm';

export const MAX_NOTE_LENGTH = 500;

/** Dates and the note are as entered. Empty is not given. */
export type RecordValues = ReturnValues & {
  doneOn: string;
  test: string;
  result: CheckRecord['result'] | '';
  backToRoutine: boolean;
  note: string;
};

/** Nothing is preselected where there is a choice: a wrong test or result gives a wrong date. */
export const blankRecord = ({ tests }: Check, doneOn = ''): RecordValues => ({
  doneOn,
  test: tests.length > 1 ? '' : tests[0].id,
  result: '',
  backToRoutine: false,
  ...NO_RETURN,
  note: '',
});

export const valuesOf = (record: CheckRecord): RecordValues => ({
  doneOn: record.doneOn,
  test: record.test,
  result: record.result,
  backToRoutine: record.backToRoutine,
  ...returnValues(record.returnOn, record.doneOn),
  note: record.note ?? '',
});

/** Of values that have no problem. */
export const fieldsOf = (values: RecordValues) => ({
  doneOn: values.doneOn,
  test: values.test,
  result: values.result || ('unknown' as const),
  backToRoutine: values.backToRoutine,
  returnOn: returnDateOf(values, values.doneOn),
  note: values.note.trim() || null,
});

export const doneOnLimits = (profile: Profile, today: Day) => ({
  min: earliestBirthDay(profile, today),
  max: today,
});

/** Limits apply on entry only: a stored date that was left alone is never refused. */
export function recordProblems(
  values: RecordValues,
  profile: Profile,
  today: Day,
  stored?: CheckRecord,
) {
  const sameDay = values.doneOn === stored?.doneOn;
  const sameReturn = sameDay && values.returnOn === stored.returnOn;
  return {
    doneOn: sameDay ? undefined : dateProblem(values.doneOn, doneOnLimits(profile, today)),
    test: values.test ? undefined : 'noTest',
    result: values.result ? undefined : 'noResult',
    returnOn: sameReturn ? undefined : returnProblem(values, values.doneOn, today),
    note: values.note.trim().length > MAX_NOTE_LENGTH ? 'longNote' : undefined,
  } as const;
}

/** Of every field but the return date, which shows its own. */
export type RecordProblem = NonNullable<
  ReturnType<typeof recordProblems>['doneOn' | 'test' | 'result' | 'note']
>;

/** Another record of the same test on what may be the same day. */
export const twinOf = (record: CheckRecord, records: readonly CheckRecord[]) =>
  records.find(
    ({ id, checkId, test, doneOn }) =>
      id !== record.id &&
      checkId === record.checkId &&
      test === record.test &&
      overlap(doneOn, record.doneOn),
  );
