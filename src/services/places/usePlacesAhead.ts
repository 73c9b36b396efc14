import { useEffect } from 'react';
import { afterPaint } from '../../shared/ui';

async function load(jurisdiction: string) {
  const { loadDirectory } = await import('./directories');
  await loadDirectory(jurisdiction);
}

/** For a button that leads to a list of places: reads them ahead. The list says if that fails. */
export function usePlacesAhead(jurisdiction: string): void {
  useEffect(() => afterPaint(() => void load(jurisdiction).catch(() => undefined)), [jurisdiction]);
}
