import { expect, test } from '@playwright/test';
import { seedValues, toStored, valuesIn } from '../src/services/storage/testing/storedValues.mjs';
import {
  clipboard,
  control,
  launch,
  person,
  record,
  savesDone,
  shown,
  stored,
  tap,
} from './support/app.mjs';
import {
  BACK,
  booking,
  CANCEL,
  choose,
  field,
  openStep,
  SAVE,
  t,
  taps,
  title,
  UNDO,
  whole,
  WHOLLY,
  WITH_LETTER,
} from './support/screens.mjs';

const lastYear = record('breast', 'mammogram', '2026-01-06');
const dateField = (page) => field(page, 'record.date');
const noteField = (page) => field(page, 'record.note');
const NORMAL = whole('record.results.normal.label');
const HISTORY = t('test.parts.History');

async function openForm(page, data = {}, options) {
  await launch(page, { profile: person(), ...data }, options);
  await taps(page, t('check.breast'), t('record.add'));
}

async function saveNormal(page) {
  await choose(page, NORMAL);
  await tap(page, SAVE);
}

for (const timezoneId of ['America/Toronto', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('the same days are stored and shown', async ({ page }) => {
      await openForm(page, { records: [lastYear] }, { now: new Date('2027-01-06T01:30:00Z') });
      await dateField(page).fill('2027-01-05');
      await saveNormal(page);
      await tap(page, HISTORY);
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
  await noteField(page).fill('<b>left</b> {{date}}');
  await dateField(page).pressSequentially('02312026');
  await saveNormal(page);
  await expect(page.getByRole('alert')).toContainText(t('record.notADate'));
  for (const [day, problem] of [
    ['2027-01-07', 'tooLate'],
    ['1970-01-01', 'tooEarly'],
  ]) {
    await dateField(page).fill(day);
    await tap(page, SAVE);
    await expect(page.getByRole('alert')).toContainText(t(`record.${problem}`));
  }
  expect(await stored(page, 'records')).toEqual([]);
  await dateField(page).pressSequentially('03152019');
  await taps(page, SAVE, HISTORY);
  await expect(control(page, 'March 15, 2019')).toContainText('<b>left</b> {{date}}');
  expect(await stored(page, 'records')).toHaveLength(1);
});

test('a record can be changed, settled with its mark kept, deleted and put back', async ({
  page,
}) => {
  await launch(page, { profile: person(), records: [lastYear] });
  await taps(page, t('check.breast'), HISTORY, 'January 6, 2026');
  await choose(page, t('record.results.abnormal.label'));
  await tap(page, SAVE);
  await expect(title(page)).toHaveText(t('record.history'));
  await tap(page, BACK);
  await expect(shown(page, /^First contact whoever ordered/)).toBeInViewport();
  await tap(page, t('verdict.tell'));
  await choose(page, t('verdict.answers.routine'));
  await tap(page, SAVE);
  await expect(shown(page, 'Next due January 6, 2028')).toBeInViewport();

  await tap(page, HISTORY);
  await expect(control(page, 'January 6, 2026')).toContainText(t('record.results.abnormal.short'));
  const settled = [{ ...lastYear, result: 'abnormal', backToRoutine: true }];
  expect(await stored(page, 'records')).toEqual(settled);
  await taps(page, 'January 6, 2026', t('record.delete'), whole('common.delete'));
  await expect(shown(page, t('record.noneYet'))).toBeVisible();
  await tap(page, UNDO);
  await expect.poll(() => stored(page, 'records')).toEqual(settled);
});

test('an old record leaves the booking and the letter', async ({ page }) => {
  await launch(page, { profile: person() });
  await tap(page, t('check.breast'));
  await choose(page, whole('answers.yes'));
  await openStep(page);
  await tap(page, whole('step.outcomes.booked'));
  await field(page, 'booking.day').fill('2027-03-18');
  await tap(page, SAVE);
  await control(page, t('booking.yours'), 'heading').waitFor();
  await taps(page, BACK, t('record.add'));
  await choose(page, t('record.otherYear'));
  await field(page, 'record.year').fill('2023');
  await saveNormal(page);
  await expect(control(page, 'Booked for March 18, 2027')).toBeVisible();
  expect(await stored(page)).toMatchObject({
    records: [{ doneOn: '2023' }],
    ...WITH_LETTER,
    appointments: [booking('breast', '2027-03-18')],
  });
});

test('a year alone never becomes a day, in the script or anywhere else', async ({ page }) => {
  await openForm(page);
  await choose(page, '2024');
  await saveNormal(page);
  await tap(page, whole('handOff.copy'));
  await expect(shown(page, t('handOff.copied'))).toBeVisible();
  expect(await clipboard(page)).toContain('My last mammogram was in 2024.');
  await expect(shown(page, /January/)).toHaveCount(0);
});

test('the same test entered twice is questioned', async ({ page }) => {
  await openForm(page, { records: [lastYear] });
  await dateField(page).fill(lastYear.doneOn);
  await saveNormal(page);
  await expect(control(page, t('record.duplicate.title'), 'dialog')).toBeVisible();
  expect(await stored(page, 'records')).toEqual([lastYear]);
  await tap(page, t('record.duplicate.action'));
  await expect.poll(() => stored(page, 'records')).toHaveLength(2);
});

test("two windows that edit one record keep each other's change", async ({ page, context }) => {
  const other = await context.newPage();
  await launch(page, { profile: person(), records: [lastYear] });
  await launch(other);
  for (const window of [page, other]) {
    await taps(window, t('record.allHistory'), 'January 6, 2026');
  }
  await noteField(other).fill('Left side');
  await choose(page, t('record.results.abnormal.label'));
  await tap(page, SAVE);
  await expect.poll(() => stored(other, 'records')).toMatchObject([{ result: 'abnormal' }]);
  await tap(other, SAVE);
  await expect(control(page, 'January 6, 2026')).toContainText('Left side');
  expect(await stored(page, 'records')).toEqual([
    { ...lastYear, result: 'abnormal', note: 'Left side' },
  ]);
});

test('typed text is not lost without a question', async ({ page }) => {
  await openForm(page);
  await noteField(page).fill('half a thought');
  await page.goBack();
  await tap(page, CANCEL);
  await expect(noteField(page)).toHaveValue('half a thought');
  await taps(page, BACK, whole('common.discard.action'));
  await expect(control(page, t('where.title'), 'heading')).toBeVisible();
});

test('a failed save says so, keeps the form, and can be tried again', async ({ page }) => {
  await openForm(page);
  await choose(page, t('record.today'));
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
    window.makeRoom = () => void (IDBObjectStore.prototype.put = put);
  });
  await saveNormal(page);
  await expect(page.getByRole('alert')).toContainText(t('storage.failures.full'));
  await expect(dateField(page)).toHaveValue('2027-01-06');
  await page.evaluate(() => window.makeRoom());
  await tap(page, SAVE);
  await expect(shown(page, 'Next due January 6, 2029')).toBeVisible();
  await expect(shown(page, t('storage.failures.full'))).toHaveCount(0);
});

