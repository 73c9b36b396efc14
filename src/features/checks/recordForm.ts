import { checks } from '../../shared/content/guidelines';
import { dayProblem, type Day, type DayLimits } from '../../shared/dates';
import type { CheckRecord } from '../../shared/stored/schemas';
import type { CheckId } from '../../shared/vocabulary';

export const MAX_NOTE_LENGTH = 500;

export type RecordValues = {
  doneOn: Day;
  test: CheckRecord['test'] | undefined;
  needsFollowUp: boolean;
  note: string;
};

/** Where there is a choice of tests, none is preselected: a wrong one gives a wrong date. */
export function blankRecord(checkId: CheckId, doneOn: Day = ''): RecordValues {
  const { tests } = checks[checkId];
  return { doneOn, test: tests.length > 1 ? undefined : tests[0], needsFollowUp: false, note: '' };
}

export const recordProblems = ({ doneOn, test, note }: RecordValues, limits: DayLimits) =>
  ({
    doneOn: dayProblem(doneOn, limits),
    test: test ? undefined : 'noTest',
    note: note.trim().length > MAX_NOTE_LENGTH ? 'longNote' : undefined,
  }) as const;
