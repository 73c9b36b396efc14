import { foldWords } from '../wording/fold';
import { directoryOf, town } from './testing/directory.mjs';
import { readings, townsInAddress, townsNamed } from './towns';

const directory = directoryOf({
  addressEndings: ['QC', 'Québec', 'Canada'],
  towns: [
    ...[town('Beaulac-du-Nord', 'a', 50), town('Beaulac-Est', 'a', 5)],
    ...[town('Beaulac-Ouest', 'b', 5), town('Beaulac', 'a', 0), town('Petit-Beaulac', 'a', 90)],
    ...[town('Québec', 'c', 300), town('Clairmont', 'a', 200)],
  ],
});
const names = (matches) => matches.map(({ town }) => town.name);
const named = (text) => names(townsNamed(foldWords(text), directory));

test('a name is read as typed, and then without each ending in turn', () => {
  expect([...new Set(readings(['laval', 'qc', 'canada'], ['QC', 'Canada']))]).toEqual([
    ...['lavalqccanada', 'lavalqc', 'laval'],
  ]);
});

test.each(['Québec', 'Ville de Québec', 'City of Quebec', 'Quebec City', 'Québec, Québec, Canada'])(
  '%j is the city, though its name is also an ending',
  (text) => expect(named(text)).toEqual(['Québec']),
);

test('a whole name comes with those that it begins, but not with its own suburb', () => {
  expect(named('beaulac')).toEqual(['Beaulac', 'Beaulac-du-Nord', 'Beaulac-Ouest']);
});

test('part of a name finds the best fits only, and an unknown name nothing', () => {
  expect(['Pet', 'Nord', 'Atlantis'].map(named)).toEqual([
    ...[['Petit-Beaulac'], ['Beaulac-du-Nord'], []],
  ]);
});

test.each([
  ['12, rue Roy, Clairmont (Québec)', ['Clairmont']],
  ['12, rue Roy, Atlantis, Québec', []],
  ['Nord, Clairmont', ['Clairmont']],
])('the town of the address %j is never its province, or a loose fit', (address, towns) => {
  expect(names(townsInAddress(address, directory))).toEqual(towns);
});
