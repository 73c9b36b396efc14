import type { Place } from './directory';
import { metresBetween, sortedBy } from './distance';
import type { Spot } from './lookUp';

export const NEARBY_KM = 100;
const MOST_RESULTS = 10;

/** `distanceM` is null unless both ends have a position of their own. */
export type PlaceResult = Place & { distanceM: number | null };

const isIn = (spot: Spot, place: Place) =>
  place.area === spot.area &&
  spot.name !== null &&
  (place.city === spot.name || place.neighbourhood === spot.name);

const measured = (spot: Spot, place: Place): PlaceResult => ({
  ...place,
  distanceM:
    spot.position && place.position && !spot.rough && !place.rough
      ? metresBetween(spot.position, place.position)
      : null,
});

/** All of them: those in the spot's own town first, and those with no position after the rest. */
export function byDistance(places: readonly Place[], spot: Spot): PlaceResult[] {
  const sorted = sortedBy(places, ({ position }) => metresBetween(spot.position, position));
  // Another area may lie across a wide river, and with no distance shown nothing would hint at it.
  const isDoubtful = ({ area, distanceM }: PlaceResult) =>
    spot.area !== null && area !== spot.area && distanceM === null;
  return sortedBy(
    sorted.map((place) => measured(spot, place)),
    (place) => (isIn(spot, place) ? 0 : isDoubtful(place) ? 2 : 1),
  );
}

/** Every place in the spot's own town, and the nearest within `NEARBY_KM` to make up ten. */
export function placesAround(places: readonly Place[], spot: Spot): PlaceResult[] {
  const inTown: Place[] = [];
  const nearest: { place: Place; metres: number }[] = [];
  let limit = NEARBY_KM * 1000;
  for (const place of places) {
    const metres = metresBetween(spot.position, place.position);
    if (isIn(spot, place)) inTown.push(place);
    else if (metres < limit) {
      const farther = nearest.findIndex((found) => found.metres > metres);
      nearest.splice(farther < 0 ? nearest.length : farther, 0, { place, metres });
      if (nearest.length > MOST_RESULTS) nearest.pop();
      limit = nearest[MOST_RESULTS - 1]?.metres ?? limit;
    }
  }
  const others = nearest.slice(0, Math.max(0, MOST_RESULTS - inTown.length));
  return byDistance([...inTown, ...others.map(({ place }) => place)], spot);
}

/** The rest of the area's places that may be close, but that no position can show to be. */
export function unmeasuredAround(places: readonly Place[], spot: Spot): Place[] {
  const area = spot.area ?? placesAround(places, spot)[0]?.area;
  return places.filter(
    (place) => place.area === area && !isIn(spot, place) && !(spot.position && place.position),
  );
}
