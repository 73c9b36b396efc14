import { profileOf, TODAY } from '../testing/people';
import { ageAnswer, ageIsStale, currentAge, dayOfTurning, earliestBirthDay } from '.';

const saved = (before, age, today = TODAY) => ({ ...before, ...ageAnswer(age, today, before) });

test.each([
  [null, '2028-01-05', 49],
  [null, '2028-01-06', 50],
  [null, '2026-01-06', 49],
  ['1977-03', '2027-02-28', 49],
  ['1977-03', '2027-03-01', 50],
  ['1977-03', '2020-03-01', 49],
])('someone who said 49 today, born in %s, is on %s %i', (bornIn, today, age) => {
  expect(currentAge(profileOf({ age: 49, bornIn }), today)).toBe(age);
});

test.each([
  [null, '2028-01-06'],
  ['1977-03', '2027-03-01'],
])('born in %s, they count as 50 from %s', (bornIn, day) => {
  expect(dayOfTurning(profileOf({ age: 49, bornIn }), 50)).toBe(day);
});

test.each([
  [TODAY, false],
  ['2024-01-06', false],
  ['2024-01-05', true],
  ['2027-01-07', true],
])('an age given on %s is stale: %s', (ageAnsweredOn, stale) => {
  expect(ageIsStale(profileOf({ ageAnsweredOn }), TODAY)).toBe(stale);
});

describe.each([2037, 2100])('an age given with the clock in %i', (year) => {
  const wrong = profileOf({ age: 49, ageAnsweredOn: `${year}-01-06`, bornIn: `${year - 50}-06` });

  test("is asked again, and does not make today's test older than the person", () => {
    expect([currentAge(wrong, TODAY), ageIsStale(wrong, TODAY)]).toEqual([49, true]);
    expect(earliestBirthDay({ ...wrong, bornIn: null }, TODAY)).toBe('1977-01-01');
    expect(earliestBirthDay(wrong, TODAY)).toBe('1977-01-01');
  });

  test('advances again once it is saved, even unchanged', () => {
    const mended = saved(wrong, 49);
    expect(mended).toMatchObject({ age: 49, ageAnsweredOn: TODAY, bornIn: null });
    expect([ageIsStale(mended, TODAY), currentAge(mended, '2028-01-06')]).toEqual([false, 50]);
  });
});

describe('saving an age', () => {
  const before = profileOf({ age: 49, ageAnsweredOn: '2025-10-01' });

  test('that was right keeps its date, so that the next birthday is not put off', () => {
    expect(saved(before, 50)).toEqual(before);
  });

  test.each([48, 49, 51])('of %i takes effect, with or without a month of birth', (age) => {
    for (const bornIn of [null, '1976-06']) {
      expect(currentAge(saved({ ...before, bornIn }, age), TODAY)).toBe(age);
    }
  });

  test('after years keeps a month of birth that agrees with it', () => {
    const old = profileOf({ age: 45, ageAnsweredOn: '2021-10-01', bornIn: '1976-06' });
    expect(saved(old, 50)).toMatchObject({ age: 50, ageAnsweredOn: TODAY, bornIn: '1976-06' });
  });
});

test.each([
  [{}, '1991-01-01'],
  [{ bornIn: '1991-06' }, '1991-01-01'],
  [{ ageAnsweredOn: '2026-06-01' }, '1990-01-01'],
])('at 35, with %j, a record can go back to %s', (answers, day) => {
  expect(earliestBirthDay(profileOf({ age: 35, ...answers }), TODAY)).toBe(day);
});
