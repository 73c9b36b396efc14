import { expect, test } from '@playwright/test';
import { valuesIn } from '../src/services/storage/testing/storedValues.mjs';
import {
  ABROAD,
  catchLinks,
  control,
  launch,
  person,
  shown,
  savesDone,
  stored,
  tap,
} from './support/app.mjs';
import { BACK, screenText, t, taps } from './support/screens.mjs';

const firstPlace = (page) => page.getByRole('heading', { level: 2 }).first();

async function openNearby(page, check = 'Breast screening') {
  await tap(page, check);
  await tap(page, 'Find places nearby');
}
async function search(page, query) {
  await page.getByLabel('Postal code or town').fill(query);
  await page.keyboard.press('Enter');
}

test('after a refusal and a restart, location is asked for only on a tap', async ({
  page,
  context,
}) => {
  await launch(page, { profile: person() });
  await openNearby(page);
  await tap(page, 'Use my location');
  await expect(shown(page, 'Location is off for this app')).toBeVisible();
  await page.reload();
  await openNearby(page);
  await search(page, 'Beloeil');
  await expect(control(page, 'Radiologie PB Belœil', 'heading')).toBeVisible();
  await expect(control(page, 'Use my location')).toHaveCount(0);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.85, longitude: -67.53 });
  await tap(page, 'Try my location again');
  await expect(firstPlace(page)).toHaveText('Hôpital de Matane');
});

test('a position that never comes leaves the postal code field working', async ({ page }) => {
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => undefined));
  await launch(page, { profile: person() });
  await openNearby(page);
  await tap(page, 'Use my location');
  await search(page, 'trois rivieres');
  await expect(control(page, 'Radiologie Trois-Rivières', 'heading')).toBeVisible();
});

test.describe('with location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 48.4321, longitude: -68.5432 },
  });

  test('the nearest comes first, and the position is in no link or storage', async ({ page }) => {
    await catchLinks(page);
    await launch(page, { profile: person() });
    await openNearby(page);
    await tap(page, 'Use my location');
    await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText(
      'Hôpital régional de Rimouski',
    );
    await tap(page, 'Directions');
    await tap(page, 'Search in Maps for clinics');
    await savesDone(page);
    const inPage = await page.evaluate(() => [window.opened, { ...localStorage }]);
    const kept = JSON.stringify([inPage, await valuesIn(page)]);
    expect(decodeURIComponent(kept)).toContain('150, avenue Rouleau, Rimouski');
    expect(kept).not.toMatch(/48\.4|68\.5/);
  });
});

test.describe('with location on, far from any town that has a position', () => {
  // An arbitrary point in inland Gaspésie.
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 49, longitude: -65.5 } });
  const unknown = 'We do not know how far these places are';

  test('the sites that may be local come first, by town', async ({ page }) => {
    await launch(page, { profile: person({ area: null }) });
    await openNearby(page, 'Cervical screening');
    await tap(page, 'Use my location');
    await expect(shown(page, unknown)).toBeVisible();
    await tap(page, /^Murdochville/);
    await expect(firstPlace(page)).toHaveText('CLSC de Murdochville');

    await search(page, 'Gaspé');
    await expect(firstPlace(page)).toHaveText('CLSC de Gaspé');
    await expect(shown(page, unknown)).toBeVisible();
  });

  test("so they do when a region's list is sorted by distance", async ({ page }) => {
    await launch(page, { profile: person({ area: '11' }) });
    await tap(page, 'Cervical screening');
    await tap(page, 'Choose a CLSC to call');
    await tap(page, 'Sort by distance');
    await tap(page, 'Use my location');
    await expect(shown(page, unknown)).toBeVisible();
    await tap(page, /^Murdochville/);
    await expect(firstPlace(page)).toHaveText('CLSC de Murdochville');
  });
});

