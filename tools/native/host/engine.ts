import type { Phone } from './types';

/** Filled in when the host is bundled. */
declare const PHONE: Phone;
export const phone = PHONE;
export const isIos = phone.platform === 'ios';

type RejectionTracking = { allRejections: true; onUnhandled(id: number, error: unknown): void };

/** The VM's own globals, and those that React Native's JavaScript adds for the native side. */
export const vm = globalThis as unknown as {
  print(line: string): void;
  setImmediate(task: () => void): void;
  HermesInternal: { enablePromiseRejectionTracker(options: RejectionTracking): void };
  RN$AppRegistry: {
    getAppKeys(): string[];
    runApplication(key: string, options: object): void;
  };
};

export const provide = (globals: object): void => void Object.assign(globalThis, globals);

// Taken now, since React Native replaces it.
const { setImmediate } = vm;

/** Resolves once every pending promise job has run. */
export const nextTurn = () => new Promise<void>((resolve) => setImmediate(resolve));

function at(this: ArrayLike<unknown>, index: number) {
  return this[index < 0 ? this.length + index : index];
}

/** Adds what a phone's Hermes has and this older one lacks. Anything more would hide a crash. */
export function catchUpWithPhones(): void {
  for (const { prototype } of [Array, String])
    Object.defineProperty(prototype, 'at', { value: at, writable: true, configurable: true });
  provide({
    // As much as the plural rules need. A phone has no `Intl.PluralRules` either.
    Intl: {
      getCanonicalLocales: (locales: string | string[]) => [locales].flat(),
      NumberFormat: class {
        format = String;
      },
    },
  });
}
