import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from './createStore';
import { ALL_KEYS } from './keys';
import { alone } from './turns.web';

export const device: Device = {
  getMany: (keys) => AsyncStorage.getMany(keys),
  removeMany: (keys) => AsyncStorage.removeMany(keys),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  alone,
};

export function onChangeElsewhere(listener: () => void) {
  window.addEventListener('storage', ({ key }) => {
    if (key === null || ALL_KEYS.includes(key)) listener();
  });
}

/** Safari clears a site after seven idle days, unless it grants this or is on the Home Screen. */
export async function askToKeep(): Promise<boolean> {
  const granted = await navigator.storage?.persist().catch(() => false);
  return granted || matchMedia('(display-mode: standalone)').matches;
}
