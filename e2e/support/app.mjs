import { readFileSync } from 'node:fs';

export const NOW = new Date('2027-01-06T10:00:00-05:00');

const readJson = (file) => JSON.parse(readFileSync(`src/shared/${file}.json`, 'utf8'));

/** Looks up the app's own strings, and a check's name under the key `check.ID`. */
export function wordsIn(language) {
  const strings = readJson(`i18n/${language}`);
  return (key) =>
    key.startsWith('check.')
      ? readJson(`content/data/checks/${key.slice(6)}`).name[language]
      : key.split('.').reduce((branch, name) => branch[name], strings);
}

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
  region: 'quebec',
  countryCode: 'CA',
  healthRegion: '13',
  updatedAt: NOW.toISOString(),
  ...answers,
});

export const ABROAD = { region: 'international', countryCode: 'FR', healthRegion: null };

export const record = (checkId, test, doneOn, more = {}) => ({
  id: `${checkId}-${doneOn}`,
  checkId,
  test,
  doneOn,
  needsFollowUp: false,
  note: null,
  createdAt: NOW.toISOString(),
  ...more,
});

/** Puts data on the device before the first launch only. A string is stored as it is. */
export const seed = (page, data) =>
  page.addInitScript((parts) => {
    if (sessionStorage.seeded) return;
    sessionStorage.seeded = true;
    for (const [part, value] of Object.entries(parts)) {
      const raw = typeof value === 'string' ? value : JSON.stringify({ format: 1, data: value });
      localStorage.setItem(`checkup-guide/${part}`, raw);
    }
  }, data);

export async function launch(page, data = {}, { url = process.env.FRESH_URL, now = NOW } = {}) {
  await page.clock.setFixedTime(now);
  await seed(page, data);
  await page.goto(url);
}

export const control = (page, name, role = 'button') => page.getByRole(role, { name }).first();

export const tap = (page, name, role) => control(page, name, role).click();

export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

export const stored = (page, part) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.data, `checkup-guide/${part}`);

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