test('a truncated record is kept aside, and the person is told once', async ({ page }) => {
  const [[key, text]] = Object.entries(toStored({ profile: person(), records: [lastYear] }));
  await seedValues(page, { [key]: text.slice(0, text.indexOf('"mammogram"')) });
  await launch(page);
  await expect(page.getByRole('alert')).toContainText(/could not be read \(a past test/);
  await expect(shown(page, /^Age 52/)).toBeVisible();
  await tap(page, t('common.close'));
  await savesDone(page);
  await page.reload();
  await expect(shown(page, /^Age 52/)).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(JSON.stringify(await valuesIn(page))).toContain(lastYear.id);
});

test('data from a newer release is not opened or touched', async ({ page }) => {
  const newer = { 'checkup-guide/records': '{"format":999,"data":"new"}' };
  await seedValues(page, newer);
  await launch(page);
  await expect(shown(page, t('storage.newerFormat'))).toBeVisible();
  expect(await valuesIn(page)).toEqual(newer);
});

test.describe('at 320 by 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test('each error is scrolled into view, and a long note is not cut', async ({ page }) => {
    await openForm(page);
    await choose(page, '2025');
    await tap(page, SAVE);
    await expect(shown(page, t('record.noResult'))).toBeInViewport(WHOLLY);
    const note = 'word '.repeat(120);
    await noteField(page).fill(note);
    await saveNormal(page);
    await expect(shown(page, t('record.longNote', { max: 500 }))).toBeInViewport(WHOLLY);
    await expect(noteField(page)).toHaveValue(note);
    expect(await stored(page, 'records')).toEqual([]);
  });
});
