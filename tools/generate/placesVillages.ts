import type { Municipality, Position } from '../../src/shared/content/schemas/places';
import type { PostalCode, Town } from '../../src/shared/places/directory';
import { metresBetween, sortedBy } from '../../src/shared/places/distance';
import { prefixOf } from '../../src/shared/places/postalCode';
import { townAt, townKey, type Gazetteer } from './placesGazetteer';

/** A borough or a hamlet is in no municipal list, and takes the district of a town this close. */
const SAME_DISTRICT_M = 25_000;

export function addRuralCode(town: Town, code: string, prefixes: PostalCode[]): void {
  town.ruralCodes = [...new Set([...(town.ruralCodes?.split(' ') ?? []), code])].join(' ');
  const prefix = prefixes.find((known) => known.code === prefixOf(code));
  if (prefix && !prefix.areas.includes(town.area)) prefix.areas.push(town.area);
}

/** A known town keeps its spelling and position. Any other joins with no position. */
export function addMunicipalities({ towns, postalCodes }: Gazetteer, list: Municipality[]): void {
  for (const { name, area, district, ruralCodes } of list) {
    const town = towns.get(townKey(name, area)) ?? townAt(name, area);
    towns.set(townKey(name, area), town);
    town.district = district;
    for (const code of ruralCodes) addRuralCode(town, code, postalCodes);
  }
}

export function districtAt(position: Position, area: string, { towns }: Gazetteer): string | null {
  const metres = (town: Town) => metresBetween(position, town.position);
  const close = [...towns.values()].filter(
    (town) => town.area === area && town.district && metres(town) < SAME_DISTRICT_M,
  );
  return sortedBy(close, metres)[0]?.district ?? null;
}
