import { shallow } from 'zustand/shallow';
import { checksum } from '../../shared/stored/checksum';
import { ALL_KEYS } from './keys';

const TURN = 'checkup-guide/turn';
const WROTE = 'checkup-guide/wrote';
const THIS_WINDOW = String(Math.random());
const TURN_TIMEOUT_MS = 10_000;
const NOTICE_MS = 3000;
const POLL_MS = 10;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

const everything = () => ALL_KEYS.map((key) => localStorage.getItem(key));
const fingerprint = () => checksum(everything().join());

async function latestNotice() {
  const { held = [] } = await navigator.locks.query();
  return held
    .map(({ name = '' }) => name.split(' '))
    .filter(([kind]) => kind === WROTE)
    .map(([, turn, window, wrote]) => ({ turn: Number(turn), window, wrote }))
    .sort((a, b) => b.turn - a.turn)[0];
}

const postNotice = (turn: number) =>
  new Promise<void>((posted, failed) => {
    const hold = () => (posted(), pause(NOTICE_MS));
    navigator.locks.request(`${WROTE} ${turn} ${THIS_WINDOW} ${fingerprint()}`, hold).catch(failed);
  });

/**
 * A lock is not enough: each of Chromium's processes has its own copy of localStorage, which can
 * still be stale when the lock arrives. Locks themselves are never stale. So a writer holds one for
 * a moment whose name says what it wrote, and the next waits until its own copy matches.
 */
export function alone<T>(task: () => Promise<T>): Promise<T> {
  // A page served over plain http, other than from loopback, has no locks.
  if (!navigator.locks) return task();
  const signal = AbortSignal.timeout(TURN_TIMEOUT_MS);
  return new Promise((done, failed) => {
    navigator.locks
      .request(TURN, { signal }, () => takeTurn(() => task().then(done, failed)))
      .catch(failed);
  });
}

/** The caller hears of its result at once. The turn is kept until the notice is posted. */
async function takeTurn(task: () => Promise<void>) {
  let notice = await latestNotice();
  const turn = (notice?.turn ?? 0) + 1;
  const stale = () => notice && notice.window !== THIS_WINDOW && notice.wrote !== fingerprint();
  for (let ms = 0; stale() && ms < NOTICE_MS; ms += POLL_MS) {
    await pause(POLL_MS);
    notice = await latestNotice();
  }
  const before = everything();
  await task();
  if (!shallow(before, everything())) await postNotice(turn).catch(() => undefined);
}
