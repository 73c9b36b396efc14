import { expect, test } from '@playwright/test';
import { ABROAD, catchLinks, control, launch, person, shown, tap } from './support/app.mjs';

async function openNearby(page) {
  await tap(page, 'Breast screening');
  await tap(page, 'Find places nearby');
}
async function search(page, query) {
  await page.getByLabel('Postal code or town').fill(query);
  await page.keyboard.press('Enter');
}

test('after a refusal and a restart, location is not asked for again', async ({ page }) => {
  await launch(page, { profile: person() });
  await openNearby(page);
  await tap(page, 'Use my location');
  await expect(shown(page, 'we will not ask again')).toBeVisible();
  await page.reload();
  await openNearby(page);
  await search(page, 'Beloeil');
  await expect(control(page, 'Radiologie PB Belœil', 'heading')).toBeVisible();
  await expect(control(page, 'Use my location')).toHaveCount(0);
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
    const kept = await page.evaluate(() => JSON.stringify([window.opened, localStorage]));
    expect(decodeURIComponent(kept)).toContain('150, avenue Rouleau, Rimouski');
    expect(kept).not.toMatch(/48\.4|68\.5/);
  });
});

test('a search that finds nothing names the cause and hands over to maps', async ({ page }) => {
  await catchLinks(page);
  await launch(page, { profile: person() });
  await openNearby(page);
  for (const [query, cause] of [
    ['90210', 'not a Quebec postal code'],
    ['Kuujjuaq', 'no place for this check within 100 km'],
    ['Tadoussac & co', 'That town is not in our list'],
  ]) {
    await search(page, query);
    await expect(page.getByRole('alert')).toContainText(cause);
  }
  await tap(page, 'Search in Maps for pharmacies');
  const [url] = await page.evaluate(() => window.opened);
  expect(new URL(url).searchParams.get('query')).toBe('pharmacy Tadoussac & co');
});

test('outside Quebec, maps search is the whole answer', async ({ page }) => {
  await launch(page, { profile: person(ABROAD) });
  await openNearby(page);
  await expect(page.getByRole('button')).toHaveText(['Back', /for clinics/, /for pharmacies/]);
});

test('the ministry is credited only in a build that bundles its list', async ({ page }) => {
  for (const [url, count] of [
    [process.env.FRESH_URL, 0],
    [process.env.FULL_URL, 1],
  ]) {
    await launch(page, { profile: person() }, { url });
    await tap(page, 'Sources', 'tab');
    await expect(shown(page, 'GeoNames')).toBeVisible();
    await expect(page.getByText('Fichiers cartographiques M02')).toHaveCount(count);
  }
});
