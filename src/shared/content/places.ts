import placeFile from './data/places.json';
import type { Place } from './schemas/places';

export const places = placeFile.places as Place[];
export const placeSources = placeFile.sources;
