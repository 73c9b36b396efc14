import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import { causeOf } from './failures';
import { KEYS, type Device, type StoredValues } from './keys';
import { readOldCopy, replaceOldCopy } from './oldCopy.web';

const NAME = 'checkup-guide';
const STORE = 'values';

/** The fingerprint of the old copy that the data was made from. */
const MOVED_FROM = 'movedFrom';

/** Strict: a transaction is not complete until it is on the disk. */
const DURABLE = { durability: 'strict' } as const;

const otherWindows = new BroadcastChannel(NAME);

let connection: Promise<IDBPDatabase> | undefined;

function database(): Promise<IDBPDatabase> {
  const forget = () => (connection = undefined);
  if (!connection) {
    connection = openDB(NAME, 1, {
      upgrade: (db) => db.createObjectStore(STORE),
      terminated: forget,
    });
    connection.catch(forget);
  }
  return connection;
}

/**
 * An old copy in localStorage is the data until a transaction has been made from it. After that it
 * is only left over, even if a browser that was killed brings it back.
 */
async function current(store: { get(key: string): Promise<string | undefined> }) {
  const [data, counts, movedFrom] = await Promise.all(
    [KEYS.data, KEYS.counts, MOVED_FROM].map((key) => store.get(key)),
  );
  const old = readOldCopy();
  if (old && old.fingerprint !== movedFrom) return old;
  // Only here has the new copy been read back.
  if (data !== undefined) replaceOldCopy();
  const values: StoredValues = { [KEYS.data]: data, [KEYS.counts]: counts };
  return { values, fingerprint: undefined };
}

async function read(): Promise<StoredValues> {
  try {
    return (await current((await database()).transaction(STORE).store)).values;
  } catch (error) {
    // With no room even to make the database, the old copy is all that there is.
    if (causeOf(error) === 'full') return readOldCopy()?.values ?? {};
    throw error;
  }
}

type Store = IDBPObjectStore<unknown, [typeof STORE], typeof STORE, 'readwrite'>;

async function inTransaction<T>(work: (store: Store) => Promise<T>): Promise<T> {
  const transaction = (await database()).transaction(STORE, 'readwrite', DURABLE);
  const [result] = await Promise.all([work(transaction.store), transaction.done]);
  otherWindows.postMessage(null);
  return result;
}

const putAll = (store: Store, values: StoredValues) =>
  Promise.all(Object.entries(values).map(([key, value]) => value && store.put(value, key)));

export const device: Device = {
  read,

  async update(change) {
    const isFirstCopy = await inTransaction(async (store) => {
      const { values, fingerprint } = await current(store);
      const { data, counts } = change(values);
      const movedFrom = data && fingerprint;
      await putAll(store, { [KEYS.data]: data, [KEYS.counts]: counts, [MOVED_FROM]: movedFrom });
      return data && (fingerprint ?? !values[KEYS.data]);
    });
    // Reading it back is what replaces the old copy. If that fails, the next read does it.
    if (isFirstCopy) await read().catch(() => undefined);
  },

  async erase(data) {
    await inTransaction(async (store) => {
      const { fingerprint } = await current(store);
      await Promise.all(Object.values(KEYS).map((key) => store.delete(key)));
      await putAll(store, { [KEYS.data]: data, [MOVED_FROM]: fingerprint });
    });
    replaceOldCopy();
  },
};

export function onChangeElsewhere(listener: () => void) {
  otherWindows.addEventListener('message', listener);
}

/** Safari clears a site after seven idle days, unless it grants this or is on the Home Screen. */
export async function askToKeep(): Promise<boolean> {
  const granted = await navigator.storage?.persist().catch(() => false);
  return granted || matchMedia('(display-mode: standalone)').matches;
}
