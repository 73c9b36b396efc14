import fc from 'fast-check';
import { addDays, addMonths, earliestDay } from '../dates';
import { forEveryone, goodHistories } from '../testing/anyone';
import { guidanceFor, planOf } from '../testing/guidance';
import { TODAY } from '../testing/people';
import { currentAge, overviewOf, smokingTotals } from '.';

/** What is open, read from the answers, the records and the content, and from no status. */

const ORGANS = { breast: 'hasBreasts', cervix: 'hasCervix', prostate: 'hasProstate' };
const dayOf = ({ doneOn }) => earliestDay(doneOn);
const isScope = ({ test }) => test === 'colonoscopy';

const namedCancers = ({ familyCancer, relativesHad }) =>
  familyCancer !== 'no' && Array.isArray(relativesHad) ? relativesHad : [];

/** Whether a condition holds, or would with some answer to a question on sex, weight or smoking. */
function mayHold(when, profile, cancer) {
  const smoked = profile.smoking && smokingTotals(profile.smoking, TODAY);
  const kin = namedCancers(profile).includes(cancer) && (profile.relativeDetails[cancer] ?? {});
  const age = currentAge(profile, TODAY);
  const parts = {
    minAge: (least) => age >= least,
    maxAge: (most) => age <= most,
    health: (fact) => profile.health?.includes(fact),
    relativeHad: (which) => namedCancers(profile).includes(which),
    minRelatives: (least) => kin && (kin.count ?? 1) >= least,
    maxYoungestRelative: (most) => kin && (kin.youngestAge ?? 0) <= most,
    unusualRelative: () => kin && kin.unusual,
    sex: (sex) => profile.sex !== (sex === 'male' ? 'female' : 'male'),
    overweight: () => profile.overweight !== 'no',
    everSmoked: (wanted) => profile.everSmoked === wanted,
    minYearsSmoked: (least) => !smoked || smoked.years >= least,
    minPackYears: (least) => !smoked || smoked.packYears >= least,
    maxYearsSinceQuit: (most) => !smoked || smoked.yearsSinceQuit <= most,
  };
  return Object.entries(when ?? {}).every(([key, wanted]) => parts[key](wanted));
}

function openInRecords(records) {
  const isSettled = (record) =>
    record.backToRoutine ||
    (!isScope(record) &&
      records.some((it) => isScope(it) && dayOf(it) >= dayOf(record) && /normal/.test(it.result)));
  const returnDays = records
    .filter((record) => record.returnOn)
    .filter(
      (old) => !records.some((it) => dayOf(it) > dayOf(old) && (isScope(it) || !isScope(old))),
    )
    .map(({ returnOn }) => earliestDay(returnOn));
  return {
    hasReturnDate: returnDays.length > 0,
    open: {
      'a result is awaited': records.some(({ result }) => result === 'pending'),
      'a result is abnormal': records.some((it) => it.result === 'abnormal' && !isSettled(it)),
      'a return date is near': returnDays.some((day) => day <= addDays(TODAY, 90)),
    },
  };
}

function openIn(check, profile, records) {
  const { id } = check;
  const { open, hasReturnDate } = openInRecords(records);
  const unassessed = (which) => profile.assessed[which] !== 'routine';
  open['a diagnosis'] = profile.hadBefore.includes(id) && unassessed(id);
  if (profile[ORGANS[id]] === 'no' || (id === 'lung' && !profile.everSmoked)) return open;

  const age = currentAge(profile, TODAY);
  open['a risk'] =
    age >= 18 && unassessed(id) && check.riskLines.some(({ when }) => mayHold(when, profile, id));

  const rules = guidanceFor(profile.jurisdiction).rules.filter(({ checkId }) => checkId === id);
  if (rules.length === 0 || age < check.shownFromAge) return open;

  const rule = rules.find(
    ({ minAge, maxAge, from = '', when }) =>
      age >= minAge && age <= (maxAge ?? age) && from <= TODAY && mayHold(when, profile, id),
  );
  const covers = (record) => {
    if (rule.schedule === 'once') return true;
    const waits = rule.schedule ?? { bp: 12 };
    const months = waits[record.test] ?? Math.min(...Object.values(waits));
    return addMonths(dayOf(record), months) > addDays(TODAY, 90);
  };
  open['a recommended test'] =
    rule?.recommendation === 'recommended' && !hasReturnDate && !records.some(covers);
  open['a long smoker was never scanned'] =
    id === 'lung' &&
    rule?.recommendation === 'discuss' &&
    records.length === 0 &&
    unassessed(id) &&
    mayHold(rule.when ?? { minYearsSmoked: 20 }, profile);
  return open;
}

function whatIsOpen(profile, records) {
  const unanswered = {
    'the health question': profile.health === null,
    'the family question': profile.familyCancer !== 'no' && profile.relativesHad === null,
  };
  const named = (open) => Object.keys(open).filter((name) => open[name]);
  return [
    ...named(unanswered),
    ...guidanceFor(profile.jurisdiction).checks.flatMap((check) => {
      const own = records.filter(({ checkId }) => checkId === check.id);
      return named(openIn(check, profile, own)).map((name) => `${check.id}: ${name}`);
    }),
  ];
}

test('nobody is up to date with anything open, even if they declined it', () => {
  let upToDate = 0;
  const assertion = (profile, records, declined) => {
    // With no stage, the headline has only the statuses to go by.
    const checks = planOf(profile, records).statuses.map((status) => ({
      status,
      declined: declined && status.goals.length > 0,
      stage: undefined,
    }));
    if (overviewOf(checks, profile).kind !== 'upToDate') return;
    upToDate++;
    expect(whatIsOpen(profile, records)).toEqual([]);
  };
  forEveryone([goodHistories, fc.boolean()], assertion, 100);
  expect(upToDate).toBeGreaterThan(100);
});
