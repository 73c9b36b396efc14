import { pack } from './directory';
import { directoryOf, place, prefix, town } from './testing/directory.mjs';

const position = { lat: 45.123, lon: -70.456 };

test('places, towns and postal codes come back from packing with every field', () => {
  const contents = {
    places: [
      place('Ville', 'a', 0, {
        ...{ position, rough: true, borrowed: true, district: 'Est', neighbourhood: 'Port' },
        ...{ address: '1, rue Roy', postalCode: 'G1A 1A1', phone: '418 555-0100' },
        ...{ afterDialling: { en: 'option 2', fr: 'option 2' }, note: 'open', offers: ['fit'] },
      }),
      place('Hameau', 'a', null, { note: 'after empty cells' }),
    ],
    towns: [town('Ville', 'a', 0, { position, district: 'Est', ruralCodes: 'G0A1A0' })],
    postalCodes: [{ ...prefix('G1A', ['a', 'b'], 0), position }],
  };
  expect(directoryOf(contents)).toMatchObject(contents);
});

test('a row holds whole thousandths of a degree, and no empty cell at its end', () => {
  const towns = [town('Ville', 'a', 0, { position: { lat: 45.12251, lon: -70.45649 } })];
  expect(pack({ places: [], postalCodes: [], towns }).towns).toEqual([
    [45123, -70456, 0, 'Ville', 'a'],
  ]);
});

test('a town has a place if one of its own area names it, as its city or its neighbourhood', () => {
  const { towns } = directoryOf({
    towns: [town('Ville', 'a', 0), town('Port', 'a', 0), town('Ville', 'b', 0)],
    places: [place('Ville', 'a', 0, { neighbourhood: 'Port' })],
  });
  expect(towns.map(({ hasPlace }) => hasPlace)).toEqual([true, true, false]);
});

test.each([
  ['a city', 'Ville', 'G1A 1A1', null, false],
  ['a town of the municipal list', 'Bourg', null, 'Est', false],
  ["a city with a saint's name", 'Sainte-Rose', 'G1A 1A1', null, true],
  ['a town with a rural code', 'Bourg', 'G0A 1A0', null, true],
  ['a town with no code', 'Bourg', null, null, true],
])('whether an unlisted village may share the name of %s', (_, name, postalCode, district, may) => {
  const { towns } = directoryOf({
    towns: [town(name, 'a', 0, { district })],
    places: [place(name, 'a', 0, { postalCode })],
  });
  expect(towns[0].mayHaveNamesake).toBe(may);
});
