import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'serve-static';
import { HOST } from './address.mjs';

/**
 * Serves a built app on loopback. Files are looked up on each request, so it can be rebuilt meanwhile.
 * @param {string} folder
 * @param {number} port 0 takes any free port.
 */
export async function serve(folder, port) {
  if (!existsSync(path.join(folder, 'index.html'))) {
    throw new Error(`There is no built app in ${folder}. Run "npm run build" first.`);
  }
  const send = serveStatic(folder);
  const server = createServer((request, response) =>
    send(request, response, (error) => {
      if (response.headersSent) response.destroy();
      else response.writeHead(error ? 500 : 404).end();
    }),
  ).listen(port, HOST);
  await once(server, 'listening');
  return server;
}
