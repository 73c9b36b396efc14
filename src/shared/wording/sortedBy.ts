/** A copy in the order of a text key, such as a day. Items with the same key keep their order. */
export function sortedBy<T>(
  items: Iterable<T>,
  keyOf: (item: T) => string,
  direction: 'ascending' | 'descending' = 'ascending',
): T[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return Array.from(items, (item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => sign * (Number(a.key > b.key) - Number(a.key < b.key)))
    .map(({ item }) => item);
}
