import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { createPlacesProvider, QueryError } from '../../src/services/places/provider';
import { places } from '../../src/shared/content/places';
import { parseFacilities } from '../places-import/parseFacilities';
import { buildDirectory } from './directory';
import { countsEndpoint } from './endpoint';

const imported = parseFacilities(
  readFileSync(require.resolve('../places-import/testing/facilities.csv'), 'utf8'),
).places;
const fresh = buildDirectory(places, []);
const centres = createPlacesProvider(fresh, ['mammography_centre']);
const problemWith = (query) => {
  try {
    return centres.searchByText(query);
  } catch (error) {
    return error instanceof QueryError && error.problem;
  }
};

test.each([
  ['h2x1y4', 'H2X 1Y4'],
  [' H2X-1Y4 ', 'H2X 1Y4'],
  ['H2X', 'H2X 1Y4'],
  ['montreal', 'Montréal'],
  ['Montréal, QC', 'Montréal'],
  ['Quebec City', 'Québec'],
  ['St-Jerome', 'Saint-Jérôme'],
  ['trois rivieres', 'Trois-Rivières'],
  ['Beloeil', 'Belœil'],
  ['goc 1k0', 'G0C 1K0'],
])('%j finds what %j finds', (typed, clean) => {
  expect(centres.searchByText(clean)).not.toHaveLength(0);
  expect(centres.searchByText(typed)).toEqual(centres.searchByText(clean));
});

test.each([
  ['90210', 'notQuebec'],
  ['M5V 2T6', 'notQuebec'],
  ['Atlantis', 'unknownTown'],
  ['constructor', 'unknownTown'],
  ['G3B 1A1', 'unknownCode'],
  ['J0M 1C0', 'ruralCode'],
  ['Saint-Raymond', 'sharedName'],
  [' ', 'empty'],
  ['x'.repeat(1e6), 'tooLong'],
])('a search that cannot be placed names the cause (%#)', (query, problem) => {
  expect(problemWith(query)).toBe(problem);
});

test.each([
  ['Chandler', 'Hôpital de Chandler'],
  ['G4T 1R9', "Centre hospitalier de l'Archipel"],
  ['G3L', 'Hôpital régional de Portneuf'],
])('rural and misplaced codes use the town: %s is beside %s', (query, name) => {
  const [nearest] = centres.searchByText(query);
  expect(nearest.name).toBe(name);
  expect(nearest.distanceM).toBeLessThan(3000);
});

test('a far place is never offered as nearby', () => {
  expect(centres.searchByText('Kuujjuaq')).toEqual([]);
});

test('results are the nearest ten of the right kind, in order', () => {
  const rad = Math.PI / 180;
  const metres = (a, lat, lon) =>
    2 *
    6_371_000 *
    Math.asin(
      Math.sqrt(
        Math.sin(((a.lat - lat) * rad) / 2) ** 2 +
          Math.cos(a.lat * rad) * Math.cos(lat * rad) * Math.sin(((a.lon - lon) * rad) / 2) ** 2,
      ),
    );
  const degrees = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
  fc.assert(
    fc.property(degrees(4520, 4590), degrees(-7420, -7320), (lat, lon) => {
      const exact = fresh.places
        .filter(({ kind }) => kind === 'mammography_centre')
        .map((place) => metres(place, lat, lon))
        .sort((a, b) => a - b);
      const found = centres.search(lat, lon);
      expect(found.map(({ kind }) => kind)).toEqual(Array(10).fill('mammography_centre'));
      found.forEach(({ distanceM }, index) =>
        expect(Math.abs(distanceM - exact[index])).toBeLessThanOrEqual(exact[index] / 100 + 1),
      );
    }),
    { seed: 20270106, numRuns: 100 },
  );
});

test('an import adds CLSCs with their towns and codes, but no second copy of a listed one', () => {
  const twin = { ...imported[0], address: '775, rue Montrose', postalCode: 'H7E 0H6' };
  const directory = buildDirectory(places, [...imported, twin]);
  expect(directory.places).toHaveLength(places.length + imported.length);
  const clscs = createPlacesProvider(directory, ['clsc']);
  for (const query of ['essaiville', 'G0C 1Z9']) {
    expect(clscs.searchByText(query)).toMatchObject([{ name: "Centre Multiservices d'Essai" }]);
  }
});

test('the counts endpoint is https, loopback or absent', () => {
  expect(countsEndpoint(undefined)).toBeNull();
  expect(countsEndpoint(' ')).toBeNull();
  expect(countsEndpoint('http://127.0.0.1:4812/counts')).toBe('http://127.0.0.1:4812/counts');
  expect(() => countsEndpoint('http://counts.example/')).toThrow(/must be an https address/);
  expect(() => countsEndpoint('counts')).toThrow(/must be an https address/);
});
