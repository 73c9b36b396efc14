import * as fake from 'fake-indexeddb';
import { opened } from './opened';

/**
 * A browser's device, over an IndexedDB and a localStorage in memory. Each write first calls
 * `beforeWrite`, which can throw to refuse it.
 */
export function memoryBrowser(initial = {}) {
  const local = new Map(Object.entries(initial));
  const browser = { local, beforeWrite: () => undefined, launch, databaseValues };
  const indexedDB = new fake.IDBFactory();

  const guarded = (where, write) =>
    function (...args) {
      browser.beforeWrite(where);
      return write.apply(this, args);
    };
  jest.restoreAllMocks();
  for (const method of ['put', 'delete', 'clear']) {
    const { prototype } = fake.IDBObjectStore;
    const write = guarded('database', prototype[method]);
    jest.spyOn(prototype, method).mockImplementation(write);
  }
  Object.assign(globalThis, fake, {
    indexedDB,
    localStorage: {
      getItem: (key) => local.get(key) ?? null,
      setItem: guarded('localStorage', (key, value) => local.set(key, value)),
      removeItem: guarded('localStorage', (key) => local.delete(key)),
    },
    BroadcastChannel: jest.fn(() => ({ postMessage: jest.fn() })),
  });

  /** The app in a new window, which has a connection of its own. */
  function launch() {
    let device;
    jest.isolateModules(() => ({ device } = jest.requireActual('../device.web')));
    return opened(device);
  }

  async function databaseValues() {
    const database = await jest.requireActual('idb').openDB('checkup-guide');
    const values = await database.getAll('values');
    database.close();
    return values;
  }

  return browser;
}
