import { fold, searchOf } from './fold';

const search = searchOf(['Lavaltrie', 'Pont de Laval', 'Laval-Ouest', 'Laval', 'Duval'], (name) => [
  name,
]);

test('the best fit comes first', () => {
  expect(search(' LAVAL ')).toEqual(['Laval', 'Laval-Ouest', 'Pont de Laval', 'Lavaltrie']);
});

test('a match starts at the start of a word, and spaces do not count', () => {
  expect(search('val')).toEqual([]);
  expect(search('lavalou')).toEqual(['Laval-Ouest']);
});

test('no query gives everything, and one with no letters gives nothing', () => {
  expect(search('')).toHaveLength(5);
  expect(search('?')).toEqual([]);
});

test('Saint and Sainte are one', () => expect(fold('St-Julie')).toBe(fold('Sainte-Julie')));
