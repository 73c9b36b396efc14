import { sortedBy } from './sortedBy';

/** The words of a text as a search compares them: no case, accents or punctuation, and St as Saint. */
export const foldWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    // People mix up Saint and Sainte.
    .replace(/\b(ste?|sainte)\b/g, 'saint')
    .match(/[a-z0-9]+/g) ?? [];

/** The same with no spaces, since people put them in different places. */
export const fold = (text: string): string => foldWords(text).join('');

/** In alphabetical order whatever the accents, without the start-up cost of a collator. */
export const sortedByName = <T>(items: readonly T[], nameOf: (item: T) => string): T[] =>
  sortedBy(items, (item) => fold(nameOf(item)));

/** How well a name fits what was typed, best first. */
export const FIT = { whole: 0, firstWords: 1, laterWords: 2, start: 3, laterStart: 4, none: 5 };

/** `words` and `wanted` are folded. A match always begins at the start of a word. */
export function fitOf(words: readonly string[], wanted: string): number {
  let best = FIT.none;
  for (let first = 0; first < words.length; first++) {
    let run = '';
    let next = first;
    while (next < words.length && run.length < wanted.length && wanted.startsWith(run)) {
      run += words[next++];
    }
    if (!run.startsWith(wanted)) continue;
    if (run !== wanted) best = Math.min(best, first ? FIT.laterStart : FIT.start);
    else if (first) best = Math.min(best, FIT.laterWords);
    else return next === words.length ? FIT.whole : FIT.firstWords;
  }
  return best;
}

/** Makes a search of `items` by any of their names. It gives the best match first. */
export function searchOf<T>(items: readonly T[], namesOf: (item: T) => readonly string[]) {
  let index: { item: T; names: string[][] }[] | undefined;
  return (query: string): readonly T[] => {
    if (!query.trim()) return items;
    const wanted = fold(query);
    if (!wanted) return [];
    index ??= items.map((item) => ({ item, names: namesOf(item).map(foldWords) }));
    return index
      .map(({ item, names }) => ({ item, fit: Math.min(...names.map((n) => fitOf(n, wanted))) }))
      .filter(({ fit }) => fit < FIT.none)
      .sort((a, b) => a.fit - b.fit)
      .map(({ item }) => item);
  };
}
