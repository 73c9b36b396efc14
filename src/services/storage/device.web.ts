import { inTransaction, reading, type Values } from './database.web';
import { causeOf } from './failures';
import { KEYS, LATE_COPY, type Device, type StoredValues } from './keys';
import { hasMoved, readOldCopy, replaceOldCopy, resetOldCopy } from './oldCopy.web';

/** The fingerprint of the last old copy that a transaction has dealt with. */
const MOVED_FROM = 'movedFrom';

/** What last happened to the data: `moved`, `edited` or `erased`. */
const LAST = 'last';

type Current = { values: StoredValues; fingerprint?: string; isOldCopy?: boolean };

/**
 * An old copy in localStorage is the data until a transaction has been made from it. Browsers put
 * localStorage on the disk late, so a kill can bring the copy back, even in an earlier state. It
 * then never takes the place of a later edit or deletion.
 */
async function current(store: Pick<Values, 'get'>): Promise<Current> {
  const [data, counts, movedFrom, last] = await Promise.all(
    [KEYS.data, KEYS.counts, MOVED_FROM, LAST].map((key) => store.get(key)),
  );
  const values = { [KEYS.data]: data, [KEYS.counts]: counts };
  const old = readOldCopy();
  if (old && old.fingerprint !== movedFrom) {
    const { fingerprint } = old;
    if (old.replacedMarker || !last || last === 'moved') {
      return { values: old.values, fingerprint, isOldCopy: true };
    }
    if (last === 'edited') return { values: { ...values, [LATE_COPY]: old.text }, fingerprint };
  }
  try {
    // Only here has the new copy been read back.
    if (data ?? last) replaceOldCopy();
  } catch {
    // The data is safe, and the next read tries again.
  }
  return { values };
}

async function read(): Promise<StoredValues> {
  try {
    return (await current(await reading())).values;
  } catch (error) {
    // With no room even to make the database, the old copy is all that there is.
    if (causeOf(error) === 'full' && !hasMoved()) return readOldCopy()?.values ?? {};
    throw error;
  }
}

const putAll = (store: Values, values: StoredValues) =>
  Promise.all(Object.entries(values).map(async ([key, value]) => value && store.put(value, key)));

/** Clearing needs no room, and localStorage has a quota of its own. */
async function eraseWithNoRoom(data?: string) {
  await inTransaction((store) => store.clear()).catch((error: unknown) => {
    if (hasMoved()) throw error;
  });
  resetOldCopy(data);
}

export const device: Device = {
  read,

  async update(change) {
    const isFirstCopy = await inTransaction(async (store) => {
      const { values, fingerprint, isOldCopy } = await current(store);
      const { data, counts, edited } = change(values);
      await putAll(store, {
        [KEYS.data]: data,
        [KEYS.counts]: counts,
        [MOVED_FROM]: data && fingerprint,
        [LAST]: data && (edited ? 'edited' : isOldCopy ? 'moved' : undefined),
      });
      return data && (fingerprint ?? !values[KEYS.data]);
    });
    // Reading it back is what replaces the old copy. If that fails, the next read does it.
    if (isFirstCopy) await read().catch(() => undefined);
  },

  async erase(data) {
    try {
      await inTransaction(async (store) => {
        const { fingerprint } = await current(store);
        await Promise.all(Object.values(KEYS).map(async (key) => store.delete(key)));
        await putAll(store, { [KEYS.data]: data, [MOVED_FROM]: fingerprint, [LAST]: 'erased' });
      });
    } catch (error) {
      if (causeOf(error) === 'full') return eraseWithNoRoom(data);
      throw error;
    }
    replaceOldCopy();
  },
};

export { onChangeElsewhere } from './database.web';

/** Safari clears a site after seven idle days, unless it grants this or is on the Home Screen. */
export async function askToKeep(): Promise<boolean> {
  const granted = await navigator.storage?.persist().catch(() => false);
  return granted || matchMedia('(display-mode: standalone)').matches;
}
