import { earliestDay } from '../dates';
import { FAMILY_CANCERS } from '../stored';
import { forEveryone, histories, pastDay } from '../testing/anyone';
import { guidanceFor, planOf } from '../testing/guidance';
import { profileOf, recordOf, TODAY } from '../testing/people';

const plan = (...input) => planOf(...input).statuses;
const find = (statuses, id) => statuses.find(({ checkId }) => checkId === id);
const forAll = (assertion) => forEveryone([histories], assertion, 10);

test('the order of records changes no state or date', () => {
  const outcome = (statuses) =>
    statuses.map(({ record, newestRecord, unsettled, ...rest }) => rest);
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

test('an unspecified organ is never hidden', () => {
  forAll((profile, done) => {
    const { state, reason } = find(plan({ ...profile, hasCervix: 'unspecified' }, done), 'cervix');
    expect(state === 'discuss' || reason === 'toldDate' || reason === 'awaitingResult').toBe(true);
  });
});

test('a follow-up from today never gets a routine date', () => {
  forAll((profile, done) => {
    const flagged = recordOf('colorectal', 'colonoscopy', TODAY, { result: 'abnormal' });
    const before = done.filter(({ doneOn }) => earliestDay(doneOn) < TODAY);
    expect(find(plan(profile, [...before, flagged]), 'colorectal')).toMatchObject({
      reason: 'followUp',
      nextDue: null,
    });
  });
});

test('the age never drops below the answer, whatever the clock says', () => {
  forEveryone([pastDay], (profile, today) => {
    expect(plan(profile, [], today)[0].ageToday).toBeGreaterThanOrEqual(profile.age);
  });
});

test('a relative never ends the Due now of someone who was never screened', () => {
  forAll((answers) => {
    const profile = { ...answers, assessed: {} };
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
