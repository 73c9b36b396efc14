import type { Position } from '../content/schemas/places';
import type { Directory, Place } from './directory';
import { metresBetween } from './distance';
import type { Spot } from './lookUp';
import { isIn } from './nearest';
import { isRural } from './postalCode';

/** This close to a town, site or urban postal prefix, the person is taken to be there. */
const SAME_PLACE_M = 4_000;
/** How far past the nearest town another area may begin, and a site lie from a borrowed position. */
const REACH_M = 25_000;
/** Farther than this from every town, the person is outside the jurisdiction. */
const OUTSIDE_M = 250_000;

export type Arrangement = {
  /** What is left of the list that was in order of distance. */
  sorted: Place[];
  /** Those that may be local, though no position can show it. */
  unplaced: Place[];
  unplacedFirst: boolean;
};

/** The areas that a position may be in, and whether it is away from all that the directory places. */
function surroundings(position: Position, { towns, places, postalCodes }: Directory) {
  const marks = [...towns, ...places].map(({ area, position: at }) => ({
    area,
    metres: metresBetween(position, at),
  }));
  const nearestOf = (list: typeof marks) =>
    list.reduce((least, { metres }) => Math.min(least, metres), Infinity);
  const nearest = nearestOf(marks);
  if (nearest > OUTSIDE_M) return { areas: new Set<string>(), isAway: false };

  const isAway =
    nearest > SAME_PLACE_M &&
    !postalCodes.some(
      (prefix) => !isRural(prefix.code) && metresBetween(position, prefix.position) <= SAME_PLACE_M,
    );
  // An area with no site must not hide the next: Radisson's nearest town is in the Cree territory.
  const served = new Set(places.map(({ area }) => area));
  const open = isAway ? marks.filter(({ area }) => served.has(area)) : marks;
  const limit = nearestOf(open) + Math.min(nearest, REACH_M);
  const areas = new Set(open.filter(({ metres }) => metres <= limit).map(({ area }) => area));
  return { areas, isAway };
}

/**
 * Sets apart those of `all` that a list `sorted` by distance would pass over. They come first for
 * a person who may be in one of their villages, and when there is nothing else.
 */
export function withUnplaced(
  sorted: Place[],
  all: readonly Place[],
  spot: Spot,
  directory: Directory,
): Arrangement {
  const { position } = spot;
  const doubtful = all.filter((place) => (!place.position || place.borrowed) && !isIn(spot, place));
  if (!position || doubtful.length === 0) return { sorted, unplaced: [], unplacedFirst: false };

  const around = surroundings(position, directory);
  const areas = spot.area === null ? around.areas : new Set([spot.area]);
  const isAway = spot.name === null && around.isAway;
  const unplaced = doubtful.filter((place) =>
    place.position
      ? isAway && metresBetween(position, place.position) < REACH_M
      : areas.has(place.area),
  );
  // A list by distance holds copies.
  const isSetApart = ({ name, address }: Place) =>
    unplaced.some((place) => place.name === name && place.address === address);
  const rest = sorted.filter((place) => !isSetApart(place));
  return {
    sorted: rest,
    unplaced,
    unplacedFirst: unplaced.length > 0 && (isAway || rest.length === 0),
  };
}
