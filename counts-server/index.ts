import { once } from 'node:events';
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
