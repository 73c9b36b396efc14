import { expect, test } from '@playwright/test';
import {
  answerQuestions,
  control,
  drawn,
  exactly,
  launch,
  person,
  shown,
  stored,
  tap,
  wordsIn,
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
  pickArea,
  SAVE,
  t,
  taps,
  title,
  whole,
  WHOLLY,
} from './support/screens.mjs';

const fr = wordsIn('fr');
const ALL_NO = Array(6).fill('no');
const age = (page) => field(page, 'questions.age.label');
const chosen = (page) => page.getByRole('radio', { checked: true });

async function toAge(page, options) {
  await launch(page, {}, options);
  await tap(page, t('common.continue'));
  await choose(page, offered('quebec'));
  await tap(page, NEXT);
}

test('going back from an unanswered question keeps the age, and Next works', async ({ page }) => {
  await toAge(page);
  await age(page).fill('50');
  await taps(page, NEXT, NEXT);
  await expect(page.getByRole('alert')).toHaveText(t('problems.unanswered'));
  await page.goBack();
  await expect(age(page)).toHaveValue('50');
  await tap(page, NEXT);
  await expect(title(page)).toHaveText(t('questions.hasBreasts.title'));
});

test('a wrong age still has its message after Back and Next', async ({ page }) => {
  await toAge(page);
  await age(page).fill('130');
  await taps(page, BACK, NEXT);
  await expect(age(page)).toHaveValue('130');
  await expect(page.getByRole('alert')).toHaveText(t('problems.ageOutOfRange'));
});

test('under 18 shows the adult-guidance notice', async ({ page }) => {
  await toAge(page);
  await answerQuestions(page, '16', ALL_NO);
  await expect(title(page)).toHaveText(t('tabs.MyChecks'));
  await expect(shown(page, t('checks.minor'))).toBeVisible();
});

test('closed at question 7, the app resumes there with every answer', async ({ page }) => {
  await toAge(page);
  await age(page).fill('61');
  for (const answer of ['yes', 'unspecified', 'no', 'yes', 'unsure']) {
    await tap(page, NEXT);
    await choose(page, whole(`answers.${answer}`));
  }
  await tap(page, NEXT);
  await expect.poll(() => stored(page, 'draft')).toMatchObject({ familyCancer: 'unsure' });
  await page.goto('about:blank');
  await launch(page);
  await expect(title(page)).toHaveText(t('questions.hasFamilyDoctor.title'));
  await tap(page, BACK);
  await expect(chosen(page)).toHaveText(t('answers.unsure'));
  await tap(page, NEXT);
  await choose(page, whole('answers.no'));
  await tap(page, t('questions.finish'));
  await expect(title(page)).toHaveText(t('tabs.MyChecks'));
  expect(await stored(page, 'draft')).toBeNull();
  expect(await stored(page, 'profile')).toEqual(
    person({
      age: 61,
      hasCervix: 'unspecified',
      everSmoked: true,
      familyCancer: 'unsure',
      area: null,
    }),
  );
});

test("after the questions, the browser's Back and Forward never show them again", async ({
  page,
}) => {
  await toAge(page);
  await answerQuestions(page, '55', ALL_NO);
  await expect.poll(() => page.evaluate(() => navigation.canGoBack)).toBe(false);
  await page.goForward();
  await expect(title(page)).toHaveText(t('tabs.MyChecks'));
  await tap(page, t('check.colorectal'));
  await page.goBack();
  await expect(title(page)).toHaveText(t('tabs.MyChecks'));
});

test("after deleting everything, the browser's Back shows none of it", async ({ page }) => {
  await launch(page, { profile: person() });
  await openTab(page, 'Settings');
  await taps(page, t('settings.deleteAll'), t('settings.deleteYes'));
  await expect(title(page)).toHaveText(t('app.headline'));
  await page.goBack();
  await tap(page, t('common.continue'));
  await page.goBack();
  await expect(title(page)).toHaveText(t('app.headline'));
});

test("after a reload, the browser's Back still works", async ({ page }) => {
  await launch(page, { profile: person() });
  await taps(page, t('check.breast'), t('script.readAloud'));
  await page.reload();
  await page.goBack();
  await tap(page, t('check.colorectal'));
  await page.goBack();
  await expect(title(page)).toHaveText(t('tabs.MyChecks'));
});

