import fc from 'fast-check';
import { addDays, earliestDay } from '../dates';
import { FAMILY_CANCERS } from '../stored';
import { guidanceFor, JURISDICTIONS, planOf } from '../testing/guidance';
import { profileOf, recordOf, TODAY } from '../testing/people';

fc.configureGlobal({ seed: 20270106, numRuns: 200 });

const { checks } = guidanceFor(JURISDICTIONS[0]);
const oneOf = fc.constantFrom;
const organ = oneOf('yes', 'yes', 'no', 'unspecified');
const pastDay = fc.nat(4500).map((days) => addDays(TODAY, -days));
const roughDate = fc.tuple(pastDay, oneOf(4, 7, 10)).map(([day, length]) => day.slice(0, length));
const profiles = fc
  .record({
    jurisdiction: oneOf(...JURISDICTIONS),
    age: fc.oneof(fc.nat(100), fc.integer({ min: 40, max: 70 })),
    ageAnsweredOn: pastDay,
    hasBreasts: organ,
    hasCervix: organ,
    hasProstate: organ,
    everSmoked: fc.boolean(),
    familyCancer: oneOf('yes', 'no', 'unsure'),
    relativesHad: fc.oneof(oneOf(null, 'unsure'), fc.subarray([...FAMILY_CANCERS])),
    smoking: fc.option(
      fc.record({
        years: fc.nat(50),
        perDay: oneOf(5, 20, 40),
        quitYear: oneOf(null, 2000, 2020),
        answeredOn: pastDay,
      }),
    ),
    sex: oneOf(null, 'female', 'male', 'unspecified'),
    overweight: oneOf(null, 'yes', 'no', 'unspecified'),
  })
  .map(profileOf);
const dice = oneOf(
  ...Array(8).fill({}),
  { result: 'abnormal' },
  { returnOn: '2027-03' },
  {
    result: 'abnormal',
    backToRoutine: true,
  },
);
const records = fc.array(
  oneOf(...checks).chain(({ id, tests }) =>
    fc
      .tuple(oneOf(...tests.map((kind) => kind.id), 'unsure'), roughDate, dice)
      .map((parts) => recordOf(id, ...parts)),
  ),
  { maxLength: 25, size: 'max' },
);
const plan = (...input) => planOf(...input).statuses;
const find = (statuses, id) => statuses.find(({ checkId }) => checkId === id);
const forAll = (assertion) => fc.assert(fc.property(profiles, records, assertion));

test('the order of records changes no state or date', () => {
  const outcome = (statuses) => statuses.map(({ record, newestRecord, ...rest }) => rest);
  forAll((profile, done) => {
    expect(outcome(plan(profile, [...done].reverse()))).toEqual(outcome(plan(profile, done)));
  });
});

test('records on one day give the same date, as precisely, in either order', () => {
  const done = ['2026', '2026-01-01'].map((day) => recordOf('colorectal', 'fit', day));
  for (const order of [done, [...done].reverse()]) {
    expect(find(plan(profileOf(), order), 'colorectal').dueAs).toBe('2028-01-01');
  }
});

test("only a told date is due outside the ages of one of the guidance's own rules", () => {
  forAll((profile, done) => {
    for (const { checkId, state, reason, rule, ageToday } of plan(profile, done)) {
      if (!state.startsWith('due') || reason === 'toldDate') continue;
      expect(guidanceFor(profile.jurisdiction).rules).toContain(rule);
      expect(rule.checkId).toBe(checkId);
      // A date just after the starting birthday can be due soon just before it.
      expect(ageToday).toBeGreaterThanOrEqual(rule.minAge - (state === 'due_soon' ? 1 : 0));
      expect(ageToday).toBeLessThanOrEqual(rule.maxAge ?? Infinity);
    }
  });
});

test('a date comes after its record and agrees with the state', () => {
  forAll((profile, done) => {
    for (const { nextDue, dueAs, record, state, reason } of plan(profile, done)) {
      expect(nextDue !== null).toBe(reason === 'dated' || reason === 'toldDate');
      if (nextDue === null) continue;
      expect(nextDue > earliestDay(record.doneOn)).toBe(true);
      expect(nextDue.startsWith(dueAs)).toBe(true);
      expect(state === 'due_now').toBe(nextDue <= TODAY);
    }
  });
});

test('an unspecified organ is never hidden, where the guidance has a rule for it', () => {
  forAll((profile, done) => {
    fc.pre(guidanceFor(profile.jurisdiction).rules.some(({ checkId }) => checkId === 'cervix'));
    const { state, reason } = find(plan({ ...profile, hasCervix: 'unspecified' }, done), 'cervix');
    expect(state === 'discuss' || reason === 'toldDate').toBe(true);
  });
});

test('a follow-up from today never gets a routine date', () => {
  forAll((profile, done) => {
    const flagged = recordOf('colorectal', 'colonoscopy', TODAY, { result: 'abnormal' });
    const before = done.filter(({ doneOn }) => doneOn !== TODAY);
    expect(find(plan(profile, [...before, flagged]), 'colorectal')).toMatchObject({
      reason: 'followUp',
      nextDue: null,
    });
  });
});

test('the age never drops below the answer, whatever the clock says', () => {
  fc.assert(
    fc.property(profiles, pastDay, (profile, today) => {
      expect(plan(profile, [], today)[0].ageToday).toBeGreaterThanOrEqual(profile.age);
    }),
  );
});

test('a relative never ends the Due now of someone who was never screened', () => {
  forAll((profile) => {
    const affected = plan({ ...profile, familyCancer: 'yes', relativesHad: FAMILY_CANCERS }, []);
    for (const { checkId, state } of plan({ ...profile, familyCancer: 'no' }, [])) {
      if (state === 'due_now') expect(find(affected, checkId).state).toBe('due_now');
    }
  });
});

test("one check's records never change another check", () => {
  forAll((profile, done) => {
    for (const status of plan(profile, done).slice(0, 3)) {
      const own = done.filter(({ checkId }) => checkId === status.checkId);
      expect(find(plan(profile, own), status.checkId)).toEqual(status);
    }
  });
});
