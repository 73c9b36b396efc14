import { expect, test } from '@playwright/test';
import { seedOldCopy } from '../src/services/storage/testing/storedValues.mjs';
import {
  answerQuestions,
  control,
  launch,
  person,
  shown,
  stored,
  tap,
  wordsIn,
} from './support/app.mjs';
import {
  BACK,
  card,
  COLORECTAL,
  choose,
  field,
  mainButton,
  mainRoute,
  offered,
  openTab,
  pickArea,
  pickCountry,
  SAVE,
  screenText,
  t,
  taps,
  whole,
} from './support/screens.mjs';

const WOMAN = ['yes', 'yes', 'no', 'no', 'no', 'no'];
const man = (smoked) => ['no', 'no', 'yes', smoked, 'no', 'no'];

async function pickPart(page, name) {
  await tap(page, t('region.part'));
  await choose(page, name);
}

/** Each is a new user. `due` is the check that they came for, and `again` what a test in 2026 gives. */
const PEOPLE = [
  {
    who: '47 in Toronto',
    locale: 'en-CA',
    place: (page) => pickCountry(page, 'Toronto', 'Ontario'),
    answers: ['47', WOMAN],
    due: 'colorectal',
    step: /Health811/,
    button: 'Call 811',
    numbers: ['911'],
    again: [/FIT/, 2028],
  },
  {
    who: '66 in Ohio with 35 pack-years',
    locale: 'en-US',
    answers: ['66', man('yes')],
    async details(page) {
      await taps(page, t('check.lung'), t('details.answerOne'));
      await field(page, 'details.smoking.years').fill('35');
      await choose(page, whole('details.smoking.amounts.one'));
      await choose(page, t('details.smoking.stillSmoke'));
      await tap(page, SAVE);
      await expect(shown(page, t('details.done'))).toBeVisible();
      await tap(page, BACK);
    },
    due: 'lung',
    step: /community health cent/,
    button: /Find a health cent/,
    numbers: ['211', '1-800-422-6237', '911'],
    again: [undefined, 2027],
  },
  {
    who: '53 in Manchester',
    locale: 'en-GB',
    place: (page) => pickPart(page, 'England'),
    answers: ['53', WOMAN],
    due: 'breast',
    step: /Register with a GP/,
    button: /register/,
    numbers: ['111', '999'],
    again: [undefined, 2029],
  },
  {
    who: '51 in Lyon',
    locale: 'fr-FR',
    answers: ['51', WOMAN],
    due: 'breast',
    step: /radiologue agréé/,
    button: /Trouver un radiologue/,
    numbers: ['36 46', '112'],
    again: [undefined, 2028],
  },
  {
    who: '46 in Sydney',
    locale: 'en-AU',
    answers: ['46', WOMAN],
    due: 'colorectal',
    name: 'Bowel screening',
    step: /free bowel kit/,
    button: /Order a kit/,
    numbers: ['1800 627 701', 'call 000'],
    again: [/FIT/, 2028],
  },
  {
    who: '40 in Nairobi',
    locale: 'en-KE',
    answers: ['40', WOMAN],
    due: 'cervix',
    step: /community clinic/,
    button: t('handOff.clinics'),
    numbers: ['your local emergency number'],
    again: ['HPV test', 2031],
  },
  {
    who: 'a man of 66 in Laval',
    locale: 'en-CA',
    async place(page) {
      await choose(page, offered('quebec'));
      await tap(page, 'Health region');
      await pickArea(page, 'Laval', /^Laval/);
    },
    answers: ['66', man('no')],
    async details(page) {
      await taps(page, t('check.aneurysm'), t('details.answerOne'));
      await choose(page, whole('answers.male'));
      await tap(page, SAVE);
      await expect(shown(page, t('details.done'))).toBeVisible();
      await tap(page, BACK);
    },
    due: 'aneurysm',
    step: /\(GAP\)/,
    button: 'Call 811',
    numbers: ['option 3', '911'],
    again: [undefined, 'Once is enough'],
    inQuebec: true,
  },
];

