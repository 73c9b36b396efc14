import { profileOf, recordOf } from '../testing/people';
import { editProfile, endFollowUp, saveRecord, setSettings } from './changes';
import { NOTHING_STORED } from './schemas';

const searching = { tried: ['a/b'], bookedOn: '2027-02-01', hasLetter: true, exclusion: 'history' };
const old = recordOf('breast', 'mammogram', '2024-01-01', { needsFollowUp: true });
const stored = (answers = {}) => ({
  ...NOTHING_STORED,
  profile: profileOf({ region: 'quebec', healthRegion: '13', ...answers }),
  records: [old],
  progress: { noRamq: true, checks: { breast: searching, cervix: searching } },
});

test("a new record clears that check's search and booking, and no other's", () => {
  const { progress, records } = saveRecord(recordOf('breast', 'mammogram', '2027-01-06'))(stored());
  expect(records).toHaveLength(2);
  expect(progress.checks).toEqual({
    breast: { tried: [], bookedOn: null, hasLetter: false, exclusion: 'history' },
    cervix: searching,
  });
});

test('editing a record replaces it and keeps the booking', () => {
  const edited = { ...old, note: 'left side' };
  expect(saveRecord(edited)(stored())).toEqual({ records: [edited] });
});

test.each([{ healthRegion: '06' }, { region: 'international', healthRegion: null }])(
  'a move to %j clears searches and bookings',
  (move) => {
    expect(editProfile(move)(stored()).progress.checks.cervix).toEqual({
      ...searching,
      tried: [],
      bookedOn: null,
    });
  },
);

test('naming the health region for the first time keeps a booking', () => {
  const change = editProfile({ healthRegion: '06' })(stored({ healthRegion: null }));
  expect(Object.keys(change)).toEqual(['profile']);
});

test('returning to routine screening ends follow-up for that check only', () => {
  const other = recordOf('lung', 'ct', '2026-01-01', { needsFollowUp: true });
  const { records } = endFollowUp('breast')({ ...stored(), records: [old, other] });
  expect(records).toEqual([{ ...old, needsFollowUp: false }, other]);
});

test('opting out clears pending counts', () => {
  const counts = { pending: [{ event: 'share' }], lastTriedOn: '2027-01-06' };
  expect(setSettings({ sendCounts: false })({ ...stored(), counts }).counts).toEqual({
    pending: [],
    lastTriedOn: '2027-01-06',
  });
});
