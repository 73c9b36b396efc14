import type { LocatedPlace, PlacesFile, Site } from '../../src/shared/content/schemas/places';
import type { Contents, Located, Place } from '../../src/shared/places/directory';
import { isRural, prefixOf } from '../../src/shared/places/postalCode';
import { sameBuilding, sameSite } from '../places-import/sameSite';
import { gazetteerOf, townKey } from './placesGazetteer';

type Entry = Partial<Site> & Pick<Site, 'name' | 'kind' | 'city' | 'area'> & { at?: Located };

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
export function buildDirectory(file: PlacesFile, imported: LocatedPlace[]): Contents {
  const { towns, postalCodes } = gazetteerOf(file);
  const respelled = new Set<string>();

  /** A town takes the spelling of its first site, and one that is missing takes its position too. */
  function townOf({ city: name, area, at }: Entry) {
    const key = townKey(name, area);
    const town = towns.get(key) ?? { name, area, position: null, rough: true };
    if (!respelled.has(key)) town.name = name;
    if (!town.position && at) town.position = at.position;
    respelled.add(key);
    towns.set(key, town);
    return town;
  }

  const entries = merged(file.places, imported);
  entries.forEach(townOf);
  const places = entries.map((entry): Place => {
    const { name, kind, area, neighbourhood, note, postalCode = '' } = entry;
    const town = townOf(entry);
    const part = neighbourhood ? towns.get(townKey(neighbourhood, area)) : town;
    if (!part) throw new Error(`${name} is in "${neighbourhood}", which area ${area} lacks.`);
    if (note && !file.notes[note]) throw new Error(`${name} has the unknown note "${note}".`);
    const prefix = postalCodes.find(({ code }) => code === prefixOf(postalCode) && !isRural(code));
    const { position, rough } = entry.at ?? prefix ?? { position: part.position, rough: true };

    const code = postalCode.replace(' ', '');
    if (position && isRural(code) && !postalCodes.some((known) => known.code === code)) {
      postalCodes.push({ code, areas: [area], position, rough: true });
    }
    return {
      ...{ name, kind, area, position, rough },
      city: town.name,
      neighbourhood: neighbourhood ? part.name : null,
      address: entry.address ?? null,
      postalCode: postalCode || null,
      phone: entry.phone ?? null,
      afterDialling: entry.afterDialling ?? null,
      note: note ?? null,
      offers: entry.offers ?? null,
    };
  });

  const { language, addressEndings, notes, areaNames } = file;
  return {
    ...{ language, addressEndings, notes, areaNames, places, postalCodes },
    postalLetters: file.postalCodes.letters,
    towns: [...towns.values()],
  };
}
