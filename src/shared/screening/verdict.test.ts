import fc from 'fast-check';
import { byId } from '../content/lookup';
import { edited, putRecord, setVerdict, undoVerdict } from '../stored';
import { guidanceFor, JURISDICTIONS, planOf } from '../testing/guidance';
import { appointmentOf, EVERYTHING, personOf, recordOf, TODAY } from '../testing/people';
import { awaitsVerdict, matterOf } from '.';

const AT = '2027-01-06T15:00:00.000Z';
const someone = (answers, more) =>
  personOf({ ...EVERYTHING, jurisdiction: 'quebec', ...answers }, more);
const abnormal = (...what) => recordOf(...what, { result: 'abnormal' });
const FATHER = { familyCancer: 'yes', relativesHad: ['colorectal'] };

function matterFor(person, checkId) {
  const guidance = guidanceFor(person.profile.jurisdiction);
  return matterOf(byId(guidance.checks, checkId), { ...person, today: TODAY }, guidance);
}
const told = (person, checkId, verdict) =>
  edited(person, setVerdict(matterFor(person, checkId), { verdict, returnOn: '2028-01' }, AT));
const statusOf = ({ profile, records }, id) =>
  planOf(profile, records).statuses.find(({ checkId }) => checkId === id);

describe('after two abnormal HPV tests', () => {
  const records = [abnormal('cervix', 'hpv', '2025-03'), abnormal('cervix', 'hpv', '2026-04')];
  const person = someone({}, { records });

  test('a return to routine gives routine, and says nothing of any risk', () => {
    const after = told(person, 'cervix', 'routine');
    expect(statusOf(after, 'cervix')).toMatchObject({ reason: 'dated', unsettled: [] });
    expect(after.profile.assessed).toEqual({});
  });

  test.each(['routine', 'followed', 'date'])('%s does not cover a later one', (verdict) => {
    const later = putRecord(abnormal('cervix', 'hpv', '2026-12'));
    expect(statusOf(edited(told(person, 'cervix', verdict), later), 'cervix').need).toBe(
      'follow_up',
    );
  });

  test('a date goes on the newer, and is a follow-up', () => {
    const after = told(person, 'cervix', 'date');
    expect(after.records.map(({ returnOn }) => returnOn)).toEqual([null, '2028-01']);
    expect(statusOf(after, 'cervix')).toMatchObject({ reason: 'toldDate', need: 'followed' });
    expect(matterFor(after, 'cervix').given).toBe('date');
  });

  test('"followed" can be changed later, or taken back', () => {
    const followed = told(person, 'cervix', 'followed');
    expect(matterFor(followed, 'cervix').given).toBe('followed');
    expect(told(followed, 'cervix', 'routine').profile.assessed).toEqual({});
    expect(told(followed, 'cervix', 'undecided')).toEqual(person);
  });
});

test.each([
  ['no test', [], false],
  ['a positive stool test', [abnormal('colorectal', 'fit', '2026')], false],
  ['polyps', [abnormal('colorectal', 'colonoscopy', '2026')], true],
  [
    'a positive stool test since a colonoscopy',
    [recordOf('colorectal', 'colonoscopy', '2020'), abnormal('colorectal', 'fit', '2026')],
    false,
  ],
])('with %s, a date is offered only where it would count', (_, records, offered) =>
  expect(matterFor(someone(FATHER, { records }), 'colorectal').offered.includes('date')).toBe(
    offered,
  ),
);

test('a date on a clear test since an abnormal one also ends the assessment of a risk', () => {
  const records = [
    abnormal('breast', 'mammogram', '2025'),
    recordOf('breast', 'mammogram', '2026'),
  ];
  const after = told(someone({ health: ['gene_change'] }, { records }), 'breast', 'date');
  expect(statusOf(after, 'breast')).toMatchObject({ reason: 'toldDate', need: 'followed' });
});

test('a diagnosis is assessed under its own id, from any check that it ends', () => {
  const after = told(someone({ hadBefore: ['diabetes'] }), 'blood_pressure', 'followed');
  expect(after.profile.assessed).toEqual({ diabetes: 'followed' });
  expect(statusOf(after, 'diabetes').need).toBe('followed');
});

