import { FAMILY_CANCERS, NO_CHOICES } from '../stored';
import { guidanceFor, JURISDICTIONS, planOf } from '../testing/guidance';
import { EVERYTHING, profileOf, recordOf, TODAY } from '../testing/people';
import {
  allQuestions,
  buildPlan,
  decidingQuestion,
  evidentQuestions,
  isOffered,
  openDetails,
} from '.';

/** Named, so that a new check changes none of the examples. */
const EXAMPLES = [
  ...['breast', 'cervix', 'colorectal', 'lung', 'prostate'],
  ...['blood_pressure', 'diabetes', 'cholesterol', 'aneurysm', 'bone'],
];

function questionsOf(profile, guidance, records = [], choices = NO_CHOICES) {
  const input = { profile, records, today: TODAY };
  const plan = buildPlan(input, guidance);
  return allQuestions(
    openDetails(input, plan, guidance),
    evidentQuestions(input, plan, choices, guidance),
  );
}

function questionsFor(answers, records, choices) {
  const profile = profileOf({ jurisdiction: 'quebec', ...answers });
  const { checks, rules } = guidanceFor(profile.jurisdiction);
  const guidance = { checks: checks.filter(({ id }) => EXAMPLES.includes(id)), rules };
  return questionsOf(profile, guidance, records, choices);
}
const checksFor = (key, ...person) =>
  questionsFor(...person).find((question) => question.key === key)?.checkIds;

const keysFor = (...person) => questionsFor(...person).map(({ key }) => key);

test('a young adult is asked only about their health, and a minor nothing', () => {
  expect(keysFor({ age: 22, hasBreasts: 'yes' })).toEqual(['health']);
  expect(keysFor({ age: 22, hasBreasts: 'yes', health: [] })).toEqual([]);
  expect(keysFor({ age: 17, hasBreasts: 'yes' })).toEqual([]);
});

test.each(JURISDICTIONS)('in %s, health and which cancer are evident at any adult age', (id) => {
  for (const age of [18, 45, 80, 100]) {
    const profile = profileOf({ jurisdiction: id, age, familyCancer: 'unsure' });
    const input = { profile, records: [], today: TODAY };
    const evident = evidentQuestions(input, planOf(profile), NO_CHOICES, guidanceFor(id));
    expect(evident.slice(0, 2).map(({ key }) => key)).toEqual(['health', 'relativesHad']);
  }
});

test('those two alone stay on offer after a Skip', () => {
  const questions = questionsFor({ age: 58, familyCancer: 'yes', everSmoked: true });
  const choices = { ...NO_CHOICES, skipped: questions.map(({ key }) => key) };
  expect(questions.filter((it) => isOffered(it, choices)).map(({ key }) => key)).toEqual([
    'health',
    'relativesHad',
  ]);
});

test.each([
  [{}, ['relatives/breast', 'relatives/colorectal']],
  [{ hasBreasts: 'no' }, ['relatives/colorectal']],
  [
    { relativeDetails: { breast: { count: 1, youngestAge: null, unusual: false } } },
    ['relatives/colorectal'],
  ],
  [{ familyCancer: 'no' }, []],
  [{ age: 75 }, []],
])('with every cancer named and %j, details are asked for %j', (answers, keys) => {
  const family = { familyCancer: 'yes', relativesHad: [...FAMILY_CANCERS] };
  const asked = keysFor({ ...EVERYTHING, ...family, ...answers });
  expect(asked.filter((key) => key.startsWith('relatives/'))).toEqual(keys);
});

test('details come before past tests, and only those that bear on this plan', () => {
  const answers = { age: 58, hasBreasts: 'yes', hasCervix: 'yes', everSmoked: true };
  expect(questionsFor({ ...answers, familyCancer: 'yes' }).map(({ key }) => key)).toEqual([
    'health',
    'relativesHad',
    'smoking',
    'lastTest/breast',
    'lastTest/cervix',
    'lastTest/colorectal',
    'lastTest/blood_pressure',
  ]);
});

test.each([
  ['bornIn/50', { age: 49 }, ['colorectal']],
  ['bornIn/50', { age: 49, hasBreasts: 'yes' }, ['breast', 'colorectal']],
  ['bornIn/53', { age: 52 }, undefined],
  ['bornIn/50', { age: 49, bornIn: '1977-06' }, undefined],
  ['sex', { age: 66 }, ['aneurysm', 'bone']],
  ['sex', { age: 58 }, undefined],
  ['sex', { age: 66, sex: 'unspecified' }, undefined],
  ['overweight', { age: 45, jurisdiction: 'us' }, ['diabetes']],
  ['overweight', { age: 45 }, undefined],
  ['smoking', { age: 58, everSmoked: true }, ['lung']],
  ['smoking', { age: 58 }, undefined],
  ['relativesHad', { age: 42, familyCancer: 'unsure' }, ['colorectal']],
  ['relativesHad', { age: 42, familyCancer: 'yes', relativesHad: 'unsure' }, undefined],
  ['relativesHad', { age: 42 }, undefined],
])('%s, for %j, bears on %j', (key, answers, checkIds) => {
  expect(checksFor(key, answers)).toEqual(checkIds);
});

test('the last test is asked until there is a record or an answer', () => {
  const asked = (...rest) => checksFor('lastTest/colorectal', {}, ...rest);
  const never = { ...NO_CHOICES, lastTests: { colorectal: 'never' } };
  expect(asked()).toEqual(['colorectal']);
  expect(asked([recordOf('colorectal', 'fit', '2019')])).toBeUndefined();
  expect(asked([], never)).toBeUndefined();
});

test.each(JURISDICTIONS)('in %s, an answer that would change a state is asked for', (id) => {
  const smoked = (years, quitYear) => ({ years, perDay: 20, quitYear, answeredOn: TODAY });
  const answers = Object.entries({
    relativesHad: FAMILY_CANCERS.map((cancer) => [cancer]),
    smoking: [smoked(10, 1998), smoked(25, 2005), smoked(35, null)],
    sex: ['female', 'male'],
    overweight: ['yes', 'no'],
  });
  const states = (profile) =>
    planOf(profile)
      .statuses.map(({ checkId, state, reason }) => [checkId, state, reason])
      .join();
  for (let age = 20; age < 90; age += 6) {
    const profile = profileOf({ ...EVERYTHING, jurisdiction: id, age, familyCancer: 'yes' });
    const matter = answers
      .filter(([key, values]) =>
        values.some((value) => states({ ...profile, [key]: value }) !== states(profile)),
      )
      .map(([key]) => key);
    const inTheRun = questionsOf(profile, guidanceFor(id)).map(({ key }) => key);
    const onItsCheck = planOf(profile)
      .statuses.filter(({ rule }) => rule?.asksOnItsCheck)
      .map((status) => decidingQuestion(status, profile));
    expect([...inTheRun, ...onItsCheck]).toEqual(expect.arrayContaining(matter));
  }
});

test('a rule that asks on its own check adds no page to the questions', () => {
  for (const age of [49, 55]) {
    expect(keysFor({ jurisdiction: 'us', age }).join()).not.toMatch(/sex|bornIn/);
  }
  expect(keysFor({ jurisdiction: 'us', age: 66 })).toContain('sex');
  const profile = profileOf({ jurisdiction: 'us', age: 55 });
  const { statuses } = buildPlan({ profile, records: [], today: TODAY }, guidanceFor('us'));
  const bone = statuses.find(({ checkId }) => checkId === 'bone');
  expect(decidingQuestion(bone, profile)).toBe('sex');
});
