import { create, useStore } from 'zustand';
import { createStore, type StoreState } from './createStore';
import { askToKeep, device, onChangeElsewhere } from './device';

export const storage = createStore(device);

export const useStored = <T>(select: (state: StoreState) => T): T =>
  useStore(storage.store, select);

export const dismissSaveFailure = () => storage.store.setState({ failure: null });

/** True in a browser that would not promise to keep the data. */
export const useStorageMayBeCleared = create<boolean>(() => false);

onChangeElsewhere(storage.load);

// Firefox puts the request to the person, so it waits until there is something to keep.
const stopWaiting = storage.store.subscribe(({ people }) => {
  if (!people.some(({ profile }) => profile)) return;
  stopWaiting();
  void askToKeep().then((kept) => useStorageMayBeCleared.setState(!kept, true));
});