test("a word on one diagnosis leaves what was said of another's", () => {
  const answers = { hadBefore: ['diabetes', 'blood_pressure'], assessed: { diabetes: 'followed' } };
  expect(told(someone(answers), 'blood_pressure', 'routine').profile.assessed).toEqual({
    diabetes: 'followed',
    blood_pressure: 'routine',
  });
});

test('a verdict that took the check off the list can still be changed', () => {
  const person = someone({ age: 28, health: ['pregnancy_diabetes'] });
  const after = told(person, 'diabetes', 'routine');
  expect(statusOf(after, 'diabetes')).toBeUndefined();
  expect(matterFor(after, 'diabetes')).toMatchObject({ given: 'routine', open: false });
  expect(told(after, 'diabetes', 'undecided')).toEqual(person);
});

test('nothing decided about a new result keeps what was said of a risk', () => {
  const records = [abnormal('colorectal', 'fit', '2026-12')];
  const person = someone({ ...FATHER, assessed: { colorectal: 'routine' } }, { records });
  expect(told(person, 'colorectal', 'undecided')).toEqual(person);
});

// While nothing is decided, a call that is owed is still awaited.
test.each([
  ['routine', ['test']],
  ['followed', ['test']],
  ['undecided', ['test', 'assessment']],
])(
  '%s ends the visit for that assessment alone, leaves the waits for %j, and can be undone',
  (verdict, awaited) => {
    const item = (checkId, goal) => ({ checkId, goal });
    const wait = (goal) => ({ goal, awaits: 'call', from: null, since: TODAY, chaseOn: TODAY });
    const kept = [item('breast', 'test'), item('colorectal', 'assessment')];
    const search = { checkId: 'breast', tried: [], hasLetter: true, searchedOn: TODAY };
    const person = someone(
      { health: ['gene_change'] },
      {
        appointments: [
          appointmentOf('breast', '2027-01-05', {
            checks: [item('breast', 'assessment'), ...kept],
          }),
          appointmentOf('breast', '2027-02-01', { checks: [item('breast', 'assessment')] }),
        ],
        searches: [{ ...search, waits: [wait('test'), wait('assessment')] }],
      },
    );
    const after = told(person, 'breast', verdict);
    expect(after.appointments.map(({ checks }) => checks)).toEqual([kept]);
    expect(after.searches).toEqual([{ ...search, waits: awaited.map(wait) }]);
    expect(edited(after, undoVerdict(matterFor(person, 'breast'), person, AT))).toEqual(person);
  },
);

test.each(JURISDICTIONS)('in %s, each verdict on offer ends the matter, and undoes', (place) => {
  const { checks } = guidanceFor(place);
  const ids = checks.map(({ id }) => id);
  const record = fc
    .tuple(
      fc.constantFrom(...checks.flatMap(({ id, tests }) => tests.map((it) => [id, it.id]))),
      fc.constantFrom('2012', '2024-05', '2026', '2026-11-03'),
      fc.constantFrom('normal', 'abnormal', 'unknown'),
    )
    .map(([what, doneOn, result]) => recordOf(...what, doneOn, { result }));
  const answers = fc.record({
    age: fc.integer({ min: 25, max: 80 }),
    health: fc.subarray(['weak_immunity', 'gene_change', 'pregnancy_diabetes']),
    relativesHad: fc.oneof(fc.constant('unsure'), fc.subarray(['breast', 'colorectal'])),
    hadBefore: fc.subarray(ids, { maxLength: 3 }),
  });
  const smoking = { years: 24, perDay: 30, quitYear: null, answeredOn: TODAY };
  const records = fc.uniqueArray(record, { selector: ({ id }) => id, maxLength: 8 });
  fc.assert(
    fc.property(answers, records, (given, records) => {
      const profile = { ...given, jurisdiction: place, familyCancer: 'yes', smoking };
      const person = someone(profile, { records });
      for (const { checkId } of planOf(person.profile, records).statuses.filter(awaitsVerdict)) {
        const matter = matterFor(person, checkId);
        for (const verdict of matter.offered) {
          const after = told(person, checkId, verdict);
          expect(awaitsVerdict(statusOf(after, checkId))).toBe(verdict === 'undecided');
          expect(edited(after, undoVerdict(matter, person, AT))).toEqual(person);
        }
      }
    }),
    { seed: 18, numRuns: 15 },
  );
});
