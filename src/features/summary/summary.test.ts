import { loadGuidance, loadLanguage } from '../../services/content';
import { wordsIn } from '../../shared/i18n/words';
import { summaryAsText, summaryOf } from '../../shared/summary';
import { fitNotes } from '../../shared/summary/fitNotes';
import { appointmentOf, EVERYTHING, personOf, recordOf, TODAY } from '../../shared/testing/people';

async function summarize({ answers, withNotes = false, language = 'en', ...more }) {
  const person = personOf({ jurisdiction: 'quebec', hasBreasts: 'yes', ...answers }, more);
  const guidance = await loadGuidance(person.profile.jurisdiction, language);
  const words = wordsIn(language);
  const summary = summaryOf({ person, today: TODAY, withNotes }, guidance, words);
  const part = (id) => summary.sections.find((section) => section.id === id)?.entries ?? [];
  const about = (id, title) => JSON.stringify(part(id).find((entry) => entry.title === title));
  return { summary, guidance, part, about, text: summaryAsText(summary, words) };
}

test('it says what is due and why, what is open, and what to ask first', async () => {
  const { part, about, text } = await summarize({
    answers: { hasCervix: 'yes' },
    records: [
      recordOf('colorectal', 'fit', '2026-11-02', { result: 'abnormal' }),
      recordOf('breast', 'mammogram', '2024-03'),
      recordOf('cervix', 'hpv', '2025'),
    ],
  });
  expect(part('answers').map(({ title }) => title)).not.toContain('Prostate');
  expect(text).toContain('Age: 52');
  expect(about('followUps', 'Colorectal screening')).toMatch(/November\s2, 2026/);
  expect(about('due', 'Breast screening')).toMatch(/Due now.*March 2026/);
  expect(about('notDue', 'Cervical screening')).toContain('2030');
  expect(about('tests', 'Cervical screening')).toContain('["2025 · ');
  expect(part('questions')[0]).toEqual({
    title: 'Colorectal',
    lines: [expect.stringMatching(/next step/)],
  });
  expect(part('questions')[1].title).toContain('Breast');
  expect(about('rules', 'Breast screening')).toMatch(/50 to 74.*https:\/\/www.quebec.ca/);
  expect(text).toContain('Not medical advice');
});

test('a booked check shows its date and needs no question', async () => {
  const appointments = [appointmentOf('breast', '2027-02-01', { time: '14:30' })];
  const { about, part } = await summarize({ appointments });
  expect(about('due', 'Breast screening')).toMatch(/February\s1, 2027.*2:30/);
  expect(JSON.stringify(part('questions'))).not.toContain('Breast');
});

test('notes are left out unless chosen, and then stay as typed', async () => {
  const note = 'Côté, 2e; <b>x</b> {{count}} $t(app.name)\nsecond line';
  const records = [recordOf('breast', 'mammogram', '2026-03', { note })];
  const without = await summarize({ records });
  expect(without.summary.hasNotes).toBe(true);
  expect(JSON.stringify(without.summary)).not.toContain('Côté');
  expect((await summarize({ records, withNotes: true })).text).toContain(`Note: ${note}\n`);
});

test('only the long ones of too many notes are cut, between characters', () => {
  const notes = ['short', ...Array(8).fill('🙂'.repeat(250))];
  const [first, second] = fitNotes(notes);
  expect(first).toEqual({ text: 'short', cut: false });
  expect(second).toEqual({ text: `${'🙂'.repeat(199)}…`, cut: true });
  expect(fitNotes(Array(3).fill('a'.repeat(500))).some(({ cut }) => cut)).toBe(false);
});

test('of 2,000 tests, it keeps the newest, the deciding one and the last abnormal one', async () => {
  const records = [
    ...Array.from({ length: 1997 }, (_, id) => recordOf('colorectal', 'fit', '2023-05', { id })),
    recordOf('colorectal', 'fit', '2021-02', { result: 'abnormal' }),
    recordOf('colorectal', 'colonoscopy', '2021-04'),
    recordOf('colorectal', 'fit', '2026-08'),
    recordOf('from-a-later-release', 'test', '2026-08'),
  ];
  const [{ lines, smallPrint }, ...others] = (await summarize({ records })).part('tests');
  expect(lines.map((line) => line.split(' · ')[0])).toEqual([
    'August 2026',
    'April 2021',
    'February 2021',
  ]);
  expect([smallPrint, others]).toEqual([['1997 other tests are not shown.'], []]);
});

test('a past test of a check that is off the plan is still listed', async () => {
  const { about } = await summarize({ records: [recordOf('cervix', 'pap', '2019')] });
  expect(about('tests', 'Cervical screening')).toContain('2019');
});

test.each(['en', 'fr'])(
  'in %s, every jurisdiction has whole words and 2 or 3 questions',
  async (language) => {
    const smoking = { years: 30, perDay: 20, quitYear: 2020, answeredOn: TODAY };
    const history = { familyCancer: 'yes', relativesHad: ['breast'], hadBefore: ['prostate'] };
    const people = [
      { age: 12 },
      { age: 30, hasBreasts: 'unspecified' },
      { age: 66, ...EVERYTHING, ...history, smoking, sex: 'female', overweight: 'yes' },
      { age: 95, ...EVERYTHING },
    ];
    for (const { id } of (await loadLanguage(language)).jurisdictions) {
      for (const answers of people) {
        const { text, part } = await summarize({
          answers: { ...answers, jurisdiction: id },
          language,
        });
        expect(text.replace(/https?:\S+/g, '')).not.toMatch(
          /\{\{|undefined|\b(summary|why|chips|details|rule|record|cancers)\.[a-z]/,
        );
        expect([2, 3]).toContain(part('questions').length);
        for (const { smallPrint } of part('rules')) expect(smallPrint[0]).toMatch(/source/i);
      }
    }
  },
);
