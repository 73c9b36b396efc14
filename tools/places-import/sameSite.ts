import type { Site } from '../../src/shared/content/schemas/places';
import { fold, foldWords } from '../../src/shared/wording/fold';

type Listed = Pick<Site, 'name' | 'address' | 'city' | 'area'>;

const STREET_FILLER =
  /^(rue|avenue|boulevard|chemin|route|place|promenade|rang|est|ouest|nord|sud|saint|de|du|des|la|le|l|d)$/;
/** What the two lists put around a site's own name. */
const NAME_FILLER =
  /^(clsc|centre|multiservices?|sante|services?|sociaux|hebergement|chsld|hopital|gmfu?|groupe|medecine|famille|universitaire|point|et|de|du|des|la|le|les|l|d)$/;

const civicNumber = ({ address = '' }: Listed) => parseInt(address, 10);
const streetWords = ({ address = '' }: Listed) =>
  foldWords(address.replace(/^[^\s,]+,?/, '').split(',')[0] ?? '').filter(
    (word) => !STREET_FILLER.test(word),
  );
const ownName = ({ name }: Listed) =>
  foldWords(name)
    .filter((word) => !NAME_FILLER.test(word))
    .join('');

const sameTown = (a: Listed, b: Listed) => fold(a.city) === fold(b.city);
const sameStreet = (a: Listed, b: Listed) =>
  streetWords(a).some((word) => streetWords(b).includes(word)) ||
  streetWords(a).join('') === streetWords(b).join('');

/** The lists spell things differently, so two of the town, the street and the name must agree. */
export function sameBuilding(a: Listed, b: Listed): boolean {
  if (a.area !== b.area || civicNumber(a) !== civicNumber(b)) return false;
  return [sameTown(a, b), sameStreet(a, b), ownName(a) === ownName(b)].filter(Boolean).length >= 2;
}

const NEXT_DOOR = 12;

/** Also a site that has moved and kept its name, and an annex next door. */
export const sameSite = (a: Listed, b: Listed): boolean =>
  sameBuilding(a, b) ||
  (a.area === b.area &&
    sameTown(a, b) &&
    (ownName(a) === ownName(b) ||
      (sameStreet(a, b) && Math.abs(civicNumber(a) - civicNumber(b)) <= NEXT_DOOR)));
