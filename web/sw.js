import { cacheNames, clientsClaim } from 'workbox-core';
import { precacheAndRoute } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

const EARLIER = `earlier-build ${self.registration.scope} `;
const BUILDS_KEPT = 3;

const isChunk = (url) => url.startsWith(`${self.registration.scope}assets/`);

/**
 * Taking over drops the last build's files, and the server no longer has them. A page that is kept
 * open for its unsaved input still needs its own lazy chunks.
 */
async function keepEarlierChunks() {
  if (!self.registration.active) return;
  const current = await caches.open(cacheNames.precache);
  const kept = await caches.open(EARLIER + Date.now());
  for (const request of await current.keys()) {
    if (isChunk(request.url)) await kept.put(request, await current.match(request));
  }
  const builds = (await caches.keys()).filter((name) => name.startsWith(EARLIER));
  await Promise.all(builds.slice(0, -BUILDS_KEPT).map((name) => caches.delete(name)));
}

self.addEventListener('install', (event) => event.waitUntil(keepEarlierChunks()));
self.skipWaiting();
clientsClaim();

precacheAndRoute(self.__WB_MANIFEST, { ignoreURLParametersMatching: [/./] });
registerRoute(
  ({ url }) => isChunk(url.href),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);
