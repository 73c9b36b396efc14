import { cpSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import {
  ABROAD,
  answerQuestions,
  clipboard,
  control,
  launch,
  person,
  record,
  shown,
  stored,
  tap,
  wordsIn,
} from './support/app.mjs';
import { BUILDS, serveBuild } from './support/builds.mjs';
import {
  card,
  choose,
  field,
  mainButton,
  MAN,
  NEXT,
  pickCountry,
  SAVE,
  screenText,
  smoker,
  t,
  taps,
  title,
  whole,
} from './support/screens.mjs';

for (const [language, tenYears] of [
  ['en', '10 years'],
  ['fr', '10 ans'],
]) {
  test.describe(language, () => {
    test.use({ locale: `${language}-CA` });
    const words = wordsIn(language);

    test('a woman of 58 in Montréal reaches a true plan within 22 taps', async ({ page }) => {
      const pick = (key) => choose(page, whole(key, words));
      const next = () => tap(page, whole('common.next', words));
      const asks = (checkId) => expect(shown(page, words(`check.${checkId}`))).toBeVisible();
      const profile = person({ age: 58, area: '06', everSmoked: true, familyCancer: 'yes' });
      await launch(page, { profile });
      await page.evaluate(() => {
        window.taps = 0;
        addEventListener('pointerup', () => window.taps++, { capture: true });
      });

      await tap(page, words('details.card'));
      await tap(page, words('details.none'), 'checkbox');
      await next();
      await tap(page, words('cancers.breast.name'), 'checkbox');
      await next();
      await pick('details.relatives.counts.1');
      await field(page, 'details.relatives.age', words).click();
      await page.keyboard.type('65');
      await pick('details.relatives.notUnusual');
      await next();
      await field(page, 'details.smoking.years', words).click();
      await page.keyboard.type(tenYears);
      await pick('details.smoking.amounts.half');
      await pick('details.smoking.haveQuit');
      await expect(field(page, 'details.smoking.quitYear', words)).toBeFocused();
      await page.keyboard.type('1998');
      await next();
      await asks('breast');
      await choose(page, '2025');
      await pick('record.results.normal.label');
      await next();
      await asks('cervix');
      await pick('details.lastTest.long_ago');
      await next();
      await asks('colorectal');
      await pick('details.lastTest.never');
      await next();
      await asks('blood_pressure');
      await pick('details.lastTest.unknown');
      await tap(page, words('questions.finish'));

      await expect(title(page)).toHaveText(words('tabs.MyChecks'));
      const count = await page.evaluate(() => window.taps);
      console.log(`${count} taps to a true plan, in ${language}`);
      expect(count).toBeLessThanOrEqual(22);
      await expect(control(page, words('details.card'))).toHaveCount(0);
      expect(await stored(page)).toMatchObject({
        profile: { relativesHad: ['breast'], smoking: { years: 10, perDay: 10, quitYear: 1998 } },
        records: [{ checkId: 'breast', doneOn: '2025', result: 'normal' }],
      });
      await expect(card(page, 'breast', words)).toContainText('2027');
      await expect(card(page, 'breast', words)).not.toContainText(/January|janvier/);

      for (const [checkId, chip] of [
        ['breast', 'due'],
        ['cervix', 'due'],
        ['colorectal', 'due'],
        ['lung', 'none'],
      ]) {
        await expect(card(page, checkId, words)).toContainText(words(`chips.${chip}`));
        await tap(page, words(`check.${checkId}`));
        const text = await screenText(page);
        const says = (key) => text.includes(words(key).replace(/\s/g, ' '));
        expect({
          checkId,
          warned: says('where.family.related') || says('where.family.maybe'),
          pushed: says('where.startHere'),
        }).toEqual({ checkId, warned: checkId === 'breast', pushed: checkId !== 'lung' });
        await tap(page, whole('common.back', words));
      }
    });
  });
}

for (const [name, checkId, answers, wanted] of [
  ['the prostate rule at 72', 'prostate', { ...ABROAD, age: 72 }, [/against .*from age 70/]],
  ["Quebec's at 72", 'prostate', { age: 72 }, [/To discuss .*from age 55 to 69/]],
  [
    "Quebec's lung rule",
    'lung',
    { age: 60, ...smoker(35) },
    [/from age 55 to 74/, /smoked for 20 years or more/],
  ],
  [
    'the international lung rule',
    'lung',
    { ...ABROAD, age: 60, ...smoker(35) },
    [/20 pack-years or more/, /quit within the last 15 years/],
  ],
]) {
  test(`sharing ${name} sends the advice with its conditions`, async ({ page }) => {
    await launch(page, { profile: person({ ...MAN, ...answers }) });
    await taps(page, t(`check.${checkId}`), t('test.parts.Rule'), t('rule.share'));
    await expect(shown(page, t('rule.copied'))).toBeVisible();
    const text = (await clipboard(page)).replace(/\s/g, ' ');
    for (const part of [...wanted, /https:\/\//]) expect(text).toMatch(part);
  });
}

test('a stool test does not cancel a colonoscopy', async ({ page }) => {
  const records = [record('colorectal', 'colonoscopy', '2024-06')];
  await launch(page, { profile: person(), records });
  await taps(page, t('check.colorectal'), t('record.add'));
  for (const name of ['2026', /FIT/, whole('record.results.normal.label')]) {
    await choose(page, name);
  }
  await tap(page, SAVE);
  await expect(shown(page, /Next due.*June\s2034/)).toBeVisible();
});

test(
  'a jurisdiction and a check added as JSON alone lead to a call script',
  BUILDS,
  async ({ page }) => {
    test.setTimeout(180_000);
    const content = test.info().outputPath('content');
    for (const folder of ['src/shared/content/data', 'e2e/support/made-up']) {
      cpSync(folder, content, { recursive: true });
    }
    const { url, close } = await serveBuild('made-up', { content });
    try {
      await launch(page, {}, { url });
      await tap(page, t('common.continue'));
      await pickCountry(page, 'iceland', 'Iceland');
      await tap(page, NEXT);
      await answerQuestions(page, '40', Array(6).fill('no'));
      await expect(shown(page, "Atlantis's guidance")).toBeVisible();
      await expect(control(page, /^Gill check/)).toContainText('Due now');
      await expect(control(page, 'Call the harbour')).toBeVisible();
      await taps(page, /^Gill check/, t('record.add'));
      await choose(page, t('record.otherYear'));
      await field(page, 'record.year').fill('2019');
      await choose(page, whole('record.results.normal.label'));
      await tap(page, SAVE);
      await expect(shown(page, t('why.overdue.year', { date: 2026 }))).toBeVisible();
      await expect(mainButton(page)).toHaveAccessibleName('Call 555-0142');
      await expect(shown(page, 'In an emergency, call 555-0199.')).toBeVisible();
      await tap(page, whole('handOff.copy'));
      await expect
        .poll(() => clipboard(page))
        .toMatch(/^Hello, I'm 40 .*Is the tide right for a swim test\?/);
      expect(await clipboard(page)).toContain('My last swim test was in 2019.');
    } finally {
      close();
    }
  },
);
