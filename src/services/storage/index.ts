import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { createStore, type StoreState } from './createStore';

// The default export is the one that iOS keeps out of iCloud backups; createAsyncStorage() is not.
export const storage = createStore(AsyncStorage);
export const { save } = storage;

export const useStored = <T>(select: (state: StoreState) => T): T =>
  useStore(storage.store, select);

export const dismissSaveFailure = () => storage.store.setState({ saveFailed: false });
