import { expect, test } from '@playwright/test';
import { control, exactly, launch, person, shown, stored, tap } from './support/app.mjs';
import {
  BACK,
  booked,
  booking,
  card,
  catchCalls,
  choose,
  field,
  mainRoute,
  openStep,
  openTab,
  pickArea,
  pickCountry,
  SAVE,
  t,
  tapInView,
  taps,
  title,
  UNDO,
  whole,
  WHOLLY,
  WITH_LETTER,
} from './support/screens.mjs';

const BOOKED = whole('step.outcomes.booked');
const NORMAL = whole('record.results.normal.label');
const PAST = { profile: person(), ...WITH_LETTER, ...booked('breast', '2027-01-04') };
const WAS_IT = /Was this your appointment of January\s4, 2027/;

test('a booking shows on the row, stays due, and later becomes a record', async ({ page }) => {
  await launch(page, { profile: person(), ...WITH_LETTER });
  await tap(page, t('check.breast'));
  await openStep(page);
  await tap(page, BOOKED);
  await field(page, 'booking.day').fill('2027-01-05');
  await tap(page, SAVE);
  await expect(page.getByRole('alert')).toContainText(t('booking.tooEarly'));
  await field(page, 'booking.day').fill('2027-02-01');
  await field(page, 'booking.time').fill('2:30 pm');
  await field(page, 'booking.place').fill('Imagix, 2e étage');
  await tap(page, SAVE);
  await expect(control(page, /February\s1, 2027.*2:30/, 'heading')).toBeInViewport();
  await expect(shown(page, 'Imagix, 2e étage')).toBeInViewport();
  await page.reload();
  await expect(control(page, whole('groups.due'), 'heading').locator('..')).toContainText(
    /Breast screening.*Booked for February/,
  );
  await page.clock.setFixedTime(new Date('2027-02-02T17:00:00Z'));
  await page.reload();
  await taps(page, t('visit.say'), t('visit.hadTest'));
  await choose(page, NORMAL);
  await tap(page, SAVE);
  await expect(card(page, 'breast')).toContainText(/Next due February\s1, 2029/);
  expect(await stored(page, 'appointments')).toEqual([]);
});

test.describe('a booking and a letter', () => {
  const kept = { ...WITH_LETTER, ...booked('breast', '2027-03-18') };
  test.beforeEach(({ page }) => launch(page, { profile: person(), ...kept }));

  test('outlast a change of health region, and a move abroad', async ({ page }) => {
    await tap(page, t('check.breast'));
    for (const [typed, name, area] of [
      ['sherbrooke', /^Estrie/, '05'],
      ['', t('areas.notSure'), null],
    ]) {
      await tap(page, /^Health region/);
      await pickArea(page, typed, name);
      await expect.poll(() => stored(page, 'profile')).toMatchObject({ area });
      expect(await stored(page)).toMatchObject(kept);
    }
    await tap(page, BACK);
    await openTab(page, 'Settings');
    await tap(page, /^Region/);
    await pickCountry(page, 'Kenya', 'Kenya');
    await tap(page, SAVE);
    await openTab(page, 'MyChecks');
    await expect(shown(page, 'International guidance')).toBeVisible();
    await expect(card(page, 'breast')).toContainText(/Booked for March\s18/);
    expect(await stored(page)).toMatchObject(kept);
  });

  test('come back when Remove is undone', async ({ page }) => {
    await taps(page, t('check.breast'), /^Booked for/, whole('booking.remove'));
    await expect(mainRoute(page)).toBeVisible();
    await tapInView(page, control(page, UNDO));
    await expect(control(page, /^Booked for March\s18/)).toBeInViewport();
    expect(await stored(page)).toMatchObject(kept);
  });
});

