import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { control, drawn, launch, person, record, shown, wordsIn } from './support/app.mjs';
import {
  card,
  EVERY_CHECK,
  livingIn,
  mainButton,
  smoker,
  t,
  title,
  whole,
  WHOLLY,
} from './support/screens.mjs';
import { activate } from './support/tour.mjs';

const DATA = 'src/shared/content/data';
const MOST_SCREENS = 2.5;
const MOST_LIST_SCREENS = 1.7;
const PARTS = ['HowTo', 'Expect', 'Rule', 'History', 'Symptoms'];
/** After Quebec, these fill the most of Check detail. The size of a pack's files is no guide. */
const LONGEST_PACKS = ['ca-pe', 'ca-mb', 'us', 'ca-bc', 'ca-on'];

const checks = readdirSync(`${DATA}/checks`).map((file) => ({
  id: file.replace('.json', ''),
  ...JSON.parse(readFileSync(`${DATA}/checks/${file}`, 'utf8')),
}));

const oneOfEach = (doneOn, more) => checks.map((it) => record(it.id, it.tests[0].id, doneOn, more));

const SITUATIONS = {
  'with no details given': { answers: { familyCancer: 'yes' }, parts: PARTS },
  'with a family warning, a record and the other call language': {
    answers: {
      ...smoker(40),
      familyCancer: 'yes',
      relativesHad: ['breast', 'colorectal', 'lung', 'prostate'],
    },
    records: oneOfEach('2016-03'),
    otherLanguage: true,
    parts: ['Rule'],
    isLongest: true,
  },
  'with a follow-up': {
    records: oneOfEach('2026-11-02', { result: 'abnormal' }),
    otherLanguage: true,
    parts: [],
  },
};

/** In the page: how many windows the screen would fill, bars and all, if nothing scrolled. */
function screensLong() {
  let page = [...document.querySelectorAll('h1')].find((it) =>
    it.checkVisibility({ visibilityProperty: true }),
  );
  while (getComputedStyle(page).overflowY !== 'auto') page = page.parentElement;
  return 1 + (page.scrollHeight - page.clientHeight) / innerHeight;
}

const isWhollyInView = (it) =>
  new Promise((resolve) =>
    new IntersectionObserver(([seen]) => resolve(seen.intersectionRatio > 0.99)).observe(it),
  );

/** Opens each check and its parts, and gives the length of each and the buttons out of view. */
async function measure(page, words, parts) {
  const lengths = [];
  const outOfView = [];
  async function go(target) {
    const from = await title(page).textContent();
    await activate(target);
    await title(page).filter({ hasNotText: from }).waitFor();
  }
  const back = () => go(control(page, whole('common.back', words)));
  async function note(name) {
    await drawn(page);
    lengths.push({ name, screens: Number((await page.evaluate(screensLong)).toFixed(3)) });
  }

  await control(page, words('record.allHistory')).waitFor();
  await drawn(page);
  for (const { id } of checks) {
    if ((await card(page, id, words).count()) === 0) continue;
    await go(card(page, id, words));
    await note(id);
    const chip = (name) => shown(page, whole(`chips.${name}`, words));
    const isDue = await chip('due').or(chip('follow_up')).count();
    if (isDue && !(await mainButton(page, words).evaluate(isWhollyInView))) outOfView.push(id);
    for (const part of parts) {
      await go(control(page, whole(`test.parts.${part}`, words)));
      await note(`${id} ${part}`);
      await back();
    }
    await back();
  }
  return { lengths, outOfView };
}

for (const language of ['en', 'fr']) {
  for (const jurisdiction of ['quebec', ...LONGEST_PACKS]) {
    for (const [name, situation] of Object.entries(SITUATIONS)) {
      const { answers, records = [], otherLanguage, parts, isLongest } = situation;
      if (jurisdiction !== 'quebec' && !isLongest) continue;
      test(`${jurisdiction} in ${language}, ${name}: no part is too long, and Start here is in view`, async ({
        page,
      }) => {
        test.slow();
        const callLanguage = otherLanguage ? { en: 'fr', fr: 'en' }[language] : null;
        await launch(page, {
          profile: person({ ...EVERY_CHECK, ...livingIn(jurisdiction), ...answers }),
          records,
          settings: { language, callLanguage },
        });
        const { lengths, outOfView } = await measure(page, wordsIn(language), parts);
        expect(lengths.length / (parts.length + 1)).toBeGreaterThanOrEqual(
          jurisdiction === 'quebec' ? checks.length : 4,
        );
        expect({
          tooLong: lengths.filter(({ screens }) => screens > MOST_SCREENS),
          outOfView,
        }).toEqual({ tooLong: [], outOfView: [] });
      });
    }
  }
}

for (const language of ['en', 'fr']) {
  for (const [name, answers, records = []] of [
    ['with a family warning', { familyCancer: 'yes' }],
    [
      'in five groups, with a timeline',
      smoker(40),
      [record('breast', 'mammogram', '2026-03'), record('cervix', 'hpv', '2025-03')],
    ],
  ]) {
    test(`My checks is short with ten checks in ${language}, ${name}`, async ({ page }) => {
      const words = wordsIn(language);
      const profile = person({ ...EVERY_CHECK, ...livingIn('quebec'), ...answers });
      // The quit line is shown until it is closed, and is left out of this figure.
      const choices = { skipped: ['quitLine'] };
      await launch(page, { profile, records, choices, settings: { language } });
      await control(page, words('record.allHistory')).waitFor();
      await drawn(page);
      expect(checks).toHaveLength(10);
      for (const { id } of checks) {
        expect((await card(page, id, words).boundingBox()).height).toBeGreaterThanOrEqual(44);
      }
      expect(await page.evaluate(screensLong)).toBeLessThanOrEqual(MOST_LIST_SCREENS);
    });
  }
}

test('the checks beyond cancer sit in the same groups, after the cancer checks', async ({
  page,
}) => {
  await launch(page, { profile: person() });
  const rows = control(page, whole('groups.due'), 'heading').locator('..').getByRole('button');
  await expect(rows).toContainText(
    ['breast', 'cervix', 'colorectal', 'blood_pressure'].map((id) => t(`check.${id}`)),
  );
  await expect(rows.first()).toBeInViewport(WHOLLY);
});
