import { lookUp, QueryError } from './lookUp';
import { directoryOf, place, prefix, town } from './testing/directory.mjs';

const directory = directoryOf({
  towns: [
    town('Saint-Luc-de-Panet', 'south', 0),
    town('Clairmont', 'south', 10),
    town('Grandeville', 'south', 20),
    town('Sainte-Rose', 'south', 30),
    town('Beaulac', 'south', 40),
    town('Beaulac', 'north', 400),
    town('Valbois', 'south', 50, { district: 'MRC du Sud' }),
    town('Rocher', 'south', 60, { district: 'MRC du Sud' }),
    town('Rocher-du-Nord', 'north', null, { district: 'MRC du Nord' }),
    town('Anse-Bleue', 'north', null, { district: 'MRC du Nord', ruralCodes: 'G0A1A0 G0A1B0' }),
  ],
  places: [
    place('Grandeville', 'south', 20, { postalCode: 'H1A 1A1' }),
    place('Sainte-Rose', 'south', 30, { postalCode: 'H1B 1A1' }),
  ],
  postalCodes: [prefix('H1A', ['south'], 20), prefix('G0A', ['north'], 400)],
});

const named = ({ name, area }) => `${name}, ${area}`;
function answer(query, home) {
  try {
    return named(lookUp(query, directory, home).spot);
  } catch (error) {
    if (!(error instanceof QueryError)) throw error;
    return [error.problem, ...error.choices.map(named)];
  }
}

test.each([
  ['a town of her region', 'clairmont', 'south', 'Clairmont, south'],
  ['her own of two namesakes', 'Beaulac', 'north', 'Beaulac, north'],
  ['a city anywhere', 'Grandeville', 'north', 'Grandeville, south'],
  ['a name that the municipal list has once', 'Valbois', null, 'Valbois, south'],
  ['the namesake that its postal code settles', 'Beaulac G0A 9Z0', 'south', 'Beaulac, north'],
  ['an urban postal code', 'h1a1a1', 'north', 'H1A 1A1, south'],
])('%s is found', (_, query, home, found) => expect(answer(query, home)).toBe(found));

test.each([
  ['the start of a name', 'Saint-Luc', 'north', ['Saint-Luc-de-Panet, south']],
  ['the start of a name in her region', 'Saint-Luc', 'south', ['Saint-Luc-de-Panet, south']],
  ['the end of a name', 'Panet', 'south', ['Saint-Luc-de-Panet, south']],
  ['part of a word', 'Grandev', 'south', ['Grandeville, south']],
  ['a village of another region', 'Clairmont', 'north', ['Clairmont, south']],
  ['a village, with no region set', 'Clairmont', null, ['Clairmont, south']],
  ["a city with a saint's name", 'Ste-Rose', 'north', ['Sainte-Rose, south']],
  ['namesakes, with no region set', 'Beaulac', null, ['Beaulac, south', 'Beaulac, north']],
  ['a name that starts one of hers', 'Rocher', 'north', ['Rocher-du-Nord, north', 'Rocher, south']],
])('%s asks', (_, query, home, choices) => {
  expect(answer(query, home)).toEqual(['unsureName', ...choices]);
});

test.each([
  ['G0A', []],
  ['G0A 9Z0', []],
  ['H9Z 1A1', []],
  ['goa 1b0', ['Anse-Bleue, north']],
  ['Saint-Luc G0A 1A0', ['Anse-Bleue, north']],
])('the rural or unknown code %j asks, and offers only towns that it serves', (query, choices) => {
  expect(answer(query, 'north')).toEqual(['wideCode', ...choices]);
});

test('a town that is found still offers its namesakes', () => {
  expect(lookUp('Beaulac', directory, 'north').namesakes.map(named)).toEqual(['Beaulac, south']);
});
