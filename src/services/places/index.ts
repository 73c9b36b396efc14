import type { Directory, Place } from '../../shared/content/schemas/places';
import { createPlacesProvider, type PlacesProvider } from './provider';

export * from './provider';

/** The directory is read here, on first use, and never at start-up. */
export async function loadPlacesProvider(kinds: readonly Place['kind'][]): Promise<PlacesProvider> {
  const file = await import('../../shared/content/generated/directory.json');
  return createPlacesProvider(file.default as Directory, kinds);
}
