import { libraries } from './libraries';
import { reactNative } from './reactNative';

export const missing = new Set<string>();

/** Nothing answers in place of what is not listed, so the app fails as it would without it. */
const notingMissing = (listed: object, prefix: string) =>
  new Proxy(listed, {
    get(target, name) {
      const value: unknown = Reflect.get(target, name);
      if (value === undefined) missing.add(prefix + String(name));
      return value;
    },
  });

export const nativeModules = notingMissing(
  Object.fromEntries(
    Object.entries({ ...reactNative, ...libraries }).map(([name, module]) => [
      name,
      notingMissing(module, `${name}.`),
    ]),
  ),
  '',
);
