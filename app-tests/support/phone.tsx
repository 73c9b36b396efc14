import { native } from './native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { App } from '../../src/App';
import { useMessage } from '../../src/services/app/messages';
import { storage } from '../../src/services/storage';
import { device } from '../../src/services/storage/device';
import { opened } from '../../src/services/storage/testing/opened';
import { toStored } from '../../src/services/storage/testing/storedValues.mjs';
import { profileOf } from '../../src/shared/testing/people';
import { useViewModel } from '../../src/services/plan';

/** The whole app, with its real navigator and store. Import this before any of the app's code. */

const inMemory = [storage.store, useViewModel, useMessage];

export const isIos = Platform.OS === 'ios';
export const LAVAL = { jurisdiction: 'quebec', area: '13', hasBreasts: 'yes' };

/** Called at each React commit. */
export const onCommit = jest.fn();

const appStateListeners = new Set();

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T10:00:00') });
  jest.clearAllMocks();
  onCommit.mockReset();
  Linking.openURL.mockResolvedValue(true);
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  native.open.mockImplementation(() => new Promise((close) => (native.closeDialog = close)));
  FileSystem.filesystem.clear();
  await AsyncStorage.clear();
});

const spies = [];

/** `jest.spyOn`, for one test only. `jest.restoreAllMocks` would also empty the preset's mocks. */
export function spyOn(...what) {
  spies.push(jest.spyOn(...what));
  return spies.at(-1);
}

afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

async function forgetWhatIsInMemory() {
  // The store also remembers the text that it last read.
  jest.spyOn(device, 'read').mockResolvedValueOnce({});
  await storage.load();
  for (const store of inMemory) store.setState(store.getInitialState(), true);
}

/** With no answers, it opens on whatever the device holds. */
export async function launch(answers, more = {}) {
  if (answers) await AsyncStorage.setMany(toStored({ profile: profileOf(answers), ...more }));
  await forgetWhatIsInMemory();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App />
    </Profiler>,
  );
  await wait();
}

export function restart() {
  screen.unmount();
  return launch();
}

/** What the next launch would read, with the first person's fields at the top as well. */
export async function stored() {
  const data = (await opened(device)).data();
  return { ...data.people[0], ...data };
}

export const control = (name, role = 'button') => screen.getAllByRole(role, { name })[0];

/** A confirmation's Yes is disabled at first. */
export const enabled = (target) => waitFor(() => expect(target).toBeEnabled(), { timeout: 2000 });

/** Takes a control, or its name. */
export async function press(what, role) {
  const target = what.props ? what : control(what, role);
  if (target.props.accessibilityState?.disabled) await enabled(target);
  fireEvent.press(target);
  await wait();
}

export const pressTab = (name) => press(name, isIos ? 'button' : 'tab');

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

/** The title of the screen in view. */
export const title = () =>
  screen.getAllByRole('heading').find(({ props }) => props['aria-level'] === 1).props.children;

export async function openCheck(name, answers = LAVAL, more) {
  await launch(answers, more);
  await press(new RegExp(`^${name}`));
}

/** The form for a mammogram's appointment, which takes the letter. */
export async function startBooking() {
  await openCheck('Breast screening');
  await press('Yes', 'radio');
  await press(/^A designated mammogram centre/);
  await press('Booked');
}

export async function setAppState(state) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
  await wait();
}

export async function emit(event, payload) {
  await act(async () => DeviceEventEmitter.emit(event, payload));
  await wait();
}

/** From Welcome, through Quebec and Laval, to the first question. */
export async function chooseLaval() {
  await press('Continue');
  await press(/^Quebec/, 'radio');
  await press(/Health region/);
  await type(/^Search by town/, 'Laval');
  await press(/^Laval/, 'radio');
  await press('Next');
}

/** Goes on to the next question and answers it, for each answer in turn. */
export async function answer(...answers) {
  for (const choice of answers) {
    await press('Next');
    await press(choice, 'radio');
  }
}
