import type {
  LocatedPlace,
  Municipality,
  PlacesFile,
  Position,
  Site,
} from '../../src/shared/content/schemas/places';
import type { Contents, Located, Place } from '../../src/shared/places/directory';
import { metresBetween } from '../../src/shared/places/distance';
import { isRural, prefixOf } from '../../src/shared/places/postalCode';
import { sameBuilding, sameSite } from '../places-import/sameSite';
import { gazetteerOf, townAt, townKey } from './placesGazetteer';
import { addMunicipalities, addRuralCode, districtAt } from './placesVillages';

type Entry = Partial<Site> & Pick<Site, 'name' | 'kind' | 'city' | 'area'> & { at?: Located };

/** A town whose sites lie farther apart than this is not at any one of them. */
const WIDEST_TOWN_M = 50_000;

const isClinic = ({ kind }: Site) => kind !== 'mammography_centre';
const positionOf = ({ lat, lon }: LocatedPlace) => ({ lat, lon });

/** A site in both lists keeps its committed entry, which has a number, and gains a position. */
function merged(sites: Site[], imported: LocatedPlace[]): Entry[] {
  const committed = sites.map((site): Entry => {
    const exact = imported.find((place) => sameBuilding(site, place));
    const twin = exact ?? imported.find((place) => isClinic(site) && sameSite(site, place));
    return twin ? { ...site, at: { position: positionOf(twin), rough: !exact } } : site;
  });
  const clinics = sites.filter(isClinic);
  const added = imported
    .filter((place) => !place.onlyLocates && !clinics.some((site) => sameSite(site, place)))
    .filter((place, index, all) => !all.slice(0, index).some((one) => sameBuilding(one, place)))
    .map((place) => ({ ...place, at: { position: positionOf(place), rough: false } }));
  return [...committed, ...added];
}

/** Places the committed sites on the map, adds the imported ones, and indexes what can be typed. */
export function buildDirectory(
  file: PlacesFile,
  imported: LocatedPlace[],
  municipalities: Municipality[] = [],
): Contents {
  const gazetteer = gazetteerOf(file);
  const { towns, postalCodes } = gazetteer;
  addMunicipalities(gazetteer, municipalities);
  const respelled = new Set<string>();

  /** A town takes the spelling of its first site, and one with no position takes that too. */
  function townOf({ city: name, area }: Entry, position?: Position | null) {
    const key = townKey(name, area);
    const town = towns.get(key) ?? townAt(name, area);
    if (!respelled.has(key)) town.name = name;
    if (position && !town.position) {
      const sites = imported.filter((site) => townKey(site.city, site.area) === key);
      if (sites.every((site) => metresBetween(position, site) < WIDEST_TOWN_M)) {
        town.position = position;
      }
    }
    respelled.add(key);
    towns.set(key, town);
    return town;
  }

  const entries = merged(file.places, imported);
  for (const entry of entries) townOf(entry, entry.at?.position);
  const places = entries.map((entry): Place => {
    const { name, kind, area, neighbourhood, note, postalCode = '' } = entry;
    const part = neighbourhood ? towns.get(townKey(neighbourhood, area)) : townOf(entry);
    if (!part) throw new Error(`${name} is in "${neighbourhood}", which area ${area} lacks.`);
    if (note && !file.notes[note]) throw new Error(`${name} has the unknown note "${note}".`);
    const prefix = postalCodes.find(({ code }) => code === prefixOf(postalCode) && !isRural(code));
    const { position, rough } = entry.at ?? prefix ?? { position: part.position, rough: true };

    const town = townOf(entry, position);
    if (isRural(postalCode)) addRuralCode(part, postalCode.replace(' ', ''), postalCodes);
    return {
      ...{ name, kind, area, position, rough },
      district: town.district ?? (position && districtAt(position, area, gazetteer)),
      city: town.name,
      neighbourhood: neighbourhood ? part.name : null,
      address: entry.address ?? null,
      postalCode: postalCode || null,
      phone: entry.phone ?? null,
      afterDialling: entry.afterDialling ?? null,
      note: note ?? null,
      offers: entry.offers ?? null,
      borrowed: position && !entry.at && !prefix && part.rough ? true : null,
    };
  });

  const { language, addressEndings, notes, areaNames } = file;
  return {
    ...{ language, addressEndings, notes, areaNames, places, postalCodes },
    postalLetters: file.postalCodes.letters,
    towns: [...towns.values()],
  };
}
