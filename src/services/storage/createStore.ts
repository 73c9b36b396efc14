import { createStore as createZustandStore } from 'zustand';
import {
  DEFAULT_SETTINGS,
  NO_COUNTS,
  type Change,
  type Quarantined,
  type StoredData,
} from '../../shared/stored';
import type { Contents } from '../../shared/stored/migrate';
import { withUnchangedFields } from '../../shared/stored/unchanged';
import { decode, decodeCounts, encode, encodeCounts, isCurrent, NOTHING } from './codec';
import { causeOf, type Failure } from './failures';
import { KEYS, type Device, type StoredValues } from './keys';

export type StoreState = Contents &
  StoredData & {
    phase: 'loading' | 'ready' | 'readFailed' | 'newerFormat';
    /** Why the last save or deletion failed. */
    failure: Failure | null;
  };

export type SaveHooks = {
  /** Runs in turn, before the save. If it throws, nothing is saved. */
  prepare?: () => Promise<void>;
  /** Runs as the new state is published, so that React draws what both do in one commit. */
  onSaved?: () => void;
};

const ignore = () => undefined;

/**
 * The state shown is always what the device holds. Each save reads, changes and writes, one at a
 * time, so nothing is written before loading ends or over what another window saved.
 */
export function createStore(device: Device) {
  const store = createZustandStore<StoreState>(() => ({
    ...NOTHING,
    counts: NO_COUNTS,
    phase: 'loading',
    failure: null,
  }));
  /** The text that the state was last read from or written as. */
  let shown: string | undefined;
  /** Damage whose notice was closed, until there is room to store that. */
  let accepted = new Set<string>();

  const withAccepted = (items: Quarantined[]) =>
    items.map((item) => (accepted.has(item.raw) ? { ...item, told: true } : item));

  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = queue.then(task);
    queue = result.catch(ignore);
    return result;
  }

  const textIn = (values: StoredValues) => (isCurrent(values) && values[KEYS.data]) || undefined;

  /** Only a text that differs from the one shown is read again. */
  const contentsOf = (values: StoredValues): Contents =>
    shown && textIn(values) === shown ? store.getState() : decode(values);

  /** Publishes what the device holds. Parts that did not change stay the same objects. */
  function show(values: StoredValues) {
    const before = store.getState();
    const { settings, people, quarantined } = contentsOf(values);
    const alike = (id: string) => before.people.find((person) => person.id === id);
    const now: StoreState = {
      settings,
      people: people.map((person) => withUnchangedFields(alike(person.id), person)),
      quarantined: withAccepted(quarantined),
      counts: decodeCounts(values),
      phase: 'ready',
      failure: before.failure,
    };
    shown = textIn(values);
    store.setState(withUnchangedFields(before, now), true);
  }

  /** One write holds the change, what is quarantined and any migration, so none can be half done. */
  async function write(change: Change, andThen: Partial<StoreState> = {}, onSaved = ignore) {
    let edit: Partial<StoredData> = {};
    let data: string | undefined;
    await device.update((values) => {
      show(values);
      edit = change(store.getState());
      const { settings, people, quarantined, counts } = { ...store.getState(), ...edit };
      const migrating = !isCurrent(values);
      const edited = Boolean(edit.settings ?? edit.people);
      data = migrating || edited ? encode({ settings, people, quarantined }) : undefined;
      return { data, edited, counts: migrating || edit.counts ? encodeCounts(counts) : undefined };
    });
    shown = data ?? shown;
    store.setState({ ...edit, ...andThen });
    onSaved();
  }

  async function erase() {
    // Settings that cannot be read may hold an opt-out.
    const optedOut = await device
      .read()
      .then((values) => !contentsOf(values).settings.sendCounts)
      .catch(() => true);
    const settings = { ...DEFAULT_SETTINGS, sendCounts: false };
    await device.erase(optedOut ? encode({ ...NOTHING, settings }) : undefined);
    accepted = new Set();
    show(await device.read());
  }

  /** Resolves to why the task failed, or to null. */
  const attempt = (task: () => Promise<void>) => inTurn(task).then(() => null, causeOf);

  /** For the app's own bookkeeping, whose failure is not the person's concern. */
  const saveQuietly = async (change: Change, { prepare }: SaveHooks = {}) =>
    (await attempt(async () => (await prepare?.(), write(change)))) === null;

  return {
    store,
    saveQuietly,

    async load() {
      let values: StoredValues;
      try {
        values = await inTurn(async () => {
          const read = await device.read();
          show(read);
          return read;
        });
      } catch (error) {
        if (causeOf(error) === 'newerFormat') store.setState({ phase: 'newerFormat' });
        else if (store.getState().phase !== 'ready') store.setState({ phase: 'readFailed' });
        return;
      }
      // The app is already open. With no room to migrate, the old format stays until there is.
      if (!isCurrent(values)) await saveQuietly(() => ({}));
    },

    /** Resolves to false, and tells the person why, when the change was not saved. */
    async save(change: Change, { prepare, onSaved }: SaveHooks = {}) {
      const failure = await attempt(async () => {
        await prepare?.();
        await write(change, { failure: null }, () => void onSaved?.());
      });
      if (failure) store.setState({ failure });
      return !failure;
    },

    /** Closes the notice about damage, even when there is no room to remember that. */
    async acceptDamage() {
      accepted = new Set(store.getState().quarantined.map(({ raw }) => raw));
      store.setState(({ quarantined }) => ({ quarantined: withAccepted(quarantined) }));
      await saveQuietly(({ people }) => ({ people }));
    },

    async deleteAll() {
      const failure = (await attempt(erase)) && 'deleteFailed';
      store.setState({ failure });
      return !failure;
    },
  };
}

export type Store = ReturnType<typeof createStore>;
