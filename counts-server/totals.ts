import Database from 'libsql';
import type { UsageCount } from '../src/shared/stored';

const WAIT_FOR_LOCK_MS = 10_000;

/** Its locks are the operating system's, so they end with the process, however that ends. */
export function openTotals(file: string) {
  const db = new Database(file);
  db.exec(`PRAGMA busy_timeout = ${WAIT_FOR_LOCK_MS}`);
  // No row ids and no write-ahead log, so that not even the order of arrival is kept.
  db.exec(`CREATE TABLE IF NOT EXISTS totals (
    day TEXT, event TEXT, app_version TEXT, count INTEGER NOT NULL,
    PRIMARY KEY (day, event, app_version)
  ) WITHOUT ROWID`);
  return {
    /** One statement, so a batch is added whole or not at all. */
    add: (counts: UsageCount[]) =>
      db
        .prepare(
          `INSERT INTO totals
           SELECT value ->> 'day', value ->> 'event', value ->> 'appVersion', value ->> 'count'
           FROM json_each(?) WHERE true
           ON CONFLICT DO UPDATE SET count = count + excluded.count`,
        )
        .run([JSON.stringify(counts)]),
    all: () => db.prepare('SELECT * FROM totals').all(),
    close: () => void db.close(),
  };
}

export type Totals = ReturnType<typeof openTotals>;
