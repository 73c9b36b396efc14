import { create } from 'zustand';

type PlaceList = typeof import('../../shared/content/places');

/** The committed places, which are read only once a route offers to list its centres. */
export const usePlaceList = create<PlaceList | 'loading' | 'failed'>(() => 'loading');

export function loadPlaceList(): void {
  import('../../shared/content/places').then(
    (list) => usePlaceList.setState(list, true),
    () => usePlaceList.setState('failed', true),
  );
}
