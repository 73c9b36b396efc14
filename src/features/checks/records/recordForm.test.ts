import { byId } from '../../../shared/content/lookup';
import { guidanceFor } from '../../../shared/testing/guidance';
import { profileOf, recordOf, TODAY } from '../../../shared/testing/people';
import {
  blankRecord,
  fieldsOf,
  doneOnLimits,
  recordProblems,
  twinOf,
  valuesOf,
} from './recordForm';
import { returnLimits } from './returnForm';

const { checks } = guidanceFor('quebec');
const profile = profileOf({ age: 52 });
const record = recordOf('breast', 'mammogram', '2025-03');
const entered = (values) => ({
  ...valuesOf(record),
  ...(values.returnOn && { returnIn: 'date' }),
  ...values,
});

test('a test is preselected only where there is one, and a result never is', () => {
  const problems = (id) => recordProblems(blankRecord(byId(checks, id)), profile, TODAY);
  expect(problems('breast')).toEqual({ doneOn: 'notADate', result: 'noResult' });
  expect(problems('cervix')).toEqual({ doneOn: 'notADate', result: 'noResult', test: 'noTest' });
});

test.each([
  ['doneOn', TODAY, undefined],
  ['doneOn', '2027', undefined],
  ['doneOn', '2027-01', undefined],
  ['doneOn', '1974', undefined],
  ['doneOn', '1973', 'tooEarly'],
  ['doneOn', '2027-01-07', 'tooLate'],
  ['doneOn', '2027-02', 'tooLate'],
  ['doneOn', '2026-02-31', 'notADate'],
  ['doneOn', '25', 'notADate'],
  ['returnOn', '2026', undefined],
  ['returnOn', '2025', 'tooRough'],
  ['returnOn', '2025-02', 'tooEarly'],
  ['returnOn', '2048', 'tooLate'],
  ['returnOn', 'soon', 'notADate'],
  ['note', `${'x'.repeat(500)}\n`, undefined],
  ['note', 'x'.repeat(501), 'longNote'],
])('%s %j gives %s, and no other problem', (field, value, problem) =>
  expect(recordProblems(entered({ [field]: value }), profile, TODAY)).toEqual({ [field]: problem }),
);

test.each([
  ['2026-12-20', '2027', TODAY, 'tooRough'],
  ['2026-12-20', '2027', '2026-12-21', 'tooRough'],
  ['2025-11', '2027', TODAY, 'tooRough'],
  ['2026-12-20', '2026-12', TODAY, 'tooRough'],
  ['2026-12-20', '2027-06', TODAY, undefined],
  ['2026-12-20', '2028', TODAY, undefined],
  ['2022', '2027', TODAY, undefined],
])('after a test on %s, coming back in %s gives, on %s, %s', (doneOn, returnOn, today, problem) =>
  expect(recordProblems(entered({ doneOn, returnOn }), profile, today).returnOn).toBe(problem),
);

test('a rough return date that was stored does not stop a change to the note', () => {
  const stored = { ...record, doneOn: '2026-12-20', returnOn: '2027' };
  expect(recordProblems({ ...valuesOf(stored), note: 'new' }, profile, TODAY, stored)).toEqual({});
});

test.each([
  ['2026-12-20', 12, '2027-12-20'],
  ['2026-08-31', 6, '2027-02-28'],
  ['2026-03', 36, '2029-03'],
  ['2026', 120, '2036'],
  ['2026', 6, '2026-07'],
])('a test on %s and a wait of %i months give %s, and reopen so', (doneOn, returnIn, returnOn) => {
  expect(fieldsOf(entered({ doneOn, returnIn })).returnOn).toBe(returnOn);
  expect(valuesOf({ ...record, doneOn, returnOn }).returnIn).toBe(returnIn);
});

test('with the clock set back, a stored date that is left alone is not refused', () => {
  const earlier = '2024-01-06';
  expect(recordProblems(entered({ note: 'new' }), profile, earlier, record)).toEqual({});
  expect(recordProblems(entered({ doneOn: '2025-04' }), profile, earlier, record)).toEqual({
    doneOn: 'tooLate',
  });
});

// A phone's date picker throws when they are.
test.each(['2025', '2205', '', 'abc'])(
  "with %j as the test's date, no limits are crossed",
  (doneOn) => {
    const limits = [doneOnLimits(profile, TODAY), returnLimits(doneOn, TODAY)];
    expect(limits.filter(({ min, max }) => min > max)).toEqual([]);
  },
);

test('a record opened and saved untouched is the same, and a blank note is none', () => {
  const full = { ...record, result: 'abnormal', backToRoutine: true, returnOn: '2026', note: 'a' };
  for (const one of [record, full]) expect({ ...one, ...fieldsOf(valuesOf(one)) }).toEqual(one);
  expect(fieldsOf(entered({ note: ' \n' })).note).toBeNull();
});

test.each([
  ['breast', 'mammogram', '2025', true],
  ['breast', 'mammogram', '2025-03-31', true],
  ['breast', 'mammogram', '2025-04-01', false],
  ['breast', 'unsure', '2025-03', false],
  ['cervix', 'mammogram', '2025-03', false],
])('%s, %s, %s may repeat a mammogram of March 2025: %s', (checkId, test, doneOn, isTwin) =>
  expect(twinOf(recordOf(checkId, test, doneOn), [record])).toBe(isTwin ? record : undefined),
);

test('a record is not its own twin', () => expect(twinOf(record, [record])).toBeUndefined());
