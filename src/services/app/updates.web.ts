/** One form often lets go just before the next takes hold. */
const SETTLE_MS = 500;

const holds = new Set<symbol>();
let outdated = false;

function reloadIfFree() {
  if (outdated && holds.size === 0) location.reload();
}

/** Keeps the page from reloading while it has unsaved input. Returns the release. */
export function holdUpdates(): () => void {
  const hold = Symbol();
  holds.add(hold);
  return () => {
    holds.delete(hold);
    if (outdated) setTimeout(reloadIfFree, SETTLE_MS);
  };
}

/** The page is outdated when a reload would give it another script: the name is a content hash. */
async function compareBuilds() {
  const script = document.querySelector('script[type=module][src]')?.getAttribute('src');
  if (!script || !navigator.serviceWorker.controller) return;
  const page = await fetch('./');
  outdated = page.ok && !(await page.text()).includes(script);
  reloadIfFree();
}

async function lookForNewBuild() {
  await compareBuilds();
  await (await navigator.serviceWorker.getRegistration())?.update();
}

/** Offline, the build in hand is the newest there is. */
const carryOn = () => undefined;

/** Looks for a new build now and on each return to the foreground. Returns how to stop. */
export function watchForUpdates(): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  const look = () => {
    if (document.visibilityState === 'visible') lookForNewBuild().catch(carryOn);
  };
  // Plain http has no service worker, so every visit already comes from the network.
  if ('serviceWorker' in navigator) {
    const compare = () => compareBuilds().catch(carryOn);
    navigator.serviceWorker.addEventListener('controllerchange', compare, { signal });
    document.addEventListener('visibilitychange', look, { signal });
    window.addEventListener('online', look, { signal });
    look();
  }
  return () => watching.abort();
}
