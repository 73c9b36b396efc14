import { expect, test } from '@playwright/test';
import {
  catchLinks,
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

const WHOLE = { ratio: 1 };
const mainRoute = (page) => control(page, /Start here|Try this next|tried every route/, 'heading');

/** A tap where the control already is: Playwright's own click would scroll to it first. */
async function tapInView(page, locator, how = WHOLE) {
  await expect(locator).toBeInViewport(how);
  const { x, y } = await locator.boundingBox();
  await page.mouse.click(x + 24, y + 24);
}

async function expectToDial(page, button, digits) {
  const request = page.waitForRequest(/^tel:/);
  await tapInView(page, button);
  expect((await request).url()).toBe(`tel:${digits}`);
}

for (const language of ['en', 'fr']) {
  test.describe(`with no scrolling, in ${language}`, () => {
    test.use({ locale: `${language}-CA` });
    const t = wordsIn(language);
    const call = (page) => control(page, /^(Call|Appeler le) \d/);
    const open = async (page, check, answers, data) => {
      await catchLinks(page);
      await launch(page, { profile: person({ age: 60, everSmoked: true, ...answers }), ...data });
      await tapInView(page, control(page, t(`check.${check}`)), { ratio: 0.5 });
    };
    const overdue = { records: [record('breast', 'mammogram', '2020-03-01')] };
    const followUp = {
      records: [record('breast', 'mammogram', '2026-11-01', { needsFollowUp: true })],
    };

    for (const [name, check, answers, data, digits] of [
      ['no letter in Laval', 'breast', {}, {}, '4509782129'],
      ['overdue in Estrie', 'breast', { healthRegion: '05' }, overdue, '8193461110'],
      ['a follow-up', 'breast', { healthRegion: '06' }, followUp, '5145282424'],
      ['an ex-smoker in Montréal', 'lung', { healthRegion: '06' }, {}, '18446564312'],
      ['Nunavik', 'cervix', { healthRegion: '17' }, {}, '8199642905'],
      [
        'a PSA test',
        'prostate',
        { hasProstate: 'yes', hasBreasts: 'no', hasCervix: 'no' },
        {},
        '811',
      ],
    ]) {
      test(`the dialler is two taps away: ${name}`, async ({ page }) => {
        await open(page, check, answers, data);
        await expectToDial(page, call(page), digits);
      });
    }

    for (const check of ['cervix', 'colorectal']) {
      test(`Clic Santé is two taps away: ${check}`, async ({ page }) => {
        await open(page, check);
        await expect(shown(page, 'Sans frais')).toBeInViewport(WHOLE);
        await tapInView(page, control(page, 'Clic Santé', 'link'));
        expect(await page.evaluate(() => window.opened)).toEqual(['https://portal3.clicsante.ca']);
      });
    }

    test('with the letter, a centre is three taps away', async ({ page }) => {
      const breast = { tried: [], bookedOn: null, hasLetter: true, exclusion: null };
      await open(page, 'breast', {}, { progress: { noRamq: false, checks: { breast } } });
      await tapInView(page, control(page, t('where.chooseCentre')));
      await expect(page.getByRole('button', { name: /^(Call|Appeler)/ })).toHaveCount(4);
      await expectToDial(page, call(page), '5148666622');
    });
  });
}

test('with no health region, the picker is the first step', async ({ page }) => {
  await launch(page, { profile: person({ healthRegion: null }) });
  await tap(page, 'Breast screening');
  await tap(page, 'Choose your region first');
  await page.getByLabel('Search by region').fill('rimouski');
  await tap(page, 'Bas-Saint-Laurent', 'radio');
  await expect(control(page, 'Call 418-725-2460')).toBeInViewport();
});

test('No luck moves on, survives a restart, can be undone, and never ends dead', async ({
  page,
}) => {
  await launch(page, { profile: person({ age: 34, healthRegion: '11' }) });
  await tap(page, 'Cervical screening');
  await tap(page, 'No luck');
  await tap(page, 'No luck');
  await expect(mainRoute(page)).toBeFocused();
  await expect(mainRoute(page)).toBeInViewport();
  await page.reload();
  await tap(page, 'Cervical screening');
  await expect(mainRoute(page)).toContainText('(GAP)');
  await expect(shown(page, 'Îles-de-la-Madeleine (Atlantic time)')).toBeVisible();
  await tap(page, 'Undo');
  await expect(mainRoute(page)).toContainText('Your CLSC');
  for (let routes = 0; routes < 4; routes++) await tap(page, 'No luck');
  await expect(mainRoute(page)).toContainText(/tried every route.*Info-Santé/s);
  await expect(control(page, 'Call 811')).toBeInViewport();
  await tap(page, 'Start over');
  await expect(mainRoute(page)).toContainText('Clic Santé');
});

test('a booking shows on the card, stays due, and later becomes a record', async ({ page }) => {
  await launch(page, { profile: person() });
  await tap(page, 'Breast screening');
  await tap(page, 'Booked');
  await page.getByLabel('Date of the appointment').fill('2027-01-05');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('That day has passed');
  await page.getByLabel('Date of the appointment').fill('2027-02-01');
  await tap(page, 'Save');
  await expect(control(page, 'Booked for February 1, 2027', 'heading')).toBeInViewport();
  await page.reload();
  await expect(control(page, 'Breast screening')).toContainText(/Due now.*Booked for February/);
  await page.clock.setFixedTime(new Date('2027-02-02T17:00:00Z'));
  await page.reload();
  await tap(page, /Did you have this check on February\s1, 2027\?/);
  await tap(page, 'Yes, record it');
  await tap(page, 'Save');
  await expect(shown(page, 'Next due February 1, 2029')).toBeVisible();
  expect((await stored(page, 'progress')).checks.breast.bookedOn).toBeNull();
});

test('an English speaker gets the French script with its meaning', async ({ page }) => {
  await launch(page, { profile: person({ age: 61, everSmoked: true, healthRegion: '06' }) });
  await tap(page, 'Lung screening');
  await tap(page, 'Français', 'radio');
  await expect(shown(page, /^Bonjour/)).toHaveAttribute('lang', 'fr');
  await expect(shown(page, "It means: Hello, I'm 61")).toBeVisible();
  await tap(page, 'Read aloud');
  await expect(control(page, 'Call 1-844-656-4312')).toBeInViewport();
  await expect(shown(page, 'They: You quit too long ago.')).toBeVisible();
  await tap(page, 'Copy');
  expect(await clipboard(page)).toMatch(/^Bonjour, j'ai 61\sans .*J'ai déjà fumé/);
});

test('having no RAMQ card is remembered across checks, and can be undone', async ({ page }) => {
  await launch(page, { profile: person({ age: 45, familyCancer: 'yes' }) });
  await tap(page, 'Colorectal screening');
  await tap(page, 'No RAMQ card?');
  await tap(page, 'Back');
  await tap(page, 'Cervical screening');
  await expect(mainRoute(page)).toContainText('Info-Santé');
  await expect(shown(page, 'I have no RAMQ card')).toBeVisible();
  await tap(page, 'I do have a RAMQ card');
  await expect(mainRoute(page)).toContainText('Clic Santé');
});

test('a past cancer leads away from the routine programme, on the card too', async ({ page }) => {
  await launch(page, { profile: person() });
  await tap(page, 'Breast screening');
  await tap(page, 'Had this cancer before?');
  await expect(mainRoute(page)).toContainText('(GAP)');
  await tap(page, 'Back');
  await expect(control(page, 'Breast screening')).toContainText('routine dates may not apply');
});

test('a check that starts later shows whom to ask, and pushes no booking', async ({ page }) => {
  await launch(page, { profile: person({ age: 30 }) });
  await tap(page, 'Colorectal screening');
  await expect(control(page, 'Info-Santé')).toBeVisible();
  await expect(mainRoute(page)).toHaveCount(0);
  await expect(control(page, 'Booked')).toHaveCount(0);
});

test('the north is never sent to 811, 911, the GAP or Clic Santé', async ({ page }) => {
  await launch(page, { profile: person({ age: 55, healthRegion: '17', everSmoked: true }) });
  for (const check of ['Breast', 'Cervical', 'Colorectal', 'Lung']) {
    await tap(page, `${check} screening`);
    await expect(shown(page, 'Symptoms that should not wait')).toBeVisible();
    expect(await page.locator('body').innerText()).not.toMatch(/811|911|GAP|Clic Santé/);
    await tap(page, 'Back');
  }
});

test('a link that does not open shows its address, with Copy', async ({ page }) => {
  await page.addInitScript(() => (window.open = () => null));
  await launch(page, { profile: person() });
  await tap(page, 'Colorectal screening');
  await tap(page, 'Book on Clic Santé', 'link');
  await tap(page, 'Copy');
  expect(await clipboard(page)).toBe('https://portal3.clicsante.ca');
});
