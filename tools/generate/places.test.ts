import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createPlacesProvider } from '../../src/services/places/provider';
import { lookUp, pack, placesBeside, unpack } from '../../src/shared/places';
import { contentFolder } from '../generated';
import { parseFacilities } from '../places-import/parseFacilities';
import { parseMunicipalities } from '../places-import/parseMunicipalities';
import { buildDirectory } from './directory';
import { readPlacesFiles } from './placesFiles';

const files = readPlacesFiles();
const [, file] = files.find(([, { importCredit }]) => importCredit);
const { places: imported } = parseFacilities(
  readFileSync(require.resolve('../places-import/testing/facilities.csv'), 'utf8'),
);
const villages = parseMunicipalities(
  readFileSync(require.resolve('../places-import/testing/municipalities.csv'), 'utf8'),
);

describe.each(files)('%s', (id, own) => {
  const read = (name) =>
    JSON.parse(readFileSync(path.join(contentFolder, 'jurisdictions', id, name), 'utf8'));
  const contents = buildDirectory(own, []);

  test('names only its own areas, and has a place of every kind that is listed', () => {
    const codes = read('areas.json').list.map(({ code }) => code);
    const areas = [...contents.places, ...contents.towns].map(({ area }) => area);
    expect(codes).toEqual(
      expect.arrayContaining([...new Set([...areas, ...Object.keys(own.areaNames)])]),
    );
    const lists = [
      ...Object.values(read('nearby.json')),
      ...read('routes.json').map((r) => r.lists),
    ];
    expect(own.places.map(({ kind }) => kind)).toEqual(
      expect.arrayContaining(lists.flatMap((list) => list?.kinds ?? [])),
    );
  });

  test('loses nothing in packing but the last 100 m', () => {
    const rounded = ({ position, ...place }) => ({
      ...place,
      position: position && {
        lat: expect.closeTo(position.lat, 2),
        lon: expect.closeTo(position.lon, 2),
      },
    });
    const { places } = unpack(JSON.parse(JSON.stringify(pack(contents))));
    expect(places).toEqual(contents.places.map(rounded));
  });
});

test.each([
  [{ neighbourhood: 'Atlantis' }, /"Atlantis", which area 01 lacks/],
  [{ note: 'typo' }, /unknown note "typo"/],
])('a site with %j stops the build', (mistake, cause) => {
  const places = [{ ...file.places[0], ...mistake }];
  expect(() => buildDirectory({ ...file, places }, [])).toThrow(cause);
});

test('an import adds CLSCs with their towns and rural codes', () => {
  const directory = unpack(pack(buildDirectory(file, imported)));
  expect(directory.places).toHaveLength(file.places.length + imported.length);
  const [first] = createPlacesProvider(directory, ['clsc'], '11').searchByText('essaiville');
  expect(first).toMatchObject({ name: "Centre Multiservices d'Essai", phone: null });
  expect(() => lookUp('G0C 1Z9', directory)).toThrow(
    expect.objectContaining({ choices: [expect.objectContaining({ name: 'Essaiville' })] }),
  );
});

test('a town whose imported sites lie far apart is at none of them', () => {
  const far = { ...imported[1], name: 'CLSC du Bout', address: '9, rue du Bout', lat: 50 };
  const { towns } = buildDirectory(file, [...imported, far]);
  expect(towns.find(({ name }) => name === 'Essaiville').position).toBeNull();
});

test("an imported village leads to its MRC's places, and a known town keeps its position", () => {
  const { position } = buildDirectory(file, []).towns.find(
    ({ name }) => name === 'Baie-Saint-Paul',
  );
  const hamlet = { ...imported[1], city: 'Hameau', area: '03', ...position };
  const directory = unpack(pack(buildDirectory(file, [hamlet], villages)));
  const clscs = directory.places.filter(({ kind }) => kind === 'clsc');
  const { close, others } = placesBeside(clscs, lookUp('anse a l essai', directory).spot);
  // The sample lacks the hamlet, which takes the MRC of the town beside it.
  expect(close.map(({ city }) => city).sort()).toEqual(['Baie-Saint-Paul', 'Hameau']);
  expect(others.map(({ city }) => city)).toContain('Québec');
  expect(lookUp('Baie-Saint-Paul', directory).spot.position).not.toBeNull();
  expect(directory.postalCodes.find(({ code }) => code === 'J0M').areas).toContain('18');
});

test.each([
  ['under another name', { name: 'Centre Multiservices', address: '12, Principale' }, false],
  ['in a hospital', { name: 'Hôpital', address: '12, rue Principale', onlyLocates: true }, false],
  ['at its old address', { name: 'CLSC de Gracefield', address: '900, rue Vieille' }, true],
  ['as an annex next door', { name: 'CLSC Annexe', address: '14, rue Principale' }, true],
])('a committed site that is imported %s is placed, and listed once', (_, row, rough) => {
  const position = { lat: 46.1, lon: -76.05 };
  const twin = { kind: 'clsc', city: 'Gracefield', area: '07', ...position, ...row };
  const { places } = buildDirectory(file, [twin]);
  expect(places.filter(({ city }) => city === 'Gracefield')).toMatchObject([
    { name: 'CLSC de Gracefield', phone: '819-463-2604', position, rough },
  ]);
});
