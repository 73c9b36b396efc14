import * as v from 'valibot';
import { DaySchema } from '../../stored/schemas';
import { Phone, Url, Version, Words } from './common';

export const PlaceKind = v.picklist(['mammography_centre', 'clsc', 'specimen_centre']);

const PlaceSchema = v.strictObject({
  name: Words,
  kind: PlaceKind,
  address: Words,
  city: Words,
  postalCode: v.nullable(v.pipe(v.string(), v.regex(/^[GHJ]\d[A-Z] \d[A-Z]\d$/))),
  phone: v.nullable(Phone),
  afterDialling: v.nullable(Words),
  healthRegion: Words,
  source: v.picklist(['mammography', 'laval', 'ministry']),
});
export type Place = v.InferOutput<typeof PlaceSchema>;

export const PlacesSchema = v.strictObject({
  version: Version,
  checkedOn: DaySchema,
  sources: v.strictObject({ mammography: Url, laval: Url }),
  places: v.array(PlaceSchema),
});

export type Position = { lat: number; lon: number };
export type LocatedPlace = Place & Position;

/** What `npm run generate` writes for Nearby. */
export type Directory = {
  places: LocatedPlace[];
  /** By postal prefix or whole postal code, with no space. */
  postalCodes: Record<string, Position>;
  /** By folded name. Null marks a name that several towns share. */
  towns: Record<string, Position | null>;
};
