import fc from 'fast-check';
import { createPlacesProvider } from '../../src/services/places/provider';
import areaFile from '../../src/shared/content/data/jurisdictions/quebec/areas.json';
import {
  byDistance,
  findAreas,
  lookUp,
  pack,
  placesAround,
  QueryError,
  unmeasuredAround,
  unpack,
} from '../../src/shared/places';
import { buildDirectory } from './directory';
import { readPlacesFiles } from './placesFiles';

const file = new Map(readPlacesFiles()).get('quebec');
const directory = unpack(pack(buildDirectory(file, [])));
const ofKind = (wanted) => directory.places.filter(({ kind }) => kind === wanted);
const centres = createPlacesProvider(directory, ['mammography_centre']);
const clscs = createPlacesProvider(directory, ['clsc']);
const attempt = (query, home) => {
  try {
    return lookUp(query, directory, home);
  } catch (error) {
    if (error instanceof QueryError) return error;
    throw error;
  }
};
const named = (spots) => spots.map(({ name, area }) => `${name} ${area}`);

describe('Nearby', () => {
  test.each([
    ['h2x1y4', 'H2X 1Y4'],
    [' H2X-1Y4 ', 'H2X 1Y4'],
    ['H2X', 'H2X 1Y4'],
    ['Montréal, QC H2X 1Y4', 'H2X 1Y4'],
    ['H3A OG4', 'H3A 0G4'],
    ['montreal', 'Montréal'],
    ['Montréal, QC', 'Montréal'],
    ['Montreal (Quebec) Canada', 'Montréal'],
    ['Quebec City', 'Québec'],
    ['Ville de Québec', 'Québec'],
    ['St-Jerome', 'Saint-Jérôme'],
    ['St Foy', 'Sainte-Foy'],
    ['trois rivieres', 'Trois-Rivières'],
    ['Beloeil', 'Belœil'],
    ['Sorel', 'Sorel-Tracy'],
    ['Valleyfield', 'Salaberry-de-Valleyfield'],
    ['12, rue Principale, Magog, QC', 'Magog'],
    ['Caplan QC G0C 1H0', 'Caplan'],
    ['goc 1k0', 'G0C 1K0'],
  ])('%j finds what %j finds', (typed, clean) => {
    expect(centres.searchByText(clean)).not.toHaveLength(0);
    expect(centres.searchByText(typed)).toEqual(centres.searchByText(clean));
  });

  test.each([
    ['H2J 1A1', 'CLSC du Plateau-Mont-Royal'],
    ['Québec', 'CLSC de la Haute-Ville'],
    ['Gatineau', 'CLSC de Gatineau'],
    ['Gaspé', 'CLSC de Gaspé'],
    ['Lachine', 'CLSC de Dorval-Lachine'],
    ['Anjou', 'CLSC de Mercier-Est'],
    ['Saint-Lambert', 'CLSC Simonne-Monet-Chartrand'],
    ['J7W', 'CLSC de Vaudreuil-Dorion'],
    ['J5C 1Z3', 'CLSC Kateri'],
    ['G4T 1R9', 'CLSC Cap-aux-Meules'],
  ])('%s has %s among its first three', (query, name) => {
    expect(
      clscs
        .searchByText(query)
        .slice(0, 3)
        .map((place) => place.name),
    ).toContain(name);
  });

  test("every town with a CLSC finds its own first, with a number, whatever the person's area", () => {
    const towns = file.places.filter(({ kind }) => kind === 'clsc');
    expect(towns).toHaveLength(257);
    for (const { city, area } of towns) {
      for (const home of [null, area, '13']) {
        const [first] = createPlacesProvider(directory, ['clsc'], home).searchByText(city);
        expect([city, first.area, first.phone]).toEqual([city, area, expect.any(String)]);
      }
    }
  });

  test("no CLSC has Laval's blood-test line", () => {
    expect(ofKind('clsc').filter(({ note }) => note === 'bloodLine')).toEqual([]);
  });

  test.each([
    ['90210', 'foreignCode'],
    ['M5V 2T6', 'foreignCode'],
    ['Atlantis', 'unknownTown'],
    ['constructor', 'unknownTown'],
    ['???', 'unknownTown'],
    [' ', 'empty'],
    ['x'.repeat(1e6), 'tooLong'],
  ])('a search that cannot be placed names the cause (%#)', (query, problem) => {
    expect(attempt(query).problem).toBe(problem);
  });

  test('a rural code offers its towns', () => {
    expect(named(attempt('G0C 2L0').choices)).toContain('Bonaventure 11');
    expect(named(attempt('J0M 1C0').choices)).toContain('Kuujjuaq 17');
  });

  test('every possible prefix is placed, or offers towns to pick from', () => {
    for (const letter of file.postalCodes.letters) {
      for (const rest of [...'0123456789'].flatMap((n) => [...'AEMZ'].map((end) => n + end))) {
        const { spot, choices } = attempt(`${letter}${rest} 1A1`);
        expect([letter + rest, Boolean(spot?.position ?? choices[0]?.position)]).toEqual([
          letter + rest,
          true,
        ]);
      }
    }
  });

  test.each([
    ['Saint-Bruno', ['Saint-Bruno 02', 'Saint-Bruno-de-Montarville 16']],
    ['Saint-Isidore', ['Saint-Isidore 08', 'Saint-Isidore 12', 'Saint-Isidore-de-Laprairie 16']],
    ['Sainte-Croix', ['Sainte-Croix 05', 'Sainte-Croix 12']],
    ['Saint-Augustin', ['Saint-Augustin 09', 'Saint-Augustin-de-Desmaures 03']],
  ])("%s offers its namesakes, and uses the one in the person's area", (query, towns) => {
    const { spot, namesakes, choices } = attempt(query, '13');
    expect(named(choices ?? [spot, ...namesakes])).toEqual(expect.arrayContaining(towns));
    for (const town of towns) expect(named([attempt(query, town.slice(-2)).spot])).toEqual([town]);
  });

  test('a distance is given only when both ends have a position of their own', () => {
    const distances = (found) => new Set(found.map(({ distanceM }) => distanceM));
    expect(distances(clscs.searchByText('Sherbrooke'))).toEqual(new Set([null]));
    expect(distances(centres.searchByText('J7W'))).toEqual(new Set([null]));
    expect(centres.searchByText('G3L')[0].distanceM).toBeLessThan(3000);
  });

  test('a CLSC across the estuary comes after those on the same shore', () => {
    const towns = clscs.searchByText('Baie-Comeau').map(({ city }) => city);
    expect(towns.indexOf('Matane')).toBeGreaterThan(towns.indexOf('Forestville'));
  });

  test('a city lists all its own places, and a far place is never nearby', () => {
    expect(clscs.searchByText('Montréal')).toHaveLength(31);
    expect(centres.searchByText('Kuujjuaq')).toEqual([]);
  });

  test('a site with no position is still offered in its area, and is sorted last', () => {
    const { spot } = attempt('Maniwaki');
    const names = (places) => places.map(({ name }) => name);
    expect(names(placesAround(ofKind('clsc'), spot))).not.toContain('CLSC de Gracefield');
    expect(names(unmeasuredAround(ofKind('clsc'), spot))).toContain('CLSC de Gracefield');
    const sorted = byDistance(ofKind('clsc'), spot);
    expect([sorted[0].city, sorted.at(-1).position]).toEqual(['Maniwaki', null]);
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
        const exact = ofKind('mammography_centre')
          .map(({ position }) => metres(position, lat, lon))
          .sort((a, b) => a - b);
        const found = centres.search(lat, lon);
        expect(found.map(({ kind }) => kind)).toEqual(Array(10).fill('mammography_centre'));
        found.forEach(({ position, distanceM }, index) => {
          const error = Math.abs((distanceM ?? metres(position, lat, lon)) - exact[index]);
          expect(error).toBeLessThanOrEqual(exact[index] / 100 + 1);
        });
      }),
      { seed: 20270106, numRuns: 100 },
    );
  });
});

