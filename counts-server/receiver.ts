import { createServer, type IncomingMessage, type Server } from 'node:http';
import * as v from 'valibot';
import { UsageCountSchema } from '../src/shared/stored';
import { readUpTo } from '../tools/readUpTo';
import type { Totals } from './totals';

const MAX_BYTES = 32_000;
const MAX_COUNT = 100_000;

const Batch = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(UsageCountSchema),
  v.everyItem(({ count }) => count <= MAX_COUNT, `A count is over ${MAX_COUNT}`),
);

async function answer(request: IncomingMessage, totals: Totals): Promise<[number, string?]> {
  if (request.url !== '/counts') return [404, 'Send counts to /counts.'];
  if (request.method === 'OPTIONS') return [204];
  if (request.method !== 'POST') return [405, 'Send counts with POST.'];

  const body = await readUpTo(MAX_BYTES, request.iterator({ destroyOnReturn: false }));
  if (!body) return [413, 'The body is over 32 kB.'];
  const batch = v.safeParse(Batch, body.toString());
  if (!batch.success) return [400, v.summarize(batch.issues)];
  totals.add(batch.output);
  return [204];
}

/** Adds each batch to the totals. It reads no address or header, and logs no request. */
export const createReceiver = (totals: Totals): Server =>
  createServer({ requestTimeout: 10_000, headersTimeout: 10_000 }, async (request, response) => {
    const [status, message] = await answer(request, totals).catch((): [number, string] => [
      500,
      'The counts were not saved.',
    ]);
    response.writeHead(status, {
      'Access-Control-Allow-Origin': '*',
      'Access-Control-Allow-Headers': 'Content-Type',
      'Content-Type': 'text/plain; charset=utf-8',
      Connection: 'close',
    });
    response.end(message);
  });
