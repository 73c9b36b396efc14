import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';

/** The browser's database: one store of texts by key. */

const NAME = 'checkup-guide';
const STORE = 'values';

type Schema = { [STORE]: { key: string; value: string } };

export type Values = IDBPObjectStore<Schema, [typeof STORE], typeof STORE, 'readwrite'>;

/** Strict: a transaction is not complete until it is on the disk. */
const DURABLE = { durability: 'strict' } as const;

const otherWindows = new BroadcastChannel(NAME);

let connection: Promise<IDBPDatabase<Schema>> | undefined;

const forget = () => (connection = undefined);

function database(): Promise<IDBPDatabase<Schema>> {
  if (!connection) {
    connection = openDB<Schema>(NAME, 1, {
      upgrade: (db) => db.createObjectStore(STORE),
      // Another window is upgrading or deleting the database, and waits for this one.
      blocking: (_from, _to, { target }) => ((target as IDBDatabase).close(), forget()),
      terminated: forget,
    });
    connection.catch(forget);
  }
  return connection;
}

export const reading = async () => (await database()).transaction(STORE).store;

/** All of the work is stored, or none of it. */
export async function inTransaction<T>(work: (store: Values) => Promise<T>): Promise<T> {
  const transaction = (await database()).transaction(STORE, 'readwrite', DURABLE);
  const [result] = await Promise.all([work(transaction.store), transaction.done]).catch(
    (error: unknown) => {
      try {
        transaction.abort();
      } catch {
        // The browser has already aborted it.
      }
      throw error;
    },
  );
  otherWindows.postMessage(null);
  return result;
}

export function onChangeElsewhere(listener: () => void) {
  otherWindows.addEventListener('message', listener);
}
