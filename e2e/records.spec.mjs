import { expect, test } from '@playwright/test';
import { control, launch, person, record, shown, stored, tap } from './support/app.mjs';

const lastYear = record('breast', 'mammogram', '2026-01-06');
const dateField = (page) => page.getByLabel('Date of the test');

async function openForm(page, data = {}, options) {
  await launch(page, { profile: person(), ...data }, options);
  await tap(page, 'Breast screening');
  await tap(page, 'I had this check');
}

for (const timezoneId of ['America/Toronto', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('the same days are stored and shown', async ({ page }) => {
      await openForm(page, { records: [lastYear] }, { now: new Date('2027-01-06T01:30:00Z') });
      await dateField(page).fill('2027-01-05');
      await tap(page, 'Save');
      await expect(control(page, 'January 5, 2027')).toBeVisible();
      await tap(page, 'January 6, 2026');
      await expect(dateField(page)).toHaveValue('2026-01-06');
      expect((await stored(page, 'records')).map(({ doneOn }) => doneOn)).toEqual([
        '2026-01-06',
        '2027-01-05',
      ]);
    });
  });
}

test('a bad date is refused with its cause, and the note is kept', async ({ page }) => {
  await openForm(page);
  await page.getByLabel('Note').fill('<b>left</b> {{date}}');
  await dateField(page).pressSequentially('02312026');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Enter a real date');
  for (const [day, error] of [
    ['2027-01-07', 'in the future'],
    ['1970-01-01', 'before the year you were born'],
  ]) {
    await dateField(page).fill(day);
    await tap(page, 'Save');
    await expect(page.getByRole('alert')).toContainText(error);
  }
  expect(await stored(page, 'records')).toBeUndefined();
  await dateField(page).pressSequentially('03152019');
  await control(page, 'Save').dblclick();
  await expect(control(page, 'March 15, 2019')).toContainText('<b>left</b> {{date}}');
  expect(await stored(page, 'records')).toHaveLength(1);
});

test('a record can be changed and deleted', async ({ page }) => {
  await launch(page, { profile: person(), records: [lastYear] });
  await tap(page, 'Breast screening');
  await tap(page, /^January\s6, 2026/);
  await tap(page, 'I was told I need more tests', 'checkbox');
  await tap(page, 'Save');
  await expect(shown(page, 'First contact whoever ordered the test')).toBeInViewport();
  await tap(page, 'I was told to return to routine screening');
  await tap(page, 'Yes, my follow-up is over');
  await expect(shown(page, 'Next due January 6, 2028')).toBeInViewport();
  await tap(page, /^January\s6, 2026/);
  await tap(page, 'Delete this record');
  await tap(page, /^Delete$/);
  await expect(shown(page, 'No test recorded yet.')).toBeVisible();
});

test('typed text is not lost without a question', async ({ page }) => {
  await openForm(page);
  await page.getByLabel('Note').fill('half a thought');
  await page.goBack();
  await tap(page, 'Cancel');
  await expect(page.getByLabel('Note')).toHaveValue('half a thought');
  await tap(page, 'Back');
  await tap(page, 'Leave');
  await expect(control(page, 'Where to go', 'heading')).toBeVisible();
});

test('a failed save says so, keeps the form, and can be tried again', async ({ page }) => {
  await openForm(page);
  await tap(page, 'Today', 'radio');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('That was not saved');
  await expect(dateField(page)).toHaveValue('2027-01-06');
  await tap(page, 'Save');
  await expect(shown(page, 'Next due January 6, 2029')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('truncated records are kept aside, and the person is told', async ({ page }) => {
  await launch(page, { profile: person(), records: '{"format":1,"data":[{"id":"trunc' });
  await expect(page.getByRole('alert')).toContainText('could not be read (your past tests)');
  await expect(shown(page, 'Based on age 52')).toBeVisible();
  await tap(page, 'Close');
  await page.reload();
  await expect(shown(page, 'Based on age 52')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await page.evaluate(() => localStorage['checkup-guide/kept-aside'])).toContain('trunc');
});

test('data from a newer release is not opened or touched', async ({ page }) => {
  await launch(page, { profile: '{"format":2,"data":"new"}' });
  await expect(shown(page, 'A newer version of this app saved it')).toBeVisible();
  expect(await stored(page, 'profile')).toBe('new');
});
