/** Text as it is compared in a search: no case, accents, spaces or punctuation, and St as Saint. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/\bst(e?)\b/g, 'saint$1')
    .replace(/[^a-z0-9]/g, '');

/** In alphabetical order whatever the accents, without the start-up cost of a collator. */
export const sortedByName = <T>(items: readonly T[], nameOf: (item: T) => string): T[] =>
  items
    .map((item) => ({ item, key: fold(nameOf(item)) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ item }) => item);
