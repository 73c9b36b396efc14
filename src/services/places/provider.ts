import type { Directory, LocatedPlace, Place, Position } from '../../shared/content/schemas/places';
import { fold } from '../../shared/text/fold';

export const NEARBY_KM = 100;
export const MAX_QUERY_LENGTH = 80;
const MOST_RESULTS = 10;
const METRES_PER_DEGREE = 111_195;

export type PlaceResult = LocatedPlace & { distanceM: number };

export type PlacesProvider = {
  /** The places within `NEARBY_KM`, nearest first. */
  search(lat: number, lon: number): PlaceResult[];
  /** The same around a postal code or town. Throws `QueryError` when it cannot be placed. */
  searchByText(query: string): PlaceResult[];
};

export type QueryProblem =
  'empty' | 'tooLong' | 'notQuebec' | 'ruralCode' | 'unknownCode' | 'sharedName' | 'unknownTown';

export class QueryError extends Error {
  constructor(readonly problem: QueryProblem) {
    super(problem);
  }
}

export function createPlacesProvider(
  directory: Directory,
  kinds: readonly Place['kind'][],
): PlacesProvider {
  function search(lat: number, lon: number): PlaceResult[] {
    // A flat map is exact to well under 1% within NEARBY_KM, far better than the positions are.
    const eastWest = Math.cos((lat * Math.PI) / 180);
    const nearest: { place: LocatedPlace; distanceM: number }[] = [];
    let limit = NEARBY_KM * 1000;
    for (const place of directory.places) {
      const north = place.lat - lat;
      const east = (place.lon - lon) * eastWest;
      const distanceM = METRES_PER_DEGREE * Math.sqrt(north * north + east * east);
      if (distanceM >= limit || !kinds.includes(place.kind)) continue;
      const farther = nearest.findIndex((found) => found.distanceM > distanceM);
      nearest.splice(farther < 0 ? nearest.length : farther, 0, { place, distanceM });
      if (nearest.length > MOST_RESULTS) nearest.pop();
      limit = nearest[MOST_RESULTS - 1]?.distanceM ?? limit;
    }
    return nearest.map(({ place, distanceM }) => ({ ...place, distanceM }));
  }

  return {
    search,
    searchByText(query) {
      const { lat, lon } = positionOf(query, directory);
      return search(lat, lon);
    },
  };
}

const POSTAL_CODE = /^[A-Z]\d[A-Z](\d([A-Z]\d?)?)?$/;
const PROVINCE = /[\s,(]+(qc|qu[eé]bec)\)?[\s,]*(canada)?\s*$/i;

function positionOf(query: string, { postalCodes, towns }: Directory): Position {
  if (query.length > MAX_QUERY_LENGTH) throw new QueryError('tooLong');
  const name = fold(query);
  if (!name) throw new QueryError('empty');

  // People type the letter O for a zero.
  const code = name
    .toUpperCase()
    .replace(/^([GHJ])O(?=[A-Z](\d|$))/, (_, letter: string) => `${letter}0`);
  if (/^\d+$/.test(code)) throw new QueryError('notQuebec');
  if (POSTAL_CODE.test(code)) {
    const position = postalCodes[code.slice(0, 3)] ?? postalCodes[code];
    if (position) return position;
    if (!/^[GHJ]/.test(code)) throw new QueryError('notQuebec');
    throw new QueryError(code[1] === '0' ? 'ruralCode' : 'unknownCode');
  }

  const known = [name, fold(query.replace(PROVINCE, '')), name.replace(/city$|^villede/, '')].find(
    (key) => Object.hasOwn(towns, key),
  );
  if (known === undefined) throw new QueryError('unknownTown');
  const position = towns[known];
  if (!position) throw new QueryError('sharedName');
  return position;
}
