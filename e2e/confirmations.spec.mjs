import { expect, test } from '@playwright/test';
import { control, launch, person, readyToTap, stored, tap } from './support/app.mjs';
import { CANCEL, openTab, t, title } from './support/screens.mjs';

const DELETE = t('settings.deleteAll');
const YES = t('settings.deleteYes');
/** How far a second tap may stray from the first. */
const SLIP = 16;

const isWithin = ({ y, height }, finger) => finger > y - SLIP && finger < y + height + SLIP;

/** Wherever the page is scrolled to, a tap on `target` at that height in the window. */
async function tapAt(target, clientY) {
  await readyToTap(target);
  await target.evaluate(
    (it, at) => it.dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 1, ...at })),
    { clientX: 180, clientY },
  );
}

async function openSettings(page) {
  await launch(page, { profile: person() });
  await openTab(page, 'Settings');
}

for (const [width, height, fontSize] of [
  [375, 667, 16],
  [320, 640, 32],
  [740, 360, 16],
]) {
  test(`at ${width} by ${height}, with text of ${fontSize}, Yes never opens under the finger`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    await openSettings(page);
    const under = [];
    for (let finger = 10; finger < height; finger += 35) {
      await tapAt(control(page, DELETE), finger);
      const yes = await control(page, YES).boundingBox();
      const panel = await control(page, YES).locator('xpath=ancestor::*[h2]/..').boundingBox();
      const inView = Math.min(yes.height, panel.y + panel.height - yes.y);
      if (inView > 0 && isWithin({ y: yes.y, height: inView }, finger)) under.push(finger);
      await tap(page, CANCEL);
    }
    expect(under).toEqual([]);
  });
}

test('nor does it in a dialog that was already open', async ({ page }) => {
  await launch(page, { profile: person() });
  await tap(page, t('check.breast'));
  const under = [];
  for (let finger = 400; finger < 800; finger += 35) {
    await tap(page, t('where.exceptions'));
    await tapAt(page.getByRole('dialog').getByRole('button').first(), finger);
    const yes = await control(page, t('where.confirmException')).boundingBox();
    if (isWithin(yes, finger)) under.push(finger);
    await tap(page, CANCEL);
  }
  expect(under).toEqual([]);
});

test.describe('at 375 by 667, with the clock held', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test.beforeEach(async ({ page }) => {
    await openSettings(page);
    await readyToTap(control(page, DELETE));
    await page.clock.pauseAt(new Date('2027-01-06T16:00:00Z'));
    await control(page, DELETE).click();
    await page.clock.runFor(420);
  });

  test('Yes does nothing for a second, and then deletes', async ({ page }) => {
    await page.clock.runFor(570);
    await control(page, YES).dispatchEvent('click');
    expect(await stored(page, 'profile')).toEqual(person());
    await page.clock.resume();
    await tap(page, YES);
    await expect(title(page)).toHaveText(t('app.headline'));
  });

  test('Cancel works at once', async ({ page }) => {
    await tap(page, CANCEL);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(title(page)).toHaveText(t('tabs.Settings'));
    expect(await stored(page, 'profile')).toEqual(person());
  });
});
