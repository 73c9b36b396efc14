import { readFileSync } from 'node:fs';
import { dataIn, seedValues, toStored } from '../../src/services/storage/testing/storedValues.mjs';

export const NOW = new Date('2027-01-06T10:00:00-05:00');

const readJson = (file) => JSON.parse(readFileSync(`src/shared/${file}.json`, 'utf8'));

/** Looks up the app's own strings, and a check's name under the key `check.ID`. */
export const wordsIn = (language) => (key) => {
  const [topic, ...names] = key.split('.');
  return topic === 'check'
    ? readJson(`content/data/checks/${names[0]}`).name[language]
    : names.reduce((branch, name) => branch[name], readJson(`i18n/strings/${language}/${topic}`));
};

/** A woman of 52 in Laval with no family doctor, unless the answers say otherwise. */
export const person = (answers = {}) => ({
  age: 52,
  ageAnsweredOn: '2027-01-06',
  hasBreasts: 'yes',
  hasCervix: 'yes',
  hasProstate: 'no',
  everSmoked: false,
  familyCancer: 'no',
  hasFamilyDoctor: false,
  jurisdiction: 'quebec',
  countryCode: 'CA',
  area: '13',
  bornIn: null,
  relativesHad: null,
  smoking: null,
  sex: null,
  overweight: null,
  hadBefore: [],
  updatedAt: NOW.toISOString(),
  ...answers,
});

export const ABROAD = { jurisdiction: 'international', countryCode: 'KE', area: null };

export const record = (checkId, test, doneOn, more = {}) => ({
  id: `${checkId}-${doneOn}`,
  checkId,
  test,
  doneOn,
  result: 'normal',
  backToRoutine: false,
  returnOn: null,
  note: null,
  createdAt: NOW.toISOString(),
  ...more,
});

/** Puts data on the device before the first launch only. */
export const seed = (page, data) => seedValues(page, toStored(data));

export async function launch(page, data = {}, { url = process.env.FRESH_URL, now = NOW } = {}) {
  await page.clock.setFixedTime(now);
  if (Object.keys(data).length > 0) await seed(page, data);
  await page.goto(url);
}

export const control = (page, name, role = 'button') => page.getByRole(role, { name }).first();

export const tap = (page, name, role) => control(page, name, role).click();

export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const stored = async (page, part) => (await dataIn(page))[part];

export const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

/** Notes the links that the page opens, in `window.opened`, and opens none. */
export const catchLinks = (page) =>
  page.addInitScript(() => {
    window.opened = [];
    window.open = (url) => (window.opened.push(url), {});
  });

/** From the age question to My checks, in English. */
export async function answerQuestions(page, age, answers) {
  await page.getByLabel('Age in years').fill(age);
  for (const answer of answers) {
    await tap(page, 'Next');
    await page.getByRole('radio', { name: answer, exact: true }).click();
  }
  await tap(page, 'See my checks');
}
