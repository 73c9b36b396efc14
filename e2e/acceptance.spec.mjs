import { expect, test } from '@playwright/test';
import { valuesIn } from '../src/services/storage/testing/storedValues.mjs';
import {
  ABROAD,
  answerQuestions,
  catchLinks,
  clipboard,
  control,
  launch,
  person,
  record,
  savesDone,
  shown,
  stored,
  tap,
} from './support/app.mjs';
import {
  BACK,
  CANCEL,
  card,
  choose,
  field,
  NEXT,
  offered,
  openTab,
  pickCountry,
  SAVE,
  screenText,
  t,
  taps,
  whole,
} from './support/screens.mjs';

const WHO_CERVIX = 'https://www.who.int/publications/i/item/9789240030824';
const thirtyFive = person({ ...ABROAD, age: 35, hasBreasts: 'no' });
const SHARE = [t('test.parts.Rule'), t('rule.share')];

async function search(page, query) {
  await field(page, 'nearby.query').fill(query);
  await tap(page, whole('nearby.search'));
}

for (const locale of ['en-CA', 'en-US']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('1. a fresh install leads to a due check with its WHO quote and link', async ({
      page,
    }) => {
      await catchLinks(page);
      await launch(page);
      await tap(page, t('common.continue'));
      await pickCountry(page, locale === 'en-US' ? 'USA' : 'Toronto', /^(United States|Ontario)/);
      await choose(page, offered('international'));
      await tap(page, NEXT);
      await answerQuestions(page, '35', ['no', 'yes', 'no', 'no', 'no', 'no']);
      await expect(card(page, 'cervix')).toContainText(/Due now.*WHO/);
      expect(await stored(page, 'profile')).toMatchObject({
        age: 35,
        jurisdiction: 'international',
        countryCode: locale.slice(3),
      });
      await taps(page, t('check.cervix'), t('test.parts.Rule'));
      await expect(shown(page, '“starting at the age of 30 years”')).toBeVisible();
      await tap(page, t('rule.open', { site: 'who.int' }), 'link');
      expect(await page.evaluate(() => window.opened)).toEqual([WHO_CERVIX]);
    });

    test('1. so it does from a country that is searched for', async ({ page }) => {
      await launch(page);
      await tap(page, t('common.continue'));
      await pickCountry(page, ' cote d ivoire', 'Ivoire');
      await tap(page, NEXT);
      await answerQuestions(page, '35', ['no', 'yes', 'no', 'no', 'no', 'no']);
      await expect(card(page, 'cervix')).toContainText(/Due now.*WHO/);
      expect(await stored(page, 'profile')).toMatchObject({ countryCode: 'CI' });
    });

    test('2. a check recorded a year ago moves to Later, by its interval', async ({ page }) => {
      await launch(page, { profile: thirtyFive });
      await taps(page, t('check.cervix'), t('record.add'));
      await field(page, 'record.date').fill('2026-01-06');
      await control(page, 'HPV test', 'radio').waitFor();
      await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
      await choose(page, 'HPV test');
      await choose(page, whole('record.results.normal.label'));
      await tap(page, SAVE);
      await expect(shown(page, 'Next due January 6, 2031')).toBeVisible();
      await expect(shown(page, whole('chips.later'))).toBeVisible();
      await page.reload();
      await expect(control(page, whole('groups.later'), 'heading').locator('..')).toContainText(
        /Cervical screening[^]*January\s6, 2031/,
      );
      await expect(card(page, 'cervix')).toContainText(/Up to date.*January\s6, 2031/);
    });

    test('3. the empty state names the first start age', async ({ page }) => {
      await launch(page, { profile: { ...thirtyFive, age: 19, hasCervix: 'no' } });
      await expect(
        shown(page, 'No routine screenings recommended for your answers right now'),
      ).toBeVisible();
      await expect(shown(page, t('checks.firstAge', { age: 50 }))).toBeVisible();
    });

    test('4. "prefer not to say" puts the check under Discuss', async ({ page }) => {
      await launch(page, { profile: thirtyFive });
      await openTab(page, 'Settings');
      await tap(page, t('questions.hasBreasts.short'));
      await choose(page, t('answers.unspecified'));
      await tap(page, SAVE);
      await openTab(page, 'MyChecks');
      const group = control(page, t('groups.choice'), 'heading').locator('..');
      await expect(group).toContainText(t('check.breast'));
    });

    for (const [check, area, line] of [
      ['breast', null, /Services Québec 1-877-644-4545/],
      ['breast', '13', /breast screening program .*Call 450-978-2129/],
      ['cervix', null, /Services Québec 1-877-644-4545/],
      ['cervix', '13', /Services Québec 1-877-644-4545/],
      ['colorectal', null, /Book colorectal screening by phone 1-877-644-4545/],
      ['colorectal', '13', /Book colorectal screening by phone 1-877-644-4545/],
    ]) {
      test(`5. ${check}, no doctor, region ${area}: routes and script`, async ({ page }) => {
        await launch(page, { profile: person({ area }) });
        await tap(page, t(`check.${check}`));
        await shown(page, t('where.title')).waitFor();
        const [, block] = (await screenText(page)).split(t('where.title'));
        expect(block).toContain('Primary Care Access Point (GAP) 811, option 3');
        expect(block).toContain('Clic Santé');
        expect(block).toMatch(line);
        await tap(page, whole('handOff.copy'));
        await expect(shown(page, t('handOff.copied'))).toBeVisible();
        const script = await clipboard(page);
        expect(script).toMatch(/^Hello, I'm 52 and I don't have a family doctor\. .*(mammo|test)/);
        await expect(shown(page, script)).toBeVisible();
      });
    }

    test.describe('with the service worker', () => {
      test.use({ serviceWorkers: 'allow' });

      test('6. after one visit, the app reloads and works offline', async ({ page, context }) => {
        await launch(page, { profile: person() });
        await page.waitForFunction(() => navigator.serviceWorker.controller);
        await context.setOffline(true);
        await page.reload();
        await taps(page, t('check.breast'), t('test.parts.Expect'));
        await expect(shown(page, /breast is pressed/)).toBeVisible();
        await taps(page, BACK, t('where.nearby'));
        await expect(shown(page, /^Needs a connection/)).toBeVisible();
        await search(page, 'Laval');
        await expect(control(page, /^Call/)).toBeEnabled();
        await expect(control(page, 'Directions: needs a connection')).toBeDisabled();
        await expect(control(page, 'clinics: needs a connection')).toBeDisabled();
        await context.setOffline(false);
        await expect(control(page, /^Directions,/)).toBeEnabled();
      });
    });

    for (const [build, check, listed] of [
      ['FRESH_URL', 'breast', /Radiolog|Imagix|Sorad/],
      ...['cervix', 'colorectal', 'lung', 'prostate'].map((id) => ['FULL_URL', id, /CLSC/]),
    ]) {
      test(`7. with location denied, a postal code finds places for ${check}`, async ({ page }) => {
        const profile = person({ age: 60, everSmoked: true, hasProstate: 'yes' });
        await launch(page, { profile }, { url: process.env[build] });
        await taps(page, t(`check.${check}`), t('where.nearby'), t('nearby.useLocation'));
        await expect(shown(page, t('nearby.refused'))).toBeVisible();
        await search(page, 'h2x1y4');
        await expect(control(page, listed, 'heading')).toBeVisible();
        await expect(shown(page, /^About [12] km/)).toBeVisible();
        await expect(control(page, /^Call \d/)).toBeVisible();
        if (check === 'breast') return;
        await expect(page.getByRole('heading', { name: /Radiolog/ })).toHaveCount(0);
      });
    }

    test('8. Share rule sends the quote and the link', async ({ page }) => {
      await page.addInitScript(() => (navigator.share = async (data) => void (window.sent = data)));
      await launch(page, { profile: thirtyFive });
      await taps(page, t('check.cervix'), ...SHARE);
      const { text } = await page.evaluate(() => window.sent);
      expect(text).toContain('“every 5 to 10 years”');
      expect(text).toContain(WHO_CERVIX);
    });

    test('8. with no share sheet, the rule is copied', async ({ page }) => {
      await launch(page, { profile: thirtyFive });
      await taps(page, t('check.cervix'), ...SHARE);
      await expect(shown(page, t('rule.copied'))).toBeVisible();
      expect(await clipboard(page)).toContain(WHO_CERVIX);
    });

    test('9. Delete all my data empties storage and returns to Welcome', async ({ page }) => {
      await launch(page, { profile: person(), records: [record('cervix', 'pap', '2025-01-01')] });
      await taps(page, t('step.for', { names: '' }), t('step.outcomes.noLuck'), BACK);
      expect(await stored(page, 'searches')).toHaveLength(1);
      await openTab(page, 'Settings');
      await taps(page, t('settings.deleteAll'), CANCEL);
      expect(await stored(page, 'records')).toHaveLength(1);
      await taps(page, t('settings.deleteAll'), t('settings.deleteYes'));
      await expect(shown(page, t('disclaimers.advice.title'))).toBeVisible();
      await savesDone(page);
      expect(await valuesIn(page)).toEqual({});
      // All that is left is the marker which stops an earlier release from writing.
      expect(await page.evaluate(() => [...new Set(Object.values(localStorage))])).toEqual([
        '{"format":3,"data":"moved to IndexedDB"}',
      ]);
    });

    test('10. counts are sent while on, and never after opting out', async ({ page }) => {
      const posts = [];
      page.on('request', (request) => request.method() === 'POST' && posts.push(request));
      const pending = async () => (await stored(page, 'counts')).pending;
      const use = async (counted) => {
        await taps(page, t('check.breast'), ...SHARE);
        await expect(shown(page, t('rule.copied'))).toBeVisible();
        await expect.poll(pending).toHaveLength(counted);
      };
      const useThenRelaunchOn = async (day, counted) => {
        await use(counted);
        await page.clock.setFixedTime(new Date(`${day}T10:00:00-05:00`));
        await page.reload();
      };
      await launch(page, { profile: person() }, { url: process.env.FULL_URL });
      await useThenRelaunchOn('2027-01-07', 2);
      await expect.poll(() => posts.length).toBe(1);
      expect(posts[0].url()).toBe(process.env.RECEIVER_URL);
      expect((await posts[0].response()).status()).toBe(204);
      expect(posts[0].postDataJSON()).toEqual(
        ['check_opened', 'share'].map((event) => ({
          event,
          day: '2027-01-06',
          count: 1,
          appVersion: expect.any(String),
        })),
      );
      expect(await posts[0].allHeaders()).not.toHaveProperty('referer');
      await expect.poll(pending).toEqual([]);

      await useThenRelaunchOn('2027-01-07', 2);
      expect(await pending()).toHaveLength(2);
      await openTab(page, 'Settings');
      await tap(page, t('settings.counts'), 'checkbox');
      await openTab(page, 'MyChecks');
      await useThenRelaunchOn('2027-01-08', 0);
      await use(0);
      expect(posts).toHaveLength(1);
    });

    test('11. every how-to carries the AI notice', async ({ page }) => {
      await launch(page, { profile: person({ everSmoked: true, hasProstate: 'yes' }) });
      for (const id of ['breast', 'cervix', 'colorectal', 'lung', 'prostate', 'blood_pressure']) {
        await taps(page, t(`check.${id}`), t('test.parts.HowTo'));
        await expect(
          shown(page, 'drafted with AI help and have not been reviewed by a doctor'),
        ).toBeVisible();
        await taps(page, t('test.backToWhere'), BACK);
      }
    });

    test('12. an invalid age gets an inline error, and Next is disabled', async ({ page }) => {
      await launch(page);
      await tap(page, t('common.continue'));
      await choose(page, offered('quebec'));
      await tap(page, NEXT);
      await expect(control(page, NEXT)).toBeDisabled();
      await expect(page.getByRole('alert')).toHaveCount(0);
      const age = field(page, 'questions.age.label');
      for (const [typed, problem] of [
        ['130', 'ageOutOfRange'],
        ['52.5', 'ageNotWhole'],
        ['-1', 'ageOutOfRange'],
        ['', 'ageMissing'],
      ]) {
        await age.fill(typed);
        await expect(page.getByRole('alert')).toContainText(t(`problems.${problem}`));
        await expect(control(page, NEXT)).toBeDisabled();
        await expect(age).toHaveValue(typed);
      }
      await age.fill(' 52 ');
      await expect(control(page, NEXT)).toBeEnabled();
    });
  });
}
