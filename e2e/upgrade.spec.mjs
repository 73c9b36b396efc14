import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { chromium, expect, test } from '@playwright/test';
import { oldCopyIn, quotaOf } from '../src/services/storage/testing/inChromium.mjs';
import { dataIn, seedOldCopy } from '../src/services/storage/testing/storedValues.mjs';
import { control, diagnosis, launch, shown, tap, wordsIn } from './support/app.mjs';
import { launchOptions } from './support/browser.mjs';
import { BACK, card, choose, openTab, SAVE, screenText, t, taps } from './support/screens.mjs';

// What real builds of the earlier releases stored, opened in this one.

const file = (name) => `src/services/storage/testing/releases/${name}.json`;
const storedBy = (name) => JSON.parse(readFileSync(file(name), 'utf8'));
const fr = wordsIn('fr');
const NOTE = 'Côté gauche, « à revoir » "dense" <b>R&D</b> 😊';

async function openAfter(page, release) {
  await seedOldCopy(page, storedBy(release));
  await launch(page, {}, { url: process.env.FULL_URL });
}

const hasMoved = (page) =>
  expect.poll(async () => JSON.stringify(await oldCopyIn(page))).not.toContain('hasCervix');

async function says(page, ...texts) {
  for (const text of texts) {
    await expect.poll(() => screenText(page)).toContain(text.replace(/\s/g, ' '));
  }
}

async function checkSays(page, checkId, texts, words = t) {
  await tap(page, words(`check.${checkId}`));
  await says(page, ...texts);
  await tap(page, words('common.back'));
}

const isOptedOut = (page, words) =>
  expect(control(page, words('settings.counts'), 'checkbox')).not.toBeChecked();

const SHOWS_ALL_OF = {
  async '0.1.0'(page) {
    await says(page, '60 ans', fr('chips.follow_up'));
    await checkSays(page, 'breast', ['10 février 2027'], fr);
    await checkSays(page, 'cervix', [fr('where.tryNext'), '(GAP)'], fr);
    await checkSays(page, 'lung', ['Avec ce diagnostic'], fr);
    await tap(page, fr('tabs.Settings'), 'tab');
    await says(page, 'Québec · Montréal', `Prostate ${fr('answers.unspecified')}`);
    await says(page, diagnosis('lung', 'fr'));
    await isOptedOut(page, fr);
    await tap(page, fr('record.allHistory'));
    await says(page, '2 novembre 2026', '14 mars 2024', NOTE, '20 juin 2019');
    await tap(page, fr('common.back'));
  },

  async '0.2.0'(page) {
    await says(page, 'Age 64', 'Told to come back in 2029');
    await tap(page, t('check.breast'));
    await says(page, 'A designated mammogram centre');
    await tap(page, 'February 10, 2027, at 2:30 pm');
    await says(page, 'Notre-Dame, 2e étage', '514 555-0100', '2345');
    await taps(page, BACK, BACK);
    await checkSays(page, 'cervix', [t('where.tryNext'), '(GAP)', 'Bonjour']);
    await checkSays(page, 'diabetes', [t('checks.decline.putBack')]);
    await checkSays(page, 'lung', [t('chips.assess')]);
    await openTab(page, 'Settings');
    await says(page, 'Quebec · Montréal', 'Ovarian cancer', 'quit in 2019', 'September 1962');
    await says(page, t('details.lastTest.long_ago'), diagnosis('lung'));
    await isOptedOut(page, t);
    await tap(page, t('record.allHistory'));
    await says(page, 'August 17, 2024', 'May 2024', t('record.wasBackToRoutine'), NOTE);
    await tap(page, BACK);
  },
};

for (const [release, showsAll] of Object.entries(SHOWS_ALL_OF)) {
  test(`all that ${release} stored is shown, and only a marker is left of it`, async ({ page }) => {
    await openAfter(page, release);
    await hasMoved(page);
    await page.reload();
    await showsAll(page);
  });

  test(`with no room, all that ${release} stored is shown, and moves once there is`, async ({
    page,
  }) => {
    const quota = await quotaOf(page, process.env.FULL_URL);
    await quota.fill();
    await openAfter(page, release);
    await showsAll(page);
    await choose(page, release === '0.1.0' ? 'English' : 'Français');
    await says(page, (release === '0.1.0' ? fr : t)('storage.failures.full'));
    expect(await oldCopyIn(page)).toEqual(storedBy(release));

    await quota.free();
    await page.reload();
    await hasMoved(page);
    expect((await dataIn(page)).appointments).toMatchObject([{ day: '2027-02-10' }]);
  });
}

