import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { HOST } from './address.mjs';

/**
 * Serves a built app on loopback.
 * @param {string} folder
 * @param {number} port 0 takes any free port.
 */
export async function serve(folder, port) {
  const server = createServer(sirv(folder, { etag: true })).listen(port, HOST);
  await once(server, 'listening');
  return server;
}
