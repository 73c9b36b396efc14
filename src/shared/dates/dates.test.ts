import { dateProblem, daysBetween, formatDate, isDay, toDate, toDay } from '.';

test.each(['2026-02-31', '2026-13-01', '2026-1-6', '2026-01-06T00:00', '', '0026-01-06'])(
  '%j is not a day',
  (text) => expect(isDay(text)).toBe(false),
);

test('an evening in Toronto stays on its own day', () => {
  expect(toDay(new Date('2027-01-06T01:30:00Z'))).toBe('2027-01-05');
  expect(toDay(toDate('2026-01-06'))).toBe('2026-01-06');
});

test('days are counted across a clock change', () => {
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
  expect(daysBetween('2027-11-06', '2027-11-08')).toBe(2);
});

test('dates are written out in each language', () => {
  expect(formatDate('2026-08-01', 'en')).toBe('August\u00a01, 2026');
  expect(formatDate('2026-08-01', 'fr')).toBe('1er\u00a0août 2026');
  expect(formatDate('2026-02-11', 'fr')).toBe('11\u00a0février 2026');
});

test.each([
  ['2027-01-06', undefined],
  ['1991-01-01', undefined],
  ['2027-01-07', 'tooLate'],
  ['1990-12-31', 'tooEarly'],
  ['2026-02-31', 'notADate'],
])('entering %s gives %s', (day, problem) => {
  expect(dateProblem(day, { min: '1991-01-01', max: '2027-01-06' })).toBe(problem);
});
