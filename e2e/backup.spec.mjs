import { readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import {
  dataIn,
  seedValues,
  toStored,
  valuesIn,
} from '../src/services/storage/testing/storedValues.mjs';
import { control, launch, record, shown, stored, tap, wordsIn } from './support/app.mjs';

const t = wordsIn('en');
const SAMPLE = readFileSync('src/shared/stored/testing/backup-3.json', 'utf8');
const { data } = JSON.parse(SAMPLE);
const [first, ...others] = data.people;
// Already seen today, so that opening the app stores nothing.
const someoneElse = {
  profile: { ...first.profile, age: 70 },
  choices: { seenOn: '2027-01-06' },
  settings: { sendCounts: false },
};

async function openSettings(page, onDevice) {
  await seedValues(page, toStored(onDevice));
  await launch(page);
  await tap(page, t('tabs.Settings'), 'tab');
}

async function choose(page, contents) {
  // A path is handed over at once, where a large buffer takes seconds to pass through the page.
  const file = test.info().outputPath('a.json');
  writeFileSync(file, contents);
  const chooser = page.waitForEvent('filechooser');
  await tap(page, t('backup.restore.choose'));
  await (await chooser).setFiles(file);
}

/** The sample's first person has the id of the one on the device. */
const BESIDE = [{ ...first, id: 'first+' }, ...others.filter(({ profile }) => profile)];

async function restoreBeside(page, contents) {
  const before = await valuesIn(page);
  await choose(page, contents);
  for (const { name } of BESIDE) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await tap(page, t('people.someoneElse'));
  }
  await expect(shown(page, '5 past tests')).toBeVisible();
  expect(await valuesIn(page)).toEqual(before);
  await tap(page, t('backup.restore.action'));
  await expect(shown(page, wordsIn('fr')('backup.restore.done'))).toBeVisible();
}

test('2,000 records are backed up, deleted and restored, with no request', async ({ page }) => {
  const records = Array.from({ length: 2000 }, (_, id) => ({ ...first.records[0], id: `r${id}` }));
  const people = [{ ...first, records }, ...others.map((person) => ({ ...person, records: [] }))];
  const mine = { people, settings: { ...data.settings, language: 'en' } };
  const requests = [];
  page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await openSettings(page, mine);
  await tap(page, t('settings.backUp'));
  await expect(shown(page, t('backup.readable'))).toBeVisible();
  await expect(shown(page, /2,?000 past tests/)).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, t('backup.save')),
  ]);
  expect(download.suggestedFilename()).toBe('checkup-guide-backup-2027-01-06.json');
  await expect(shown(page, t('backup.saved'))).toBeVisible();

  await tap(page, t('common.back'));
  await tap(page, t('settings.deleteAll'));
  await tap(page, t('settings.deleteYes'));
  await expect.poll(() => valuesIn(page)).toEqual({});
  await tap(page, t('app.restore'));
  await choose(page, readFileSync(await download.path()));
  await expect(shown(page, /Backup of January\s6, 2027/)).toBeVisible();
  await tap(page, t('backup.restore.action'));
  await expect(page.getByRole('heading', { level: 1, name: 'Checks for Hélène' })).toBeVisible();
  await expect(shown(page, t('backup.restore.done'))).toBeVisible();

  expect(await dataIn(page)).toMatchObject(mine);
  expect(requests.filter((line) => !line.startsWith(`GET ${process.env.FRESH_URL}`))).toEqual([]);
});

test("January's backup keeps February's abnormal result, and replacing names it and can be undone", async ({
  page,
}) => {
  const january = { ...first, name: null, records: [record('colorectal', 'fit', '2027-01-02')] };
  const february = { ...january, records: [{ ...january.records[0], result: 'abnormal' }] };
  const file = JSON.stringify({ ...JSON.parse(SAMPLE), data: { ...data, people: [january] } });
  await openSettings(page, { people: [february], settings: { language: 'en' } });
  await tap(page, t('app.restore'));
  await choose(page, file);
  await expect(shown(page, t('backup.restore.addsNothing'))).toBeVisible();
  await tap(page, t('backup.restore.action'));
  expect(await stored(page, 'records')).toEqual(february.records);

  await tap(page, t('app.restore'));
  await choose(page, file);
  await tap(page, t('backup.restore.replace'));
  await expect(page.getByRole('dialog')).toContainText(/follow-up.*January\s2,\s2027/i);
  await tap(page, t('backup.restore.askYes'));
  expect(await stored(page, 'records')).toEqual(january.records);
  await tap(page, t('common.undo'));
  expect(await stored(page, 'records')).toEqual(february.records);
});

test('restoring asks who someone is, adds them, and keeps an opt-out', async ({ page }) => {
  await openSettings(page, someoneElse);
  await tap(page, t('app.restore'));
  await restoreBeside(page, SAMPLE);
  const { people, settings } = await dataIn(page);
  expect(people).toMatchObject([{ profile: someoneElse.profile, records: [] }, ...BESIDE]);
  expect(settings.sendCounts).toBe(false);
});

test('a file that cannot be used is refused with its cause, and changes nothing', async ({
  page,
}) => {
  await openSettings(page, someoneElse);
  await tap(page, t('app.restore'));
  for (const [cause, contents] of [
    [t('backup.restore.problems.notABackup'), '%PDF-1.7'],
    [t('backup.restore.problems.damaged'), SAMPLE.slice(0, 900)],
    [t('backup.restore.problems.newer'), SAMPLE.replace('"format": 3', '"format": 99')],
    ['over 20 MB', SAMPLE.padEnd(20_000_001)],
  ]) {
    await choose(page, contents);
    await expect(shown(page, cause)).toBeInViewport();
    await expect(control(page, t('backup.restore.action'))).toBeHidden();
  }
  expect(await valuesIn(page)).toEqual(toStored(someoneElse));
});

test('a file with decomposed accents, or a key nested 3,000 deep, restores or says why not', async ({
  page,
}) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  const deep = `"a": ${'['.repeat(3000)}${']'.repeat(3000)},`;
  await openSettings(page, someoneElse);
  await tap(page, t('app.restore'));
  await choose(page, SAMPLE.replace('"age"', `${deep} "age"`));
  await expect(shown(page, t('backup.restore.problems.damaged'))).toBeVisible();

  await restoreBeside(page, SAMPLE.replace('"doneOn"', `${deep} "doneOn"`).normalize('NFD'));
  expect((await dataIn(page)).people.slice(1)).toMatchObject(BESIDE);
  expect(errors).toEqual([]);
});
