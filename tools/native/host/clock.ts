import { nextTurn, provide } from './engine';
import { fail } from './failures';

/** Timers run on a clock that jumps to the next one, so no run sleeps. `Date` stays real. */

const FRAME_MS = 16;

type Timer = { due: number; run: () => void; every?: number };

const timers = new Map<number, Timer>();
let lastId = 0;
let time = 0;

export const now = (): number => time;

function schedule(run: () => void, delay: number, every?: number): number {
  timers.set(++lastId, { due: time + Math.max(delay, 0), run, every });
  return lastId;
}

export function installTimers(): void {
  type Task = (...args: unknown[]) => void;
  const cancel = (id: number) => void timers.delete(id);
  provide({
    setTimeout: (task: Task, ms = 0, ...args: unknown[]) => schedule(() => task(...args), ms),
    setInterval: (task: Task, ms = 0, ...args: unknown[]) =>
      schedule(() => task(...args), ms, Math.max(ms, 1)),
    requestAnimationFrame: (task: Task) => schedule(() => task(time), FRAME_MS),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
    nativePerformanceNow: now,
  });
}

/** Runs a task in a later turn, as the native side's replies and events come. */
export const soon = (task: () => void): void => void schedule(task, 0);

/** A native method's promise. What `work` throws is its rejection. */
export const reply = <T>(work: () => T): Promise<T> => new Promise<void>(soon).then(work);

/** Of the timers due first, the oldest. */
function earliest(): [number, Timer] | undefined {
  let first: [number, Timer] | undefined;
  for (const entry of timers) if (!first || entry[1].due < first[1].due) first = entry;
  return first;
}

/** Lets the app work until `find` gives something, or for `ms` of its time. */
export async function runFor<T>(ms: number, find?: () => T): Promise<T | undefined> {
  const end = time + ms;
  for (;;) {
    await nextTurn();
    const found = find?.();
    if (found) return found;
    const next = earliest();
    if (!next || next[1].due > end) break;
    const [id, timer] = next;
    time = timer.due;
    if (timer.every) timer.due += timer.every;
    else timers.delete(id);
    try {
      timer.run();
    } catch (error) {
      fail(error);
    }
  }
  time = end;
  return undefined;
}
