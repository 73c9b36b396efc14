import { expect, test } from '@playwright/test';
import { control, launch, person, shown, stored, tap } from './support/app.mjs';
import {
  BACK,
  card,
  field,
  openStep,
  pickOntario,
  SAVE,
  t,
  title,
  whole,
} from './support/screens.mjs';

const GIVE_UP_MS = 15_000;

/** Requests for this script get no answer, until the function that is returned is called. */
async function withhold(page, script) {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await page.route(script, (route) => answered.then(() => route.continue()));
  return answer;
}

const loading = (page) => page.getByRole('status').filter({ hasText: t('startUp.loading') });

for (const [name, script, data, arrives] of [
  ['the guidance', /\/quebec\.en-/, { profile: person() }, 'tabs.MyChecks'],
  ['the language', /\/en-/, { profile: person() }, 'tabs.MyChecks'],
  ['the code of the first questions', /\/onboarding-/, {}, 'app.headline'],
]) {
  test(`when ${name} never comes, the app says that it is loading, then offers to try again`, async ({
    page,
  }) => {
    const answer = await withhold(page, script);
    await launch(page, data);
    await expect(loading(page)).toBeVisible();
    await page.clock.fastForward(GIVE_UP_MS);
    await expect(title(page)).toHaveText(t('startUp.title'));
    await expect(loading(page)).toHaveCount(0);

    await page.route(script, (route) => route.continue());
    await tap(page, t('startUp.retry'));
    await expect(title(page)).toHaveText(t(arrives));
    answer();
  });
}

test('guidance that comes late is shown, with no tap', async ({ page }) => {
  const answer = await withhold(page, /\/quebec\.en-/);
  await launch(page, { profile: person() });
  await expect(loading(page)).toBeVisible();
  answer();
  await expect(card(page, 'breast')).toBeVisible();
});

test('when the phone-number library never comes, a booking keeps what was typed', async ({
  page,
}) => {
  await withhold(page, /\/typedPhone-/);
  await launch(page, { profile: person() });
  await tap(page, t('check.cervix'));
  await openStep(page);
  await tap(page, whole('step.outcomes.booked'));
  await field(page, 'booking.day').fill('2027-03-18');
  await page.clock.fastForward(GIVE_UP_MS);
  await tap(page, SAVE);
  await expect(shown(page, /March\s18, 2027/)).toBeVisible();
});

test.describe('a move to guidance that has not come', () => {
  let answer;
  test.beforeEach(async ({ page }) => {
    answer = await withhold(page, /\/ca-on\.en-/);
    await launch(page, { profile: person() });
    await pickOntario(page);
    await tap(page, SAVE);
  });

  test('says that it is loading, then that nothing changed, and can be tried again', async ({
    page,
  }) => {
    await expect(loading(page)).toBeVisible();
    await page.clock.fastForward(GIVE_UP_MS);
    await expect(shown(page, t('storage.failures.notLoaded'))).toBeVisible();
    await expect(loading(page)).toHaveCount(0);
    expect(await stored(page, 'profile')).toEqual(person());

    answer();
    await tap(page, SAVE);
    await expect(control(page, t('region.short'))).toContainText('Ontario');
  });

  test('never offers to leave without saving what will be saved', async ({ page }) => {
    await tap(page, BACK);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    answer();
    expect(await stored(page, 'profile')).toMatchObject({ jurisdiction: 'ca-on' });
    await expect(title(page)).toHaveText(t('tabs.Settings'));
  });
});
