import { recordOf } from '../testing/people';
import { spaced, summarize } from './testing/summarize';

test('a return date stays when a diagnosis decides the status', () => {
  const { about } = summarize({
    answers: { hasBreasts: 'yes', hadBefore: ['breast'] },
    records: [recordOf('breast', 'mammogram', '2026-10', { returnOn: '2027-10' })],
  });
  expect(about('Breast')).toMatch(/October 2027, as advised\nRequest: Advise, given the diagnosis/);
});

test("a date that is not the guidance's own is marked, and explained with its rule", () => {
  const { about, secondPage } = summarize({
    records: [recordOf('blood_pressure', 'bp', '2026-09')],
  });
  expect(about('Blood pressure')).toContain('September 2027*');
  expect(secondPage).toContain('* This guidance gives no interval.');
});

test.each([
  ['2025-01-05', { text: 'Overdue: January 5, 2027', style: 'strong' }],
  ['2025-01-06', { text: 'January 6, 2027', style: 'strong' }],
  ['2025-01-07', { text: 'January 7, 2027' }],
  ['2025-01', { text: 'January 2027', style: 'strong' }],
])(
  'after a test on %s, the date stands out once it begins, and is overdue once over',
  (doneOn, line) => {
    const { summary } = summarize({ records: [recordOf('colorectal', 'fit', doneOn)] });
    const { rows } = summary.pages[0].find(({ kind }) => kind === 'table');
    const [, [next]] = rows.find(({ title }) => title === 'Colorectal').cells;
    expect({ ...next, text: spaced(next.text) }).toEqual(line);
  },
);

test.each([
  [45, 'From age 50'],
  [52, 'Due now'],
])('at %i with no test, the next date reads "%s"', (age, words) => {
  expect(summarize({ answers: { age } }).about('Colorectal')).toContain(`Next date: ${words}`);
});