describe('the health region', () => {
  const find = (query, loaded = directory) => {
    const { matches, doubt } = findAreas(query, areaFile.list, loaded);
    return [matches.map(({ code }) => code), doubt];
  };

  test.each([
    ['Quebec City', '03'],
    ['Montreal QC', '06'],
    ['Ste-Foy', '03'],
    ['Hull', '07'],
    ['Repentigny', '14'],
    ['Joliette', '14'],
    ['Granby', '05'],
    ['Kuujjuaq', '17'],
    ['Chisasibi', '18'],
    ['Eastern Townships', '05'],
    ['Estrie, QC', '05'],
    ['H2X', '06'],
    ['h7n 1a1', '13'],
    ['Drummondville', '04'],
    ['Bois-des-Filion', '15'],
    ['Laurentides', '15'],
  ])('of %s is %s', (query, code) => expect(find(query)).toEqual([[code], null]));

  test.each([
    ['G0J 1A0', ['01', '11'], 'code'],
    ['J0M', ['17'], 'code'],
    ['J6Z', ['14', '15'], 'code'],
    ['Saint-Lambert', ['12', '16'], 'name'],
    ['Saint-Martin', ['16'], 'name'],
    ['Atlantis', [], 'none'],
    ['K1A 0B1', [], 'foreignCode'],
  ])('of %s is asked', (query, codes, doubt) => {
    expect(find(query)).toEqual([expect.arrayContaining(codes), doubt]);
  });

  test("is never other than a listed site's own, by its town or its postal code", () => {
    for (const { city, postalCode, area } of file.places) {
      for (const query of [city, postalCode].filter(Boolean)) {
        expect([query, find(query)[0]]).toEqual([query, expect.arrayContaining([area])]);
      }
    }
  });

  test('is found by name before the directory has loaded', () => {
    expect(find('outaouais', null)).toEqual([['07'], null]);
  });
});
