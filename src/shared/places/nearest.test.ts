import { byDistance, byTown, placesAround, placesBeside } from './nearest';
import { place, town } from './testing/directory.mjs';

const names = (places) => places.map(({ name }) => name.replace('CLSC de ', ''));

test("a vast town's far site is not nearby", () => {
  const places = [place('Vaste', 'a', 150, { name: 'Loin' }), place('Vaste', 'a', 1)];
  expect(names(placesAround(places, town('Vaste', 'a', 0)))).toEqual(['Vaste']);
});

test('a place near the limit is listed only with its distance, or when there is no other', () => {
  const spot = town('Ici', 'a', 0);
  const [close, rough] = [place('Près', 'a', 5), place('Flou', 'a', 95, { rough: true })];
  const exact = place('Net', 'a', 96);
  expect(names(placesAround([close, rough, exact], spot))).toEqual(['Près', 'Net']);
  expect(names(placesAround([rough], spot))).toEqual(['Flou']);
});

describe('a village with no position', () => {
  const places = [
    place('Ailleurs', 'b', 0, { district: 'Est' }),
    place('Ouestville', 'a', 10, { district: 'Ouest' }),
    place('Perdu', 'a', 15),
    place('Estville', 'a', 20, { district: 'Est' }),
  ];
  const village = town('Village', 'a', null, { district: 'Est' });

  test("leads to its district's places, then to its area's", () => {
    const { close, others } = placesBeside(places, village);
    expect([names(close), names(others)]).toEqual([['Estville'], ['Ouestville', 'Perdu']]);
    expect(names(byDistance(places, village))).toEqual([
      ...['Estville', 'Ouestville', 'Perdu', 'Ailleurs'],
    ]);
  });

  test('and with no district is close to nothing', () => {
    expect(placesBeside(places, { ...village, district: null }).close).toEqual([]);
  });
});

test('places are grouped by town, whatever the accents', () => {
  const places = ['Forges', 'Étang', 'Forges', 'Digue'].map((city) => place(city, 'a', 0));
  expect(byTown(places).map((group) => [group.town, group.places.length])).toEqual([
    ['Digue', 1],
    ['Étang', 1],
    ['Forges', 2],
  ]);
});
