import { reply } from '../clock';
import { isIos, phone } from '../engine';
import { calendar } from './calendar';
import { FileAccess, RNDocumentPicker } from './files';
import { constants, emitter, ignore } from './reactNative';

/** The libraries' native halves. Take each reply from the library's `android/` and `ios/` source. */

export const stored = new Map(Object.entries(phone.stored ?? {}));

const [languageCode, countryCode] = phone.locale.split('-');

export const libraries = {
  FileAccess,
  RNDocumentPicker,
  RNAsyncStorage: {
    legacy_multiGet: (keys: string[]) =>
      reply(() => keys.map((key) => [key, stored.get(key) ?? null])),
    legacy_multiSet: (pairs: [string, string][]) =>
      reply(() => pairs.forEach(([key, value]) => stored.set(key, value))),
    legacy_multiRemove: (keys: string[]) => reply(() => keys.forEach((key) => stored.delete(key))),
  },
  ...calendar,
  RNLocalize: {
    getLocales: () => [{ languageCode, countryCode, languageTag: phone.locale, isRTL: false }],
  },
  RNCSafeAreaContext: constants({ initialWindowMetrics: null }),
  RNCNetInfo: {
    ...emitter,
    configure: ignore,
    getCurrentState: () =>
      reply(() => ({
        type: 'wifi',
        isConnected: true,
        details: { isConnectionExpensive: false },
        // On iOS the library's JavaScript works this out, by the ping that the app turns off.
        ...(!isIos && { isInternetReachable: true, isWifiEnabled: true }),
      })),
  },
};
