import AsyncStorage from '@react-native-async-storage/async-storage';
import { TooLargeError } from './failures';
import { keyValueDevice } from './keyValueDevice';

/** Android writes a row of any size, but cannot read back one of over 2 MB of UTF-8. */
const MAX_BYTES = 2_000_000;

const count = (text: string, pattern: RegExp) => text.length - text.replace(pattern, '').length;

const fits = (text: string) =>
  text.length * 3 <= MAX_BYTES ||
  text.length + count(text, /[\u0080-\uffff]/g) + count(text, /[\u0800-\uffff]/g) <= MAX_BYTES;

// The default export is the one that iOS keeps out of iCloud backups; createAsyncStorage() is not.
export const device = keyValueDevice({
  getMany: (keys) => AsyncStorage.getMany(keys),
  removeMany: (keys) => AsyncStorage.removeMany(keys),
  async setItem(key, value) {
    if (!fits(value)) throw new TooLargeError();
    await AsyncStorage.setItem(key, value);
  },
});

/** A phone runs one copy of the app. */
export const onChangeElsewhere: (listener: () => void) => void = () => undefined;

/** Resolves to whether the data stays until the person deletes it. */
export const askToKeep = async (): Promise<boolean> => true;
