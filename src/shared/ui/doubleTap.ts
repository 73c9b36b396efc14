/** Where and when a finger or pointer was lifted. A key or a screen reader gives no place. */
export type Tap = {
  at: number;
  x?: number;
  y?: number;
  /** A browser's own count. */ count?: number;
};

const SAME_TAP_MS = 350;
const SAME_TAP_POINTS = 32;
/** People can slow their system's double click down this far. */
const COUNTED_TAP_MS = 900;

/**
 * Makes a test for the second half of a double tap, which would otherwise land on whatever the
 * first half put under the finger. A tap elsewhere is never refused, however quick.
 */
export function doubleTapDetector() {
  let last: Required<Omit<Tap, 'count'>> | undefined;
  return ({ at, x, y, count = 1 }: Tap): boolean => {
    if (x === undefined || y === undefined || count === 0) return false;
    const repeats =
      last !== undefined &&
      Math.abs(at - last.at) < (count > 1 ? COUNTED_TAP_MS : SAME_TAP_MS) &&
      Math.hypot(x - last.x, y - last.y) < SAME_TAP_POINTS;
    if (!repeats) last = { at, x, y };
    return repeats;
  };
}
