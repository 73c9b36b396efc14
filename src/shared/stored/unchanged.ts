import isEqual from 'fast-deep-equal';
import { shallow } from 'zustand/shallow';

/** Keeps what did not change as the same object, so that nothing is worked out or drawn again. */

export const unlessEqual = <T>(before: T | undefined, now: T): T =>
  isEqual(before, now) ? (before as T) : now;

/** The same, one field at a time. */
export function withUnchangedFields<T extends object>(before: T | undefined, now: T): T {
  if (!before || before === now) return now;
  const merged = { ...now };
  for (const field in now) merged[field] = unlessEqual(before[field], now[field]);
  return shallow(before, merged) ? before : merged;
}