test('a search that finds nothing names the cause and hands over to maps', async ({ page }) => {
  await catchLinks(page);
  await launch(page, { profile: person({ area: '09' }) });
  await openNearby(page);
  for (const [query, cause] of [
    ['90210', 'That postal code is not in Quebec'],
    ['Fermont', 'no place for this check within 100 km'],
    ['Atlantis & co', 'That town is not in our list'],
  ]) {
    await search(page, query);
    await expect(page.getByRole('alert').filter({ hasText: cause })).toBeVisible();
  }
  await tap(page, 'Search in Maps for pharmacies');
  const [url] = await page.evaluate(() => window.opened);
  expect(new URL(url).searchParams.get('query')).toBe('pharmacy Atlantis & co');
});

test('a CLSC found by its town has a number and a script, and no made-up distance', async ({
  page,
}) => {
  await launch(page, { profile: person() });
  await openNearby(page, 'Cervical screening');
  await search(page, 'Gaspé');
  await expect(firstPlace(page)).toHaveText('CLSC de Gaspé');
  await expect(control(page, /418-368-2572/)).toBeVisible();
  await expect(page.getByText('in a straight line')).toHaveCount(0);
  await tap(page, 'What to say, CLSC de Gaspé');
  await expect(
    shown(page, /no family doctor|don't have a family doctor|pas de médecin/),
  ).toBeVisible();
  await expect(control(page, /418-368-2572/)).toBeVisible();
});

test('a shared name asks, and a town that is used offers its namesakes', async ({ page }) => {
  await launch(page, { profile: person({ area: '02' }) });
  await openNearby(page, 'Cervical screening');
  await search(page, 'Saint-Bruno');
  await expect(firstPlace(page)).toContainText('Alma');
  await tap(page, /^Saint-Bruno-de-Montarville/);
  await expect(shown(page, 'Near Saint-Bruno-de-Montarville (Montérégie)')).toBeVisible();
  await expect(control(page, /Saint-Bruno ?Saguenay/)).toBeVisible();
});

test("part of a name asks, and leads to her region's places by town", async ({ page }) => {
  await launch(page, { profile: person({ area: '01' }) });
  await openNearby(page, 'Cervical screening');
  await search(page, 'Saint-Fabien');
  await expect(shown(page, 'not sure which town you mean')).toBeVisible();
  await expect(firstPlace(page)).toHaveText('Bas-Saint-Laurent: places by town');
  await tap(page, /^Rimouski/);
  await expect(control(page, /Rimouski/, 'heading')).toBeVisible();
  await tap(page, 'Look in another region');
  await tap(page, /^Estrie/, 'radio');
  await expect(firstPlace(page)).toHaveText('Estrie: places by town');
  expect((await stored(page, 'profile')).area).toBe('01');
});

test('a rural code offers no town, and asks for a region when she has none', async ({ page }) => {
  await launch(page, { profile: person({ area: null }) });
  await openNearby(page, 'Cervical screening');
  await search(page, 'G0A 2M0');
  await expect(shown(page, 'cannot tell where that postal code is')).toBeVisible();
  await expect(page.getByRole('button', { name: /Capitale-Nationale/ })).toHaveCount(0);
  await tap(page, 'Choose my health region');
  await tap(page, /^Capitale-Nationale/, 'radio');
  await expect(control(page, /^Baie-Saint-Paul/)).toBeVisible();
  expect((await stored(page, 'profile')).area).toBe('03');
});

test("an imported village's code leads to its MRC's places, then its region's", async ({
  page,
}) => {
  const [code, village] = process.env.MUNICIPALITIES_CSV
    ? ['G0A 2M0', /^Les Éboulements/]
    : ['G0A 9Z9', /^Anse-à-l'Essai/];
  await launch(page, { profile: person() }, { url: process.env.FULL_URL });
  await openNearby(page, 'Cervical screening');
  await search(page, code);
  await tap(page, village);
  await expect(shown(page, 'in the same area (MRC Charlevoix)')).toBeVisible();
  await expect(firstPlace(page)).toContainText(/Baie-Saint-Paul|Isle-aux-Coudres/);
  await expect(control(page, 'More in this region', 'heading')).toBeVisible();
  await expect(page.getByText('in a straight line')).toHaveCount(0);
});

test("a region's centres can be filtered, and sorted by distance", async ({ page }) => {
  await launch(page, { profile: person({ area: '16' }) });
  await tap(page, 'Breast screening');
  await tap(page, 'Yes', 'radio');
  await tap(page, 'Choose a centre to call');
  const centres = page.getByRole('heading', { level: 2 });
  await expect(centres).toHaveCount(12);
  await page.getByLabel('Filter by name or town').fill('chateauguay');
  await expect(centres).toHaveCount(2);
  await page.getByLabel('Filter by name or town').clear();
  await tap(page, 'Sort by distance');
  await search(page, 'J3P 1A1');
  await expect(firstPlace(page)).toContainText('Sorel');
  await expect(shown(page, 'km in a straight line')).toBeVisible();
});

test('the health region is found by town, and asked when a code leaves a doubt', async ({
  page,
}) => {
  await launch(page, { profile: person() });
  await tap(page, 'Cervical screening');
  await tap(page, /^Health region/);
  const field = page.getByLabel('Search by town, postal code or region');
  await field.fill('G0J 1A0');
  await expect(shown(page, 'not enough to tell')).toBeVisible();
  await expect(control(page, 'Not sure', 'radio')).toBeVisible();
  await field.fill('hull');
  await expect(page.getByRole('dialog').getByRole('radio').first()).toContainText('Outaouais');
  await tap(page, /^Outaouais/, 'radio');
  await expect(control(page, /^Health region/)).toContainText('Outaouais');
});

test('outside Quebec, maps search is the whole answer', async ({ page }) => {
  await launch(page, { profile: person(ABROAD) });
  await openNearby(page);
  await expect(page.getByRole('button')).toHaveText(['Back', /for clinics/, /for pharmacies/]);
});

test('the ministries are credited only in a build that bundles their lists', async ({ page }) => {
  for (const [url, count] of [
    [process.env.FRESH_URL, 0],
    [process.env.FULL_URL, 1],
  ]) {
    await launch(page, { profile: person() }, { url });
    await tap(page, 'Sources', 'tab');
    await expect(shown(page, 'GeoNames')).toBeVisible();
    await expect(page.getByText('Fichiers cartographiques M02')).toHaveCount(count);
    await expect(page.getByText('Répertoire des municipalités')).toHaveCount(count);
  }
});

test("a man's call to a CLSC asks for his own test", async ({ page }) => {
  const man = { age: 61, area: '06', hasBreasts: 'no', hasCervix: 'no', hasProstate: 'yes' };
  await launch(page, { profile: person(man) });
  await openNearby(page, 'Colorectal screening');
  await search(page, 'Gaspé');
  await tap(page, 'What to say, CLSC de Gaspé');
  await expect(shown(page, /can I book the stool test|faire le test de selles/)).toBeVisible();
  await expect(page.getByText(/\bPap\b/)).toHaveCount(0);
  await tap(page, t('script.readAloud'));
  await expect(shown(page, /There is a fee|Il y a des frais/)).toBeVisible();
  await expect(page.getByText(/\bPap\b/)).toHaveCount(0);
});

test('with no letter, the centres come with the way to get one, and no script claims it', async ({
  page,
}) => {
  await launch(page, { profile: person() });
  await openNearby(page);
  await search(page, 'Laval');
  await expect(shown(page, t('nearby.letterFirst'))).toBeVisible();
  await expect(firstPlace(page)).toContainText(/Radiolog|Imagix|Sorad/);
  expect(await screenText(page)).not.toMatch(/Phone first/i);
  await tap(page, t('nearby.whatToSay'));
  await expect(shown(page, /^Hello/)).not.toContainText(/counts as my prescription|I have my/);
  await taps(page, BACK, t('nearby.getLetter'));
  await expect(control(page, 'Call 450-978-2129')).toBeInViewport();
});
