import { FIT, fitOf, fold, foldWords } from '../wording/fold';
import type { Directory, IndexedTown } from './directory';
import { metresBetween, sortedBy } from './distance';

/** Montréal-Est is no rival to Montréal: either finds the same places. */
const SAME_TOWN_M = 20_000;

export type TownMatch = { town: IndexedTown; fit: number };

/** What was typed, then the same without "City", "Ville de" and each ending such as "QC". */
export function readings(words: string[], addressEndings: string[]): string[] {
  const endings = addressEndings.map(fold);
  const all = [words];
  for (let end = words.length - 1; end > 0 && endings.includes(words[end] ?? ''); end--) {
    all.push(words.slice(0, end));
  }
  return all
    .map((reading) => reading.join(''))
    .flatMap((name) => [name, name.replace(/^villede?|^cityof|city$/, '')])
    .filter(Boolean);
}

function matching(wanted: string, { towns }: Directory): TownMatch[] {
  const all = towns.map((town) => ({ town, fit: fitOf(town.words, wanted) }));
  const best = Math.min(...all.map(({ fit }) => fit));
  if (best === FIT.none) return [];
  // Saint-Bruno is also what people call Saint-Bruno-de-Montarville.
  const found = sortedBy(
    all.filter(({ fit }) => fit <= Math.max(best, FIT.firstWords)),
    ({ fit }) => fit,
  );
  const repeats = ({ town, fit }: TownMatch) =>
    fit > FIT.whole &&
    found.some(
      (other) =>
        other.fit === FIT.whole &&
        other.town.area === town.area &&
        metresBetween(other.town.position, town.position) < SAME_TOWN_M,
    );
  return found.filter((match) => !repeats(match));
}

/** The towns that folded words may mean, best fit first. */
export function townsNamed(words: string[], directory: Directory): TownMatch[] {
  const names = new Set(readings(words, directory.addressEndings));
  const found = [...names].map((name) => matching(name, directory));
  return sortedBy(found, ([best]) => best?.fit ?? FIT.none)[0] ?? [];
}

/** The same for an address, whose town stands between commas. */
export function townsInAddress(text: string, directory: Directory): TownMatch[] {
  const parts = text.split(/[,(]/).map(foldWords);
  const endings = directory.addressEndings.map(fold);
  return (
    parts
      .filter((part) => part.length > 0 && !endings.includes(part.join('')))
      .map((part) => townsNamed(part, directory))
      .find(([best]) => best && best.fit <= FIT.firstWords) ?? []
  );
}
