import { expect, test } from '@playwright/test';
import { control, exactly, launch, person, shown, tap } from './support/app.mjs';
import {
  booked,
  catchCalls,
  field,
  openStep,
  SAVE,
  screenText,
  t,
  taps,
  whole,
} from './support/screens.mjs';

const BOOKED = whole('step.outcomes.booked');
const READER = /typedPhone-.*\.js$/;

const bookedWith = (phone) => ({
  profile: person(),
  ...booked('colorectal', '2027-03-18', { phone }),
});
const then = (steps) => exactly(t('handOff.afterDialling', { steps }));

async function expectCall(page, number, digits) {
  await tap(page, exactly(`Call ${number}`));
  await expect.poll(() => page.evaluate(() => window.dialled.at(-1))).toBe(`tel:${digits}`);
}

/** From My checks, by way of the check's step. */
async function openForm(page) {
  await tap(page, t('check.colorectal'));
  await openStep(page);
  await tap(page, BOOKED);
}

const openBooking = (page) => taps(page, t('check.colorectal'), /^Booked for/);

async function book(page, phone) {
  await launch(page, { profile: person() });
  await openForm(page);
  await field(page, 'booking.day').fill('2027-03-18');
  await field(page, 'booking.phone').fill(phone);
}

test.beforeEach(({ page }) => catchCalls(page));

for (const [typed, number, digits, beside] of [
  ['514\u2011555\u20110142', '514-555-0142', '5145550142'],
  ['514/555-0142', '514/555-0142', '5145550142'],
  ['\u202a514-555-0142\u202c', '514-555-0142', '5145550142'],
  ['+44 (0)20 7946 0018', '+44 20 7946 0018', '+442079460018'],
  ['514-555-0142 9h-17h', '514-555-0142', '5145550142', '9h-17h'],
  ['418-368-3301 (3238)', '418-368-3301', '4183683301', then('extension 3238')],
  ['811, option 3', '811', '811', then('option 3')],
]) {
  test(`${encodeURI(typed)} dials the number shown, whether stored or typed`, async ({ page }) => {
    await launch(page, bookedWith(typed));
    await openBooking(page);
    await expectCall(page, number, digits);
    if (beside) await expect(shown(page, beside)).toBeVisible();

    await tap(page, whole('booking.remove'));
    await openStep(page);
    await tap(page, BOOKED);
    await field(page, 'booking.day').fill('2027-03-19');
    await field(page, 'booking.phone').fill(typed);
    await tap(page, SAVE);
    await expect(shown(page, /^March\s19/)).toBeVisible();
    await page.evaluate(() => (window.dialled = []));
    await expectCall(page, number, digits);
    if (beside) await expect(shown(page, beside)).toBeVisible();
  });
}

test('911-CLINIC is refused, and what was typed stays', async ({ page }) => {
  const loaded = page.waitForResponse(READER);
  await book(page, '911-CLINIC');
  await (await loaded).finished();
  await screenText(page);
  await tap(page, SAVE);
  await expect(page.getByRole('alert')).toHaveText(t('booking.notAPhone'));
  await expect(field(page, 'booking.phone')).toHaveValue('911-CLINIC');
});

test('a stored 911-CLINIC is plain text, and does not hold up a change', async ({ page }) => {
  await launch(page, bookedWith('911-CLINIC'));
  await openBooking(page);
  await tap(page, whole('booking.change'));
  await field(page, 'booking.time').fill('14:30');
  await tap(page, SAVE);
  await expect(shown(page, /^March\s18.*2:30/)).toBeVisible();
  await expect(shown(page, '911-CLINIC')).toBeVisible();
  await expect(page.getByRole('button', { name: /911/ })).toHaveCount(0);
});

test('an extension has its own field, and can be changed alone', async ({ page }) => {
  await launch(page, bookedWith('514 555-0100, poste 234'));
  await openBooking(page);
  await tap(page, whole('booking.change'));
  await expect(field(page, 'booking.phone')).toHaveValue('514 555-0100');
  await expect(field(page, 'booking.extension')).toHaveValue('234');
  await field(page, 'booking.extension').fill('567');
  await tap(page, SAVE);
  await expect(shown(page, then('extension 567'))).toBeVisible();
  await expectCall(page, '514 555-0100', '5145550100');
});

test('the phone-number library loads only with a screen that reads a typed number', async ({
  page,
}) => {
  const scripts = [];
  page.on('response', (it) => it.url().endsWith('.js') && scripts.push(it.text()));
  const isLoaded = async () =>
    (await Promise.all(scripts)).join().includes('country_calling_codes');
  await launch(page, bookedWith('514-555-0142'));
  await tap(page, t('check.colorectal'));
  await screenText(page);
  expect(await isLoaded()).toBe(false);
  await page.goBack();
  await openBooking(page);
  await control(page, 'Call 514-555-0142').waitFor();
  expect(await isLoaded()).toBe(true);
});

test('when the library cannot load, a booking is saved and its number is text', async ({
  page,
}) => {
  await page.route(READER, (route) => route.abort());
  await book(page, '514-555-0142');
  await tap(page, SAVE);
  await expect(shown(page, /^March\s18/)).toBeVisible();
  await expect(shown(page, '514-555-0142')).toBeVisible();
  await expect(page.getByRole('button', { name: /0142/ })).toHaveCount(0);
});
