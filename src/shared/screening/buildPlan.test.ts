import { rules } from '../content/guidelines';
import { profileOf, recordOf, TODAY } from '../testing/people';
import examples from '../testing/plan-cases.json';
import { buildPlan, earliestBirthDay, Reason } from '.';

const statusOf = (checkId, answers, records = [], today = TODAY) =>
  buildPlan({ profile: profileOf(answers), records, today }).statuses.find(
    (status) => status.checkId === checkId,
  );

test.each(examples.cases)('$name', ({ profile, records, checkId, expect: expected }) => {
  const status = statusOf(checkId, profile, records, examples.today);
  expect(status ?? null).toEqual(expected && expect.objectContaining(expected));
});

test.each([
  ['2025-01-06', 'due_now'],
  ['2025-01-07', 'due_soon'],
  ['2025-04-06', 'due_soon'],
  ['2025-04-07', 'later'],
])('a stool test on %s is %s: today and day 90 are inside their windows', (doneOn, state) => {
  expect(statusOf('colorectal', {}, [recordOf('colorectal', 'fit', doneOn)]).state).toBe(state);
});

test('a test on February 29 is next due on February 28', () => {
  const records = [recordOf('colorectal', 'fit', '2024-02-29')];
  expect(statusOf('colorectal', {}, records).nextDue).toBe('2026-02-28');
});

test('of records on one day, the shorter interval wins', () => {
  const records = ['hpv', 'pap'].map((kind) => recordOf('cervix', kind, '2026-01-06'));
  for (const order of [records, [...records].reverse()]) {
    expect(statusOf('cervix', { hasCervix: 'yes' }, order).nextDue).toBe('2029-01-06');
  }
});

test('a follow-up stands even when the answers would leave the check out', () => {
  const records = [recordOf('lung', 'ct', '2026-01-06', { needsFollowUp: true })];
  expect(statusOf('lung', { everSmoked: false }, records)).toMatchObject({
    state: 'discuss',
    reason: Reason.followUp,
    ruleId: 'intl-lung-50',
  });
});

test('a colonoscopy settles only what came before it', () => {
  const flagged = (kind, day) => recordOf('colorectal', kind, day, { needsFollowUp: true });
  const clear = recordOf('colorectal', 'colonoscopy', '2025-06-01');
  for (const records of [
    [flagged('colonoscopy', '2025-06-01')],
    [clear, flagged('fit', '2025-06-01')],
    [flagged('fit', '2024-01-01'), clear, flagged('fit', '2026-01-01')],
  ]) {
    expect(statusOf('colorectal', {}, records).reason).toBe(Reason.followUp);
  }
});

test('the nearest rule is one that could fit the person', () => {
  const quebec = { region: 'quebec', age: 30 };
  expect(statusOf('colorectal', quebec).ruleId).toBe('qc-colorectal-50');
  expect(statusOf('colorectal', { ...quebec, familyCancer: 'yes' })).toMatchObject({
    ruleId: 'qc-colorectal-40',
    startsAtAge: 50,
  });
});

test('a check with no recommended ages starts at its first discuss rule', () => {
  expect(statusOf('prostate', { age: 40, hasProstate: 'yes' }).startsAtAge).toBe(55);
});

test('a date after the ages end is kept and flagged', () => {
  const records = [recordOf('breast', 'mammogram', TODAY)];
  const at = (age) => statusOf('breast', { region: 'quebec', hasBreasts: 'yes', age }, records);
  expect(at(73)).toMatchObject({ nextDue: '2029-01-06', dueAfterAgesEnd: true });
  expect(at(72)).toMatchObject({ nextDue: '2029-01-06', dueAfterAgesEnd: false });
});

test.each([
  ['2028-01-05', 49],
  ['2028-01-06', 50],
  ['2026-01-06', 49],
])('someone who said 49 today is, on %s, %i', (today, ageToday) => {
  expect(statusOf('colorectal', { age: 49 }, [], today).ageToday).toBe(ageToday);
});

test('a record can go back to the earliest year the person can have been born in', () => {
  expect(earliestBirthDay(profileOf({ age: 35 }))).toBe('1991-01-01');
});

test('the rule set can be replaced', () => {
  const own = [{ ...rules.find(({ id }) => id === 'intl-colorectal-50'), minAge: 45 }];
  const { statuses } = buildPlan(
    { profile: profileOf({ age: 46 }), records: [], today: TODAY },
    own,
  );
  expect(statuses).toMatchObject([{ checkId: 'colorectal', state: 'due_now' }]);
});
