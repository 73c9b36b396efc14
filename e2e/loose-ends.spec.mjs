import { expect, test } from '@playwright/test';
import { control, launch, person, record, shown, stored, tap } from './support/app.mjs';
import {
  BACK,
  booked,
  CANCEL,
  card,
  choose,
  field,
  NEXT,
  openStep,
  SAVE,
  screenText,
  t,
  taps,
  title,
  whole,
} from './support/screens.mjs';

const NORMAL = whole('record.results.normal.label');
const ABNORMAL = t('record.results.abnormal.label');

test('Back in the follow-up questions reopens the last answer, and changing it replaces it', async ({
  page,
}) => {
  await launch(page, { profile: person({ health: [] }) });
  await tap(page, t('details.card'));
  await choose(page, '2026');
  await choose(page, NORMAL);
  await tap(page, NEXT);
  await shown(page, t('check.cervix')).waitFor();
  await tap(page, BACK);
  await expect(control(page, '2026', 'radio')).toBeChecked();
  await choose(page, '2024');
  await tap(page, NEXT);
  await shown(page, t('check.cervix')).waitFor();
  expect(await stored(page, 'records')).toMatchObject([{ checkId: 'breast', doneOn: '2024' }]);
});

test('Skip asks before it drops what was entered', async ({ page }) => {
  await launch(page, { profile: person({ health: [] }) });
  await tap(page, t('details.card'));
  await choose(page, '2026');
  await choose(page, ABNORMAL);
  await taps(page, t('details.skip'), CANCEL);
  await expect(control(page, ABNORMAL, 'radio')).toBeChecked();
});

test('an abnormal result with a return date is a follow-up, and never "up to date"', async ({
  page,
}) => {
  const records = [
    record('cervix', 'hpv', '2026-12-03', { result: 'abnormal', returnOn: '2027-12' }),
    record('blood_pressure', 'bp', '2026'),
  ];
  await launch(page, { profile: person({ age: 38, hasBreasts: 'no' }), records });
  await expect(card(page, 'cervix')).toContainText('Follow-up due in December 2027');
  expect(await screenText(page)).not.toMatch(/up to date/i);
});

test('a year alone does not settle a positive stool test without a question', async ({ page }) => {
  await launch(page, { profile: person(), records: [record('colorectal', 'colonoscopy', '2026')] });
  await taps(page, t('check.colorectal'), t('record.add'));
  for (const name of ['2026', /^Stool test \(FIT/, ABNORMAL]) await choose(page, name);
  await tap(page, SAVE);
  await expect(shown(page, t('record.order.title'))).toBeVisible();
  expect(await stored(page, 'records')).toHaveLength(1);
});

for (const wasBooked of [true, false]) {
  test(`a test in the year of a past booking ${wasBooked ? 'ends' : 'keeps'} it, as the person says`, async ({
    page,
  }) => {
    const { appointments } = booked('breast', '2027-01-04');
    await launch(page, { profile: person(), appointments });
    await taps(page, t('check.breast'), whole('record.add'));
    await choose(page, '2027');
    await choose(page, NORMAL);
    await tap(page, SAVE);
    await expect(page.getByRole('alert')).toHaveText(t('problems.unanswered'));
    await choose(page, whole(wasBooked ? 'answers.yes' : 'record.keepBooking'));
    await tap(page, SAVE);
    await shown(page, t('chips.covered')).waitFor();
    expect(await stored(page, 'appointments')).toEqual(wasBooked ? [] : appointments);
  });
}

test('recording a test brings a folded check back', async ({ page }) => {
  await launch(page, { profile: person(), choices: { declined: { breast: null } } });
  await taps(page, t('check.breast'), t('record.add'));
  await choose(page, t('record.today'));
  await choose(page, NORMAL);
  await tap(page, SAVE);
  await shown(page, t('chips.covered')).waitFor();
  expect((await stored(page, 'choices')).declined).toEqual({});
});

test('a booking still shows when its check has left the plan', async ({ page }) => {
  await launch(page, { profile: person({ hasBreasts: 'no' }), ...booked('breast', '2027-03-18') });
  await tap(page, /^See all.*1 under way/);
  await expect(control(page, /Booked for March\s18, 2027/)).toContainText(t('check.breast'));
});

test('ordering a kit has an outcome of its own', async ({ page }) => {
  await launch(page, { profile: person({ age: 47, jurisdiction: 'ca-on', area: null }) });
  await tap(page, t('check.colorectal'));
  await openStep(page);
  await tap(page, t('step.outcomes.kit'));
  await expect(title(page)).toHaveText(t('step.waiting.kit'));
  await tap(page, t('step.came.kit'));
  await field(page, 'booking.day').fill('2027-01-25');
  await tap(page, SAVE);
  await expect(shown(page, t('booking.kit.place'))).toBeVisible();
});

test('an age of one is singular in French', async ({ page }) => {
  await launch(page, { profile: person({ age: 1 }), settings: { language: 'fr' } });
  await expect(shown(page, /^1 an · /)).toBeVisible();
});

test('once past disease is confirmed, the exceptions row names the case that is left', async ({
  page,
}) => {
  await launch(page, { profile: person({ hadBefore: ['cervix'] }) });
  await tap(page, t('check.cervix'));
  await expect(control(page, t('where.exceptions'))).toContainText('I have no RAMQ card');
});
