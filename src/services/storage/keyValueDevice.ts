import { ALL_KEYS, hasOldKeys, KEYS, OLD_KEYS, type Device, type StoredValues } from './keys';

export type KeyValues = {
  getMany(keys: string[]): Promise<StoredValues>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
};

const ignore = () => undefined;

/** For a store that only one copy of the app uses, and that writes one key at a time. */
export function keyValueDevice(store: KeyValues): Device {
  const read = () => store.getMany(ALL_KEYS).catch(() => store.getMany(ALL_KEYS));
  return {
    read,

    async update(change) {
      const values = await read();
      const { data, counts } = change(values);
      if (data === undefined) {
        if (counts !== undefined) await store.setItem(KEYS.counts, counts);
        return;
      }
      await store.setItem(KEYS.data, data);
      // The change is saved. What is left to do must not make it look failed.
      if (counts !== undefined) await store.setItem(KEYS.counts, counts).catch(ignore);
      if (hasOldKeys(values)) await store.removeMany(Object.values(OLD_KEYS)).catch(ignore);
    },

    async erase(data) {
      if (data === undefined) return store.removeMany(ALL_KEYS);
      // In this order there is room for an opt-out, and it is on the device at every step.
      await store.removeMany(ALL_KEYS.filter((it) => it !== KEYS.data && it !== OLD_KEYS.settings));
      await store.setItem(KEYS.data, data);
      await store.removeMany([OLD_KEYS.settings]);
    },
  };
}
