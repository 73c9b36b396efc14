import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import readability from 'text-readability';
import { DATA_KEY, toStored } from '../src/services/storage/testing/storedValues.mjs';
import { drawn, launch, person, record, savesDone, shown, tap, wordsIn } from './support/app.mjs';
import { answerable, booked, MAN, t, title } from './support/screens.mjs';
import { activate, take, tour } from './support/tour.mjs';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const woman = (answers, more) => toStored({ profile: person(answers), ...more });
const allDone = {
  profile: person({ age: 30 }),
  records: [record('cervix', 'hpv', '2026-03')],
};
const moved = { jurisdiction: 'us', countryCode: 'US', area: null, ageAnsweredOn: '2022-01-06' };
const letter = { goal: 'test', awaits: 'letter', from: null, since: '2026-12-01' };
const waiting = (chaseOn) => ({
  searches: [{ checkId: 'breast', waits: [{ ...letter, chaseOn }] }],
});
const lateLetter = woman({}, waiting('2026-12-22'));
const visited = woman({}, booked('breast', '2027-01-04', { phone: '450-555-0142' }));
const underWay = woman({}, { ...waiting('2027-01-20'), ...booked('cervix', '2027-02-01') });

/** Screens that the tour does not reach, each with what is stored and what to tap: keys or patterns. */
const OTHER_SCREENS = [
  ['Empty state', woman({ age: 17, familyCancer: 'yes' })],
  ['Up to date', toStored(allDone)],
  ['New guidance and an old age', woman(moved, { choices: { newGuidance: 'moved' } })],
  ['Last test', woman(), 'check.cervix', 'details.lastTest.title'],
  ['Month of birth', woman({ age: 49, health: [] }), 'details.card'],
  ['Welcome back', woman({}, { choices: { seenOn: '2025-12-01' } }), 'answers.yes'],
  ['Sex at birth', woman({ ...MAN, age: 66 }), 'check.aneurysm', 'details.answerOne'],
  ['A wait whose chase day has come', lateLetter],
  ['The step that chases it', lateLetter, /^(Call for your letter|Demander votre lettre)/],
  ['All steps, with some under way', underWay, /^(See all|Tout voir)/],
  ['An appointment that has passed', visited],
  ['After the visit', visited, 'visit.say'],
  ['Only a visit', visited, 'visit.say', 'visit.onlyVisit'],
  ['Damaged data', { [DATA_KEY]: toStored(allDone)[DATA_KEY].replace('"hpv"', '7') }],
  ['Cannot open', { [DATA_KEY]: '{"format":999,"data":[]}' }],
];

/** In the page: leaves these values in the database, and no others. */
const replaceStored = (values) =>
  new Promise((done) => {
    indexedDB.open('checkup-guide').onsuccess = ({ target: { result: database } }) => {
      const store = database.transaction('values', 'readwrite').objectStore('values');
      store.clear();
      for (const [key, value] of Object.entries(values)) store.put(value, key);
      store.transaction.oncomplete = () => done();
    };
  });

/** Runs `inspect` on every screen, and gives what it found as "screen: fault". */
async function onEveryScreen(page, language, inspect, press = activate) {
  const found = [];
  const look = async (screen) => {
    await page.getByRole('heading').first().waitFor();
    await answerable(page);
    await drawn(page);
    found.push(...(await inspect(page)).map((fault) => `${screen}: ${fault}`));
  };
  await launch(page);
  for (const step of tour(language)) {
    await take(page, step, press);
    if (step.screen) await look(step.screen);
  }
  for (const [screen, values, ...keys] of OTHER_SCREENS) {
    await savesDone(page);
    await page.evaluate(replaceStored, values);
    await page.reload();
    for (const key of keys) await tap(page, key instanceof RegExp ? key : wordsIn(language)(key));
    await look(screen);
  }
  return found;
}

/** Text or a control that sticks out of the window, or out of a box around it. */
function clipped() {
  const leaves = [...document.querySelectorAll('[dir=auto], input, textarea, svg')];
  return leaves.flatMap((leaf) => {
    if (!leaf.checkVisibility({ visibilityProperty: true })) return [];
    const box = leaf.getBoundingClientRect();
    let cut = leaf.matches('[dir]:not(input)') && leaf.scrollWidth > leaf.clientWidth + 1;
    let scrolls = false;
    // A tight link reaches into the gap beneath it on purpose.
    const slack = 1 - Math.min(0, parseFloat(getComputedStyle(leaf.parentElement).marginBottom));
    for (let outer = leaf.parentElement; outer && !cut; outer = outer.parentElement) {
      const around = outer.getBoundingClientRect();
      if (!around.height) continue;
      scrolls ||= getComputedStyle(outer).overflowY === 'auto';
      cut =
        box.left < around.left - 1 ||
        box.right > around.right + 1 ||
        (!scrolls && box.bottom > around.bottom + slack);
    }
    return cut ? [leaf.textContent || leaf.tagName] : [];
  });
}

