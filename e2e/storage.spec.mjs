import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { oldCopyIn, quotaOf } from '../src/services/storage/testing/inChromium.mjs';
import {
  DATA_KEY,
  dataIn,
  fromStored,
  seedOldCopy,
  seedValues,
  toStored,
  valuesIn,
} from '../src/services/storage/testing/storedValues.mjs';
import { control, launch, shown, tap, wordsIn } from './support/app.mjs';
import { openWithStorage } from './support/blankPage.mjs';
import { BUILDS } from './support/builds.mjs';

const t = wordsIn('en');
const sample = (format) =>
  JSON.parse(readFileSync(`src/services/storage/testing/format-${format}.json`, 'utf8'));
const { profile, records } = fromStored(sample(3));

async function open(page, values, options) {
  await seedValues(page, values);
  await launch(page, {}, options);
}
const myChecks = (page, words = t) =>
  page.getByRole('heading', { level: 1, name: words('tabs.MyChecks') });
const openSettings = (page) => tap(page, t('tabs.Settings'), 'tab');

async function deleteAll(page) {
  await tap(page, t('settings.deleteAll'));
  await tap(page, t('settings.deleteYes'));
  await expect(control(page, t('common.continue'))).toBeVisible();
}

test('what 0.1.0 stored opens, and is migrated', async ({ page }) => {
  await seedOldCopy(page, sample(1));
  await launch(page);
  await expect(myChecks(page, wordsIn('fr'))).toBeVisible();
  await expect.poll(() => oldCopyIn(page)).not.toHaveProperty(['checkup-guide/profile']);
  expect(await dataIn(page)).toMatchObject({
    profile: { jurisdiction: 'quebec', area: '13' },
    records: [{ result: 'unknown' }, { result: 'abnormal' }],
  });
});

test('with the storage full, what 0.1.0 stored opens and is left as it was', async ({ page }) => {
  await seedOldCopy(page, sample(1));
  await (await quotaOf(page)).fill();
  await launch(page);
  await expect(myChecks(page, wordsIn('fr'))).toBeVisible();
  expect(await oldCopyIn(page)).toEqual(sample(1));
});

test('with the storage full, a damaged record costs only itself', async ({ page }) => {
  // Already seen today, so that the launch itself saves nothing.
  const choices = { seenOn: '2027-01-06' };
  const damaged = toStored({ profile, records, choices })[DATA_KEY].replace('"fit"', 'fit');
  const quota = await quotaOf(page);
  await open(page, { [DATA_KEY]: damaged });
  await expect(myChecks(page)).toBeVisible();
  await quota.fill();
  await expect(shown(page, 'could not be read (a past test)')).toBeVisible();
  await tap(page, t('common.close'));
  await expect(shown(page, 'could not be read (')).toBeHidden();

  await openSettings(page);
  await tap(page, 'Français', 'radio');
  await expect(shown(page, t('storage.failures.full'))).toBeVisible();
  expect((await valuesIn(page))[DATA_KEY]).toBe(damaged);
});

test('two windows that save at the same moments lose nothing', BUILDS, async ({ context }) => {
  const windows = [await context.newPage(), await context.newPage()];
  // A long value keeps each transaction open for longer.
  const earlier = Array.from({ length: 500 }, (_, id) => ({ ...records[0], id: `earlier-${id}` }));
  await seedValues(windows[0], toStored({ profile, records: earlier }));
  for (const page of windows) {
    await openWithStorage(page);
    await expect.poll(async () => (await dataIn(page)).records.length).toBe(500);
  }

  const saveMany = async (record) => {
    for (let count = 0; count < 100; count++) {
      const add = app.putRecord({ ...record, id: crypto.randomUUID() });
      await app.storage.save(app.forPerson('first', add));
    }
  };
  await Promise.all(windows.map((page) => page.evaluate(saveMany, records[0])));
  for (const page of windows) {
    const count = () => page.evaluate(() => app.storage.store.getState().people[0].records.length);
    await expect.poll(count).toBe(700);
  }
});

test("a window follows the other's saves, and its deletion", async ({ page, context }) => {
  await open(page, toStored({ profile, records }));
  await expect(myChecks(page)).toBeVisible();
  const other = await context.newPage();
  await launch(other);
  await openSettings(other);
  await tap(other, 'Français', 'radio');
  await expect(myChecks(page, wordsIn('fr'))).toBeVisible();
  await tap(other, 'English', 'radio');
  await deleteAll(other);
  await expect(control(page, t('common.continue'))).toBeVisible();
  expect(await valuesIn(page)).toEqual({});
});

test('an opt-out is all that survives deleting everything', async ({ page }) => {
  await open(page, toStored({ profile, records }), { url: process.env.FULL_URL });
  await openSettings(page);
  await tap(page, t('settings.counts'), 'checkbox');
  await expect.poll(async () => (await dataIn(page)).settings.sendCounts).toBe(false);
  await deleteAll(page);
  expect(await valuesIn(page)).toEqual(toStored({ settings: { sendCounts: false } }));
});

test('a deletion that fails says so', async ({ page }) => {
  await open(page, toStored({ profile }));
  await openSettings(page);
  await page.evaluate(() => {
    IDBObjectStore.prototype.delete = () => {
      throw new DOMException('Denied', 'SecurityError');
    };
  });
  await tap(page, t('settings.deleteAll'));
  await tap(page, t('settings.deleteYes'));
  await expect(shown(page, t('storage.failures.deleteFailed'))).toBeVisible();
});

test('a newer format that appears while the app is open is named', async ({ page, context }) => {
  await open(page, toStored({ profile }));
  await expect(myChecks(page)).toBeVisible();
  const other = await context.newPage();
  await launch(other);
  await expect(myChecks(other)).toBeVisible();
  await other.evaluate((key) => {
    indexedDB.open('checkup-guide').onsuccess = ({ target }) => {
      const transaction = target.result.transaction('values', 'readwrite');
      transaction.objectStore('values').put('{"format":99,"data":[]}', key);
      transaction.oncomplete = () => new BroadcastChannel('checkup-guide').postMessage(null);
    };
  }, DATA_KEY);
  await expect(shown(page, t('storage.newerFormat'))).toBeVisible();
});

test('the browser is asked to keep the data, once there is some', async ({ page, context }) => {
  await page.addInitScript(() => {
    window.asked = 0;
    navigator.storage.persist = async () => (window.asked++, false);
  });
  await launch(page);
  await expect(control(page, t('common.continue'))).toBeVisible();
  expect(await page.evaluate(() => window.asked)).toBe(0);
  const other = await context.newPage();
  await seedOldCopy(other, sample(2));
  await launch(other);
  await expect(myChecks(page, wordsIn('fr'))).toBeVisible();
  expect(await page.evaluate(() => window.asked)).toBe(1);
});

test('the Home Screen, which has its own storage, is advised only after a backup', async ({
  page,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => false));
  await open(page, toStored({ profile }));
  await tap(page, t('checks.keep.title'));
  await expect(
    shown(page, /backup first\. Then .*Home Screen.* restore your backup/),
  ).toBeVisible();
  await control(page, t('checks.keep.backUp')).click();
  await expect(control(page, t('backup.save'))).toBeVisible();
});
