import fc from 'fast-check';
import { addDays } from '../dates';
import { FAMILY_CANCERS, HEALTH_FACTS } from '../stored';
import { abnormalResults, forEveryone, histories, relatives } from '../testing/anyone';
import { guidanceFor } from '../testing/guidance';
import { recordOf, TODAY } from '../testing/people';
import { buildPlan, intervalsOf } from '.';

const checksOf = ({ jurisdiction }) => guidanceFor(jurisdiction).checks;

function statusIn(check, profile, records, today = TODAY) {
  const { rules } = guidanceFor(profile.jurisdiction);
  return buildPlan({ profile, records, today }, { checks: [check], rules }).statuses[0];
}

/** From the least reassuring to the most. A check that is left out stands with the last. */
const LEVELS = [
  ['follow_up'],
  ['due', 'assess'],
  ['soon'],
  ['waiting'],
  ['answer', 'followed'],
  ['choice', 'covered', 'later', 'none', undefined],
];
const levelOf = (status) =>
  status?.need === 'soon' && status.goals.includes('assessment')
    ? 1
    : LEVELS.findIndex((needs) => needs.includes(status?.need));

const brief = (status) =>
  ['checkId', 'need', 'reason', 'nextDue', 'startsAtAge'].map((key) => status?.[key]).join(' ');

/** A higher level, a choice that became covered, or the same need with a later date or age. */
function isMoreReassuring(after, before) {
  // A date that is only near can give way to "ask when", where the rule lists no such test.
  if (before?.need === 'soon' && after?.reason === 'noInterval') return false;
  if (levelOf(after) !== levelOf(before)) return levelOf(after) > levelOf(before);
  if (before?.need === 'choice') return after?.need !== 'choice';
  if (before?.need !== after?.need || before?.need === 'due') return false;
  return ['nextDue', 'startsAtAge'].some((key) => before?.[key] && after[key] > before[key]);
}

function expectNoMoreReassuring([profile, records], [worseProfile, worseRecords]) {
  const softened = checksOf(profile).flatMap((check) => {
    const before = statusIn(check, profile, records);
    const after = statusIn(check, worseProfile, worseRecords);
    return isMoreReassuring(after, before) ? `${brief(before)} -> ${brief(after)}` : [];
  });
  expect(softened).toEqual([]);
}

describe('a status is never more reassuring with', () => {
  test('a further fact of health or diagnosis', () => {
    forEveryone([histories, fc.nat(), fc.nat()], (profile, records, fact, check) => {
      const checks = checksOf(profile);
      const health = [...(profile.health ?? []), HEALTH_FACTS[fact % HEALTH_FACTS.length]];
      const hadBefore = [...profile.hadBefore, checks[check % checks.length].id];
      // A new risk clears what a professional said without knowing of it.
      for (const added of [{ health }, { hadBefore }]) {
        const worse = { ...profile, ...added, assessed: {} };
        expectNoMoreReassuring([{ ...profile, assessed: {} }, records], [worse, records]);
      }
    });
  });

  test('a further relative', () => {
    const cancers = fc.subarray([...FAMILY_CANCERS], { minLength: 1 });
    forEveryone([histories, cancers, relatives], (answers, records, added, details) => {
      const known = Array.isArray(answers.relativesHad) ? answers.relativesHad : [];
      const profile = { ...answers, familyCancer: 'yes', relativesHad: known, assessed: {} };
      const detailsOf = (cancer) =>
        known.includes(cancer) ? { youngestAge: null, count: 2, unusual: true } : details;
      const worse = {
        ...profile,
        relativesHad: [...known, ...added],
        relativeDetails: {
          ...profile.relativeDetails,
          ...Object.fromEntries(added.map((cancer) => [cancer, detailsOf(cancer)])),
        },
      };
      expectNoMoreReassuring([profile, records], [worse, records]);
    });
  });

  test('a further abnormal result that has no return date', () => {
    forEveryone([histories, abnormalResults], (profile, records, abnormal) => {
      expectNoMoreReassuring([profile, records], [profile, [...records, ...abnormal]]);
    });
  });
});

test('on the day before its date, a check is not yet due', () => {
  let dates = 0;
  forEveryone([histories], (profile, records) => {
    for (const check of checksOf(profile)) {
      const status = statusIn(check, profile, records);
      if (!(status?.nextDue > TODAY)) continue;
      dates++;
      const then = statusIn(check, profile, records, addDays(status.nextDue, -1));
      expect(then?.need === 'due' && `${brief(status)} -> ${brief(then)}`).toBe(false);
    }
  });
  expect(dates).toBeGreaterThan(200);
});

/** What the person can truly say after doing the first thing that a status asks. */
function answered({ profile, records }, status, { verdict, keepsDates }) {
  const { checkId, goals, reason, record, rule, diagnoses, unsettled } = status;
  const edit = (those, change) =>
    records.map((it) => (those.includes(it) ? { ...it, ...change } : it));

  if (goals[0] === 'assessment') {
    const said = Object.fromEntries([checkId, ...diagnoses].map((id) => [id, verdict]));
    return {
      profile: { ...profile, assessed: { ...profile.assessed, ...said } },
      records: edit(unsettled, { [verdict === 'routine' ? 'backToRoutine' : 'followed']: true }),
    };
  }
  // A return date is kept by a later test, which one from today cannot have yet.
  if (reason === 'toldDate' && (!keepsDates || record.doneOn === TODAY)) {
    return { profile, records: edit([record], { returnOn: null }) };
  }
  const test = reason === 'toldDate' ? record.test : Object.keys(intervalsOf(rule) ?? {})[0];
  return { profile, records: [...records, recordOf(checkId, test ?? 'unsure', TODAY)] };
}

test('true answers end every thing to do, and none is asked for twice', () => {
  const ways = fc.record({
    verdict: fc.constantFrom('routine', 'followed'),
    keepsDates: fc.boolean(),
  });
  const reasons = new Set();
  forEveryone([histories, ways], (profile, records, way) => {
    for (const check of checksOf(profile)) {
      const asked = [];
      let person = { profile, records };
      let status = statusIn(check, profile, records);
      while (status?.goals.length > 0) {
        const thing = status.reason === 'toldDate' ? status.record : status.goals[0];
        expect(asked).not.toContain(thing);
        asked.push(thing);
        reasons.add(status.reason);
        person = answered(person, status, way);
        status = statusIn(check, person.profile, person.records);
      }
    }
  });
  expect([...reasons].sort().join(' ')).toBe(
    'askNext dated doneEarly followUp hadBefore higherRisk noRecord relative toldDate',
  );
});
