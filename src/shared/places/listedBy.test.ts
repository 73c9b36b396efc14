import { listedBy } from './listedBy';
import { directoryOf, place } from './testing/directory.mjs';

const phone = '418 555-0100';
const directory = directoryOf({
  places: [
    place('Anse', 'a', 0),
    place('Forges', 'a', 0, { phone }),
    place('Étang', 'a', 0, { phone }),
    place('Digue', 'b', 0, { phone }),
    place('Cap', 'a', 0, { phone, kind: 'hospital' }),
  ],
});
const townsOf = (route, area) => listedBy(route, directory, area).map(({ city }) => city);
const route = { lists: { kinds: ['clsc'] } };

test("a route lists its kinds in the person's area, by town, and those with no number last", () => {
  expect(townsOf(route, 'a')).toEqual(['Étang', 'Forges', 'Anse']);
});

test('with no area, it lists them all', () => {
  expect(townsOf(route, undefined)).toEqual(['Digue', 'Étang', 'Forges', 'Anse']);
});

test('a route with no list gives no place', () => {
  expect(townsOf({}, 'a')).toEqual([]);
});
