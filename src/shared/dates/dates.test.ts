import {
  asRoughAs,
  dateProblem,
  daysBetween,
  earliestDay,
  formatDate,
  formatTime,
  formatWhen,
  isDay,
  isRoughDate,
  overlap,
  toDate,
  toDay,
  typedTime,
  wholeYearsBetween,
} from '.';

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
  ['2027', undefined],
  ['2027-01', undefined],
  ['2027-02', 'tooLate'],
  ['1990', 'tooEarly'],
])('entering %s gives %s', (day, problem) => {
  expect(dateProblem(day, { min: '1991-01-01', max: '2027-01-06' })).toBe(problem);
});

test.each([
  ['2000-03-04', '2027-03-03', 26],
  ['2000-03-04', '2027-03-04', 27],
  ['2024-02-29', '2025-02-28', 0],
  ['2024-02-29', '2025-03-01', 1],
  ['2027-01-06', '2027-01-05', -1],
])('from %s to %s is %i whole years', (from, to, years) => {
  expect(wholeYearsBetween(from, to)).toBe(years);
});

describe('a rough date', () => {
  test.each([
    ['2025', '2025-01-01', '2027', 'in 2025', 'en 2025'],
    ['2025-03', '2025-03-01', '2027-08', 'in March 2025', 'en mars 2025'],
    ['2025-03-01', '2025-03-01', '2027-08-09', 'on March\u00a01, 2025', 'le 1er\u00a0mars 2025'],
  ])('%s counts from %s, and gains no precision', (date, from, cut, english, french) => {
    expect([isRoughDate(date), earliestDay(date)]).toEqual([true, from]);
    expect(asRoughAs('2027-08-09', date)).toBe(cut);
    expect([formatWhen(date, 'en'), formatWhen(date, 'fr')]).toEqual([english, french]);
  });

  test.each(['', '25', '0025', '2025-3', '2025-13', '2025-00', '2025-02-29', '2025-', 'year'])(
    'is not %j',
    (text) => expect(isRoughDate(text)).toBe(false),
  );

  test('overlaps the days inside it', () => {
    expect([overlap('2025', '2025-03-04'), overlap('2025-03-04', '2025-03')]).toEqual([true, true]);
    expect(overlap('2025-04', '2025-03-04')).toBe(false);
  });
});

test.each([
  ['14:30', '14:30'],
  [' 14 h 30 ', '14:30'],
  ['14\u00a0h\u00a030', '14:30'],
  ['14H30', '14:30'],
  ['1430', '14:30'],
  ['930', '09:30'],
  ['9.30', '09:30'],
  ['9h', '09:00'],
  ['9', '09:00'],
  ['2:30 pm', '14:30'],
  ['2 P.M.', '14:00'],
  ['12 am', '00:00'],
  ['12:15pm', '12:15'],
  ['02:30', '02:30'],
])('the time %j is %s', (typed, time) => expect(typedTime(typed)).toEqual({ time }));

test.each([
  ['2:30', 'whichHalf'],
  ['24:00', 'notATime'],
  ['9:60', 'notATime'],
  ['9:5', 'notATime'],
  ['13 pm', 'notATime'],
  ['soon', 'notATime'],
  ['', 'notATime'],
])('the time %j is refused as %s', (typed, problem) => {
  expect(typedTime(typed)).toEqual({ problem });
});

test.each(['00:05', '03:00', '09:00', '12:00', '14:30'])(
  '%s, as it is shown in either language, can be typed back',
  (time) => {
    expect(typedTime(formatTime(time, 'en'))).toEqual({ time });
    // French shows the night's hours with no leading zero, and those are asked about.
    expect(typedTime(formatTime(time, 'fr'))).toEqual(
      time === '03:00' ? { problem: 'whichHalf' } : { time },
    );
  },
);
