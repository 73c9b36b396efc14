import { expect, test } from '@playwright/test';
import { launch, person, shown, stored, tap } from './support/app.mjs';
import { take, tour } from './support/tour.mjs';

test.use({ serviceWorkers: 'allow' });

test("a whole journey fetches only the app's own files, and no address or title names a check", async ({
  page,
  context,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  await launch(page);
  const seen = new Set();
  for (const step of tour('en')) {
    await take(page, step);
    seen.add(`${page.url().replace(/\?step=\d$/, '')} ${await page.title()}`);
  }
  const own = new RegExp(`^GET ${process.env.FRESH_URL}[\\w./-]*(\\?__WB_REVISION__=\\w+)?$`);
  expect(requests.length).toBeGreaterThan(3);
  expect(requests.filter((request) => !own.test(request))).toEqual([]);
  expect([...seen]).toEqual([`${process.env.FRESH_URL} Checkup Guide`]);
  expect([await context.cookies(), errors]).toEqual([[], []]);
});

test('with no endpoint, nothing is counted, and no places are loaded early', async ({ page }) => {
  const files = [];
  page.on('request', (request) => files.push(request.url()));
  await launch(page, { profile: person() });
  await tap(page, 'Breast screening');
  await tap(page, 'Copy');
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await stored(page, 'counts')).toBeUndefined();
  expect(files.filter((file) => /directory|axios/.test(file))).toEqual([]);
});

test('Welcome discloses the counts in a build that sends them', async ({ page }) => {
  await launch(page, {}, { url: process.env.FULL_URL });
  await expect(shown(page, 'Only anonymous usage counts are sent')).toBeVisible();
});
