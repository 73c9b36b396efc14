import { useEffect, useRef, useState } from 'react';
import { locate } from '../../services/location';
import {
  loadPlacesProvider,
  QueryError,
  type PlaceResult,
  type QueryProblem,
} from '../../services/places';
import { save } from '../../services/storage';
import type { Place } from '../../shared/content/schemas/places';
import { setSettings } from '../../shared/stored/changes';

type Outcome = {
  places?: PlaceResult[];
  problem?: QueryProblem;
  message?: 'nearby.locating' | 'nearby.refused' | 'nearby.timedOut' | 'common.loadFailed';
};

const failure = (error: unknown): Outcome =>
  error instanceof QueryError ? { problem: error.problem } : { message: 'common.loadFailed' };

export function usePlaceSearch(kinds: readonly Place['kind'][]) {
  const [outcome, setOutcome] = useState<Outcome>({});
  const searches = useRef(0);

  // Read while the person types. If that fails, the search itself says so.
  useEffect(() => void loadPlacesProvider(kinds).catch(failure), [kinds]);

  /** Only the latest search is shown: a slow position must not replace one typed meanwhile. */
  async function show(search: () => Promise<Outcome>) {
    const turn = ++searches.current;
    const result = await search().catch(failure);
    if (turn === searches.current) setOutcome(result);
  }

  return {
    ...outcome,
    searchByText: (query: string) =>
      show(async () => ({ places: (await loadPlacesProvider(kinds)).searchByText(query) })),
    searchHere: () =>
      show(async () => {
        setOutcome({ message: 'nearby.locating' });
        const position = await locate();
        // Android would prompt again on every call, so the refusal is the app's to remember.
        if (position === 'refused') await save(setSettings({ locationRefused: true }));
        if (typeof position === 'string') return { message: `nearby.${position}` };
        return { places: (await loadPlacesProvider(kinds)).search(position.lat, position.lon) };
      }),
  };
}
