import { expect, test } from '@playwright/test';
import { control, launch, person, shown, stored } from './support/app.mjs';
import { openTab, t, taps, whole } from './support/screens.mjs';
import { activate, take, tour } from './support/tour.mjs';

test.use({ serviceWorkers: 'allow' });

test("a whole journey fetches only the app's own files, and no address or title names a check", async ({
  page,
  context,
}) => {
  test.slow();
  const requests = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  await launch(page);
  const seen = new Set();
  for (const step of tour('en')) {
    await take(page, step, activate);
    seen.add(`${page.url().replace(/\?step=\d+$/, '')} ${await page.title()}`);
  }
  const own = new RegExp(`^GET ${process.env.FRESH_URL}[\\w./-]*(\\?__WB_REVISION__=\\w+)?$`);
  expect(requests.length).toBeGreaterThan(3);
  expect(requests.filter((request) => !own.test(request))).toEqual([]);
  expect([...seen]).toEqual([`${process.env.FRESH_URL} Checkup Guide`]);
  expect([await context.cookies(), errors]).toEqual([[], []]);
});

test('with no endpoint, nothing is counted or offered, and no places are loaded early', async ({
  page,
}) => {
  const files = [];
  page.on('request', (request) => files.push(request.url()));
  await launch(page, { profile: person() });
  await taps(page, t('check.breast'), whole('handOff.copy'));
  await expect(shown(page, t('handOff.copied'))).toBeVisible();
  expect(await stored(page, 'counts')).toEqual({ pending: [], lastTriedOn: null });
  expect(files.filter((file) => /\/(quebec|axios)-/.test(file))).toEqual([]);
  await page.goBack();
  await openTab(page, 'Settings');
  await expect(shown(page, t('settings.noCounts'))).toBeVisible();
  await expect(control(page, t('settings.counts'), 'checkbox')).toHaveCount(0);
});

for (const [build, times] of [
  ['FULL_URL', 1],
  ['FRESH_URL', 0],
]) {
  test(`Welcome speaks of counts only in a build that sends them: ${build}`, async ({ page }) => {
    await launch(page, {}, { url: process.env[build] });
    await expect(shown(page, t('disclaimers.private.title'))).toBeVisible();
    await expect(page.getByText(t('disclaimers.counts'))).toHaveCount(times);
  });
}
