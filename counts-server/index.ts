import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { parseArgs } from 'node:util';
import { runCommand } from '../tools/command';
import { createReceiver } from './receiver';
import { openTotals } from './totals';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '4812' },
      db: { type: 'string', default: 'counts.sqlite' },
      totals: { type: 'boolean' },
    },
  });
  if (!/^\d+$/.test(values.port) || Number(values.port) > 65_535) {
    throw new Error(`--port takes a number from 0 to 65535, not "${values.port}".`);
  }
  if (values.totals && !existsSync(values.db)) {
    throw new Error(`There is no database at ${values.db}. Name one with --db.`);
  }
  const totals = openTotals(values.db);
  if (values.totals) {
    console.table(totals.all());
    return totals.close();
  }
  const server = createReceiver(totals).listen(Number(values.port), '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  console.log(`Adding counts from http://127.0.0.1:${port}/counts to ${values.db}`);
});
