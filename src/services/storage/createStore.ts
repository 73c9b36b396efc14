import { createStore as createZustandStore } from 'zustand';
import type { Change } from '../../shared/stored/changes';
import { NOTHING_STORED, type StoredData } from '../../shared/stored/schemas';
import { decode, encode, NewerFormatError, PARTS, type Decoded, type Part } from './codec';
import { ALL_KEYS, KEYS } from './keys';

type KeyValueStorage = {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
};

export type StoreState = StoredData & {
  phase: 'loading' | 'ready' | 'readFailed' | 'newerFormat';
  /** Parts that could not be read whole, and that the person has not yet been told about. */
  damaged: Part[];
  /** A copy of every unreadable value ever found, one JSON line each. */
  keptAside: string;
  saveFailed: boolean;
};

/**
 * The state shown is always what the device holds. Each save reads, changes and writes, one at a
 * time, so nothing is written before loading ends or over what another browser tab saved.
 */
export function createStore(storage: KeyValueStorage) {
  const store = createZustandStore<StoreState>(() => ({
    ...NOTHING_STORED,
    phase: 'loading',
    damaged: [],
    keptAside: '',
    saveFailed: false,
  }));
  const known = new Map<Part, Decoded & { raw: string | null }>();

  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(() => undefined);
    return result;
  }

  async function read() {
    const stored = await storage.getMany(ALL_KEYS).catch(() => storage.getMany(ALL_KEYS));
    const before = stored[KEYS.keptAside] ?? '';
    let keptAside = before;
    const damaged = new Set(store.getState().damaged);
    const values = PARTS.map((part) => {
      const raw = stored[KEYS[part]] ?? null;
      const cached = known.get(part);
      const entry = cached?.raw === raw ? cached : { raw, ...decode(part, raw) };
      known.set(part, entry);
      if (entry.damaged) {
        const line = `${JSON.stringify({ key: KEYS[part], raw })}\n`;
        if (!keptAside.includes(line)) keptAside += line;
        damaged.add(part);
      }
      return [part, entry.value];
    });
    if (keptAside !== before) await storage.setMany({ [KEYS.keptAside]: keptAside });
    const data = Object.fromEntries(values) as StoredData;
    store.setState({ ...data, keptAside, damaged: [...damaged], phase: 'ready' });
  }

  async function write(change: Change) {
    await read();
    const edit = change(store.getState());
    const entries = PARTS.flatMap((part) => {
      const value = edit[part];
      return value === undefined ? [] : [{ part, value, raw: encode(value) }];
    });
    if (entries.length === 0) return;
    await storage.setMany(Object.fromEntries(entries.map(({ part, raw }) => [KEYS[part], raw])));
    for (const { part, value, raw } of entries) known.set(part, { raw, value, damaged: false });
    store.setState(edit);
  }

  const succeeds = (task: () => Promise<void>) =>
    inTurn(task).then(
      () => true,
      () => false,
    );

  async function reported(task: () => Promise<void>) {
    const saved = await succeeds(task);
    store.setState({ saveFailed: !saved });
    return saved;
  }

  return {
    store,

    load: () =>
      inTurn(read).catch((error: unknown) => {
        if (error instanceof NewerFormatError) store.setState({ phase: 'newerFormat' });
        else if (store.getState().phase !== 'ready') store.setState({ phase: 'readFailed' });
      }),

    /** Resolves to false, and tells the person, when the change was not saved. */
    save: (change: Change) => reported(() => write(change)),

    /** For the app's own bookkeeping, whose failure is not the person's concern. */
    saveQuietly: (change: Change) => succeeds(() => write(change)),

    /** Replaces damaged values, already copied aside, with what could be read of them. */
    acceptDamage: () =>
      reported(async () => {
        await write((data) =>
          Object.fromEntries(store.getState().damaged.map((part) => [part, data[part]])),
        );
        store.setState({ damaged: [] });
      }),

    deleteAll: () =>
      reported(async () => {
        await storage.removeMany(ALL_KEYS);
        store.setState({ damaged: [] });
        await read();
      }),
  };
}

export type Store = ReturnType<typeof createStore>;
