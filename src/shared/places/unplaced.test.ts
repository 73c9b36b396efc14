import { byDistance, placesAround } from './nearest';
import { at, directoryOf, place, prefix, town } from './testing/directory.mjs';
import { withUnplaced } from './unplaced';

const directory = directoryOf({
  towns: [
    ...[town('Ville', 'a', 0), town('Bourg', 'b', 100), town('Cité', 'c', 300)],
    town('Enclave', 'd', 500),
  ],
  places: [
    ...[place('Ville', 'a', 0), place('Bourg', 'b', 100)],
    ...[place('Hameau', 'a', null), place('Rang', 'b', null), place('Nord', 'c', null)],
    place('Voisin', 'b', 100, { rough: true, borrowed: true }),
  ],
  postalCodes: [prefix('G1A', ['a'], -15), prefix('G0A', ['a'], -8)],
});
const here = (km) => ({ name: null, area: null, position: at(km), rough: false });

/** The towns in the order shown, with a ? on those of unknown distance. */
function shown(spot, sort = placesAround) {
  const { places } = directory;
  const list = withUnplaced(sort(places, spot), places, spot, directory);
  const parts = [list.sorted.map(({ city }) => city), list.unplaced.map(({ city }) => `${city}?`)];
  return (list.unplacedFirst ? parts.reverse() : parts).flat().join(' ');
}

test.each([
  ['in a known town, its unplaced sites come last', here(-3), 'Ville Hameau?'],
  ['so they do in its suburbs', here(-16), 'Ville Hameau?'],
  ['away from any, they come first', here(-8), 'Hameau? Ville'],
  ["between two areas, so do both areas'", here(45), 'Hameau? Rang? Ville Bourg Voisin'],
  ["so does a site at a neighbour's position", here(115), 'Rang? Voisin? Bourg'],
  ['which keeps its place in that town', here(101), 'Bourg Voisin Rang?'],
  ['an area with no site does not hide the next', here(450), 'Nord?'],
  ["but its own town is given no other area's", here(501), ''],
  ['nor is someone far outside', here(-400), ''],
  ['a typed town is never away', town('Écart', 'a', -20), 'Ville Hameau?'],
  ['and an unplaced site of its own leads', town('Hameau', 'a', -20), 'Hameau Ville'],
  ['with nothing else, they are the list', town('Cité', 'c', 300), 'Nord?'],
])('%s', (_, spot, towns) => expect(shown(spot)).toBe(towns));

test('a whole list in order of distance loses and repeats nothing', () => {
  expect(shown(here(-8), byDistance)).toBe('Hameau? Ville Bourg Voisin Rang Nord');
});
