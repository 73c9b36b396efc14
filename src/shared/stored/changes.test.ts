import { appointmentOf, personOf, recordOf } from '../testing/people';
import { editProfile, setDeclined } from './answerChanges';
import { forPerson, GoneError, setSettings } from './changes';
import { editRecord, putRecord, recordTest } from './recordChanges';
import { DEFAULT_SETTINGS } from './schemas';

const search = (checkId) => ({
  checkId,
  tried: [{ route: 'a/b/c', area: '13', phone: null }],
  hasLetter: true,
  waits: [],
  searchedOn: '2027-01-04',
});
const visit = (checkId) => appointmentOf(checkId, '2027-03-18');

// How far breast screening has come. Cervical screening is booked throughout.
const over = { searches: [search('cervix')], appointments: [visit('cervix')] };
const searching = { ...over, searches: [...over.searches, search('breast')] };
const booked = { ...searching, appointments: [...over.appointments, visit('breast')] };

const old = recordOf('breast', 'mammogram', '2024-01-01', { result: 'abnormal' });
const mammogram = (doneOn) => recordOf('breast', 'mammogram', doneOn);

function after(change, progress = booked) {
  const person = personOf({ area: '13' }, { records: [old], ...progress });
  return { ...person, ...change(person) };
}

const THE_VISIT = { checkId: 'breast', goal: 'test' };
const onlyBooked = { ...over, appointments: booked.appointments };

test.each([
  ['an older test keeps a booking and the letter', booked, '2023', undefined, booked],
  ['a test that was not the visit keeps the booking', booked, '2027-01-06', undefined, onlyBooked],
  ['the booked visit ends the booking, on any day', booked, '2027-01-03', THE_VISIT, over],
  ['an older test keeps a search', searching, '2027-01-03', undefined, searching],
  ['a test since the search began ends it', searching, '2027-01-04', undefined, over],
])('%s', (_, before, doneOn, wasVisit, left) => {
  const { records, searches, appointments } = after(
    recordTest(mammogram(doneOn), wasVisit),
    before,
  );
  expect(records).toEqual([old, mammogram(doneOn)]);
  expect({ searches, appointments }).toEqual(left);
});

test('a visit for two checks stays booked for the one that was not done', () => {
  const checks = [...visit('cervix').checks, ...visit('breast').checks];
  const both = { appointments: [{ ...visit('cervix'), checks }] };
  expect(after(recordTest(mammogram('2027-03-18'), THE_VISIT), both).appointments).toEqual([
    visit('cervix'),
  ]);
});

test.each([{ area: '06' }, { area: null }, { jurisdiction: 'elsewhere', area: null }])(
  'a move to %j keeps every booking',
  (move) => {
    const { profile, searches, appointments } = after(editProfile(move, 'now'));
    expect(profile).toMatchObject({ ...move, updatedAt: 'now' });
    expect({ searches, appointments }).toEqual(booked);
  },
);

test('returning to routine screening keeps the abnormal mark', () => {
  expect(after(editRecord(old.id, { backToRoutine: true })).records).toEqual([
    { ...old, result: 'abnormal', backToRoutine: true },
  ]);
});

test('a record saved twice is stored once', () => {
  expect(after(putRecord(old)).records).toEqual([old]);
});

test.each([
  putRecord(old),
  editRecord(old.id, {}),
  editProfile({ age: 60 }, 'now'),
  setDeclined('breast', '2027-01-06'),
])('a personal change is refused once everything is deleted (%#)', (change) => {
  expect(() => forPerson('first', change)({ people: [] })).toThrow(GoneError);
});

test("a change for one person leaves the others' data as it was", () => {
  const people = [personOf(), personOf({}, { id: 'second' })];
  const changed = forPerson('second', putRecord(old))({ people }).people;
  expect(changed[0]).toBe(people[0]);
  expect(changed[1].records).toEqual([old]);
});

test('opting out clears pending counts', () => {
  const counts = { pending: [{ event: 'share' }], lastTriedOn: '2027-01-06' };
  expect(setSettings({ sendCounts: false })({ settings: DEFAULT_SETTINGS, counts }).counts).toEqual(
    {
      pending: [],
      lastTriedOn: '2027-01-06',
    },
  );
});
