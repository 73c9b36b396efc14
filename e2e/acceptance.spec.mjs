import { expect, test } from '@playwright/test';
import {
  ABROAD,
  answerQuestions,
  catchLinks,
  clipboard,
  control,
  launch,
  person,
  record,
  shown,
  stored,
  tap,
} from './support/app.mjs';

const WHO_CERVIX = 'https://www.who.int/publications/i/item/9789240030824';
const thirtyFive = person({ ...ABROAD, age: 35, hasBreasts: 'no' });

test('1. a fresh install leads to a due check with its WHO quote and link', async ({ page }) => {
  await catchLinks(page);
  await launch(page);
  await tap(page, 'Continue');
  await tap(page, 'Elsewhere', 'radio');
  await tap(page, 'Country');
  await page.getByLabel('Search countries').fill(' cote d ivoire');
  await tap(page, 'Ivoire', 'radio');
  await tap(page, 'Next');
  await answerQuestions(page, '35', ['No', 'Yes', 'No', 'No', 'No', 'No']);
  await expect(control(page, 'Cervical screening')).toContainText(/Due now.*WHO/);
  expect(await stored(page, 'profile')).toMatchObject({ age: 35, countryCode: 'CI' });
  await tap(page, 'Cervical screening');
  await expect(shown(page, '“starting at the age of 30 years”')).toBeVisible();
  await tap(page, 'Open the source on who.int', 'link');
  expect(await page.evaluate(() => window.opened)).toEqual([WHO_CERVIX]);
});

test('2. a check recorded a year ago moves to Later, by its interval', async ({ page }) => {
  await launch(page, { profile: thirtyFive });
  await tap(page, 'Cervical screening');
  await tap(page, 'I had this check');
  await tap(page, '1 year ago', 'radio');
  await expect(page.getByRole('radio', { name: /test|sure/, checked: true })).toHaveCount(0);
  await tap(page, 'HPV test', 'radio');
  await tap(page, 'Save');
  await expect(shown(page, 'Next due January 6, 2031')).toBeVisible();
  await page.reload();
  await expect(control(page, 'Cervical screening')).toContainText(/Later.*January\s6, 2031/);
});

test('3. the empty state names the first start age', async ({ page }) => {
  await launch(page, {
    profile: person({ ...ABROAD, age: 19, hasBreasts: 'no', hasCervix: 'no' }),
  });
  await expect(
    shown(page, 'No routine screenings recommended for your answers right now'),
  ).toBeVisible();
  await expect(shown(page, 'The first one starts at age 50.')).toBeVisible();
});

test('4. "prefer not to say" puts the check under Discuss', async ({ page }) => {
  await launch(page, { profile: thirtyFive });
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Breasts');
  await tap(page, 'Not sure, or prefer not to say', 'radio');
  await tap(page, 'Save');
  await tap(page, 'My checks', 'tab');
  const group = control(page, 'Discuss with a professional', 'heading').locator('..');
  await expect(group).toContainText('Breast screening');
});

for (const [check, healthRegion, line] of [
  ['Breast', null, /1-877-644-4545\s*General information line/],
  ['Breast', '13', /450-978-2129\s*Program line/],
  ['Cervical', null, /1-877-644-4545\s*General information line/],
  ['Cervical', '13', /1-877-644-4545\s*General information line/],
  ['Colorectal', null, /1-877-644-4545\s*Government line that books screening/],
  ['Colorectal', '13', /1-877-644-4545\s*Government line that books screening/],
]) {
  test(`5. ${check}, no doctor, region ${healthRegion}: routes and script`, async ({ page }) => {
    await launch(page, { profile: person({ healthRegion }) });
    await tap(page, `${check} screening`);
    const block = control(page, 'Where to go', 'heading').locator('..');
    await expect(block).toContainText(/Primary Care Access Point \(GAP\)\s*811, option 3/);
    await expect(block).toContainText('Clic Santé');
    await expect(block).toContainText(line);
    await tap(page, 'Copy');
    await expect(shown(page, 'Copied')).toBeVisible();
    const script = await clipboard(page);
    expect(script).toMatch(/^Hello, I'm 52 and I don't have a family doctor\. .*(mammogram|test)/);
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
    await tap(page, 'Breast screening');
    await expect(shown(page, 'Each breast is pressed')).toBeVisible();
    await tap(page, 'Find places nearby');
    await expect(shown(page, /^Needs a connection/)).toBeVisible();
    await page.getByLabel('Postal code or town').fill('Laval');
    await tap(page, /^Search$/);
    await expect(control(page, /^Call/)).toBeEnabled();
    await expect(control(page, 'Directions: needs a connection')).toBeDisabled();
    await expect(control(page, 'clinics: needs a connection')).toBeDisabled();
    await context.setOffline(false);
    await expect(control(page, /^Directions,/)).toBeEnabled();
  });
});

