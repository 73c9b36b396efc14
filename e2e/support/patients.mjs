import { readdirSync, readFileSync } from 'node:fs';
import { person, record } from './app.mjs';

const DATA = 'src/shared/content/data';

export const JURISDICTIONS = readdirSync(`${DATA}/jurisdictions`);

export const CHECKS = readdirSync(`${DATA}/checks`).map((file) => ({
  id: file.replace('.json', ''),
  ...JSON.parse(readFileSync(`${DATA}/checks/${file}`, 'utf8')),
}));

/** Someone whom every check concerns, with several risks and two diagnoses. */
export const atRisk = (jurisdiction, answers) =>
  person({
    ...{ age: 66, jurisdiction, area: null, hasProstate: 'yes', sex: 'male', overweight: 'yes' },
    ...{ familyCancer: 'yes', relativesHad: ['breast', 'colorectal'], everSmoked: true },
    relativeDetails: { colorectal: { count: 2, youngestAge: 48, unusual: false } },
    smoking: { years: 40, perDay: 20, quitYear: 2020, answeredOn: '2027-01-05' },
    health: ['weak_immunity'],
    hadBefore: ['diabetes', 'prostate'],
    ...answers,
  });

/** Records that take each check in turn. `dateOf` and `moreOf` are given a record's number. */
export const spread = (length, dateOf, moreOf) =>
  Array.from({ length }, (_, index) => {
    const { id, tests } = CHECKS[index % CHECKS.length];
    return record(id, tests[0].id, dateOf(index), { id: `r${index}`, ...moreOf(index) });
  });

/** Two for each check, with the longest dates and results, so that every one takes up room. */
export const TWENTY = spread(
  20,
  (index) => (index < 10 ? '2019-09-22' : '2024-11-28'),
  (index) =>
    index < 10
      ? { result: 'abnormal', backToRoutine: true }
      : [{}, { result: 'abnormal' }, { returnOn: '2027-09-22' }, { result: 'unknown' }][index % 4],
);
