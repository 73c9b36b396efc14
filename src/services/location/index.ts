import type { Position } from '../../shared/content/schemas/places';
import { Geolocation } from './geolocation';

type LocationOutcome = Position | 'refused' | 'timedOut';

const TIMEOUT_MS = 10_000;
const MAX_AGE_MS = 600_000;
/** The library's timeout starts only after the permission prompt is answered. */
export const GIVE_UP_MS = 30_000;
const TIMEOUT_CODE = 3;

/** Asks for a coarse position. Restricted or switched-off location (code 2) counts as refused. */
export function locate(): Promise<LocationOutcome> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, GIVE_UP_MS, 'timedOut');
    const finish = (outcome: LocationOutcome) => {
      clearTimeout(timer);
      resolve(outcome);
    };
    Geolocation.getCurrentPosition(
      ({ coords }) => finish({ lat: coords.latitude, lon: coords.longitude }),
      ({ code }) => finish(code === TIMEOUT_CODE ? 'timedOut' : 'refused'),
      { enableHighAccuracy: false, timeout: TIMEOUT_MS, maximumAge: MAX_AGE_MS },
    );
  });
}
