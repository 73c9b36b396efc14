import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { serve } from '../bin/serve.mjs';
import { exactly, launch, person, shown, stored, tap } from './support/app.mjs';
import { BUILDS, serveBuild } from './support/builds.mjs';

const FOLDER = path.resolve('build/updates');
const SITE = path.join(FOLDER, 'site');
const OLD = "Quebec's guidance";
const NEW = "Quebec's revised guidance";
const NOTE = 'Ask about the left side';
const DOWNLOADED = { timeout: 30_000 };

// In turn, since they share one site.
test.describe.configure({ mode: 'default', ...BUILDS });
test.use({ serviceWorkers: 'allow' });

let before, after, server, url;

function deploy(build) {
  rmSync(SITE, { recursive: true, force: true });
  cpSync(build, SITE, { recursive: true });
}

/** A production build of the content with every jurisdiction's guidance renamed, or as it is. */
async function build(name, rename = (words) => words) {
  const content = path.join(FOLDER, `${name}-content`);
  cpSync('src/shared/content/data', content, { recursive: true });
  for (const id of readdirSync(`${content}/jurisdictions`)) {
    const file = `${content}/jurisdictions/${id}/jurisdiction.json`;
    const jurisdiction = JSON.parse(readFileSync(file, 'utf8'));
    jurisdiction.guidanceName.en = rename(jurisdiction.guidanceName.en);
    writeFileSync(file, JSON.stringify(jurisdiction));
  }
  process.env.CONTENT_DIR = content;
  const { outDir, close } = await serveBuild(`updates/${name}`);
  delete process.env.CONTENT_DIR;
  close();
  return outDir;
}

test.beforeAll(async () => {
  test.setTimeout(180_000);
  rmSync(FOLDER, { recursive: true, force: true });
  before = await build('before');
  after = await build('after', (words) => words.replace('guidance', 'revised guidance'));
  deploy(before);
  server = await serve(SITE, 0);
  url = `http://127.0.0.1:${server.address().port}/`;
});
test.afterAll(() => server?.close());

test.beforeEach(async ({ page }) => {
  deploy(before);
  await launch(page, { profile: person() }, { url });
  await page.evaluate(() => (window.neverReloaded = true));
  await expect(shown(page, OLD)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
});

/**
 * Headless Chromium shows every page at all times, so the event is made here. The app first decides
 * whether to reload, and then asks for a new service worker. Resolves to which was seen first.
 */
const returnToForeground = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        navigation.addEventListener('navigate', ({ navigationType }) => {
          if (navigationType === 'reload') resolve('reloads');
        });
        const { prototype } = ServiceWorkerRegistration;
        const { update } = prototype;
        prototype.update = function () {
          resolve('stays');
          return update.call(this);
        };
        document.dispatchEvent(new Event('visibilitychange'));
      }),
  );

const scriptsOf = (build) => readdirSync(`${build}/assets`).filter((file) => file.endsWith('.js'));

async function typeANote(page) {
  await tap(page, /^Breast screening/);
  await tap(page, 'I had this check');
  await page.getByLabel('Note (optional)').fill(NOTE);
}

test('a visit after a deployment shows the new content', async ({ page }) => {
  await page.goto('about:blank');
  deploy(after);
  await page.goto(url);
  await expect(shown(page, NEW)).toBeVisible(DOWNLOADED);
});

test('so does a return to the foreground, which otherwise reloads nothing', async ({ page }) => {
  expect(await returnToForeground(page)).toBe('stays');
  expect(await page.evaluate(() => window.neverReloaded)).toBe(true);

  deploy(after);
  await returnToForeground(page);
  await expect(shown(page, NEW)).toBeVisible(DOWNLOADED);
});

test('an open form keeps its input and its chunks, then gives way', async ({ page, context }) => {
  await typeANote(page);
  deploy(after);
  const other = await context.newPage();
  await other.goto(url);
  await expect(shown(other, NEW)).toBeVisible(DOWNLOADED);
  await other.close();
  expect(await returnToForeground(page)).toBe('stays');
  await expect(page.getByLabel('Note (optional)')).toHaveValue(NOTE);

  const gone = scriptsOf(before).filter((file) => !scriptsOf(after).includes(file));
  expect(gone.length).toBeGreaterThan(10);
  await page.evaluate((files) => Promise.all(files.map((it) => import(`/assets/${it}`))), gone);

  await tap(page, 'Today', 'radio');
  await tap(page, exactly('Normal'), 'radio');
  await tap(page, 'Save');
  await expect(shown(page, NEW)).toBeVisible();
  expect(await stored(page, 'records')).toMatchObject([{ note: NOTE }]);
});

test('after one visit, every jurisdiction and language loads offline', async ({ page }) => {
  rmSync(SITE, { recursive: true });
  await page.goto(`${url}?from=a-friend`);
  await expect(shown(page, OLD)).toBeVisible();
  const failed = await page.evaluate(async (files) => {
    const answers = await Promise.all(files.map((file) => fetch(`assets/${file}`)));
    return answers.filter(({ ok }) => !ok).map((answer) => answer.url);
  }, scriptsOf(before));
  expect(failed).toEqual([]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the production build draws a focus ring, in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
    await page.keyboard.press('Tab');
    const focused = page.locator(':focus-visible');
    await expect(focused).toHaveCSS('outline-style', 'solid');
    await expect(focused).toHaveCSS('outline-width', '3px');
  });
}
