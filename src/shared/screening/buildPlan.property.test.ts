import fc from 'fast-check';
import { checks, rules } from '../content/guidelines';
import { addDays } from '../dates';
import { profileOf, recordOf, TODAY } from '../testing/people';
import { CHECK_IDS } from '../vocabulary';
import { buildPlan, Reason } from '.';

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

const organ = fc.constantFrom('yes', 'no', 'unspecified');
const pastDay = fc.integer({ min: 0, max: 4500 }).map((days) => addDays(TODAY, -days));
const profiles = fc
  .record({
    age: fc.integer({ min: 0, max: 100 }),
    ageAnsweredOn: pastDay,
    hasBreasts: organ,
    hasCervix: organ,
    hasProstate: organ,
    everSmoked: fc.boolean(),
    familyCancer: fc.constantFrom('yes', 'no', 'unsure'),
    region: fc.constantFrom('quebec', 'international'),
  })
  .map(profileOf);
const records = fc.array(
  fc
    .constantFrom(...CHECK_IDS)
    .chain((id) =>
      fc
        .tuple(fc.constantFrom(...checks[id].tests, 'unsure'), pastDay, fc.nat(9))
        .map(([kind, day, dice]) => recordOf(id, kind, day, { needsFollowUp: dice === 9 })),
    ),
);
const plan = (profile, done, today = TODAY) =>
  buildPlan({ profile, records: done, today }).statuses;
const forAll = (assertion) => fc.assert(fc.property(profiles, records, assertion));

test('the order of records changes no state or date', () => {
  const outcome = (statuses) => statuses.map(({ record, ...rest }) => rest);
  forAll((profile, done) => {
    expect(outcome(plan(profile, [...done].reverse()))).toEqual(outcome(plan(profile, done)));
  });
});

test('nothing is due outside the ages of a rule from the right region', () => {
  forAll((profile, done) => {
    for (const status of plan(profile, done)) {
      const rule = rules.find(({ id }) => id === status.ruleId);
      expect(rule).toMatchObject({ region: profile.region, checkId: status.checkId });
      if (!status.state.startsWith('due')) continue;
      expect(status.ageToday).toBeGreaterThanOrEqual(rule.minAge);
      expect(status.ageToday).toBeLessThanOrEqual(rule.maxAge ?? Infinity);
    }
  });
});

test('a date comes after its record and agrees with the state', () => {
  forAll((profile, done) => {
    for (const { nextDue, record, state, reason } of plan(profile, done)) {
      expect(nextDue !== null).toBe(reason === Reason.dated);
      if (nextDue === null) continue;
      expect(nextDue > record.doneOn).toBe(true);
      expect(state === 'due_now').toBe(nextDue <= TODAY);
    }
  });
});

test('an unspecified organ is never hidden', () => {
  forAll((profile, done) => {
    const statuses = plan({ ...profile, hasCervix: 'unspecified' }, done);
    expect(statuses.find(({ checkId }) => checkId === 'cervix').state).toBe('discuss');
  });
});

test('a follow-up from today never gets a routine date', () => {
  forAll((profile, done) => {
    const flagged = recordOf('colorectal', 'fit', TODAY, { needsFollowUp: true });
    expect(
      plan(profile, [...done, flagged]).find(({ checkId }) => checkId === 'colorectal'),
    ).toMatchObject({ reason: Reason.followUp, nextDue: null });
  });
});

test('the age never drops below the answer, whatever the clock says', () => {
  fc.assert(
    fc.property(profiles, pastDay, (profile, today) => {
      expect(plan(profile, [], today)[0].ageToday).toBeGreaterThanOrEqual(profile.age);
    }),
  );
});
