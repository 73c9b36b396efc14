import type { Spoken } from '../content/schemas/common';
import type { PlacesFile, Position } from '../content/schemas/places';
import { foldWords } from '../wording/fold';
import { isRural } from './postalCode';

export type Located = {
  position: Position | null;
  /** The position is borrowed from a town. It can order a list, but gives no distance to show. */
  rough: boolean;
};

export type Place = Located & {
  name: string;
  kind: string;
  area: string;
  district: string | null;
  city: string;
  address: string | null;
  phone: string | null;
  postalCode: string | null;
  neighbourhood: string | null;
  afterDialling: Spoken | null;
  note: string | null;
  offers: string[] | null;
  /** Its village has no position, so it has that of a town nearby. */
  borrowed: true | null;
};

export type Town = Located & {
  name: string;
  area: string;
  /** Its part of the area, such as an MRC. Only the imported municipal directory gives one. */
  district: string | null;
  /** The rural postal codes that are known to serve it, with a space between two. */
  ruralCodes: string | null;
};

/** A postal prefix. `areas` are those it may lie in. */
export type PostalCode = Located & { code: string; areas: string[]; position: Position };

type Details = Pick<PlacesFile, 'language' | 'addressEndings' | 'notes' | 'areaNames'> & {
  postalLetters: string;
};

export type Contents = Details & { places: Place[]; towns: Town[]; postalCodes: PostalCode[] };

export type IndexedTown = Town & {
  words: string[];
  hasPlace: boolean;
  /** A village that the directory lacks may go by the same name. */
  mayHaveNamesake: boolean;
};
export type Directory = Omit<Contents, 'towns'> & { towns: IndexedTown[] };

const COLUMNS = {
  places: [
    ...['name', 'kind', 'area', 'city', 'address', 'phone', 'district', 'postalCode'],
    ...['neighbourhood', 'afterDialling', 'note', 'offers', 'borrowed'],
  ],
  towns: ['name', 'area', 'district', 'ruralCodes'],
  postalCodes: ['code', 'areas'],
};
type Table = keyof typeof COLUMNS;

/** Positions are whole thousandths of a degree, about 100 m, which bytecode stores in half the room. */
const SCALE = 1000;
type Row = [lat: number | null, lon: number | null, rough: 0 | 1, ...cells: unknown[]];
export type PackedDirectory = Details & Record<Table, Row[]>;

export function pack(contents: Contents): PackedDirectory {
  const rows = (table: Table) =>
    contents[table].map(({ position, rough, ...item }): Row => {
      const cells = COLUMNS[table].map((column) => (item as Record<string, unknown>)[column]);
      while (cells.at(-1) === null) cells.pop();
      const whole = (degrees?: number) => (degrees ? Math.round(degrees * SCALE) : null);
      return [whole(position?.lat), whole(position?.lon), rough ? 1 : 0, ...cells];
    });
  return {
    ...contents,
    places: rows('places'),
    towns: rows('towns'),
    postalCodes: rows('postalCodes'),
  };
}

export function unpack(packed: PackedDirectory): Directory {
  const items = <T extends Table>(table: T) =>
    packed[table].map(([lat, lon, rough, ...cells]) => {
      const item: Record<string, unknown> = {
        position: lat === null || lon === null ? null : { lat: lat / SCALE, lon: lon / SCALE },
        rough: rough === 1,
      };
      COLUMNS[table].forEach((column, index) => (item[column] = cells[index] ?? null));
      return item;
    }) as Contents[T];

  const places = items('places');
  const served = new Set(places.flatMap((p) => [p.area + p.city, p.area + p.neighbourhood]));
  const cities = new Set(
    places.flatMap((p) => (p.postalCode && !isRural(p.postalCode) ? [p.area + p.city] : [])),
  );
  const towns = items('towns').map((town) => {
    const words = foldWords(town.name);
    // No village takes a city's name, unless it is a saint's: Sainte-Thérèse is also in Gaspésie.
    const isOwnName = cities.has(town.area + town.name) && words[0] !== 'saint';
    return {
      ...town,
      words,
      hasPlace: served.has(town.area + town.name),
      mayHaveNamesake: !isOwnName && town.district === null,
    };
  });
  return { ...packed, places, towns, postalCodes: items('postalCodes') };
}
