import { foldWords } from '../wording/fold';
import { isRural, postalCodeIn, spaced } from './postalCode';

test.each([
  ['H2X 1Y4', 'H2X1Y4', []],
  ['h2x-1y4', 'H2X1Y4', []],
  ['h 2 x 1 y 4', 'H2X1Y4', []],
  ['H2X', 'H2X', []],
  ['H2X 1', 'H2X1', []],
  ['GOA 1BO', 'G0A1B0', []],
  ['HlL i L4', 'H1L1L4', []],
  ['Laval H7N 1A1 Canada', 'H7N1A1', ['laval', 'canada']],
])('%j holds the code %s', (text, code, rest) => {
  expect(postalCodeIn(foldWords(text))).toEqual({ code, rest });
});

test.each(['Sainte-Foy', 'Low', 'H2', '90210', '12 rue Roy', ''])('%j holds no code', (text) => {
  expect(postalCodeIn(foldWords(text))).toBeUndefined();
});

test('only a zero in second place is rural', () => {
  expect(['G0A', 'G0A1A1', 'G1A0A0'].map(isRural)).toEqual([true, true, false]);
});

test('a code is written with a space after its prefix, unless it ends there', () => {
  expect(['H2X1Y4', 'H2X1', 'H2X'].map(spaced)).toEqual(['H2X 1Y4', 'H2X 1', 'H2X']);
});
