import { MAX_QUERY_LENGTH, readQuery } from './readQuery';
import { directoryOf, prefix, town } from './testing/directory.mjs';

const directory = directoryOf({
  towns: [
    town('Clairmont', 'south', 10),
    town('Anse-Bleue', 'north', null, { ruralCodes: 'G0A1A0 G0A1B0' }),
  ],
  postalCodes: [
    ...[prefix('H1A', ['south'], 0), prefix('H2A', ['west'], 0)],
    ...[prefix('G0A', ['north', 'east'], 400), prefix('G0B', ['far'], 800)],
  ],
});
const read = (query) => readQuery(query, directory);

test.each([
  ['  ', 'empty'],
  ['x'.repeat(MAX_QUERY_LENGTH), 'unknownTown'],
  ['x'.repeat(MAX_QUERY_LENGTH + 1), 'tooLong'],
  ['90210-1234', 'foreignCode'],
  ['Clairmont M5V 2T6', 'foreignCode'],
])('%j is read as %s', (query, as) => expect(read(query)).toEqual({ as }));

test('a known urban code decides, whatever name comes with it', () => {
  expect(read('Anse-Bleue h1a 2b3')).toMatchObject({
    as: 'code',
    typed: 'H1A2B3',
    code: { code: 'H1A' },
  });
});

test.each([
  ['G0A 1B0', ['Anse-Bleue'], ['north']],
  ['QC G0A 1B0', ['Anse-Bleue'], ['north']],
  ['Clair G0A 1B0', ['Anse-Bleue'], ['north']],
  ['G0A 9Z0', [], ['north', 'east']],
  ['H1Z', [], ['south']],
  ['H9Z', [], ['south', 'west']],
])(
  '%j gives the towns that it serves, or the areas of the closest codes',
  (query, names, areas) => {
    const towns = names.map((name) => ({ name }));
    expect(read(query)).toMatchObject({ as: 'wideCode', towns, areas });
  },
);

test.each([
  ['clairmont', undefined],
  ['12, rue Roy, Clairmont', undefined],
  ['Clairmont G0A 1B0', ['north']],
  ['Clair G0A 9Z0', ['north', 'east']],
])('%j gives its town, with the areas of any rural code', (query, areas) => {
  expect(read(query)).toMatchObject({
    as: 'towns',
    towns: [{ town: { name: 'Clairmont' } }],
    areas,
  });
});
