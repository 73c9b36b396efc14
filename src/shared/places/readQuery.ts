import { fold, foldWords } from '../text/fold';
import type { Directory, PostalCode } from './directory';
import { codesLike, placeOfCode, postalCodeIn } from './postalCode';
import { townsInAddress, townsNamed, type TownMatch } from './towns';

export const MAX_QUERY_LENGTH = 80;

export type Reading =
  | { as: 'code'; typed: string; code: PostalCode }
  /** A rural or unknown code, which lies somewhere around these. */
  | { as: 'wideCode'; around: PostalCode[] }
  | { as: 'towns'; towns: TownMatch[] }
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
    const code = placeOfCode(typed, directory);
    if (code) return { as: 'code', typed, code };
  }

  const isOnlyEndings = rest.every((word) =>
    directory.addressEndings.some((e) => fold(e) === word),
  );
  if (!typed || !isOnlyEndings) {
    const named = townsNamed(rest, directory);
    const towns = named.length > 0 ? named : townsInAddress(query, directory);
    if (towns.length > 0) return { as: 'towns', towns };
  }
  return typed ? { as: 'wideCode', around: codesLike(typed, directory) } : { as: 'unknownTown' };
}
