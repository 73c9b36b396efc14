import { once } from 'node:events';

/** Runs a server on a free loopback port for the tests of one file, and gives its address. */
export function onLoopback(server) {
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });
  return (path) => `http://127.0.0.1:${server.address().port}${path}`;
}
