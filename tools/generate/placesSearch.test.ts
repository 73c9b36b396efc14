import fc from 'fast-check';
import { createPlacesProvider } from '../../src/services/places/provider';
import areaFile from '../../src/shared/content/data/jurisdictions/quebec/areas.json';
import { findAreas, lookUp, pack, QueryError, unpack, withUnplaced } from '../../src/shared/places';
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
/** The search of someone who lives in the region of the likeliest town. */
function fromThere(query, kind) {
  const { spot, choices } = attempt(query);
  return createPlacesProvider(directory, [kind], (spot ?? choices[0]).area).searchByText(query);
}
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
    ['12, rue Principale, Magog, QC', 'Magog'],
    ['Caplan QC G0C 1H0', 'Caplan'],
  ])('%j finds what %j finds', (typed, clean) => {
    expect(fromThere(clean, 'mammography_centre')).not.toHaveLength(0);
    expect(fromThere(typed, 'mammography_centre')).toEqual(fromThere(clean, 'mammography_centre'));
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
      fromThere(query, 'clsc')
        .slice(0, 3)
        .map((place) => place.name),
    ).toContain(name);
  });

  test('every town with a CLSC finds its own first, with a number, and is offered from any area', () => {
    const towns = file.places.filter(({ kind }) => kind === 'clsc');
    expect(towns).toHaveLength(257);
    for (const { city, area } of towns) {
      const [first] = createPlacesProvider(directory, ['clsc'], area).searchByText(city);
      expect([city, first.area, first.phone]).toEqual([city, area, expect.any(String)]);
      for (const home of [null, '13']) {
        const { spot, choices = [spot] } = attempt(city, home);
        expect(named(choices)).toContain(`${first.city} ${area}`);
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

  test.each([
    ['Saint-Fabien', '01'],
    ['Saint-Paul', '14'],
    ['Clermont', '08'],
    ['Sainte-Thérèse', '11'],
    ['Sorel', '16'],
  ])('%s, typed in region %s, asks', (query, home) => {
    expect(attempt(query, home)).toBeInstanceOf(QueryError);
  });

  test('a rural code offers no town, unless a site there has that code', () => {
    expect(attempt('G0A 2M0')).toMatchObject({ problem: 'wideCode', choices: [] });
    expect(named(attempt('goc 1k0').choices)).toEqual(['Chandler 11']);
  });

  test('every possible prefix is placed, or asks', () => {
    for (const letter of file.postalCodes.letters) {
      for (const rest of [...'0123456789'].flatMap((n) => [...'AEMZ'].map((end) => n + end))) {
        const { spot, problem } = attempt(`${letter}${rest} 1A1`);
        const isAnswered = problem === 'wideCode' || (rest[0] !== '0' && Boolean(spot.position));
        expect([letter + rest, isAnswered]).toEqual([letter + rest, true]);
      }
    }
  });

  test.each([
    ['Saint-Bruno', ['Saint-Bruno 02', 'Saint-Bruno-de-Montarville 16']],
    ['Saint-Isidore', ['Saint-Isidore 08', 'Saint-Isidore 12', 'Saint-Isidore-de-Laprairie 16']],
    ['Sainte-Croix', ['Sainte-Croix 05', 'Sainte-Croix 12']],
    ['Saint-Augustin', ['Saint-Augustin 09', 'Saint-Augustin-de-Desmaures 03']],
  ])("%s offers its namesakes, and puts the one in the person's area first", (query, towns) => {
    const { spot, namesakes, choices } = attempt(query, '13');
    expect(named(choices ?? [spot, ...namesakes])).toEqual(expect.arrayContaining(towns));
    for (const town of towns) {
      const { spot: found, choices: offered } = attempt(query, town.slice(-2));
      expect(named([town.slice(0, -3) === query ? found : offered[0]])).toEqual([town]);
    }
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
    expect(fromThere('Kuujjuaq', 'mammography_centre')).toEqual([]);
  });

  test.each([
    ['Murdochville', 'Gaspé', 0, -1],
    ['Gracefield', 'Maniwaki', -0.25, 0],
    ['Radisson', 'Chisasibi', 0, 1],
    ['Sainte-Brigitte-de-Laval', 'Beauport', 0.15, 0],
  ])("out of town, %s's CLSC comes before those around %s", (city, from, north, east) => {
    const { lat, lon } = directory.towns.find(({ name }) => name === from).position;
    const position = { lat: lat + north, lon: lon + east };
    const spot = { name: null, area: null, position, rough: false };
    const nearest = clscs.search(position.lat, position.lon);
    expect(withUnplaced(nearest, ofKind('clsc'), spot, directory)).toMatchObject({
      unplacedFirst: true,
      unplaced: expect.arrayContaining([expect.objectContaining({ city })]),
    });
  });

  test('La Tuque does not list Parent, which is part of it and 150 km away', () => {
    const names = fromThere('La Tuque', 'clsc').map(({ name }) => name);
    expect(names).toContain('CLSC du Haut-Saint-Maurice');
    expect(names).not.toContain('CLSC de Parent');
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
    ['Terrebonne', '14'],
    ['Granby', '05'],
    ['Eastern Townships', '05'],
    ['Estrie, QC', '05'],
    ['H2X', '06'],
    ['h7n 1a1', '13'],
    ['Drummondville', '04'],
    ['Laurentides', '15'],
  ])('of %s is %s', (query, code) => expect(find(query)).toEqual([[code], null]));

  test.each([
    ['Ste-Foy', '03'],
    ['Hull', '07'],
    ['Repentigny', '14'],
    ['Joliette', '14'],
    ['Kuujjuaq', '17'],
    ['Chisasibi', '18'],
    ['Bois-des-Filion', '15'],
  ])('of %s is offered as %s alone', (query, code) => expect(find(query)[0]).toEqual([code]));

  test.each([
    ['Saint-Siméon', [], 'name'],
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
