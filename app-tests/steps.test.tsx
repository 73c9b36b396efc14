import { control, launch, LAVAL, openCheck, press, stored, title } from './support/phone';
import { screen } from '@testing-library/react-native';
import { appointmentOf, recordOf } from '../src/shared/testing/people';
import { relativesWith } from '../src/shared/testing/situations';
import { pickDay } from './support/datePicker';

const WITH_LETTER = {
  searches: [
    { checkId: 'breast', tried: [], hasLetter: true, waits: [], searchedOn: '2026-12-01' },
  ],
};
const PAST_VISIT = { ...WITH_LETTER, appointments: [appointmentOf('breast', '2027-01-04')] };

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const calls = () => screen.getAllByRole('button', { name: /^Call \d/ });

async function openCentres(area) {
  await openCheck('Breast screening', { ...LAVAL, area }, WITH_LETTER);
  await press('Choose a centre to call');
}

test('a centre that says no goes to the end of its list, and the others remain', async () => {
  await openCentres('13');
  const before = calls().map(({ props }) => props.accessibilityLabel);
  await press(calls()[0]);
  await press('No luck');
  expect(title()).toBe('Choose a centre to call');
  expect(calls().map(({ props }) => props.accessibilityLabel)).toEqual([
    ...before.slice(1),
    before[0],
  ]);
  expect(screen.getAllByText('You had no luck here')).toHaveLength(1);
});

test('No luck on a later route says that the step has not changed', async () => {
  await openCheck('Breast screening');
  await press(/^The Primary Care Access Point/);
  await press('No luck');
  expectText("Noted. Your step is still: Your region's breast screening program.");
});

test("an appointment keeps its centre's extension, and a new booking starts empty", async () => {
  await openCentres('02');
  await press(/^Call 418-669-2000/);
  await press('Booked');
  await pickDay('Day', '2027-03-18T10:00:00');
  await press('Save');
  expect((await stored()).appointments).toMatchObject([
    { place: "Hôpital d'Alma", phone: '418-669-2000', extension: '2220' },
  ]);
  expectText('Then: extension 2220');

  await press('Back');
  await press('Back');
  await press(/^A designated mammogram centre/);
  await press('Booked');
  expect(control('Day, Choose a date')).toBeOnTheScreen();
  for (const label of [/^Time/, /^Place/, /^Their phone/, /^Extension/])
    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
});

describe('a test recorded two days after its appointment', () => {
  test.each([
    ['Yes', 0],
    ['No, keep the appointment', 1],
  ])('asks whether it was that visit: %s', async (reply, left) => {
    await openCheck('Breast screening', LAVAL, PAST_VISIT);
    await press('I had this check');
    await press('Today', 'radio');
    await press('Normal', 'radio');
    await press('Save');
    expectText(/^Was this your appointment of January\s4/);
    expect((await stored()).records).toEqual([]);
    await press(reply, 'radio');
    await press('Save');
    const { records, appointments, searches } = await stored();
    expect([records.length, appointments.length, searches]).toEqual([1, left, []]);
  });
});

test('a visit that is recorded with a date in 2024 does not end unasked', async () => {
  await launch(LAVAL, PAST_VISIT);
  await press('Say how it went');
  await press(/^I had the test/);
  await pickDay('Date of the test', '2024-05-06T10:00:00');
  await press('Normal', 'radio');
  await press('Save');
  expectText(/^Was this your appointment of January\s4/);
  expect(await stored()).toMatchObject({ ...PAST_VISIT, records: [] });
});

describe('after a visit for a risk assessment', () => {
  const records = [recordOf('breast', 'mammogram', '2026-06')];
  const checks = [{ checkId: 'breast', goal: 'assessment' }];

  beforeEach(async () => {
    const appointments = [appointmentOf('breast', '2027-01-04', { checks })];
    await launch({ ...LAVAL, ...relativesWith('breast', 40) }, { records, appointments });
    await press('Say how it went');
  });

  test('what was said is saved, and no mammogram', async () => {
    await press(/^It was only a visit/);
    await press('Routine screening is right', 'radio');
    await press('Save');
    const profile = { assessed: { breast: 'routine' } };
    expect(await stored()).toMatchObject({ profile, records, appointments: [] });
    expect(title()).toBe('My checks');
  });

  test('someone who did not go has the assessment back on their list', async () => {
    await press(/^I did not go/);
    expect(await stored()).toMatchObject({ records, appointments: [] });
    expect(control(/^Breast screening/)).toHaveTextContent(/assess/i);
  });
});

test('after a year away, an appointment of 11 months ago is asked about first', async () => {
  await launch(LAVAL, { appointments: [appointmentOf('breast', '2026-02-06')] });
  expect(control(/^Did you go on February\s6,\s2026/, 'heading')).toBeOnTheScreen();
  expect(screen.queryByText(/1 booked|^Next step/)).toBeNull();
});

test('with no letter, Nearby says to get it first, and leads to that step', async () => {
  await openCheck('Breast screening');
  await press('Find places nearby');
  expectText(/^Get your invitation letter first/);
  expect(screen.queryByText(/Phone first/)).toBeNull();
  await press('How to get the letter');
  expect(control('Call 450-978-2129')).toBeOnTheScreen();
});

describe('headings fit their routes', () => {
  test('a map search is not offered as a phone call', async () => {
    await openCheck('Diabetes', { ...LAVAL, age: 60, overweight: 'yes' });
    expectText('Search in Maps for pharmacies');
    expect(control('Or ask in person', 'heading')).toBeOnTheScreen();
    expect(screen.queryByText('Would you rather phone?')).toBeNull();
  });

  test('a home monitor is not someone to ask', async () => {
    const records = [recordOf('blood_pressure', 'bp', '2026-12')];
    await openCheck('Blood pressure', LAVAL, { records });
    expect(control(/^A blood pressure monitor at home/)).toBeOnTheScreen();
    expect(control(/^When the time comes/, 'heading')).toBeOnTheScreen();
    expect(screen.queryByText('If you have questions, ask')).toBeNull();
  });
});

test("a check's screen names its own route, when another check shares its number", async () => {
  await openCheck('Colorectal screening', { jurisdiction: 'ca-nb', hasBreasts: 'yes' });
  expect(control(/^NB Colon Cancer Screening Program/)).toHaveTextContent(/Breast/);
  expect(screen.queryByRole('button', { name: /^Book your own mammogram/ })).toBeNull();
});

test.each([
  ['08:00', 0],
  ['15:00', 1],
])('at 10:00, an appointment at %s today has %i calendar buttons', async (time, count) => {
  const appointments = [{ ...appointmentOf('breast', '2027-01-06'), time }];
  await openCheck('Breast screening', LAVAL, { ...WITH_LETTER, appointments });
  await press(/January\s6/);
  expect(title()).toBe('Your appointment');
  expect(screen.queryAllByRole('button', { name: 'Add to calendar' })).toHaveLength(count);
});
