import { findAreas } from './findAreas';
import { directoryOf, prefix, town } from './testing/directory.mjs';

const areas = [
  { code: 'south', name: 'Sud', towns: ['Grandeville'] },
  { code: 'north', name: 'Nord', towns: [] },
];
const directory = directoryOf({
  towns: [
    town('Clairmont', 'south', 10),
    town('Anse-Bleue', 'north', null, { district: 'MRC du Nord', ruralCodes: 'G0A1A0' }),
  ],
  postalCodes: [prefix('G0A', ['south', 'north'], 200)],
});

test.each([
  ['Grandeville', [{ code: 'south', towns: ['Grandeville'] }], null],
  ['anse bleue', [{ code: 'north', towns: ['Anse-Bleue'] }], null],
  ['G0A 1A0', [{ code: 'north', towns: ['Anse-Bleue'] }], null],
  ['Anse', [{ code: 'north', towns: ['Anse-Bleue'] }], 'name'],
  ['Clairmont', [{ code: 'south', towns: ['Clairmont'] }], 'name'],
  ['G0A 9Z0', areas.map(({ code }) => ({ code, towns: [] })), 'code'],
])('%j gives its areas, and a doubt unless nothing else can be meant', (query, matches, doubt) => {
  expect(findAreas(query, areas, directory)).toEqual({ matches, doubt });
});
