import { AppState } from 'react-native';
import { refreshToday } from './clock';
import { storage } from './storage';
import { usageCounts } from './usage-counts';

const CLOCK_CHECK_MS = 60_000;

function wake() {
  refreshToday();
  void storage.load().then(usageCounts.sendIfDue);
}

/** Keeps the date and the stored data current while the app runs. Returns how to stop. */
export function startServices(): () => void {
  wake();
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
  const clock = setInterval(refreshToday, CLOCK_CHECK_MS);
  return () => {
    foreground.remove();
    clearInterval(clock);
  };
}
