import { readBackup, restore, writeBackup } from './backup';
import sample from './testing/backup-2.json';

const text = JSON.stringify(sample, null, 2);
const backup = { madeOn: '2027-01-06', data: sample.data };
const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test('a backup is the kept sample, and holds no usage counts', () => {
  const stored = { ...NOTHING_STORED, ...sample.data, keptAside: 'x' };
  expect(writeBackup(stored, '2027-01-06')).toBe(`${text}\n`);
});

test.each([
  ['as it was written', text],
  ['saved on Windows', `\ufeff${text.replaceAll('\n', '\r\n')}`],
  ['on one line with its keys in another order', JSON.stringify(sample, reversed)],
])('the sample %s is read whole', (_, file) => {
  expect(readBackup(file)).toEqual(backup);
});

test.each([
  ['notABackup', 'an empty file', ''],
  ['notABackup', 'a picture', '\ufffdPNG\r\n'],
  ['notABackup', "another app's file", '{"format":9,"data":{}}'],
  ['notABackup', 'null', 'null'],
  ['damaged', 'a file cut short', text.slice(0, -200)],
  ['damaged', 'a changed year', text.replace('"2025"', '"2026"')],
  ['damaged', 'lost accents', text.replaceAll('é', '\ufffd')],
  [
    'damaged',
    'a missing record',
    JSON.stringify({ ...sample, data: { ...sample.data, records: [] } }),
  ],
  [
    'damaged',
    'a sound sum over February 31',
    writeBackup(
      { ...sample.data, records: [{ ...sample.data.records[0], doneOn: '2026-02-31' }] },
      '2027-01-06',
    ),
  ],
  ['damaged', 'no answers', writeBackup(NOTHING_STORED, '2027-01-06')],
  ['newer', 'a later format', '{"kind":"checkup-guide-backup","format":3,"sealed":""}'],
])('%s: %s', (problem, _, file) => {
  expect(readBackup(file)).toBe(problem);
});

test('an older format goes through the same migration as stored data', () => {
  const { jurisdiction, area, ...answers } = sample.data.profile;
  const profile = { ...answers, region: jurisdiction, healthRegion: area };
  const file = writeBackup(
    {
      profile,
      records: [],
      settings: sample.data.settings,
      progress: { noRamq: true, checks: {} },
      draft: null,
    },
    '2027-01-06',
  );
  expect(readBackup(file.replace('"format": 2', '"format": 1')).data).toMatchObject({
    profile: { jurisdiction: 'quebec', area: '06' },
    progress: { exceptions: ['noRamq'] },
  });
});

test.each([
  [true, true, true],
  [false, true, false],
  [true, false, false],
])('counts on here %s and in the file %s: on after restoring is %s', (here, inFile, after) => {
  const choosing = (data, sendCounts) => ({ ...data, settings: { ...data.settings, sendCounts } });
  const change = restore({ ...backup, data: choosing(sample.data, inFile) });
  expect(change(choosing(NOTHING_STORED, here))).toMatchObject(choosing(sample.data, after));
});
