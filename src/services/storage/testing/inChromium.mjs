/** For Playwright tests of what the browser itself does with the data. */

const ROOM = 2_000_000;

/** All that the page's localStorage holds. */
export const oldCopyIn = (page) => page.evaluate(() => ({ ...localStorage }));

/** Takes over the browser's real quota. Call it before the page first opens a database. */
export async function quotaOf(page, url = process.env.FRESH_URL) {
  const session = await page.context().newCDPSession(page);
  const set = (quotaSize) =>
    session.send('Storage.overrideQuotaForOrigin', { origin: new URL(url).origin, quotaSize });
  await set(ROOM);
  return {
    free: () => set(ROOM),
    async fill() {
      await set(1);
      if (!page.url().startsWith(url)) return;
      // Chromium goes by the room that it last saw, until a write is larger than that.
      await page.evaluate(tryToWrite, ROOM * 2);
    },
  };
}

const tryToWrite = (size) =>
  new Promise((refused, written) => {
    const noise = Uint8Array.from({ length: size }, () => Math.random() * 256);
    const opening = indexedDB.open('filler');
    opening.onupgradeneeded = () => opening.result.createObjectStore('filler').put(noise, 0);
    opening.onerror = () => refused();
    opening.onsuccess = () => written(new Error('The quota was not applied.'));
  });
