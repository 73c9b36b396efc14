import { AppState } from 'react-native';
import { refreshToday } from '../device/clock';
import { forgetFiles } from '../device/files';
import { offerOwnGuidanceOnce } from '../plan/ownGuidance';
import { followStoredData } from '../plan/viewModel';
import { storage } from '../storage';
import { watchForUpdates } from './updates';
import { usageCounts } from '../usage-counts';

const CLOCK_CHECK_MS = 60_000;

function wake() {
  refreshToday();
  void storage.load().then(usageCounts.sendIfDue);
}

/** Keeps the date, the stored data and the content current while the app runs. Returns how to stop. */
export function startServices(): () => void {
  const stops = [followStoredData(), offerOwnGuidanceOnce(), watchForUpdates()];
  wake();
  void forgetFiles();
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
  const clock = setInterval(refreshToday, CLOCK_CHECK_MS);
  return () => {
    stops.forEach((stop) => stop());
    foreground.remove();
    clearInterval(clock);
  };
}
