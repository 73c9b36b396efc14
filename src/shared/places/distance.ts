import type { Position } from '../content/schemas/places';

const METRES_PER_DEGREE = 111_195;

/** Within 100 km a flat map is exact to well under 1%, far better than the positions are. */
export function metresBetween(from: Position | null, to: Position | null): number {
  if (!from || !to) return Infinity;
  const north = to.lat - from.lat;
  const east = (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180);
  return METRES_PER_DEGREE * Math.sqrt(north * north + east * east);
}

/** Smallest first. Equal items keep their order. */
export const sortedBy = <T>(items: readonly T[], sizeOf: (item: T) => number): T[] =>
  items
    .map((item) => ({ item, size: sizeOf(item) }))
    .sort((a, b) => (a.size === b.size ? 0 : a.size - b.size))
    .map(({ item }) => item);
