import {
  control,
  LAVAL,
  openCheck,
  press,
  startBooking,
  stored,
  title,
  type,
} from './support/phone';
import { screen } from '@testing-library/react-native';
import { recordOf } from '../src/shared/testing/people';
import { cancelPicker, confirmPicker, openPicker, pickDay } from './support/datePicker';

const DATE = 'Date of the test';
const days = (...dates) => dates.map((date) => date.toDateString());

async function startRecord() {
  await openCheck('Breast screening');
  await press('I had this check');
  await press('Normal', 'radio');
}

test('the picker gets both limits, and saving checks the date again', async () => {
  await startRecord();
  const { min, max } = await openPicker(DATE);
  expect(days(min, max)).toEqual(['Tue Jan 01 1974', 'Wed Jan 06 2027']);
  await confirmPicker('2027-01-07T09:00:00');
  await press('Save');
  expect(screen.getByText('The date cannot be in the future.')).toBeOnTheScreen();
  expect((await stored()).records).toEqual([]);
  await pickDay(DATE, '2027-01-05T20:30:00');
  await press('Save');
  expect((await stored()).records).toMatchObject([{ doneOn: '2027-01-05', test: 'mammogram' }]);
});

test('cancelling chooses nothing, and a picker confirmed untouched gives today', async () => {
  await startRecord();
  await openPicker(DATE);
  await cancelPicker();
  expect(control(`${DATE}, Choose a date`)).toBeOnTheScreen();
  await pickDay(DATE);
  await press('Save');
  expect((await stored()).records).toMatchObject([{ doneOn: '2027-01-06' }]);
});

test('a stored day opens the picker on that day', async () => {
  const records = [recordOf('breast', 'mammogram', '2026-01-06')];
  await openCheck('Breast screening', LAVAL, { records });
  await press('Past tests');
  await press(/January\s6,\s2026/);
  expect(days((await openPicker(DATE)).value)).toEqual(['Tue Jan 06 2026']);
});

// The library throws when its lower limit is after its upper one.
test('the return date can be picked while the year of the test is mistyped', async () => {
  await startRecord();
  await press('Another year', 'radio');
  await type('Year', '2205');
  await press(/^Told to come back/);
  await press('A date', 'radio');
  const { min, max } = await openPicker('Date to come back');
  expect(min.getTime()).toBeLessThanOrEqual(max.getTime());
  expect(title()).toBe('I had this check');
});

test('a booking is picked from today on', async () => {
  await startBooking();
  const { min, max } = await openPicker('Day');
  expect(days(min, max)).toEqual(['Wed Jan 06 2027', 'Sun Jan 06 2030']);
  await confirmPicker('2027-03-18T23:30:00');
  await press('Save');
  expect((await stored()).appointments).toMatchObject([
    { day: '2027-03-18', checks: [{ checkId: 'breast' }] },
  ]);
  expect(title()).toBe('Your appointment');
  expect(screen.getByRole('heading', { name: /March\s18,\s2027/ })).toBeOnTheScreen();
});
