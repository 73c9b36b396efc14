import { useRef, useState } from 'react';
import { locate } from '../../services/device/location';
import { loadDirectory } from '../../services/places';
import { save, useGuidance, useProfile } from '../../services/plan';
import { useStored } from '../../services/storage';
import { lookUp, QueryError, type Found, type Spot } from '../../shared/places';
import { setSettings } from '../../shared/stored/changes';

type Outcome = {
  /** `query` is what was typed, when that and the person's area at the time led to the spot. */
  found?: Found & { query?: string; home?: string | null };
  error?: QueryError;
  message?: 'nearby.locating' | 'nearby.refused' | 'nearby.unavailable' | 'common.loadFailed';
  /** What a maps app should search near. Never the person's position. */
  near?: string;
};

export type SpotSearch = ReturnType<typeof useSpot>;

/** Where the person wants distances from: a town, a postal code or their position. */
export function useSpot() {
  const { id } = useGuidance();
  const { area } = useProfile();
  const refused = useStored(({ settings }) => settings.locationRefused);
  const [outcome, setOutcome] = useState<Outcome>({});
  const searches = useRef(0);

  /** Only the latest search is shown: a slow position must not replace one typed meanwhile. */
  async function show(search: () => Promise<Outcome>) {
    const turn = ++searches.current;
    const result = await search();
    if (turn === searches.current) setOutcome(result);
  }

  async function byText(query: string): Promise<Outcome> {
    const directory = await loadDirectory(id);
    const near = query.trim();
    if (directory === 'failed') return { message: 'common.loadFailed', near };
    try {
      const found = lookUp(query, directory, area);
      return {
        found: { ...found, query, home: area },
        near: found.namesakes.length ? nameOf(found.spot) : near,
      };
    } catch (error) {
      if (!(error instanceof QueryError)) throw error;
      return { error, near: error.problem === 'tooLong' ? '' : near };
    }
  }

  async function here(): Promise<Outcome> {
    setOutcome({ message: 'nearby.locating' });
    const position = await locate();
    // The library cannot tell the permission without asking for it, so the last answer is kept.
    const locationRefused = position === 'refused';
    if (position !== 'unavailable' && locationRefused !== refused) {
      await save(setSettings({ locationRefused }));
    }
    if (typeof position === 'string') return { message: `nearby.${position}` };
    if ((await loadDirectory(id)) === 'failed') return { message: 'common.loadFailed' };
    return { found: { spot: { name: null, area: null, position, rough: false }, namesakes: [] } };
  }

  /** The town that was in use becomes one of the others, so there is a way back. */
  function choose(spot: Spot) {
    const { found } = outcome;
    const namesakes = found ? [found.spot, ...found.namesakes].filter((one) => one !== spot) : [];
    return show(async () => ({ found: { spot, namesakes }, near: nameOf(spot) }));
  }

  return {
    ...outcome,
    refused,
    choose,
    searchByText: (query: string) => show(() => byText(query)),
    searchHere: () => show(here),
  };
}

const nameOf = ({ name }: Spot) => name ?? '';
