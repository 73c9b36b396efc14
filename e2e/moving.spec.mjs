import { expect, test } from '@playwright/test';
import { control, drawn, launch, person, shown, stored, tap, wordsIn } from './support/app.mjs';
import { choose, openTab, SAVE, smoker, t, taps, title, whole } from './support/screens.mjs';

const SMOKER = person({ age: 58, ...smoker(30) });

async function pickOntario(page) {
  await openTab(page, 'Settings');
  await tap(page, t('region.short'));
  await choose(page, /^Canada/);
  await choose(page, 'Ontario');
}

test('a change of region gives the new plan, in both windows', async ({ page, context }) => {
  await launch(page, { profile: SMOKER });
  const other = await context.newPage();
  await launch(other);
  await expect(control(other, t('check.lung'))).toBeVisible();
  await drawn(page);

  await pickOntario(page);
  await tap(page, SAVE);
  await openTab(page, 'MyChecks');
  for (const window of [page, other]) {
    await expect(shown(window, "Ontario's guidance")).toBeVisible();
    await expect(control(window, t('check.lung'))).toContainText('Cancer Care Ontario');
  }
});

test.describe('offline, before the service worker is ready', () => {
  test.beforeEach(async ({ page }) => {
    await launch(page, { profile: SMOKER });
    await openTab(page, 'Settings');
    await expect(control(page, t('region.short'))).toBeVisible();
    await page.waitForLoadState('networkidle');
  });

  test('the language stays as it was, and changes once back online', async ({ page, context }) => {
    await context.setOffline(true);
    await choose(page, 'Français');
    await expect(shown(page, /connection/)).toBeVisible();
    await expect(title(page)).toHaveText(t('tabs.Settings'));
    expect((await stored(page, 'settings')).language).toBeNull();

    await context.setOffline(false);
    await choose(page, 'Français');
    await expect(title(page)).toHaveText(wordsIn('fr')('tabs.Settings'));
  });

  test('the region stays as it was, and changes once back online', async ({ page, context }) => {
    await context.setOffline(true);
    await pickOntario(page);
    await tap(page, SAVE);
    await expect(shown(page, /connection/)).toBeVisible();
    await expect(title(page)).toHaveText(t('region.title'));
    expect((await stored(page, 'profile')).jurisdiction).toBe('quebec');

    await context.setOffline(false);
    await tap(page, SAVE);
    await expect(control(page, t('region.short'))).toContainText('Ontario');
  });
});

test('a family history that becomes "Yes" asks which cancer again', async ({ page }) => {
  await launch(page, { profile: person({ familyCancer: 'unsure', relativesHad: [] }) });
  await openTab(page, 'Settings');
  await tap(page, t('questions.familyCancer.short'));
  await choose(page, whole('answers.yes'));
  await tap(page, SAVE);
  await openTab(page, 'MyChecks');
  await taps(page, t('details.card'));
  await expect(title(page)).toHaveText(t('details.relativesHad.title'));
});
