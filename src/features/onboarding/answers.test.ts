import { QUESTIONS } from '../../shared/stored';
import { parseAge, problemOf, resumedSteps } from './answers';

test.each([
  [' 52 ', 52],
  ['052', 52],
  ['52 ans', 52],
  ['52 years old', 52],
  ['５２', 52],
  ['0', 0],
  ['120', 120],
  ['52.5', 'ageNotWhole'],
  ['52,5', 'ageNotWhole'],
  ['5e1', 'ageNotWhole'],
  ['fifty', 'ageNotWhole'],
  ['-1', 'ageOutOfRange'],
  ['-0', 'ageOutOfRange'],
  ['121', 'ageOutOfRange'],
  ['130', 'ageOutOfRange'],
  ['', 'ageMissing'],
  ['  ', 'ageMissing'],
  [undefined, 'ageMissing'],
])('age %j gives %j', (typed, result) => expect(parseAge(typed)).toBe(result));

test('No is an answer, and a value that is not one of the choices is not', () => {
  expect(problemOf('everSmoked', { everSmoked: false })).toBeUndefined();
  expect(problemOf('everSmoked', { everSmoked: 'no' })).toBe('unanswered');
  expect(problemOf('hasCervix', { hasCervix: 'unsure' })).toBe('unanswered');
  expect(problemOf('hasCervix', {})).toBe('unanswered');
});

const ALL = {
  age: '52',
  hasBreasts: 'yes',
  hasCervix: 'no',
  hasProstate: 'no',
  everSmoked: false,
  familyCancer: 'no',
  hasFamilyDoctor: false,
};

test.each([
  ['nothing', null, 'Welcome'],
  ['a region', { place: 'quebec' }, 'Region'],
  ['a good age', { age: '52' }, 'hasBreasts'],
  ['a wrong age, though later questions were answered', { ...ALL, age: '130' }, 'age'],
  ['a gap', { ...ALL, hasCervix: null }, 'hasCervix'],
  ['every answer', ALL, 'hasFamilyDoctor'],
])('a draft with %s resumes with every step before its own', (_, draft, last) => {
  const steps = ['Welcome', 'Region', ...QUESTIONS];
  expect(resumedSteps(draft)).toEqual(steps.slice(0, steps.indexOf(last) + 1));
});
