import { doubleTapDetector } from './doubleTap';

const FIRST = { at: 1000, x: 100, y: 200 };
const ignored = (...taps) => taps.map(doubleTapDetector());

test.each([
  ['at once, on the same spot', { at: 1120 }, true],
  ['with a finger that slipped a little', { at: 1300, x: 115, y: 215 }, true],
  ['on the same spot, after a pause', { at: 1400 }, false],
  ['at once, on the next row', { at: 1010, y: 244 }, false],
  ['slowly, but counted as a double click', { at: 1700, count: 2 }, true],
  ['counted, but long after', { at: 2500, count: 2 }, false],
  ['by a key, which a browser counts as no click', { at: 1010, count: 0 }, false],
  ['by a screen reader, with no place', { at: 1010, x: undefined, y: undefined }, false],
])('a second tap %s', (_, second, isIgnored) =>
  expect(ignored(FIRST, { ...FIRST, ...second })).toEqual([false, isIgnored]),
);

test('steady tapping on one spot is not refused for ever', () => {
  const taps = [0, 200, 400, 600, 800].map((at) => ({ ...FIRST, at }));
  expect(ignored(...taps)).toEqual([false, true, false, true, false]);
});

test('a tap elsewhere starts afresh', () => {
  const taps = [FIRST, { at: 1050, x: 100, y: 400 }, { ...FIRST, at: 1100 }];
  expect(ignored(...taps)).toEqual([false, false, false]);
});
