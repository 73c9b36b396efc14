import fc from 'fast-check';
import { addDays } from '../dates';
import { FAMILY_CANCERS, HEALTH_FACTS } from '../stored';
import { guidanceFor, JURISDICTIONS } from './guidance';
import { profileOf, recordOf, TODAY } from './people';

/** Seeded people and records for property tests. `PLAN_RUNS` asks for more of them. */

const { checks } = guidanceFor(JURISDICTIONS[0]);
const CHECK_IDS = checks.map(({ id }) => id);
const oneOf = fc.constantFrom;
const mostly = (usual, other, weight = 3) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight }, { arbitrary: other, weight: 1 });

const DAYS = Array.from({ length: 7000 }, (_, index) => addDays(TODAY, index - 4500));
const dayBetween = (min, max) => fc.integer({ min, max }).map((days) => DAYS[days + 4500]);
const rough = (days) =>
  fc.tuple(days, oneOf(4, 7, 10, 10)).map(([day, length]) => day.slice(0, length));

export const pastDay = dayBetween(-4500, 0);
const recentDay = dayBetween(-300, 0);

export const relatives = fc.record({
  count: oneOf(1, 1, 2),
  youngestAge: oneOf(null, 35, 49, 50, 57, 62, 70, 80),
  unusual: oneOf(false, false, false, true),
});

/** A month of birth that agrees with the age on the day of the answer. */
function withBirth({ bornMonthsBefore, ...answers }) {
  if (bornMonthsBefore === null) return answers;
  const [year, month] = answers.ageAnsweredOn.split('-').map(Number);
  const months = (year - answers.age) * 12 + month - 1 - bornMonthsBefore;
  const bornIn = `${Math.floor(months / 12)}-${String((months % 12) + 1).padStart(2, '0')}`;
  return { ...answers, bornIn };
}

const organ = oneOf('yes', 'yes', 'no', 'no', 'unspecified');

export const profilesIn = (jurisdiction) =>
  fc
    .record({
      age: fc.oneof(
        fc.integer({ min: 15, max: 95 }),
        fc.integer({ min: 38, max: 76 }),
        oneOf(24, 29, 39, 44, 49, 54, 64, 69, 70, 74),
      ),
      ageAnsweredOn: mostly(TODAY, dayBetween(-1000, 0), 1),
      bornMonthsBefore: mostly(null, fc.nat(11), 1),
      hasBreasts: organ,
      hasCervix: organ,
      hasProstate: organ,
      everSmoked: fc.boolean(),
      familyCancer: oneOf('no', 'no', 'yes', 'yes', 'unsure'),
      relativesHad: fc.oneof(oneOf(null, 'unsure'), fc.subarray([...FAMILY_CANCERS])),
      relativeDetails: fc.record(
        { breast: relatives, colorectal: relatives },
        { requiredKeys: [] },
      ),
      health: mostly([], fc.option(fc.subarray([...HEALTH_FACTS])), 2),
      hadBefore: mostly([], fc.subarray(CHECK_IDS, { maxLength: 3 })),
      assessed: mostly({}, fc.dictionary(oneOf(...CHECK_IDS), oneOf('routine', 'followed')), 2),
      smoking: fc.option(
        fc.record({
          years: fc.nat(50),
          perDay: oneOf(5, 20, 40),
          quitYear: oneOf(null, 2000, 2012, 2016, 2020),
          answeredOn: dayBetween(-1000, 0),
        }),
      ),
      sex: oneOf(null, 'female', 'female', 'male', 'male', 'unspecified'),
      overweight: oneOf(null, 'yes', 'no', 'unspecified'),
    })
    .map((answers) => profileOf({ ...withBirth(answers), jurisdiction }));

const RESULTS = [
  ...Array(8).fill({}),
  { result: 'unknown' },
  { result: 'pending' },
  { result: 'abnormal' },
  { result: 'abnormal', followed: true },
  { result: 'abnormal', backToRoutine: true },
  { result: 'abnormal', backToRoutine: true },
];

const testOf = ({ tests }) => oneOf(tests[0].id, ...tests.map(({ id }) => id), 'unsure');

/** As the form would save it: a return date lies after the test. */
const recordsFor = (check) =>
  fc
    .tuple(
      testOf(check),
      rough(fc.oneof(pastDay, dayBetween(-1200, 0))),
      oneOf(...RESULTS),
      mostly(null, rough(dayBetween(-1500, 2400))),
    )
    .map(([test, doneOn, result, told]) => {
      const returnOn = told > doneOn && !told.startsWith(doneOn) ? told : null;
      return recordOf(check.id, test, doneOn, { ...result, returnOn });
    });

/** A few records for each check, so that they bear on each other. */
export const histories = fc
  .tuple(...checks.map((check) => fc.array(recordsFor(check), { maxLength: 3 })))
  .map((lists) => lists.flat());

/** A recent normal test for nearly every check, and little else: the edge of being up to date. */
export const goodHistories = fc
  .tuple(
    ...checks.map((check) =>
      fc.tuple(
        fc.option(
          recentDay.map((day) => recordOf(check.id, 'unsure', day)),
          { freq: 5 },
        ),
        mostly(null, recordsFor(check), 5),
      ),
    ),
  )
  .map((lists) => lists.flat().filter(Boolean));

/** One for each check, with no return date and no word from a professional. */
export const abnormalResults = fc.tuple(
  ...checks.map((check) =>
    fc
      .tuple(testOf(check), rough(pastDay))
      .map(([test, day]) => recordOf(check.id, test, day, { result: 'abnormal' })),
  ),
);

/** Checks a property of a profile and further values in every jurisdiction, each with its own seed. */
export function forEveryone(arbitraries, assertion, runs = 25) {
  JURISDICTIONS.forEach((jurisdiction, index) => {
    fc.assert(fc.property(profilesIn(jurisdiction), ...arbitraries, assertion), {
      seed: 20270106 + index,
      numRuns: Number(process.env.PLAN_RUNS ?? runs),
      includeErrorInReport: true,
    });
  });
}
