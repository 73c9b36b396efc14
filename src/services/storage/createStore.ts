import { createStore as createZustandStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { Change } from '../../shared/stored/changes';
import { FORMAT, NOTHING_STORED, type StoredData } from '../../shared/stored/schemas';
import { createCodec, decodeCounts, encodeCounts, type Aside, type Contents } from './codec';
import { causeOf, NewerFormatError, type Failure } from './failures';
import { hasOldKeys, isFormatOne, readFormatOne } from './formatOne';
import { ALL_KEYS, KEYS, OLD_KEYS, type StoredValues } from './keys';

export type Device = {
  getMany(keys: string[]): Promise<StoredValues>;
  setItem(key: string, value: string): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  /** Runs a task while no other window writes, and once all that they wrote can be read. */
  alone<T>(task: () => Promise<T>): Promise<T>;
};

export type StoreState = StoredData & {
  phase: 'loading' | 'ready' | 'readFailed' | 'newerFormat';
  /** Parts that could not be read whole, and that the person has not yet been told about. */
  damaged: Aside['part'][];
  /** Every unreadable item ever found, one a line. */
  keptAside: string;
  /** Why the last save or deletion failed. */
  failure: Failure | null;
};

const formatOf = (raw: string | null) => Number(/^\{\s*"format":\s*(\d+)/.exec(raw ?? '')?.[1]);
const ignore = () => undefined;

/**
 * The state shown is always what the device holds. Each save reads, changes and writes, one at a
 * time, so nothing is written before loading ends or over what another window saved.
 */
export function createStore(device: Device) {
  const store = createZustandStore<StoreState>(() => ({
    ...NOTHING_STORED,
    phase: 'loading',
    damaged: [],
    keptAside: '',
    failure: null,
  }));
  const { encode, decode } = createCodec();
  let values: StoredValues = {};
  let contents = decode(null);
  let counts = NOTHING_STORED.counts;
  /** Damage whose notice was closed, until there is room to store that. */
  let accepted = new Set<string>();

  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(ignore);
    return result;
  }

  function show(now: StoredValues) {
    if (Object.values(now).some((raw) => formatOf(raw) > FORMAT)) throw new NewerFormatError();
    const changed = (key: string) => now[key] !== values[key];
    if (changed(KEYS.counts)) counts = decodeCounts(now[KEYS.counts] ?? null);
    if (ALL_KEYS.some((key) => key !== KEYS.counts && changed(key))) {
      contents = decode(isFormatOne(now) ? encode(readFormatOne(now)) : (now[KEYS.data] ?? null));
    }
    values = now;

    const { aside, ...data } = contents;
    const untold = aside.filter(({ raw, told }) => !told && !accepted.has(raw));
    const damaged = [...new Set(untold.map(({ part }) => part))];
    store.setState((before) => ({
      ...data,
      counts,
      phase: 'ready',
      damaged: shallow(before.damaged, damaged) ? before.damaged : damaged,
      keptAside: aside.map(({ raw }) => raw).join('\n'),
    }));
  }

  const read = async () =>
    show(await device.getMany(ALL_KEYS).catch(() => device.getMany(ALL_KEYS)));

  async function put(key: string, text: string) {
    if (text === values[key]) return;
    await device.setItem(key, text);
    show({ ...values, [key]: text });
  }

  /** One write holds the change, what is kept aside and any migration, so none can be half done. */
  async function writeContents(next: Contents) {
    const aside = next.aside.map((item) =>
      accepted.has(item.raw) ? { ...item, told: true } : item,
    );
    await put(KEYS.data, encode({ ...next, aside }));
    accepted = new Set();
    if (hasOldKeys(values)) await device.removeMany(Object.values(OLD_KEYS)).catch(ignore);
  }

  async function write(change: Change) {
    await read();
    const { counts: newCounts, ...edit } = change(store.getState());
    const countsText = newCounts && encodeCounts(newCounts);
    const parts = Object.entries(edit).filter(([, value]) => value !== undefined);
    const personal = parts.length > 0;
    if (personal) await writeContents({ ...contents, ...Object.fromEntries(parts) });
    if (!countsText) return;
    // Counts that cannot be written must not make a saved change look failed.
    await put(KEYS.counts, countsText).catch((error: unknown) => {
      if (!personal) throw error;
    });
  }

  async function rewrite() {
    await read();
    if (isFormatOne(values) || values[KEYS.data]) await writeContents(contents);
  }

  async function erase() {
    // Settings that cannot be read may hold an opt-out.
    const optedOut = await read().then(
      () => !contents.settings.sendCounts,
      () => true,
    );
    if (optedOut) {
      // In this order, there is room for the opt-out, and it is on the device at every step.
      await device.removeMany(
        ALL_KEYS.filter((key) => key !== KEYS.data && key !== OLD_KEYS.settings),
      );
      const settings = { ...NOTHING_STORED.settings, sendCounts: false };
      await device.setItem(KEYS.data, encode({ ...NOTHING_STORED, settings, aside: [] }));
      await device.removeMany([OLD_KEYS.settings]);
    } else {
      await device.removeMany(ALL_KEYS);
    }
    await read();
  }

  /** Resolves to why the task failed, or to null. */
  const attempt = (task: () => Promise<void>) =>
    inTurn(() => device.alone(task)).then(() => null, causeOf);

  function report(failure: Failure | null) {
    store.setState({ failure });
    return failure === null;
  }

  return {
    store,

    async load() {
      try {
        await inTurn(read);
      } catch (error) {
        if (error instanceof NewerFormatError) store.setState({ phase: 'newerFormat' });
        else if (store.getState().phase !== 'ready') store.setState({ phase: 'readFailed' });
        return;
      }
      // The app is already open. With no room to migrate, format 1 stays as it is until there is.
      if (isFormatOne(values) || hasOldKeys(values)) await attempt(rewrite);
    },

    /** Resolves to false, and tells the person why, when the change was not saved. */
    save: async (change: Change) => report(await attempt(() => write(change))),

    /** For the app's own bookkeeping, whose failure is not the person's concern. */
    saveQuietly: async (change: Change) => (await attempt(() => write(change))) === null,

    /** Closes the notice about damage, even when there is no room to remember that. */
    async acceptDamage() {
      accepted = new Set(contents.aside.map(({ raw }) => raw));
      store.setState({ damaged: [] });
      await attempt(rewrite);
    },

    deleteAll: async () => report((await attempt(erase)) && 'deleteFailed'),
  };
}

export type Store = ReturnType<typeof createStore>;
