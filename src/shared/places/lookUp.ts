import { FIT, sortedByName } from '../text/fold';
import type { Directory, Located, PostalCode } from './directory';
import { metresBetween, sortedBy } from './distance';
import { spaced } from './postalCode';
import { readQuery } from './readQuery';
import type { TownMatch } from './towns';

const MOST_CHOICES = 8;
/** A town with a place to call is a better landmark than a village that is twice as close. */
const LANDMARK_WEIGHT = 0.4;

/** Where a search is centred: a town, a postal code, or the person's position, which has no name. */
export type Spot = Located & { name: string | null; area: string | null };

export type QueryProblem =
  'empty' | 'tooLong' | 'foreignCode' | 'unknownTown' | 'wideCode' | 'sharedName';

export class QueryError extends Error {
  constructor(
    readonly problem: QueryProblem,
    /** Towns to pick from. */
    readonly choices: Spot[] = [],
  ) {
    super(problem);
  }
}

export type Found = { spot: Spot; namesakes: Spot[] };

/** Throws `QueryError` when the query cannot be placed. Among namesakes, `home` is preferred. */
export function lookUp(query: string, directory: Directory, home: string | null = null): Found {
  const reading = readQuery(query, directory);
  switch (reading.as) {
    case 'code': {
      const { position, rough, areas } = reading.code;
      const area = areas.length === 1 ? (areas[0] ?? null) : null;
      return { spot: { name: spaced(reading.typed), area, position, rough }, namesakes: [] };
    }
    case 'wideCode':
      throw new QueryError('wideCode', landmarksAround(reading.around, directory));
    case 'towns':
      return likeliest(reading.towns, home);
    default:
      throw new QueryError(reading.as);
  }
}

function likeliest(matches: TownMatch[], home: string | null): Found {
  const doubt = ({ town, fit }: TownMatch) =>
    (town.area === home ? 0 : 4) + (town.hasPlace ? 0 : 2) + (fit === FIT.whole ? 0 : 1);
  const ranked = sortedBy(matches, doubt).slice(0, MOST_CHOICES);
  const [first, second] = ranked;
  const towns = ranked.map(({ town }) => town);
  const isFragment = first && first.fit > FIT.laterWords;
  if (!first || (second && (isFragment || doubt(first) === doubt(second)))) {
    throw new QueryError('sharedName', towns);
  }
  return { spot: first.town, namesakes: towns.slice(1) };
}

function landmarksAround(codes: PostalCode[], { towns }: Directory): Spot[] {
  const areas = new Set(codes.flatMap((code) => code.areas));
  const nearest = sortedBy(
    towns.filter(({ area, position, rough }) => position && !rough && areas.has(area)),
    ({ position, hasPlace }) =>
      Math.min(...codes.map((code) => metresBetween(code.position, position))) *
      (hasPlace ? LANDMARK_WEIGHT : 1),
  );
  return sortedByName(nearest.slice(0, MOST_CHOICES), ({ name }) => name);
}
