import { fold } from './fold';
import { afterDiallingIn, dialDigits } from './phone';

test.each([
  ['811, option 3', '811'],
  ['514 555-0100, poste 234', '5145550100'],
  ['1-877-644-4545', '18776444545'],
])('%s dials %s', (phone, digits) => expect(dialDigits(phone)).toBe(digits));

test('an extension is shown in the language of the reader', () => {
  expect(afterDiallingIn('option 5, poste 5525', 'en')).toBe('option 5, extension 5525');
  expect(afterDiallingIn('option 5, poste 5525', 'fr')).toBe('option 5, poste 5525');
});

test.each([
  ['St-Jerome', 'Saint-Jérôme'],
  ['ste. thérèse', 'Sainte-Thérèse'],
  ['Beloeil', 'BELŒIL'],
  [" cote d'ivoire ", 'Côte d’Ivoire'],
])('%s matches %s', (typed, clean) => expect(fold(typed)).toBe(fold(clean)));

test('"St" inside a word is left alone', () => expect(fold('Montréal-Est')).toBe('montrealest'));
