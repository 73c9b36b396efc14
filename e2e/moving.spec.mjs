import { expect, test } from '@playwright/test';
import { fromStored, toStored } from '../src/services/storage/testing/storedValues.mjs';
import {
  contentOf,
  control,
  drawn,
  launch,
  person,
  record,
  shown,
  stored,
  tap,
  wordsIn,
} from './support/app.mjs';
import {
  choose,
  livingIn,
  openTab,
  pickOntario,
  SAVE,
  smoker,
  t,
  taps,
  title,
  whole,
} from './support/screens.mjs';

const SMOKER = person({ age: 58, ...smoker(30) });
/** With a scan on file the lung row, which is far down the list, names its source. */
const records = [record('lung', 'ct', '2026-11-02')];

/** Each starts on My checks, and ends there. */
const MOVES = [
  {
    how: 'a change of region',
    to: 'ca-on',
    source: 'Cancer Care Ontario',
    async move(page) {
      await pickOntario(page);
      await tap(page, SAVE);
      await openTab(page, 'MyChecks');
    },
  },
  {
    how: '"Use international guidance"',
    from: { profile: { ...SMOKER, ...livingIn('au') }, choices: { newGuidance: 'moved' } },
    to: 'international',
    source: 'US Task Force',
    move: (page) => tap(page, t('checks.newGuidance.international')),
  },
  {
    how: "restoring another region's backup",
    to: 'ca-on',
    source: 'Cancer Care Ontario',
    async move(page) {
      const { settings, people } = fromStored(
        toStored({ profile: { ...SMOKER, ...livingIn('ca-on') }, records }),
      );
      const backup = { kind: 'checkup-guide-backup', format: 3, madeOn: '2027-01-05' };
      const buffer = Buffer.from(JSON.stringify({ ...backup, data: { settings, people } }));
      await openTab(page, 'Settings');
      await tap(page, t('app.restore'));
      const chooser = page.waitForEvent('filechooser');
      await tap(page, t('backup.restore.choose'));
      await (await chooser).setFiles({ name: 'a.json', mimeType: 'application/json', buffer });
      await taps(page, t('backup.restore.replace'), t('backup.restore.askYes'));
      await openTab(page, 'MyChecks');
    },
  },
];

for (const { how, from = { profile: SMOKER }, to, source, move } of MOVES) {
  test(`${how} gives the new plan, in both windows`, async ({ page, context }) => {
    await launch(page, { ...from, records });
    const other = await context.newPage();
    await launch(other);
    for (const window of [page, other]) {
      await expect(control(window, t('check.lung'))).not.toContainText(source);
      await drawn(window);
    }
    await move(page);
    for (const window of [page, other]) {
      await expect(shown(window, contentOf(to, 'jurisdiction').guidanceName.en)).toBeVisible();
      await expect(control(window, t('check.lung'))).toContainText(source);
    }
  });
}

test.describe('offline, before the service worker is ready', () => {
  test.beforeEach(async ({ page }) => {
    // Settings reads the other language ahead.
    await page.route(/[/.]fr-/, (route) => route.abort(), { times: 2 });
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
  await launch(page, { profile: person({ familyCancer: 'unsure', relativesHad: [], health: [] }) });
  await openTab(page, 'Settings');
  await tap(page, t('questions.familyCancer.short'));
  await choose(page, whole('answers.yes'));
  await tap(page, SAVE);
  await openTab(page, 'MyChecks');
  await taps(page, t('details.card'));
  await expect(title(page)).toHaveText(t('details.relativesHad.title'));
});
