import { checksum } from '../../shared/stored/checksum';
import { ALL_KEYS } from './keys';

const TURN = 'checkup-guide/turn';
const WROTE = 'checkup-guide/wrote';
const TURN_TIMEOUT_MS = 10_000;
const NOTICE_MS = 3000;
const POLL_MS = 10;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

const fingerprint = () => ALL_KEYS.map((key) => checksum(localStorage.getItem(key) ?? '')).join('');

async function latestNotice() {
  const { held = [] } = await navigator.locks.query();
  return held
    .map(({ name = '' }) => name.split(' '))
    .filter(([kind]) => kind === WROTE)
    .map(([, turn, wrote]) => ({ turn: Number(turn), wrote }))
    .sort((a, b) => b.turn - a.turn)[0];
}

const postNotice = (turn: number, wrote: string) =>
  new Promise<void>((posted, failed) => {
    const hold = () => (posted(), pause(NOTICE_MS));
    navigator.locks.request(`${WROTE} ${turn} ${wrote}`, hold).catch(failed);
  });

/**
 * A lock is not enough: each of Chromium's processes has its own copy of localStorage, which can
 * still be stale when the lock arrives. Locks themselves are never stale. So a writer holds one for
 * a moment whose name says what it wrote, and the next waits until its own copy matches.
 */
export function alone<T>(task: () => Promise<T>): Promise<T> {
  // A page served over plain http, other than from loopback, has no locks.
  if (!navigator.locks) return task();
  return navigator.locks.request(
    TURN,
    { signal: AbortSignal.timeout(TURN_TIMEOUT_MS) },
    async () => {
      const notice = await latestNotice();
      let before = fingerprint();
      for (let ms = 0; notice && notice.wrote !== before && ms < NOTICE_MS; ms += POLL_MS) {
        await pause(POLL_MS);
        before = fingerprint();
        if (notice.wrote !== before && !(await latestNotice())) break;
      }
      try {
        return await task();
      } finally {
        const after = fingerprint();
        if (after !== before)
          await postNotice((notice?.turn ?? 0) + 1, after).catch(() => undefined);
      }
    },
  );
}
