import { fold } from './fold';
import { hostOf } from './host';
import { typedNumber } from './numbers';

test.each([
  ['20', 20],
  [' 20 ans ', 20],
  ['20\u00a0ans', 20],
  ['1 an', 1],
  ['environ 20 années', 20],
  ['About 20 Years', 20],
  ['58 years old', 58],
  ['20yrs.', 20],
  ['~20', 20],
  ['en 1998', 1998],
  ['12,5', 12.5],
  ['２０', 20],
  ['0', 0],
  ['-3', -3],
])('%j is the number %d', (typed, number) => expect(typedNumber(typed)).toBe(number));

test.each(['', ' ', 'twenty', '10-20', '2 0', '1e3', '0x10', '6 months', '1.2.3'])(
  '%j is not taken for a number',
  (typed) => expect(typedNumber(typed)).toBeUndefined(),
);

test('a link is named by its site', () => {
  expect(hostOf('https://www.quebec.ca/en/health')).toBe('quebec.ca');
});

test.each([
  ['St-Jerome', 'Saint-Jérôme'],
  ['ste. thérèse', 'Sainte-Thérèse'],
  ['Beloeil', 'BELŒIL'],
  [" cote d'ivoire ", 'Côte d’Ivoire'],
])('%s matches %s', (typed, clean) => expect(fold(typed)).toBe(fold(clean)));

test('"St" inside a word is left alone', () => expect(fold('Montréal-Est')).toBe('montrealest'));
