import { expect, test } from '@playwright/test';
import { control, launch, person, record, shown, stored, tap } from './support/app.mjs';
import {
  BACK,
  card,
  catchCalls,
  choose,
  livingIn,
  MAN,
  SAVE,
  t,
  tapInView,
  taps,
  title,
  UNDO,
  whole,
} from './support/screens.mjs';

const LAVAL = 'Call 450-978-2129';

async function returnOn(page, day) {
  await stored(page);
  await page.clock.setFixedTime(new Date(`${day}T10:00:00-05:00`));
  await page.reload();
}

test.beforeEach(({ page }) => catchCalls(page));

test('a letter is awaited, is chased from its day, and then opens the centres', async ({
  page,
}) => {
  await launch(page, { profile: person() });
  await tap(page, LAVAL);
  await expect(control(page, t('step.outcomes.letter'))).toBeVisible();
  await expect(control(page, whole('step.outcomes.booked'))).toHaveCount(0);
  await tap(page, t('step.outcomes.letter'));
  await expect(title(page)).toHaveText(t('step.waiting.letter'));
  await expect(shown(page, /not come by January\s27, 2027/)).toBeVisible();

  await returnOn(page, '2027-01-26');
  await expect(card(page, 'breast')).toContainText(t('step.waiting.letter'));
  await expect(control(page, LAVAL)).toHaveCount(0);

  await returnOn(page, '2027-01-27');
  await expect(card(page, 'breast')).toContainText(/No letter since January\s6/);
  await tapInView(page, control(page, LAVAL));
  await expect(shown(page, /^Hello/)).toContainText(/not (yet )?(come|arrived|received)/);
  await tap(page, t('step.came.letter'));
  await expect(control(page, 'Choose a centre to call')).toBeInViewport();
});

test('a home kit is a wait, which can be stopped and put back', async ({ page }) => {
  await launch(page, { profile: person({ ...MAN, ...livingIn('ca-on') }) });
  await taps(page, 'Call 811', t('step.outcomes.kit'));
  await expect(title(page)).toHaveText(t('step.waiting.kit'));
  expect(await stored(page, 'appointments')).toEqual([]);
  await tap(page, t('step.stopWaiting'));
  await expect(control(page, 'Call 811')).toBeInViewport();
  await taps(page, UNDO, BACK);
  await expect(card(page, 'colorectal')).toContainText(t('step.waiting.kit'));
});

test('a result that is late becomes a step, which ends with the result', async ({ page }) => {
  const records = [record('breast', 'mammogram', '2026-12-01', { result: 'pending' })];
  await launch(page, { profile: person(), records });
  await taps(page, new RegExp(`${t('step.late.result').replace('?', '.')}.*For:`));
  await expect(shown(page, /^Hello/)).toContainText('result');
  await tap(page, t('step.came.result'));
  await choose(page, whole('record.results.normal.label'));
  await taps(page, SAVE, BACK);
  await expect(card(page, 'breast')).toContainText(/Up to date.*December\s1, 2028/);
});
