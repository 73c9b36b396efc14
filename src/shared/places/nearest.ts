import { sortedByName } from '../wording/fold';
import type { Place } from './directory';
import { metresBetween, sortedBy } from './distance';
import type { Spot } from './lookUp';

export const NEARBY_KM = 100;
const MOST_RESULTS = 10;
/** How far off a rough position may be. */
const ROUGH_KM = 15;

/** `distanceM` is null unless both ends have a position of their own. */
export type PlaceResult = Place & { distanceM: number | null };

/** A site with no position goes by its own village, which may be far from its town's centre. */
const townOf = ({ city, neighbourhood, position }: Place) =>
  position ? city : (neighbourhood ?? city);

/** A town can be vast: Parent is part of La Tuque, and 150 km from it. */
export function isIn(spot: Spot, place: Place): boolean {
  if (place.area !== spot.area || spot.name === null) return false;
  if (place.city !== spot.name && place.neighbourhood !== spot.name) return false;
  if (!spot.position) return true;
  return place.position
    ? metresBetween(spot.position, place.position) < NEARBY_KM * 1000
    : townOf(place) === spot.name;
}

const sharesDistrict = (spot: Spot, place: Place) =>
  place.area === spot.area && place.district !== null && place.district === spot.district;

const measured = (spot: Spot, place: Place): PlaceResult => ({
  ...place,
  distanceM:
    spot.position && !spot.rough && !place.rough
      ? metresBetween(spot.position, place.position)
      : null,
});

/** All of them: those in the spot's own town first, and with no position to go by, its district's next. */
export function byDistance(places: readonly Place[], spot: Spot): PlaceResult[] {
  const sorted = sortedBy(places, ({ position }) => metresBetween(spot.position, position));
  // Another area may lie across a wide river, and with no distance shown nothing would hint at it.
  const isDoubtful = ({ area, distanceM }: PlaceResult) =>
    spot.area !== null && area !== spot.area && distanceM === null;
  const rank = (place: PlaceResult) => {
    if (isIn(spot, place)) return 0;
    if (!spot.position && sharesDistrict(spot, place)) return 1;
    return isDoubtful(place) ? 3 : 2;
  };
  return sortedBy(
    sorted.map((place) => measured(spot, place)),
    rank,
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
  // With no distance to show, a place at the limit could lie beyond it, and nothing would say so.
  const others = nearest
    .slice(0, Math.max(0, MOST_RESULTS - inTown.length))
    .filter(
      ({ place, metres }, index) =>
        !(spot.rough || place.rough) ||
        metres < (NEARBY_KM - ROUGH_KM) * 1000 ||
        index + inTown.length === 0,
    );
  return byDistance([...inTown, ...others.map(({ place }) => place)], spot);
}

/** For a village with no position: the places of its own town and district, and its area's others. */
export function placesBeside(places: readonly Place[], spot: Spot) {
  const inArea = byDistance(
    places.filter(({ area }) => area === spot.area),
    spot,
  );
  const isClose = (place: Place) => isIn(spot, place) || sharesDistrict(spot, place);
  return { close: inArea.filter(isClose), others: inArea.filter((place) => !isClose(place)) };
}

/** In the order of the towns' names. */
export const byTown = (places: readonly Place[]): { town: string; places: Place[] }[] =>
  sortedByName([...new Set(places.map(townOf))], (town) => town).map((town) => ({
    town,
    places: places.filter((place) => townOf(place) === town),
  }));
