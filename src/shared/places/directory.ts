import type { Spoken } from '../content/schemas/common';
import type { PlacesFile, Position } from '../content/schemas/places';
import { foldWords } from '../text/fold';

export type Located = {
  position: Position | null;
  /** The position is borrowed from a town. It can order a list, but gives no distance to show. */
  rough: boolean;
};

export type Place = Located & {
  name: string;
  kind: string;
  area: string;
  city: string;
  address: string | null;
  phone: string | null;
  postalCode: string | null;
  neighbourhood: string | null;
  afterDialling: Spoken | null;
  note: string | null;
  offers: string[] | null;
};

export type Town = Located & { name: string; area: string };

/** A postal prefix, or a whole code whose prefix is rural. `areas` are those it may lie in. */
export type PostalCode = Located & { code: string; areas: string[]; position: Position };

type Details = Pick<PlacesFile, 'language' | 'addressEndings' | 'notes' | 'areaNames'> & {
  postalLetters: string;
};

export type Contents = Details & { places: Place[]; towns: Town[]; postalCodes: PostalCode[] };

export type IndexedTown = Town & { words: string[]; hasPlace: boolean };
export type Directory = Omit<Contents, 'towns'> & { towns: IndexedTown[] };

const COLUMNS = {
  places: [
    ...['name', 'kind', 'area', 'city', 'address', 'phone', 'postalCode', 'neighbourhood'],
    ...['afterDialling', 'note', 'offers'],
  ],
  towns: ['name', 'area'],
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
  const towns = items('towns').map((town) => ({
    ...town,
    words: foldWords(town.name),
    hasPlace: served.has(town.area + town.name),
  }));
  return { ...packed, places, towns, postalCodes: items('postalCodes') };
}
