import { expect, test } from '@playwright/test';
import { answerQuestions, control, launch, person, shown, tap } from './support/app.mjs';

async function toAge(page) {
  await launch(page);
  await tap(page, 'Continue');
  await tap(page, /^Quebec/, 'radio');
  await tap(page, 'Next');
}

test('going back from an unanswered question keeps the age, and Next works', async ({ page }) => {
  await toAge(page);
  await page.getByLabel('Age in years').fill('50');
  await tap(page, 'Next');
  await tap(page, 'Next');
  await expect(page.getByRole('alert')).toHaveText('Choose an answer to go on.');
  await page.goBack();
  await expect(page.getByLabel('Age in years')).toHaveValue('50');
  await tap(page, 'Next');
  await expect(control(page, 'Do you have breasts?', 'heading')).toBeVisible();
});

test('under 18 shows the adult-guidance notice', async ({ page }) => {
  await toAge(page);
  await answerQuestions(page, '16', Array(6).fill('No'));
  await expect(control(page, 'My checks', 'heading')).toBeVisible();
  await expect(shown(page, 'This guidance is for adults')).toBeVisible();
});

test("after the questions, the browser's Back and Forward never show them again", async ({
  page,
}) => {
  await toAge(page);
  await answerQuestions(page, '55', Array(6).fill('No'));
  const home = control(page, 'My checks', 'heading');
  await expect.poll(() => page.evaluate(() => navigation.canGoBack)).toBe(false);
  await page.goForward();
  await expect(home).toBeVisible();
  await tap(page, 'Colorectal screening');
  await page.goBack();
  await expect(home).toBeVisible();
});

test("after deleting everything, the browser's Back shows none of it", async ({ page }) => {
  await launch(page, { profile: person() });
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Delete all my data');
  await tap(page, 'Yes, delete everything');
  await expect(shown(page, 'Not medical advice')).toBeVisible();
  await page.goBack();
  await tap(page, 'Continue');
  await page.goBack();
  await expect(shown(page, 'Not medical advice')).toBeVisible();
});

test("after a reload, the browser's Back still works", async ({ page }) => {
  await launch(page, { profile: person() });
  await tap(page, 'Breast screening');
  await tap(page, 'Read aloud');
  await page.reload();
  await page.goBack();
  await tap(page, 'Colorectal screening');
  await page.goBack();
  await expect(control(page, 'My checks', 'heading')).toBeVisible();
});

test('the language chosen on Welcome survives a restart', async ({ page }) => {
  await launch(page);
  await tap(page, 'Français', 'radio');
  await page.reload();
  await expect(control(page, 'Continuer')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('someone who said 49 is 50 a year on, whatever else they changed', async ({ page }) => {
  await launch(page, { profile: person({ age: 49 }) }, { now: new Date('2027-12-15T12:00:00Z') });
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Age/);
  await tap(page, 'Save');
  await tap(page, 'Français', 'radio');
  await page.clock.setFixedTime(new Date('2028-01-06T17:00:00Z'));
  await page.reload();
  await expect(shown(page, 'Selon votre âge, 50 ans')).toBeVisible();
  await expect(control(page, 'cancer du sein')).toContainText('À faire');
});

for (const [locale, next, chosen] of [
  ['fr-CA', 'Continuer', [/^Québec/]],
  ['fr-FR', 'Continuer', [/^Ailleurs/]],
  ['en-CA', 'Continue', []],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test('sets the language and the region', async ({ page }) => {
      await launch(page);
      await tap(page, next);
      await expect(page.getByRole('radio', { name: /Qu[eé]bec/ })).toBeVisible();
      await expect(page.getByRole('radio', { checked: true })).toHaveText(chosen);
    });
  });
}
