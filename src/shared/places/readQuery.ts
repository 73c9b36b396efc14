import { FIT, fold, foldWords } from '../wording/fold';
import type { Directory, IndexedTown, PostalCode } from './directory';
import { isRural, postalCodeIn, prefixOf } from './postalCode';
import { townsInAddress, townsNamed, type TownMatch } from './towns';

export const MAX_QUERY_LENGTH = 80;

export type Reading =
  | { as: 'code'; typed: string; code: PostalCode }
  /** A rural or unknown code, the towns that it is known to serve, and the areas it may lie in. */
  | { as: 'wideCode'; towns: IndexedTown[]; areas: string[] }
  /** `areas` are those of a code that was typed with the name. */
  | { as: 'towns'; towns: TownMatch[]; areas?: string[] }
  | { as: 'empty' | 'tooLong' | 'foreignCode' | 'unknownTown' };

/** What a person means by a postal code, a town, or an address with either. */
export function readQuery(query: string, directory: Directory): Reading {
  if (query.length > MAX_QUERY_LENGTH) return { as: 'tooLong' };
  if (!query.trim()) return { as: 'empty' };
  if (/^\d+$/.test(fold(query))) return { as: 'foreignCode' };

  const words = foldWords(query);
  const { code: typed, rest = words } = postalCodeIn(words) ?? {};
  if (typed) {
    if (!directory.postalLetters.includes(typed.charAt(0))) return { as: 'foreignCode' };
    const code = directory.postalCodes.find((known) => known.code === prefixOf(typed));
    if (code && !isRural(typed)) return { as: 'code', typed, code };
  }
  const wide = typed ? readWideCode(typed, directory) : undefined;

  const isOnlyEndings = rest.every((word) =>
    directory.addressEndings.some((e) => fold(e) === word),
  );
  if (!typed || !isOnlyEndings) {
    const named = townsNamed(rest, directory);
    const towns = named.length > 0 ? named : townsInAddress(query, directory);
    const [best] = towns;
    // A code that names its villages says more than part of a name does.
    if (best && (best.fit === FIT.whole || !wide?.towns.length)) {
      return { as: 'towns', towns, areas: wide?.areas };
    }
  }
  return wide ? { as: 'wideCode', ...wide } : { as: 'unknownTown' };
}

function readWideCode(typed: string, directory: Directory) {
  const towns = directory.towns.filter(({ ruralCodes }) => ruralCodes?.split(' ').includes(typed));
  const alike = [3, 2, 1]
    .map((length) =>
      directory.postalCodes.filter(({ code }) => code.startsWith(typed.slice(0, length))),
    )
    .find((found) => found.length > 0);
  const areas = towns.length ? towns.map(({ area }) => area) : alike?.flatMap(({ areas }) => areas);
  return { towns, areas: [...new Set(areas)] };
}