test('the language chosen on Welcome survives a restart', async ({ page }) => {
  await launch(page);
  await choose(page, 'Français');
  await control(page, fr('common.continue')).waitFor();
  await page.reload();
  await expect(control(page, fr('common.continue'))).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('Back on a changed answer asks before it is lost', async ({ page }) => {
  await launch(page, { profile: person() });
  await openTab(page, 'Settings');
  await tap(page, t('questions.everSmoked.short'));
  await choose(page, whole('answers.yes'));
  await taps(page, BACK, CANCEL);
  await expect(chosen(page)).toHaveText(t('answers.yes'));
  await taps(page, BACK, whole('common.discard.action'));
  await expect(title(page)).toHaveText(t('tabs.Settings'));
  expect(await stored(page, 'profile')).toEqual(person());
});

test('someone who said 49 is 50 a year on, whatever else they changed', async ({ page }) => {
  await launch(page, { profile: person({ age: 49 }) }, { now: new Date('2027-12-15T12:00:00Z') });
  await openTab(page, 'Settings');
  await taps(page, /^Age/, SAVE);
  await choose(page, 'Français');
  await expect(title(page)).toHaveText(fr('tabs.Settings'));
  await page.clock.setFixedTime(new Date('2028-01-06T17:00:00Z'));
  await page.reload();
  await expect(shown(page, /^50\sans/)).toBeVisible();
  await expect(card(page, 'breast', fr)).toContainText(fr('chips.due'));
});

for (const year of [2037, 2100]) {
  test(`an age given with the clock in ${year} is asked again once it is right`, async ({
    page,
  }) => {
    await launch(page, { profile: person({ ageAnsweredOn: `${year}-01-06` }) });
    await expect(shown(page, t('checks.staleAge'))).toBeInViewport();
    await taps(page, t('check.breast'), t('record.add'));
    await choose(page, t('record.today'));
    await choose(page, whole('record.results.normal.label'));
    await tap(page, SAVE);
    await expect(shown(page, 'Next due January 6, 2029')).toBeVisible();

    await taps(page, BACK, t('checks.confirmAge'));
    await expect(age(page)).toHaveValue('52');
    await tap(page, SAVE);
    await expect(shown(page, /^Age 52/)).toBeVisible();
    await expect(shown(page, t('checks.staleAge'))).toHaveCount(0);
    await page.clock.setFixedTime(new Date('2028-01-06T17:00:00Z'));
    await page.reload();
    await expect(shown(page, /^Age 53/)).toBeVisible();
  });
}

for (const [locale, ...choices] of [
  ['fr-CA', /^Québec/],
  ['fr-FR', /^France/, /de la France/],
  ['fr-SN', /^Sénégal/],
  ['en-CA'],
  ['en-US', /^United States/, /^United States guidance/],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('sets the language and the region', async ({ page }) => {
      await launch(page);
      await tap(page, exactly(wordsIn(locale.slice(0, 2))('common.continue')));
      await expect(control(page, /^Qu[eé]bec/, 'radio')).toBeVisible();
      await expect(chosen(page)).toHaveText(choices);
    });
  });
}

test.describe('on an en-US phone', () => {
  test.use({ locale: 'en-US' });
  test('Quebec and Laval are kept after going back to Welcome', async ({ page }) => {
    await launch(page);
    await tap(page, t('common.continue'));
    await choose(page, offered('quebec'));
    await tap(page, 'Health region');
    await pickArea(page, 'laval', /^Laval/);
    await taps(page, BACK, t('common.continue'));
    await expect(chosen(page)).toHaveText([/^Quebec/]);
    await expect(control(page, 'Health region')).toContainText('Laval');
  });
});

test.describe('at 320 by 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test('what is missing from the region or an answer is scrolled into view', async ({ page }) => {
    await launch(page);
    await taps(page, t('common.continue'), NEXT);
    await expect(shown(page, t('problems.unanswered'))).toBeInViewport(WHOLLY);
    await choose(page, /^Canada/);
    await taps(page, whole('common.close'), NEXT);
    await expect(shown(page, t('problems.noPart'))).toBeInViewport(WHOLLY);
    await choose(page, offered('quebec'));
    await tap(page, NEXT);
    await age(page).fill('50');
    await tap(page, NEXT);
    await choose(page, whole('answers.yes'));
    await taps(page, NEXT, NEXT);
    await expect(shown(page, t('problems.unanswered'))).toBeInViewport(WHOLLY);
  });
});

test('a screen that cannot be drawn says so, and recovers', async ({ page }) => {
  await launch(page, { profile: person() });
  await control(page, t('checks.changeAnswers')).waitFor();
  await drawn(page);
  await page.evaluate(() => {
    document.createElementNS = () => {
      throw new Error('No picture can be drawn.');
    };
  });
  await tap(page, t('check.breast'));
  await expect(shown(page, t('startUp.crashed'))).toBeVisible();
  await expect(shown(page, fr('startUp.crashed'))).toBeVisible();
  await tap(page, t('startUp.retry'));
  await tap(page, t('check.breast'));
  await expect(title(page)).toHaveText(t('check.breast'));
  expect(await stored(page, 'profile')).toEqual(person());
});