for (const { who, locale, due, again, ...it } of PEOPLE) {
  test.describe(locale, () => {
    test.use({ locale });
    const words = wordsIn(locale.slice(0, 2));

    test(`${who} gets the local status, first step, numbers and interval`, async ({ page }) => {
      await launch(page);
      await tap(page, words('common.continue'));
      await it.place?.(page);
      await tap(page, whole('common.next', words));
      await answerQuestions(page, ...it.answers, words);
      await it.details?.(page);
      const name = it.name ?? words(`check.${due}`);
      await expect(control(page, name)).toContainText(words('chips.due'));
      await tap(page, name);
      await expect(mainRoute(page, words)).toContainText(it.step);
      await expect(mainButton(page, words)).toHaveAccessibleName(it.button);
      await expect(mainButton(page, words)).toBeInViewport();
      const text = await screenText(page);
      for (const number of it.numbers) expect(text).toContain(number);
      expect(/RAMQ|Info-Santé/.test(text)).toBe(Boolean(it.inQuebec));

      const [kind, next] = again;
      await tap(page, words('record.add'));
      await field(page, 'record.date', words).fill('2026-10-15');
      if (kind) await choose(page, kind);
      await choose(page, whole('record.results.normal.label', words));
      await tap(page, whole('common.save', words));
      const date = RegExp(`(October\\s15,|15\\soctob(re|er))\\s${next}`, 'i');
      await expect(shown(page, Number.isInteger(next) ? date : next)).toBeVisible();
    });
  });
}

test.describe('someone whom 0.1.0 stored as international', () => {
  const told = t('checks.newGuidance.moved').split('(')[0];
  const asked = t('checks.newGuidance.ask');

  async function open(page, countryCode) {
    const data = {
      age: 47,
      ageAnsweredOn: '2027-01-06',
      hasBreasts: 'yes',
      hasCervix: 'yes',
      hasProstate: 'no',
      everSmoked: false,
      familyCancer: 'no',
      hasFamilyDoctor: false,
      region: 'international',
      countryCode,
      healthRegion: null,
      updatedAt: '2027-01-06T15:00:00.000Z',
    };
    await seedOldCopy(page, { 'checkup-guide/profile': JSON.stringify({ format: 1, data }) });
    await launch(page);
  }

  async function expectSettled(page, jurisdiction, colorectal) {
    await expect(control(page, COLORECTAL)).toContainText(colorectal);
    expect(await stored(page, 'profile')).toMatchObject({ jurisdiction });
    await page.reload();
    await expect(control(page, COLORECTAL)).toContainText(colorectal);
    const text = await screenText(page);
    expect([told, asked].filter((notice) => text.includes(notice))).toEqual([]);
  }

  test("is moved to the country's one guidance, and told once", async ({ page }) => {
    await open(page, 'AU');
    await expect(shown(page, "Australia's guidance")).toBeVisible();
    await expect(shown(page, told)).toBeInViewport();
    await tap(page, t('checks.newGuidance.keep'));
    await expectSettled(page, 'au', t('chips.due'));
  });

  test('has a way back, which lasts', async ({ page }) => {
    await open(page, 'AU');
    await tap(page, t('checks.newGuidance.international'));
    await expectSettled(page, 'international', t('why.startsLater', { age: 50 }));
  });

  test('is asked which part of Canada, and nothing is guessed', async ({ page }) => {
    await open(page, 'CA');
    await expect(shown(page, asked)).toBeInViewport();
    await taps(page, t('checks.newGuidance.choose'), SAVE);
    await expect(page.getByRole('alert')).toHaveText(t('problems.noPart'));
    expect(await stored(page, 'profile')).toMatchObject({ jurisdiction: 'international' });
    await pickPart(page, 'Ontario');
    await tap(page, SAVE);
    await expectSettled(page, 'ca-on', t('chips.due'));
  });

  test('is left alone where the country has no guidance of its own', async ({ page }) => {
    await open(page, 'KE');
    await expectSettled(page, 'international', t('why.startsLater', { age: 50 }));
  });
});

test("a first load fetches one jurisdiction's content, in one language", async ({ page }) => {
  const packs = [];
  page.on('request', (it) => packs.push(...(/[\w-]+\.(?:en|fr)(?=-)/.exec(it.url()) ?? [])));
  await launch(page);
  await tap(page, t('common.continue'));
  await choose(page, /^Canada/);
  await choose(page, 'Ontario');
  await tap(page, whole('common.next'));
  await answerQuestions(page, '47', WOMAN);
  await tap(page, t('check.colorectal'));
  await screenText(page);
  expect(packs.splice(0)).toEqual(['ca-on.en']);
  await page.reload();
  await screenText(page);
  expect(packs).toEqual(['ca-on.en']);
});

test.describe('once the service worker has installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the guidance and the language can be changed offline', async ({ page, context }) => {
    await launch(page, { profile: person({ age: 46 }) });
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await context.setOffline(true);
    await openTab(page, 'Settings');
    await tap(page, /^Region/);
    await pickCountry(page, 'australia', /^Australia/);
    await tap(page, SAVE);
    await choose(page, 'Français');
    const fr = wordsIn('fr');
    await control(page, fr('tabs.Settings'), 'heading').waitFor();
    await page.reload();
    await expect(card(page, 'colorectal', fr)).toContainText(fr('chips.due'));
    await tap(page, fr('check.colorectal'));
    await expect(shown(page, '1800 627 701')).toBeVisible();
  });
});
