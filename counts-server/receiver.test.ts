import { createServer } from 'node:http';
import { createStore } from '../src/services/storage/createStore';
import { memoryStorage } from '../src/services/storage/testing/memoryStorage';
import { createUsageCounts } from '../src/services/usage-counts/createUsageCounts';
import { postCounts } from '../src/services/usage-counts/postCounts';
import { onLoopback } from '../tools/testing/loopback';
import { createReceiver } from './receiver';
import { openTotals } from './totals';

const totals = openTotals(':memory:');
const receiver = onLoopback(createReceiver(totals));
const broken = onLoopback(
  createServer(({ url }, response) => url === '/500' && response.writeHead(500).end()),
);

async function useTheApp(endpoint, timeout) {
  const storage = createStore(memoryStorage());
  const counts = createUsageCounts({
    storage,
    post: (batch) => postCounts(endpoint, batch, timeout),
    today: () => '2027-01-06',
    appVersion: '0.1.0',
  });
  await counts.count('share');
  await counts.count('share');
  await counts.sendIfDue();
  return storage.store.getState().counts.pending;
}

test('counts from two phones are added to one total, and nothing else is kept', async () => {
  expect(await useTheApp(receiver('/counts'))).toEqual([]);
  expect(await useTheApp(receiver('/counts'))).toEqual([]);
  expect(totals.all()).toEqual([
    { day: '2027-01-06', event: 'share', app_version: '0.1.0', count: 4 },
  ]);
});

test.each(['/500', '/never'])('the app keeps its counts after %s', async (path) => {
  expect(await useTheApp(broken(path), 200)).toMatchObject([{ event: 'share', count: 2 }]);
});

const good = { event: 'share', day: '2027-01-07', count: 1, appVersion: '0.1.0' };

test.each([
  ['an unknown field', [good, { ...good, age: 52 }], 400, /age/],
  ['an unknown event', [{ ...good, event: 'lung_opened' }], 400, /lung_opened/],
  ['an impossible day', [{ ...good, day: '2026-02-31' }], 400, /calendar day/],
  ['free text as a version', [{ ...good, appVersion: 'my name' }], 400, /appVersion/],
  ['a huge count', [{ ...good, count: 1e18 }], 400, /over 100000/],
  ['broken JSON', '[{', 400, /JSON/],
  ['a body over 32 kB', Array(500).fill(good), 413, /32 kB/],
])('%s is refused whole', async (_, batch, status, cause) => {
  const before = totals.all();
  const body = typeof batch === 'string' ? batch : JSON.stringify(batch);
  const response = await fetch(receiver('/counts'), { method: 'POST', body });
  expect([response.status, await response.text()]).toEqual([status, expect.stringMatching(cause)]);
  expect(totals.all()).toEqual(before);
});

test('the totals cannot be read over the network', async () => {
  expect((await fetch(receiver('/counts'))).status).toBe(405);
});
