import AsyncStorage from '@react-native-async-storage/async-storage';
import { refreshToday } from '../../device/clock';
import { storage } from '../../storage';
import { toStored } from '../../storage/testing/storedValues.mjs';
import { followStoredData, useViewModel } from '../viewModel';

/** The view model over the real store, with no screens. Time passes only when a test says so. */

let stop;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-06T10:00:00') });
  refreshToday();
});
afterEach(() => stop?.());

export const plan = () => useViewModel.getState().view.plan;

/** Lets all happen that needs no frame. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

export const paint = () => jest.advanceTimersByTimeAsync(50);

/** Puts a person on the device and reads it, as at start-up or after another window's save. */
export async function readFromDevice(person) {
  await AsyncStorage.setMany(toStored(person));
  await storage.load();
  await settle();
}

/** Stops short of the first paint. */
export async function start(person) {
  await readFromDevice(person);
  useViewModel.setState(useViewModel.getInitialState(), true);
  stop = followStoredData();
  await settle();
}