function tooSmall() {
  const controls = 'button, input, [role=link], [role=radio], [role=checkbox], [role=tab]';
  return [...document.querySelectorAll(controls)]
    .filter(
      (it) =>
        it.checkVisibility({ visibilityProperty: true }) &&
        Math.min(it.offsetWidth, it.offsetHeight) < 48,
    )
    .map((it) => `under 48 points: ${it.textContent}`);
}

/** A number on a Call button that runs over two lines, or is cut short. */
function brokenNumbers() {
  const texts = [...document.querySelectorAll('button[aria-label] [dir=auto]')];
  return texts.flatMap((text) => {
    if (
      !text.checkVisibility({ visibilityProperty: true }) ||
      !/^\d[\d -]{2,}$/.test(text.textContent)
    )
      return [];
    const lines = text.offsetHeight / parseFloat(getComputedStyle(text).fontSize);
    return lines >= 2 || text.scrollWidth > text.clientWidth ? `broken: ${text.textContent}` : [];
  });
}

/** In the scheme that is showing and then in the other, which stays for the next screen. */
async function violations(page) {
  const textColour = () => getComputedStyle(document.querySelector('h1')).color;
  async function run() {
    // Loading axe takes longer than running it, so each page loads it once.
    const loaded = await page.evaluate(() => 'axe' in window);
    const axe = new AxeBuilder({ page, ...(loaded && { axeSource: ';' }) }).setLegacyMode();
    return (await axe.options({ resultTypes: ['violations'], runOnly: WCAG }).analyze()).violations;
  }
  const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [first, second] = dark ? ['dark', 'light'] : ['light', 'dark'];
  const before = await page.evaluate(textColour);
  const found = { [first]: await run() };
  await page.emulateMedia({ colorScheme: second });
  await page.waitForFunction(`(${textColour})() !== '${before}'`);
  await drawn(page);
  found[second] = await run();
  return Object.entries(found).flatMap(([scheme, all]) =>
    all.map(({ id, nodes }) => `${scheme} ${id} ${nodes[0].html}`),
  );
}

test.describe.configure({ timeout: 600_000 });

for (const language of ['en', 'fr']) {
  test.describe(language, () => {
    test.use({ locale: `${language}-CA` });
    test('no screen has an axe violation, dark or light, or a small target', async ({ page }) => {
      const faults = await onEveryScreen(page, language, async () => [
        ...(await violations(page)),
        ...(await page.evaluate(tooSmall)),
      ]);
      expect(faults).toEqual([]);
    });
  });

  test.describe(`${language}, 320 points wide`, () => {
    test.use({ locale: `${language}-CA`, viewport: { width: 320, height: 640 } });
    test('with text at 200%, nothing is clipped and no number is broken', async ({ page }) => {
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      const inspect = async () => [
        ...(await page.evaluate(clipped)),
        ...(await page.evaluate(brokenNumbers)),
      ];
      // Real clicks, which fail on a control that large text has covered.
      const faults = await onEveryScreen(page, language, inspect, (it) => it.click());
      await expect(title(page)).toHaveCSS('font-size', '52px');
      expect(faults).toEqual([]);
    });
  });
}

test('the whole journey works by keyboard, with a focus ring and focus on each new heading', async ({
  page,
}) => {
  /** Null until it has the focus. */
  const ringOf = (it) => {
    const { outlineStyle, outlineWidth } = getComputedStyle(it);
    return it === document.activeElement ? `${outlineStyle} ${outlineWidth}` : null;
  };
  async function tabTo(target) {
    const element = await target.elementHandle();
    const isBehind = (it) =>
      it.compareDocumentPosition(document.activeElement) === Node.DOCUMENT_POSITION_FOLLOWING;
    const key = (await element.evaluate(isBehind)) ? 'Shift+Tab' : 'Tab';
    for (let presses = 0; presses < 80; presses++) {
      const ring = await element.evaluate(ringOf);
      if (ring) {
        expect(ring, `the ring of ${target}`).toBe('solid 3px');
        return page.keyboard.press('Enter');
      }
      await page.keyboard.press(key);
    }
    throw new Error(`Tab never reaches ${target}`);
  }
  await launch(page);
  for (const step of tour('en')) {
    const before = await title(page).textContent();
    await take(page, step, tabTo);
    await drawn(page);
    if ((await title(page).textContent()) !== before)
      await expect(title(page), String(step.tap)).toBeFocused();
  }
  await expect(shown(page, t('disclaimers.advice.title'))).toBeVisible();
});

test('the English reads at grade 6 or lower', async ({ page }) => {
  const sentences = new Set();
  await onEveryScreen(page, 'en', async () => {
    const lines = (await page.locator('body').innerText()).split('\n');
    // Whole sentences only: labels and buttons would flatter the score.
    for (const line of lines) if (/^(?!Bonjour).{30,}[.?]$/.test(line)) sentences.add(line);
    return [];
  });
  const grade = readability.fleschKincaidGrade([...sentences].join(' '));
  console.log(`Flesch-Kincaid grade ${grade} over ${sentences.size} passages`);
  expect(sentences.size).toBeGreaterThan(100);
  expect(grade).toBeLessThanOrEqual(6);
});
