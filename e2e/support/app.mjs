import { readdirSync, readFileSync } from 'node:fs';
import { dataIn, seedValues, toStored } from '../../src/services/storage/testing/storedValues.mjs';

export const NOW = new Date('2027-01-06T10:00:00-05:00');

const readJson = (file) => JSON.parse(readFileSync(`src/shared/${file}.json`, 'utf8'));

/** Looks up the app's own strings and fills their blanks. A check's name is under `check.ID`. */
export const wordsIn =
  (language) =>
  (key, blanks = {}) => {
    const [topic, ...names] = key.split('.');
    const text =
      topic === 'check'
        ? readJson(`content/data/checks/${names[0]}`).name[language]
        : names.reduce((at, name) => at?.[name], readJson(`i18n/strings/${language}/${topic}`));
    if (typeof text !== 'string') throw new Error(`There is no string "${key}" in ${language}.`);
    return text.replace(/{{(\w+)}}/g, (blank, name) => blanks[name] ?? blank).replace('\n', ' ');
  };

/** One file of a jurisdiction's content, as it is written. */
export const contentOf = (jurisdiction, file) =>
  readJson(`content/data/jurisdictions/${jurisdiction}/${file}`);

/** How the health checklist words a check's own disease. */
export const diagnosis = (checkId, language = 'en') =>
  readJson(`content/data/checks/${checkId}`).hadBefore[language];

const escaped = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s/g, '\\s');

/** A name that matches whole, where a plain string matches any part. */
export const exactly = (text) => new RegExp(`^${escaped(text)}$`);

/** A name that starts with any of these. */
export const startingWith = (...texts) => new RegExp(`^(${texts.map(escaped).join('|')})`);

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
  relativeDetails: {},
  health: null,
  hadBefore: [],
  assessed: {},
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
  followed: false,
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

const CHECK_NAMES = readdirSync('src/shared/content/data/checks').flatMap((file) =>
  Object.values(readJson(`content/data/checks/${file.replace('.json', '')}`).name),
);

/** A check's name stands for its own row, and not for a step that lists it further on. */
export const control = (page, name, role = 'button') =>
  page.getByRole(role, { name: CHECK_NAMES.includes(name) ? startingWith(name) : name }).first();

/** In the page: stamps clicks a second later from now on, so that the next is no double tap. */
export function pauseBeforeNextTap() {
  function stamp(click) {
    Object.defineProperty(click, 'timeStamp', { value: click.timeStamp + window.pauses * 1000 });
    window.lastTap = { x: click.x, y: click.y };
  }
  if (!window.pauses) window.addEventListener('click', stamp, { capture: true });
  window.pauses = (window.pauses ?? 0) + 1;
}

/** Also waits until `target` is enabled, as a confirmation's Yes is not at first. */
export const readyToTap = (target) =>
  target.and(target.page().locator(':not(:disabled)')).evaluate(pauseBeforeNextTap);

export async function tap(page, name, role) {
  await readyToTap(control(page, name, role));
  await control(page, name, role).click();
}

/** Resolves once what is drawn after the first paint is there too. */
export const drawn = (page) =>
  page.evaluate(async () => {
    const size = () => document.body.getElementsByTagName('*').length;
    for (let still = 0, before = size(); still < 5; before = size()) {
      await new Promise(requestAnimationFrame);
      // This waits behind any slice of rendering that React has queued.
      await scheduler.postTask(() => undefined, { priority: 'background' });
      still = size() === before ? still + 1 : 0;
    }
  });

/** Runs `taps` with every event stamped at one instant, so that a busy machine cannot part them. */
export async function inOneInstant(page, taps) {
  await page.evaluate(() => {
    const value = performance.now();
    Object.defineProperty(MouseEvent.prototype, 'timeStamp', { configurable: true, value });
  });
  await taps();
  await page.evaluate(() => delete MouseEvent.prototype.timeStamp);
}

/** Two taps of a finger, the second on whatever the first has put under it. */
export async function doubleTap(page, target, position) {
  await readyToTap(target);
  await inOneInstant(page, async () => {
    await target.click({ position });
    const { x, y } = await page.evaluate(() => window.lastTap);
    await drawn(page);
    await page.mouse.click(x + 3, y + 3);
  });
  await drawn(page);
}

export const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

/**
 * In the page: waits for a turn in the app's own queue of saves, and gives it up unused. Importing a
 * script that has already run only hands over its exports, among which is the storage service.
 */
async function takeATurn() {
  const scripts = document.querySelectorAll('script[type=module], link[rel=modulepreload]');
  for (const { src, href } of scripts) {
    const storage = Object.values(await import(src ?? href)).find((it) => it?.saveQuietly);
    if (storage) return storage.saveQuietly(() => ({}), { prepare: () => Promise.reject() });
  }
  throw new Error('No script of this page exports the storage service.');
}

/** Resolves once every save that this window has asked for is done, begun or not. */
export const savesDone = (page) => page.evaluate(takeATurn);

/** What is on the device once this window's saves are done: one part, or all of it. */
export async function stored(page, part) {
  await savesDone(page);
  const data = await dataIn(page);
  return part ? data[part] : data;
}

export const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

/** Notes the links that the page opens, in `window.opened`, and opens none. */
export const catchLinks = (page) =>
  page.addInitScript(() => {
    window.opened = [];
    window.open = (url) => (window.opened.push(url), {});
  });

/** From the age question to My checks. Each answer is the last part of a key under `answers`. */
export async function answerQuestions(page, age, answers, t = wordsIn('en')) {
  await page.getByLabel(t('questions.age.label')).fill(age);
  for (const answer of answers) {
    await tap(page, exactly(t('common.next')));
    await tap(page, exactly(t(`answers.${answer}`)), 'radio');
  }
  await tap(page, t('questions.finish'));
}
