import { createReadStream } from 'node:fs';
import path from 'node:path';
import { messageOf, runCommand } from '../command';
import { ministryList } from '../generated';
import { readUpTo } from '../readUpTo';
import { parseFacilities } from './parseFacilities';

const MAX_MEGABYTES = 20;
const TIMEOUT_MS = 60_000;

async function open(source: string): Promise<AsyncIterable<Uint8Array>> {
  // npm runs scripts from the project's root, and names the folder it was called from.
  if (!/^https?:\/\//i.test(source)) {
    return createReadStream(path.resolve(process.env.INIT_CWD ?? '.', source));
  }
  const response = await fetch(source, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`the server answered ${response.status}`);
  return response.body as unknown as AsyncIterable<Uint8Array>;
}

async function readText(source: string): Promise<string> {
  const bytes = await readUpTo(MAX_MEGABYTES * 1e6, await open(source));
  if (!bytes) throw new Error(`it is larger than ${MAX_MEGABYTES} MB`);
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

runCommand(async () => {
  const [source, ...extra] = process.argv.slice(2);
  if (!source || extra.length) throw new Error('usage: npm run places:import -- FILE_OR_URL');
  try {
    const list = parseFacilities(await readText(source));
    ministryList.write(list);
    console.log(`Imported ${list.places.length} CLSCs from the list of ${list.updatedOn}.`);
    console.log('The next build bundles them.');
  } catch (error) {
    throw new Error(`cannot import ${source}: ${messageOf(error)}. The last import is unchanged.`);
  }
});
