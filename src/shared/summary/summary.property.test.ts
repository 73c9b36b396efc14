import fc from 'fast-check';
import { addDays } from '../dates';
import { FAMILY_CANCERS, HEALTH_FACTS } from '../stored';
import { guidanceFor, JURISDICTIONS } from '../testing/guidance';
import { recordOf, TODAY } from '../testing/people';
import { spaced, summarize } from './testing/summarize';

const oneOf = fc.constantFrom;
const CHECKS = [
  ...guidanceFor(JURISDICTIONS[0]).checks,
  { id: 'later_check', tests: [{ id: 'later_test' }] },
];
const IDS = CHECKS.map(({ id }) => id);
const CANCERS = [...FAMILY_CANCERS, 'later_cancer'];

const organ = oneOf('yes', 'no', 'unspecified');
const byKey = (keys, value) => fc.dictionary(oneOf(...keys), value, { noNullPrototype: true });
const roughDate = fc
  .tuple(fc.nat(6000), oneOf(4, 7, 10, 10))
  .map(([days, length]) => addDays(TODAY, -days).slice(0, length));

const answers = fc.record({
  age: fc.oneof(fc.nat(100), fc.integer({ min: 40, max: 70 })),
  hasBreasts: organ,
  hasCervix: organ,
  hasProstate: organ,
  everSmoked: fc.boolean(),
  familyCancer: oneOf('yes', 'no', 'unsure'),
  relativesHad: fc.oneof(oneOf(null, 'unsure'), fc.subarray(CANCERS), fc.subarray(CANCERS)),
  relativeDetails: byKey(
    CANCERS,
    fc.record({
      count: oneOf(1, 2),
      youngestAge: fc.option(fc.nat(90)),
      unusual: fc.boolean(),
    }),
  ),
  smoking: fc.option(
    fc.record({
      years: fc.integer({ min: 4, max: 50 }),
      perDay: oneOf(5, 20, 40),
      quitYear: oneOf(null, 2000, 2020),
      answeredOn: oneOf(TODAY),
    }),
  ),
  sex: oneOf(null, 'female', 'male', 'unspecified'),
  overweight: oneOf(null, 'yes', 'no'),
  health: fc.option(fc.subarray([...HEALTH_FACTS, 'later_risk'])),
  hadBefore: fc.oneof(oneOf([]), fc.subarray(IDS)),
  assessed: byKey(IDS, oneOf('routine', 'followed')),
});
const outcome = fc.record({
  result: oneOf('normal', 'abnormal', 'abnormal', 'pending', 'unknown'),
  backToRoutine: fc.boolean(),
  followed: oneOf(false, false, true),
  returnOn: oneOf(null, null, null, '2026-06', '2027-02-10', '2030'),
});
const records = fc.array(
  oneOf(...CHECKS).chain(({ id, tests }) =>
    fc
      .tuple(oneOf(...tests.map((kind) => kind.id), 'unsure', 'later_test'), roughDate, outcome)
      .map((parts) => recordOf(id, ...parts)),
  ),
  { maxLength: 50, size: 'max' },
);
const people = fc.record({
  answers,
  records,
  language: oneOf('en', 'fr'),
  choices: fc.record({ declined: byKey(IDS, oneOf(null, '2026-12-03')) }),
});

/** What the first page must say of the answers, as lists of phrases that share a line. */
function risksIn(given, { checks }, { t }) {
  const { hadBefore, health, familyCancer, relativesHad, relativeDetails, smoking } = given;
  const named = familyCancer !== 'no' && Array.isArray(relativesHad) ? relativesHad : [];
  const smoked = given.everSmoked && smoking && Math.floor((smoking.years * smoking.perDay) / 20);
  return [
    ...hadBefore.map((id) => [checks.find((check) => check.id === id)?.hadBefore ?? id]),
    ...(health ?? []).map((id) => [HEALTH_FACTS.includes(id) ? t(`summary.health.${id}`) : id]),
    ...named.map((id) => [
      FAMILY_CANCERS.includes(id) ? t(`cancers.${id}.name`) : id,
      relativeDetails[id]?.count === 2 && t('summary.family.count.several'),
      relativeDetails[id]?.youngestAge?.toString(),
      relativeDetails[id]?.unusual && t('summary.family.unusual'),
    ]),
    [familyCancer === 'yes' && !Array.isArray(relativesHad) && t('summary.family.yes')],
    [smoked && t('summary.smoking.packYears', { count: smoked })],
    [given.everSmoked && !smoking && t('summary.smoking.unknown')],
    [given.overweight === 'yes' && t('summary.overweight')],
  ].map((phrases) => phrases.filter(Boolean).map(spaced));
}

/** The date of each result that a check's row or entry calls abnormal. */
function abnormalDatesOf(name, { pages: [sections] }, { t }) {
  const abnormal = t('summary.results.abnormal');
  const row = sections.flatMap(({ rows = [] }) => rows).find(({ title }) => title === name);
  const others = sections
    .find(({ title }) => title === t('summary.sections.otherAbnormal'))
    ?.entries.find(({ title }) => title === name);
  return [
    ...(row?.cells[0] ?? [])
      .filter(({ text }) => text.startsWith(abnormal))
      .map(({ lead }) => /, (.*?)\s?: $/.exec(lead)[1]),
    ...(others?.lines ?? [])
      .filter(({ text }) => text.includes(abnormal))
      .flatMap(({ text }) => text.split(': ')[1].split('; ')),
  ];
}

test.each(JURISDICTIONS.map((id, index) => [id, index]))(
  'in %s, the first page holds every diagnosis, risk and abnormal result',
  (jurisdiction, index) => {
    const holdsAll = fc.property(people, (person) => {
      const given = { ...person.answers, jurisdiction };
      const { summary, firstPage, text, guidance, words } = summarize({
        ...person,
        answers: given,
      });
      const lines = firstPage.split('\n');
      const missing = risksIn(given, guidance, words).filter(
        (phrases) => !lines.some((line) => phrases.every((phrase) => line.includes(phrase))),
      );
      expect(missing).toEqual([]);

      for (const id of IDS) {
        const name = guidance.checks.find((check) => check.id === id)?.shortName ?? id;
        const dates = person.records
          .filter(({ checkId, result }) => checkId === id && result === 'abnormal')
          .map(({ doneOn }) => words.date(doneOn));
        expect(abnormalDatesOf(name, summary, words).sort()).toEqual(dates.sort());
      }
      expect(text.replace(/https?:\S+/g, '')).not.toMatch(/\{\{|undefined|null|NaN|summary\.[a-z]/);
    });
    fc.assert(holdsAll, { seed: 20270106 + index, numRuns: 25 });
  },
);
