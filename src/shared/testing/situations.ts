import { situationOf } from '../access';
import { buildPlan } from '../screening';
import { FAMILY_CANCERS, HEALTH_FACTS } from '../stored';
import { LANGUAGES } from '../i18n/languages';
import { guidanceFor, JURISDICTIONS } from './guidance';
import { EVERYTHING, profileOf, recordOf, TODAY } from './people';

/** A Quebecer of 60 whom every check concerns, unless told otherwise. Undefined if it is left out. */
export function situationFor(checkId, answers = {}, more = {}) {
  const { records = [], exceptions = [], hasLetter = false, language = 'en' } = more;
  const profile = profileOf({ ...EVERYTHING, age: 60, jurisdiction: 'quebec', ...answers });
  const guidance = guidanceFor(profile.jurisdiction, language);
  const checks = guidance.checks.filter(({ id }) => id === checkId);
  const [status] = buildPlan({ profile, records, today: TODAY }, { ...guidance, checks }).statuses;
  const person = { profile, searches: [{ checkId, hasLetter }], choices: { exceptions } };
  return status && { ...situationOf(status, person, guidance), person };
}

/** The same person, asking for the assessment that stands beside a due test. */
export const assessmentOf = ({ status, person, guidance }) => ({
  ...situationOf({ ...status, purpose: 'risk', routineAge: false }, person, guidance),
  person,
});

/** The answers of someone whose close relative had a cancer, at an age or one not known. */
export const relativesWith = (cancer, youngestAge, more = {}) => ({
  familyCancer: 'yes',
  relativesHad: [cancer],
  relativeDetails: { [cancer]: { count: 1, youngestAge, unusual: false, ...more } },
});

/** What "No luck" stores for a route. */
export const attemptAt = ({ id }, { guidance, facts }) => ({
  route: `${guidance.id}/${id}`,
  area: facts.area,
  phone: null,
});

/** The answers and records that change a check's routes or words. */
function peopleFor(
  { id, tests, requires, familyCancers, shownFromAge = 0 },
  { rules, exceptions },
) {
  const done = (on, more, test = tests[0].id) => ({ records: [recordOf(id, test, on, more)] });
  const relative = { familyCancer: 'yes', relativesHad: FAMILY_CANCERS };
  const unspecified = {
    hasBreasts: 'unspecified',
    hasCervix: 'unspecified',
    hasProstate: 'unspecified',
  };
  const smoker = (years) => ({ smoking: { years, perDay: 20, quitYear: null, answeredOn: TODAY } });
  const own = rules.filter(({ checkId }) => checkId === id);
  const ages = own.flatMap(({ minAge, maxAge }) => [
    Math.max(minAge, shownFromAge),
    (maxAge ?? 84) + 1,
  ]);
  const dependsOnSex = requires?.sex ?? own.some(({ when }) => when?.sex);
  const asked = { ...smoker(35), sex: 'male', overweight: 'yes', age: 65 };
  const typical = { ...asked, age: id === 'bone' ? 70 : id === 'aneurysm' ? 65 : 60 };
  const health = { health: HEALTH_FACTS };
  const pending = done('2026-11', { result: 'pending' });
  const families = familyCancers.flatMap((cancer) => [
    relativesWith(cancer, 66),
    { ...relativesWith(cancer, 66), ...health },
    relativesWith(cancer, 48, { count: 2, unusual: cancer === 'breast' }),
  ]);
  const assessed = (said) => ({ ...typical, ...relative, ...health, assessed: { [id]: said } });
  return [
    ...[...new Set([20, ...ages])].flatMap((age) => [
      [{ ...asked, age }],
      ...(dependsOnSex ? [[{ ...asked, age, sex: 'female' }]] : []),
      [{ ...asked, ...relative, age }],
    ]),
    [typical],
    [{ ...typical, ...relative }],
    [{ ...typical, ...unspecified }],
    [{ ...typical, hadBefore: [id] }],
    [{ ...smoker(5), age: 66, sex: 'female' }],
    [{ age: 66 }],
    [{ age: 45, familyCancer: 'unsure' }],
    [typical, { hasLetter: true, ...done('2015-03') }],
    [typical, done('2026', {}, 'unsure')],
    [typical, done('2026-03-01', { result: 'abnormal' })],
    [typical, done('2026-03-01', { returnOn: '2027-02' })],
    [{ ...typical, familyCancer: 'unsure' }, done('2026', {}, (tests[1] ?? tests[0]).id)],
    ...families.map((family) => [{ ...typical, ...family }]),
    [{ ...typical, ...health }],
    [{ ...typical, ...health, age: 45, familyCancer: 'unsure' }],
    [{ ...typical, ...health }, done('2026-11')],
    [{ ...typical, ...relative }, done('2026-11')],
    [{ ...typical, ...health, ...unspecified }],
    [assessed('routine')],
    [assessed('followed')],
    [typical, pending],
    [typical, done('2005')],
    [typical, done('2025', { result: 'abnormal', followed: true })],
    ...exceptions.flatMap((exception) => [
      [typical, { exceptions: [exception.id] }],
      [typical, { exceptions: [exception.id], ...pending }],
      [{ ...typical, ...unspecified }, { exceptions: [exception.id] }],
      [{ ...typical, ...health }, { exceptions: [exception.id] }],
      [
        { ...typical, ...relative },
        { exceptions: [exception.id], ...done('2026', { result: 'abnormal' }) },
      ],
    ]),
  ];
}

/** Each jurisdiction with no area, and with each of its areas. */
export const PLACES = JURISDICTIONS.flatMap((id) =>
  [null, ...(guidanceFor(id).areas?.list.map(({ code }) => code) ?? [])].map((area) => [id, area]),
);

/** Every check in one place, for each of those people, with and without a doctor, in each language. */
export function everySituation(jurisdiction, area) {
  const guidance = guidanceFor(jurisdiction);
  return guidance.checks.flatMap((check) =>
    peopleFor(check, guidance).flatMap(([answers, more]) =>
      [false, true].flatMap((hasFamilyDoctor) => {
        const person = { ...answers, jurisdiction, area, hasFamilyDoctor };
        return LANGUAGES.flatMap(
          (language) => situationFor(check.id, person, { ...more, language }) ?? [],
        ).flatMap((it) => (it.status.goals.length > 1 ? [it, assessmentOf(it)] : it));
      }),
    ),
  );
}