for (const [build, check, listed] of [
  ['FRESH_URL', 'Breast', /Radiolog|Imagix|Sorad/],
  ...['Cervical', 'Colorectal', 'Lung', 'Prostate'].map((name) => ['FULL_URL', name, /CLSC/]),
]) {
  test(`7. with location denied, a postal code finds places for ${check}`, async ({ page }) => {
    const profile = person({ age: 60, everSmoked: true, hasProstate: 'yes' });
    await launch(page, { profile }, { url: process.env[build] });
    await tap(page, `${check} screening`);
    await tap(page, 'Find places nearby');
    await tap(page, 'Use my location');
    await expect(shown(page, 'we will not ask again')).toBeVisible();
    await page.getByLabel('Postal code or town').fill('h2x1y4');
    await tap(page, /^Search$/);
    await expect(control(page, listed, 'heading')).toBeVisible();
    await expect(shown(page, /^About [12] km/)).toBeVisible();
    if (check === 'Breast') return;
    await expect(control(page, "Find your CLSC's number", 'link')).toBeVisible();
    await expect(page.getByRole('heading', { name: /Radiolog/ })).toHaveCount(0);
  });
}

test('8. Share rule sends the quote and the link', async ({ page }) => {
  await page.addInitScript(() => (navigator.share = async (data) => void (window.sent = data)));
  await launch(page, { profile: thirtyFive });
  await tap(page, 'Cervical screening');
  await tap(page, 'Share rule');
  const { text } = await page.evaluate(() => window.sent);
  expect(text).toContain('“every 5 to 10 years”');
  expect(text).toContain(WHO_CERVIX);
});

test('8. with no share sheet, the rule is copied', async ({ page }) => {
  await launch(page, { profile: thirtyFive });
  await tap(page, 'Cervical screening');
  await tap(page, 'Share rule');
  await expect(shown(page, 'we copied the rule')).toBeVisible();
  expect(await clipboard(page)).toContain(WHO_CERVIX);
});

test('9. Delete all my data empties storage and returns to Welcome', async ({ page }) => {
  await launch(page, { profile: person(), records: [record('cervix', 'pap', '2025-01-01')] });
  await tap(page, 'Colorectal screening');
  await tap(page, 'No luck');
  await tap(page, 'Back');
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Delete all my data');
  await tap(page, 'Cancel');
  expect(await stored(page, 'records')).toHaveLength(1);
  await tap(page, 'Delete all my data');
  await tap(page, 'Yes, delete everything');
  await expect(shown(page, 'Not medical advice')).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('10. counts are sent while on, and never after opting out', async ({ page }) => {
  const posts = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request));
  const useThenRelaunchOn = async (day) => {
    await tap(page, 'Breast screening');
    await tap(page, 'Share rule');
    await expect(shown(page, 'we copied the rule')).toBeVisible();
    await page.clock.setFixedTime(new Date(`${day}T10:00:00-05:00`));
    await page.reload({ waitUntil: 'networkidle' });
  };
  await launch(page, { profile: person() }, { url: process.env.FULL_URL });
  await useThenRelaunchOn('2027-01-07');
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

  await useThenRelaunchOn('2027-01-07');
  expect((await stored(page, 'counts')).pending).toHaveLength(2);
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Send anonymous usage counts', 'checkbox');
  await tap(page, 'My checks', 'tab');
  await useThenRelaunchOn('2027-01-08');
  expect(posts).toHaveLength(1);
  expect((await stored(page, 'counts')).pending).toEqual([]);
});

test('11. every how-to carries the AI notice', async ({ page }) => {
  await launch(page, { profile: person({ everSmoked: true, hasProstate: 'yes' }) });
  for (const check of ['Breast', 'Cervical', 'Colorectal', 'Lung', 'Prostate']) {
    await tap(page, `${check} screening`);
    await expect(control(page, 'How to get it', 'heading').locator('..')).toContainText(
      'drafted with AI help and have not been reviewed by a doctor',
    );
    await tap(page, 'Back');
  }
});

test('12. an invalid age gets an inline error, and Next is disabled', async ({ page }) => {
  await launch(page);
  await tap(page, 'Continue');
  await tap(page, /^Quebec/, 'radio');
  await tap(page, 'Next');
  await expect(control(page, 'Next')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  const field = page.getByLabel('Age in years');
  for (const [typed, error] of [
    ['130', 'from 0 to 120'],
    ['52.5', 'whole number'],
    ['-1', 'from 0 to 120'],
    ['', 'Enter your age.'],
  ]) {
    await field.fill(typed);
    await expect(page.getByRole('alert')).toContainText(error);
    await expect(control(page, 'Next')).toBeDisabled();
    await expect(field).toHaveValue(typed);
  }
  await field.fill(' 52 ');
  await expect(control(page, 'Next')).toBeEnabled();
});
