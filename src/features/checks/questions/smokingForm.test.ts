import { profileOf, TODAY } from '../../../shared/testing/people';
import { smokingProblems, smokingValues, toSmoking } from './smokingForm';

const profile = profileOf({ age: 60, everSmoked: true });
const typed = (values) => ({
  ...smokingValues(profile, TODAY),
  years: '30',
  amount: 'one',
  quit: false,
  ...values,
});
const other = (perDay) => ({ amount: 'other', perDay });
const cutDown = (years, heavyYears) => ({
  years,
  cutDown: true,
  heavyYears,
  heavyAmount: 'one',
  amount: 'quarter',
});
const quitIn = (quitYear) => ({ quit: true, quitYear });

test.each([
  [{ years: ' about 20 years' }, { years: 20, perDay: 20, quitYear: null }],
  [
    { years: '12,5 ans', amount: 'half' },
    { years: 12.5, perDay: 10 },
  ],
  [other('15 cigarettes a day'), { perDay: 15 }],
  [cutDown('38', '30'), { years: 38, perDay: 16.9 }],
  // Exactly 20 pack-years, which 12.9 a day would fall short of.
  [{ ...cutDown('31', '14,5'), ...other('6.67') }, { perDay: 13 }],
  [{ ...cutDown('38', 'left over'), cutDown: false }, { perDay: 5 }],
  [quitIn('en 2015'), { quitYear: 2015 }],
  [
    { quit: false, quitYear: 'left over', perDay: 'left over' },
    { quitYear: null, perDay: 20 },
  ],
])('%j is read as %j', (values, smoking) => {
  expect(smokingProblems(typed(values), profile, TODAY)).toEqual({});
  expect(toSmoking(typed(values), TODAY)).toMatchObject({ ...smoking, answeredOn: TODAY });
});

test.each([
  [{ years: '' }, { years: 'notYears' }],
  [{ years: '-3' }, { years: 'notYears' }],
  [{ years: '61' }, { years: 'longerThanLife' }],
  [
    { amount: '', quit: null },
    { amount: 'unanswered', quit: 'unanswered' },
  ],
  [cutDown('20', '30'), { heavyYears: 'longerThanAll' }],
  [
    { ...cutDown('20', ''), heavyAmount: '' },
    { heavyYears: 'notYears', heavyAmount: 'unanswered' },
  ],
  [other('0'), { perDay: 'notAnAmount' }],
  [other('201'), { perDay: 'notAnAmount' }],
  [other('2 packs'), { perDay: 'notAnAmount' }],
  [quitIn('15'), { quitYear: 'notAYear' }],
  [quitIn('10 years'), { quitYear: 'notAYear' }],
  [quitIn('2028'), { quitYear: 'quitInFuture' }],
  [quitIn('1950'), { quitYear: 'quitBeforeBirth' }],
  [quitIn('1990'), { quitYear: 'quitTooEarly' }],
])('%j is refused with %j', (values, problems) =>
  expect(smokingProblems(typed(values), profile, TODAY)).toEqual(problems),
);

test('the form opens with nothing chosen', () => {
  expect(Object.values(smokingValues(profile, TODAY)).filter(Boolean)).toEqual([]);
  expect(smokingValues(profile, TODAY).quit).toBeNull();
});

test.each([
  [{ years: 20, perDay: 30, quitYear: null }, 22],
  [{ years: 20, perDay: 7, quitYear: 2010 }, 20],
])('%j, reopened two years on and saved, gives %i years', (given, years) => {
  const smoking = { ...given, answeredOn: '2025-01-06' };
  const reopened = smokingValues({ ...profile, smoking }, TODAY);
  expect(toSmoking(reopened, TODAY)).toEqual({ ...given, years, answeredOn: TODAY });
});
