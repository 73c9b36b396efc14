import { FIT } from '../wording/fold';
import type { Directory, Located } from './directory';
import { sortedBy } from './distance';
import { spaced } from './postalCode';
import { readQuery } from './readQuery';
import type { TownMatch } from './towns';

const MOST_CHOICES = 8;

/** Where a search is centred: a town, a postal code, or the person's position, which has no name. */
export type Spot = Located & { name: string | null; area: string | null; district?: string | null };

export type QueryProblem =
  'empty' | 'tooLong' | 'foreignCode' | 'unknownTown' | 'wideCode' | 'unsureName';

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

/** Never guesses: it throws `QueryError` when in doubt. `home` is the person's area. */
export function lookUp(query: string, directory: Directory, home: string | null = null): Found {
  const reading = readQuery(query, directory);
  switch (reading.as) {
    case 'code': {
      const { position, rough, areas } = reading.code;
      const area = areas.length === 1 ? (areas[0] ?? null) : null;
      return { spot: { name: spaced(reading.typed), area, position, rough }, namesakes: [] };
    }
    case 'wideCode':
      // A rural code also serves villages that no list ties to it, so even one town is a question.
      throw new QueryError('wideCode', reading.towns);
    case 'towns':
      return townMeant(reading.towns, reading.areas ?? [home]);
    default:
      throw new QueryError(reading.as);
  }
}

/** A whole name is taken where it is expected, and elsewhere only if no other town can have it. */
function townMeant(matches: TownMatch[], expected: (string | null)[]): Found {
  const isExpected = ({ town }: TownMatch) => expected.includes(town.area);
  const [meant, rival] = matches.filter(
    (match) =>
      match.fit === FIT.whole &&
      (isExpected(match) || (matches.length === 1 && !match.town.mayHaveNamesake)),
  );
  const doubt = (match: TownMatch) =>
    (isExpected(match) ? 0 : 4) + (match.fit === FIT.whole ? 0 : 2) + (match.town.hasPlace ? 0 : 1);
  const towns = sortedBy(matches, doubt)
    .slice(0, MOST_CHOICES)
    .map(({ town }) => town);
  if (!meant || rival) throw new QueryError('unsureName', towns);
  return { spot: meant.town, namesakes: towns.filter((town) => town !== meant.town) };
}
