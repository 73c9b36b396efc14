import { Database } from 'node-sqlite3-wasm';
import type { UsageCount } from '../src/shared/stored/schemas';

export function openTotals(file: string) {
  const db = new Database(file);
  // WITHOUT ROWID, so that not even the order of arrival is kept.
  db.exec(`CREATE TABLE IF NOT EXISTS totals (
    day TEXT, event TEXT, app_version TEXT, count INTEGER NOT NULL,
    PRIMARY KEY (day, event, app_version)
  ) WITHOUT ROWID`);
  return {
    /** One statement, so a batch is added whole or not at all. */
    add: (counts: UsageCount[]) =>
      db.run(
        `INSERT INTO totals
         SELECT value ->> 'day', value ->> 'event', value ->> 'appVersion', value ->> 'count'
         FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET count = count + excluded.count`,
        [JSON.stringify(counts)],
      ),
    all: () => db.all('SELECT * FROM totals'),
    close: () => db.close(),
  };
}

export type Totals = ReturnType<typeof openTotals>;
