import { readBackup, writeBackup } from './backup';
import { NO_COUNTS } from './counts';
import { FORMAT } from './formats';
import { restore } from './restore';
import { DEFAULT_SETTINGS } from './schemas';
import backupTwo from './testing/backup-2.json';
import sample from './testing/backup-3.json';
import { IN_FORMAT_2, IN_FORMAT_3 } from './testing/expected';

const madeOn = '2027-01-06';
const text = JSON.stringify(sample, null, 2);
const textOfTwo = JSON.stringify(backupTwo, null, 2);
const NOBODY = { settings: DEFAULT_SETTINGS, people: [] };
const [helene] = sample.data.people;
const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test('a backup is the kept sample, and holds no usage counts or unreadable items', () => {
  const stored = { ...sample.data, counts: NO_COUNTS, quarantined: [{ raw: 'x' }] };
  expect(writeBackup(stored, madeOn)).toBe(`${text}\n`);
});

describe.each([
  [2, textOfTwo, IN_FORMAT_2],
  [3, text, IN_FORMAT_3],
])('the sample of format %i', (_, file, data) => {
  test.each([
    ['as it was written', file],
    ['saved on Windows', `\ufeff${file.replaceAll('\n', '\r\n')}`],
    ['on one line with its keys in another order', JSON.stringify(JSON.parse(file), reversed)],
  ])('%s is read whole', (_, saved) => {
    expect(readBackup(saved)).toEqual({ madeOn, data });
  });

  test('is read whole when an editor has decomposed its accents', () => {
    const decomposed = file.normalize('NFD');
    expect(decomposed).not.toBe(file);
    expect(readBackup(decomposed)).toEqual({ madeOn, data });
  });

  test('is refused wherever it is cut', () => {
    for (let length = file.indexOf('"format"'); length < file.length; length++) {
      expect([length, readBackup(file.slice(0, length))]).toEqual([length, 'damaged']);
    }
  });

  test.each([3000, 100_000])('with a key nested %i deep is read whole or refused', (depth) => {
    const deep = `${'{"a":'.repeat(depth)}0${'}'.repeat(depth)}`;
    const outcomes = new Set();
    for (const { index } of file.matchAll(/\{(?=\n)/g)) {
      const read = readBackup(`${file.slice(0, index + 1)}"a":${deep},${file.slice(index + 1)}`);
      if (read !== 'damaged') expect(read).toEqual({ madeOn, data });
      outcomes.add(typeof read);
    }
    expect(outcomes.size).toBe(2);
  });

  test('keeps a cancer that this release does not know', () => {
    const later = file.replace(/"relativesHad": \[[^\]]*\]/, '"relativesHad": ["pancreatic"]');
    expect(readBackup(later).data.people[0].profile.relativesHad).toEqual(['pancreatic']);
  });
});

test.each([
  ['notABackup', 'an empty file', ''],
  ['notABackup', 'a picture', '\ufffdPNG\r\n'],
  ['notABackup', "another app's file", '{"format":9,"data":{}}'],
  ['notABackup', 'null', 'null'],
  ['damaged', 'February 31', text.replace('2025-05-02', '2025-02-31')],
  ['damaged', 'February 31 in format 2', textOfTwo.replace('2025-05-02', '2025-02-31')],
  ['damaged', 'no answers', writeBackup(NOBODY, madeOn)],
  [
    'damaged',
    'two people with one id',
    writeBackup({ ...NOBODY, people: [helene, { ...helene, name: 'Luc' }] }, madeOn),
  ],
  ['newer', 'a later format', `{"kind":"checkup-guide-backup","format":${FORMAT + 1},"sealed":""}`],
])('%s: %s', (problem, _, file) => {
  expect(readBackup(file)).toBe(problem);
});

test('an accent at the start of a line does not join the escape before it', () => {
  const records = [{ ...helene.records[0], note: 'a\n\u0303' }];
  const file = writeBackup({ ...NOBODY, people: [{ ...helene, records }] }, madeOn);
  expect(readBackup(file).data.people[0].records).toEqual(records);
});

test('format 1 goes through the same steps as stored data', () => {
  const { jurisdiction, area, ...answers } = backupTwo.data.profile;
  const data = {
    profile: { ...answers, region: jurisdiction, healthRegion: area },
    settings: backupTwo.data.settings,
    progress: { noRamq: true, checks: {} },
  };
  expect(readBackup(JSON.stringify({ ...backupTwo, format: 1, data })).data.people).toMatchObject([
    { profile: { jurisdiction: 'quebec', area: '06' }, choices: { exceptions: ['noRamq'] } },
  ]);
});

test.each([
  [true, true, true],
  [false, true, false],
  [true, false, false],
])('counts on here %s and in the file %s: on after restoring is %s', (here, inFile, after) => {
  const choosing = (data, sendCounts) => ({ ...data, settings: { ...data.settings, sendCounts } });
  const change = restore({ madeOn, data: choosing(sample.data, inFile) });
  const stored = { ...choosing(NOBODY, here), counts: NO_COUNTS };
  expect(change(stored)).toMatchObject(choosing(sample.data, after));
});
