import { profileOf, recordOf } from '../testing/people';
import { editProfile } from './answerChanges';
import { GoneError, setSettings } from './changes';
import { editRecord, putRecord, recordTest } from './recordChanges';

const searching = { ...NOT_STARTED, tried: ['a/b/c'], hasLetter: true, searchedOn: '2027-01-04' };
const booked = {
  ...searching,
  booking: { day: '2027-03-18', time: null, place: null, phone: null },
};
const old = recordOf('breast', 'mammogram', '2024-01-01', { result: 'abnormal' });
const mammogram = (doneOn) => recordOf('breast', 'mammogram', doneOn);

function after(change, breast = booked) {
  const stored = {
    ...NOTHING_STORED,
    profile: profileOf({ area: '13' }),
    records: [old],
    progress: { ...NOTHING_STORED.progress, checks: { breast, cervix: booked } },
  };
  return { ...stored, ...change(stored) };
}

test.each([
  ['an older test keeps a booking and the letter', booked, '2023', false, booked],
  ['a test on another day keeps a booking', booked, '2027-01-06', false, booked],
  ['a test on the booked day ends the booking', booked, '2027-03-18', false, NOT_STARTED],
  ['the booked visit ends the booking, on any day', booked, '2027-01-06', true, NOT_STARTED],
  ['an older test keeps a search', searching, '2027-01-03', false, searching],
  ['a test since the search began ends it', searching, '2027-01-04', false, NOT_STARTED],
])('%s', (_, before, doneOn, wasBooked, breast) => {
  const { records, progress } = after(recordTest(mammogram(doneOn), wasBooked), before);
  expect(records).toEqual([old, mammogram(doneOn)]);
  expect(progress.checks).toEqual({ breast, cervix: booked });
});

test.each([{ area: '06' }, { area: null }, { jurisdiction: 'elsewhere', area: null }])(
  'a move to %j keeps every booking',
  (move) => {
    const { profile, progress } = after(editProfile(move, 'now'));
    expect(profile).toMatchObject({ ...move, updatedAt: 'now' });
    expect(progress.checks).toEqual({ breast: booked, cervix: booked });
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
  setProgress('breast', { folded: true }),
])('a personal change is refused once everything is deleted (%#)', (change) => {
  expect(() => change(NOTHING_STORED)).toThrow(GoneError);
});

test('opting out clears pending counts', () => {
  const counts = { pending: [{ event: 'share' }], lastTriedOn: '2027-01-06' };
  expect(setSettings({ sendCounts: false })({ ...NOTHING_STORED, counts }).counts).toEqual({
    pending: [],
    lastTriedOn: '2027-01-06',
  });
});
