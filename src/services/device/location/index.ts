import { AppState } from 'react-native';
import type { Position } from '../../../shared/content/schemas/places';
import { Geolocation, LIBRARY_TIMEOUT_MS } from './geolocation';

type LocationOutcome = Position | 'refused' | 'unavailable';

const MAX_AGE_MS = 600_000;
const PERMISSION_DENIED = 1;
export const GIVE_UP_MS = 30_000;

/** Asks for a coarse position. No fix, a time-out and switched-off location are not refusals. */
export function locate(): Promise<LocationOutcome> {
  return new Promise((resolve) => {
    const wait = () => setTimeout(() => finish('unavailable'), GIVE_UP_MS);
    let timer = wait();
    // A phone's permission prompt makes the app inactive, and reading it takes as long as it takes.
    const prompt = AppState.addEventListener('change', (state) => {
      clearTimeout(timer);
      if (state === 'active') timer = wait();
    });
    function finish(outcome: LocationOutcome) {
      clearTimeout(timer);
      prompt.remove();
      resolve(outcome);
    }
    Geolocation.getCurrentPosition(
      ({ coords }) => finish({ lat: coords.latitude, lon: coords.longitude }),
      ({ code }) => finish(code === PERMISSION_DENIED ? 'refused' : 'unavailable'),
      { enableHighAccuracy: false, timeout: LIBRARY_TIMEOUT_MS, maximumAge: MAX_AGE_MS },
    );
  });
}
