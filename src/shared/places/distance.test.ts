import { metresBetween, sortedBy } from './distance';

/** Along the great circle, on a sphere of the Earth's mean radius. */
function exactMetres(from, to) {
  const [a, b, across] = [from.lat, to.lat, to.lon - from.lon].map((it) => (it * Math.PI) / 180);
  const cosine = Math.sin(a) * Math.sin(b) + Math.cos(a) * Math.cos(b) * Math.cos(across);
  return 6_371_000 * Math.acos(cosine);
}

test.each([
  [45, 0.8, 0],
  [45, 0, 1.2],
  [45, -0.6, 0.8],
  [62, 0, -1.8],
  [62, 0.6, 1.2],
])('from latitude %d, %d° north and %d° east is right to within 1%%', (lat, north, east) => {
  const from = { lat, lon: -70 };
  const to = { lat: lat + north, lon: -70 + east };
  expect(Math.abs(metresBetween(from, to) / exactMetres(from, to) - 1)).toBeLessThan(0.01);
});

test('what has no position is farther than anything', () => {
  const here = { lat: 45, lon: -70 };
  expect([metresBetween(here, null), metresBetween(null, here)]).toEqual([Infinity, Infinity]);
});

test('a sort leaves its input alone, and equal items in order, infinite ones too', () => {
  const sizes = { a: Infinity, b: 10, c: Infinity, d: 9, e: 10 };
  const names = Object.freeze(Object.keys(sizes));
  expect(sortedBy(names, (name) => sizes[name]).join('')).toBe('dbeac');
});
