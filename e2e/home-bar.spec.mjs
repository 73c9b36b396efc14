import { expect, test } from '@playwright/test';
import { control, launch, person, record, tap } from './support/app.mjs';
import { PHONE } from './support/browser.mjs';
import { catchCalls, SAVE, t, UNDO, whole } from './support/screens.mjs';

const HOME_BAR = 34;
const SAFE_BOTTOM = PHONE.viewport.height - HOME_BAR;
const BREAST = t('check.breast');
const CALL = /^Call \d/;

const bottomOf = (target) => target.evaluate((it) => it.getBoundingClientRect().bottom);

test.beforeEach(async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: HOME_BAR } });
  await catchCalls(page);
  await launch(page, {
    profile: person(),
    records: [record('breast', 'mammogram', '2020-03-02')],
  });
});

for (const [name, steps, lowest] of [
  ['Undo after an outcome', [BREAST, CALL, t('step.outcomes.noLuck')], UNDO],
  [
    'Undo on a screen with no footer',
    [t('record.allHistory'), 'March 2, 2020', t('record.delete'), whole('common.delete')],
    UNDO,
  ],
  ['Save', [BREAST, t('record.add')], SAVE],
  ["a check's own bar", [BREAST], t('test.parts.Rule')],
]) {
  test(`${name} stands just above the home bar`, async ({ page }) => {
    for (const step of steps) await tap(page, ...[step].flat());
    const bottom = await bottomOf(page.getByRole('button', { name: lowest }).last());
    expect(bottom).toBeLessThanOrEqual(SAFE_BOTTOM);
    expect(bottom).toBeGreaterThan(SAFE_BOTTOM - HOME_BAR);
  });
}

test('the tabs make room for it once', async ({ page }) => {
  await tap(page, t('tabs.Settings'), 'tab');
  const scroller = control(page, t('settings.deleteAll')).locator('xpath=ancestor::*[.//h1][1]/..');
  const tabs = await page.getByRole('tablist').boundingBox();
  expect(tabs.y + tabs.height).toBe(SAFE_BOTTOM);
  expect(tabs.y - (await bottomOf(scroller))).toBeLessThanOrEqual(1);
});
