import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { serveBuild } from './builds.mjs';

/** Two builds: a fresh clone's, and one with both imports and a real counts receiver. */
export default async function setUp() {
  const receiver = spawn(
    process.execPath,
    ['--import', 'tsx', 'counts-server/index.ts', '--port', '0', '--db', ':memory:'],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  process.on('exit', () => receiver.kill());
  const [endpoint] = /http\S+/.exec(await once(receiver.stdout, 'data'));
  const facilities = process.env.FACILITIES_CSV ?? 'tools/places-import/testing/facilities.csv';
  const municipalities =
    process.env.MUNICIPALITIES_CSV ?? 'tools/places-import/testing/municipalities.csv';
  const fresh = await serveBuild('fresh');
  const full = await serveBuild('full', { endpoint, facilities, municipalities });
  Object.assign(process.env, { FRESH_URL: fresh.url, FULL_URL: full.url, RECEIVER_URL: endpoint });
  return () => {
    fresh.close();
    full.close();
    receiver.kill();
  };
}