test('all of a backup that 0.2.0 saved is shown once it is restored', async ({ page }) => {
  await launch(page, {}, { url: process.env.FULL_URL });
  await tap(page, t('app.restore'));
  const chooser = page.waitForEvent('filechooser');
  await tap(page, t('backup.restore.choose'));
  await (await chooser).setFiles(file('backup-0.2.0'));
  await tap(page, t('backup.restore.action'));
  await expect(shown(page, t('backup.restore.done'))).toBeVisible();
  await page.reload();
  await SHOWS_ALL_OF['0.2.0'](page);
});

for (const release of ['0.1.0-exceptions', '0.2.0-from-0.1.0']) {
  test(`the exceptions of ${release} still apply`, async ({ page }) => {
    await openAfter(page, release);
    const [words, ...said] = release.startsWith('0.1.0')
      ? [t, 'I have no RAMQ card', 'I am not registered as a woman']
      : [fr, "Je n'ai pas de carte", 'Mon sexe à la RAMQ'];
    await checkSays(page, 'breast', said, words);
  });
}

test('someone whom 0.1.0 had as international keeps their booking', async ({ page }) => {
  await openAfter(page, '0.1.0-abroad');
  await says(page, "Ireland's guidance", '1 March 2027');
});

test('the first questions go on from where they were left in 0.2.0', async ({ page }) => {
  await openAfter(page, '0.2.0-unfinished');
  await says(page, t('questions.hasProstate.title'));
  await taps(page, BACK, BACK, BACK);
  await expect(page.getByLabel(t('questions.age.label'))).toHaveValue('47');
});

test('a cancer that only a later release knows is shown and kept', async ({ page }) => {
  const values = storedBy('0.2.0');
  const later = Object.entries(values).map(([key, it]) => [
    key,
    it.replace('ovarian', 'pancreatic'),
  ]);
  await seedOldCopy(page, Object.fromEntries(later));
  await launch(page);
  await openTab(page, 'Settings');
  await says(page, 'pancreatic, Lung cancer');
  expect((await dataIn(page)).profile.relativesHad).toEqual(['pancreatic', 'lung']);
});

for (const when of ['before', 'after']) {
  test(`with no room ${when} the move, everything but an opt-out can be deleted`, async ({
    page,
  }) => {
    const quota = await quotaOf(page, process.env.FULL_URL);
    if (when === 'before') await quota.fill();
    await openAfter(page, '0.2.0');
    await openTab(page, 'Settings');
    if (when === 'after') await hasMoved(page).then(quota.fill);
    await taps(page, t('settings.deleteAll'), t('settings.deleteYes'));
    await expect(control(page, t('common.continue'))).toBeVisible();
    expect(JSON.stringify(await oldCopyIn(page))).not.toContain('hasCervix');

    await quota.free();
    await page.reload();
    await choose(page, 'Français');
    await expect
      .poll(() => dataIn(page))
      .toMatchObject({ people: [], settings: { language: 'fr', sendCounts: false } });
  });
}

/** Runs `use` in a Chromium that keeps its data in `folder`, then kills what is left of it. */
async function inOwnBrowser(folder, use) {
  const { executablePath, args } = launchOptions;
  const flags = ['--headless', '--no-sandbox', '--remote-debugging-port=0', '--lang=en-CA'];
  const child = spawn(executablePath, [...args, ...flags, `--user-data-dir=${folder}`], {
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(child, 'exit');
  try {
    const address = await new Promise((found) =>
      child.stderr.on('data', (text) => /ws:\S+/.test(text) && found(/ws:\S+/.exec(text)[0])),
    );
    const browser = await chromium.connectOverCDP(address);
    const close = async () => {
      await (await browser.newBrowserCDPSession()).send('Browser.close');
      await exited;
    };
    await use(await browser.contexts()[0].newPage(), close);
  } finally {
    if (child.exitCode === null) process.kill(-child.pid, 'SIGKILL');
    await exited;
  }
}

test('a record survives a browser that is killed as it says "Saved", just after the move', async () => {
  const folder = test.info().outputPath('profile');
  await inOwnBrowser(folder, async (page, close) => {
    await page.goto(`${process.env.FRESH_URL}manifest.webmanifest`);
    await page.evaluate((values) => void Object.assign(localStorage, values), storedBy('0.2.0'));
    await close();
  });
  await inOwnBrowser(folder, async (page) => {
    await launch(page);
    await taps(page, t('check.breast'), t('record.add'));
    await choose(page, '2025');
    await choose(page, t('record.results.normal.label'));
    await tap(page, SAVE);
    await shown(page, 'Saved: Mammogram, 2025').waitFor();
  });
  await inOwnBrowser(folder, async (page) => {
    await launch(page);
    await expect(card(page, 'breast')).toBeVisible();
    const { records } = await dataIn(page);
    expect(records.map(({ doneOn }) => doneOn)).toEqual(['2024-05', '2024-08-17', '2025']);
    expect(JSON.stringify(await oldCopyIn(page))).not.toContain('hasCervix');
  });
});
