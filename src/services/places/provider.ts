import { lookUp, placesAround, type Directory, type PlaceResult } from '../../shared/places';

export type PlacesProvider = {
  /** The places within `NEARBY_KM`, nearest first. */
  search(lat: number, lon: number): PlaceResult[];
  /** The same around a postal code or town. Throws `QueryError` when it cannot be placed. */
  searchByText(query: string): PlaceResult[];
};

/** `home` is the person's area, which settles a name that several towns share. */
export function createPlacesProvider(
  directory: Directory,
  kinds: readonly string[],
  home: string | null = null,
): PlacesProvider {
  const places = directory.places.filter(({ kind }) => kinds.includes(kind));
  return {
    search: (lat, lon) =>
      placesAround(places, { name: null, area: null, position: { lat, lon }, rough: false }),
    searchByText: (query) => placesAround(places, lookUp(query, directory, home).spot),
  };
}