test("a centre's extension is kept, and a booking made elsewhere starts empty", async ({
  page,
}) => {
  await catchCalls(page);
  await launch(page, { profile: person({ area: '11' }), ...WITH_LETTER });
  await taps(page, t('check.breast'), 'Choose a centre to call', 'Call 418-368-3301', BOOKED);
  await field(page, 'booking.day').fill('2027-03-18');
  await field(page, 'booking.time').fill('14:30');
  await tap(page, SAVE);
  await expect(title(page)).toHaveText(t('booking.yours'));
  const then = exactly(t('handOff.afterDialling', { steps: 'extension 3238' }));
  await expect(shown(page, then)).toBeVisible();
  await tap(page, exactly('Call 418-368-3301'));
  await expect
    .poll(() => page.evaluate(() => window.dialled))
    .toEqual(['tel:4183683301', 'tel:4183683301']);

  await page.reload();
  await taps(page, t('check.breast'), /^A designated mammogram centre/, BOOKED);
  for (const name of ['day', 'time', 'place', 'phone', 'extension']) {
    await expect(field(page, `booking.${name}`)).toHaveValue('');
  }
  await field(page, 'booking.day').fill('2027-02-10');
  await tap(page, SAVE);
  await expect(title(page)).toHaveText(t('booking.yours'));
  expect(await stored(page, 'appointments')).toMatchObject([booking('breast', '2027-02-10')]);
});

test('a test recorded near the day asks if it was that visit, and Yes ends it', async ({
  page,
}) => {
  await launch(page, PAST);
  await taps(page, t('check.breast'), t('record.add'));
  await field(page, 'record.date').fill('2027-01-06');
  await choose(page, NORMAL);
  await tap(page, SAVE);
  await expect(page.getByRole('alert')).toHaveText(t('problems.unanswered'));
  await expect(shown(page, WAS_IT)).toBeInViewport();
  await choose(page, whole('answers.yes'));
  await taps(page, SAVE, BACK);
  await expect(card(page, 'breast')).toContainText(/Up to date.*January\s6, 2029/);
  const { appointments, searches } = await stored(page);
  expect([...appointments, ...searches.filter(({ hasLetter }) => hasLetter)]).toEqual([]);
});

test('"I had the test" with another date asks, and No keeps the appointment', async ({ page }) => {
  await launch(page, PAST);
  await taps(page, t('visit.say'), t('visit.hadTest'));
  await field(page, 'record.date').fill('2024-05-01');
  await expect(shown(page, WAS_IT)).toBeVisible();
  await choose(page, t('record.keepBooking'));
  await choose(page, NORMAL);
  await tap(page, SAVE);
  await expect(title(page)).toHaveText(t('visit.title'));
  expect(await stored(page)).toMatchObject({
    records: [{ doneOn: '2024-05-01' }],
    appointments: PAST.appointments,
  });
});

test('a visit for an assessment asks what was said, and records no test', async ({ page }) => {
  await launch(page, {
    profile: person({ age: 38, health: ['gene_change'] }),
    ...booked('breast', '2027-01-04', { checks: [{ checkId: 'breast', goal: 'assessment' }] }),
  });
  await taps(page, t('visit.say'), t('visit.onlyVisit'));
  await choose(page, t('verdict.answers.followed'));
  await tap(page, SAVE);
  await expect(card(page, 'breast')).toContainText(t('chips.followed'));
  expect(await stored(page)).toMatchObject({ records: [], appointments: [] });
});

test('after a year away, an old appointment is asked about first', async ({ page }) => {
  await launch(page, {
    profile: person(),
    choices: { seenOn: '2026-01-06' },
    ...booked('breast', '2026-02-04'),
  });
  await expect(control(page, /Did you go on February\s4, 2026/, 'heading')).toBeInViewport(WHOLLY);
  await expect(shown(page, t('checks.counts.booked', { count: 1 }))).toHaveCount(0);
  await expect(card(page, 'breast')).not.toContainText(t('chips.booked'));
  await tapInView(page, control(page, t('visit.say')));
  await tap(page, t('visit.didNotGo'));
  await expect(card(page, 'breast')).toContainText(t('chips.due'));
  expect(await stored(page)).toMatchObject({ records: [], appointments: [] });
});
