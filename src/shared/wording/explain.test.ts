import { byId } from '../content/lookup';
import { guidanceFor, JURISDICTIONS, planOf, statusOf } from '../testing/guidance';
import { EVERYTHING, profileOf, recordOf, TODAY } from '../testing/people';
import { wordsFor } from '../testing/words';
import { caveatOf, headlineOf, notesOf, recordLines } from './explain';

const WORDS = { en: wordsFor('en'), fr: wordsFor('fr') };
const checkOf = (id, language) => byId(guidanceFor('international', language).checks, id);
const plain = (text) => text.replace(/\s/g, ' ');

const headline = (checkId, answers, records, language = 'en') =>
  plain(headlineOf(statusOf(checkId, answers, records), TODAY, WORDS[language]));
const notes = (checkId, answers, records) =>
  plain(
    notesOf(
      statusOf(checkId, answers, records),
      checkOf(checkId),
      profileOf(answers),
      WORDS.en,
    ).join(' '),
  );
const mammogram = (doneOn, more) => [recordOf('breast', 'mammogram', doneOn, more)];

test.each([
  ['2026-03-09', 'Next due March 9, 2028', 'Prochain test le 9 mars 2028'],
  ['2026-03', 'Next due March 2028', 'Prochain test en mars 2028'],
  ['2026', 'Next due 2028', 'Prochain test en 2028'],
  [
    '2025-01-08',
    'Next due January 8, 2027, in 2 days',
    'Prochain test le 8 janvier 2027, dans 2 jours',
  ],
  ['2025-02', 'Next due February 2027', 'Prochain test en février 2027'],
  ['2025', 'Due in 2027', 'À faire en 2027'],
  ['2023-03-09', 'Due since March 9, 2025', 'À faire depuis le 9 mars 2025'],
  ['2023', 'Due since 2025', 'À faire depuis 2025'],
])('a test dated %s gives a date no more precise than its own', (doneOn, ...expected) =>
  expect(
    ['en', 'fr'].map((language) => headline('breast', {}, mammogram(doneOn), language)),
  ).toEqual(expected),
);

test('a date says what it assumes, and when it falls past the ages', () => {
  const records = [recordOf('cervix', 'hpv', TODAY, { result: 'unknown' })];
  expect(headline('cervix', { age: 63 }, records)).toBe('Next due January 6, 2032');
  expect(notes('cervix', { age: 63 }, records)).toMatch(
    /January 6, 2027.*HIV.*Ask whether to continue/,
  );
  expect(caveatOf(statusOf('cervix', { age: 63 }, records), WORDS.en)).toMatch(/normal/);
  expect(notes('breast', {}, mammogram(TODAY))).not.toMatch(/whether to continue/);
  expect(caveatOf(statusOf('breast', {}, mammogram(TODAY)), WORDS.en)).toBeUndefined();
});

test('being past the ages is not worded as advice against', () => {
  expect(headline('colorectal', { age: 80 })).toMatch(/past the ages/);
  expect(headline('prostate', { age: 80 })).toMatch(/advises against/);
});

test('a start age is given as an age', () => {
  expect(headline('colorectal', { age: 30, jurisdiction: 'quebec' })).toBe('Starts at 50');
});

test('an abnormal result gives no routine date, and a return date is shown as told', () => {
  expect(headline('breast', {}, mammogram('2026', { result: 'abnormal' }))).toMatch(
    /in 2026\. Do not wait/,
  );
  expect(headline('breast', {}, mammogram('2026', { returnOn: '2027-06' }))).toMatch(
    /come back.* June 2027$/,
  );
});

test('the history keeps an abnormal mark after a return to routine', () => {
  const [record] = mammogram('2025', { result: 'abnormal', backToRoutine: true });
  expect(recordLines(record, checkOf('breast'), WORDS.en).join('\n')).toMatch(
    /Needed follow-up\n.*back to routine/,
  );
});

test.each(JURISDICTIONS)(
  'every status in %s has a whole headline in both languages',
  (jurisdiction) => {
    const tested = (doneOn, more) =>
      guidanceFor(jurisdiction).checks.map(({ id, tests }) =>
        recordOf(id, tests[0].id, doneOn, more),
      );
    const histories = [
      [],
      tested('2015'),
      tested('2026-05'),
      tested(TODAY, { result: 'abnormal' }),
    ];
    const people = [20, 45, 60, 70, 90].flatMap((age) =>
      [{}, { familyCancer: 'yes', relativesHad: ['breast', 'colorectal'], sex: 'male' }].map(
        (more) => profileOf({ ...EVERYTHING, jurisdiction, age, ...more }),
      ),
    );
    const lines = people
      .flatMap((profile) => histories.flatMap((records) => planOf(profile, records).statuses))
      .flatMap((status) => Object.values(WORDS).map((words) => headlineOf(status, TODAY, words)));
    expect(
      lines.filter((line) => /^$|^why\.|{{|undefined|null|\s[.,]|\s$| {2}/.test(line)),
    ).toEqual([]);
  },
);
