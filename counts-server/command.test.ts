import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const COMMAND = ['--import', 'tsx', 'counts-server/index.ts'];
const SENDERS = 8;
const body = JSON.stringify([{ event: 'share', day: '2027-01-06', count: 1, appVersion: '0.1.0' }]);

const folder = mkdtempSync(path.join(tmpdir(), 'counts-'));
const servers = [];
afterAll(() => {
  for (const server of servers) server.kill('SIGKILL');
  rmSync(folder, { recursive: true, force: true });
});

const run = (...args) => promisify(execFile)(process.execPath, [...COMMAND, ...args]);
const total = async (db) =>
  Number(/'0\.1\.0'\D+(\d+)/.exec((await run('--totals', '--db', db)).stdout)[1]);

/** Starts the server and posts to it without a pause. Stopping it gives every status it answered. */
async function underLoad(db) {
  const server = spawn(process.execPath, [...COMMAND, '--port', '0', '--db', db]);
  servers.push(server);
  const [line] = await Promise.race([once(server.stdout, 'data'), once(server.stderr, 'data')]);
  expect(String(line)).toMatch(/^Adding counts/);
  const [url] = /http\S+/.exec(line);

  const statuses = [];
  const post = async () => statuses.push((await fetch(url, { method: 'POST', body })).status);
  await post();
  const senders = Array.from({ length: SENDERS }, async () => {
    while (server.signalCode === null) await post().catch(() => undefined);
  });
  return async (signal) => {
    server.kill(signal);
    await Promise.all(senders);
    return statuses;
  };
}

test.each(['SIGINT', 'SIGKILL'])('after %s under load it restarts, counts kept', async (signal) => {
  const db = path.join(folder, `${signal}.sqlite`);
  const statuses = [];
  for (let round = 0; round < 3; round++) {
    const stop = await underLoad(db);
    await sleep(200);
    statuses.push(...(await stop(signal)));
  }
  expect(new Set(statuses)).toEqual(new Set([204]));
  expect(await total(db)).toBeGreaterThanOrEqual(statuses.length);
});

test('totals print under load, and cost no batch', async () => {
  const db = path.join(folder, 'busy.sqlite');
  const stop = await underLoad(db);
  const first = await total(db);
  expect(await total(db)).toBeGreaterThan(first);
  expect(new Set(await stop('SIGINT'))).toEqual(new Set([204]));
});

test.each([
  [['--totals', '--db', path.join(folder, 'typo.sqlite')], /no database at/],
  [['--port', 'http'], /--port takes a number/],
])('%j is refused with its cause', async (args, cause) => {
  await expect(run(...args)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(cause),
  });
});
