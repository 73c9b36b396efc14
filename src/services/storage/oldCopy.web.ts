import { ALL_KEYS, KEYS, type StoredValues } from './keys';

/** What releases up to 0.2.0 left in localStorage. */

/** They read this as a newer format, and so write nothing. 0.1.0 does only if it has `data`. */
const MARKER = '{"format":3,"data":"moved to IndexedDB"}';

/** Holds the marker too, where they cannot remove it. */
const MARKED = 'checkup-guide/moved';

export type OldCopy = {
  values: StoredValues;
  /** All that is personal in it. */
  text: string;
  fingerprint: string;
  /** It took the marker's place, as their "Delete all my data" does. */
  replacedMarker: boolean;
};

/** 32-bit FNV-1a, which tells one copy from another without keeping any of it. */
function fingerprintOf(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return String(hash >>> 0);
}

const holdsMarker = (key: string) => localStorage.getItem(key) === MARKER;

export const hasMoved = (): boolean => holdsMarker(KEYS.data);

export function readOldCopy(): OldCopy | undefined {
  if (hasMoved()) return undefined;
  const values = Object.fromEntries(ALL_KEYS.map((key) => [key, localStorage.getItem(key)]));
  // Usage counts alone are no copy of anyone's data.
  const text = ALL_KEYS.flatMap((key) => (key !== KEYS.counts && values[key]) || []).join('\n');
  if (!text) return undefined;
  return { values, text, fingerprint: fingerprintOf(text), replacedMarker: holdsMarker(MARKED) };
}

function remove(keys: string[]) {
  for (const key of keys) if (localStorage.getItem(key) !== null) localStorage.removeItem(key);
}

const OTHER_KEYS = ALL_KEYS.filter((key) => key !== KEYS.data);

/** The marker goes first, so that what an interruption leaves is never taken for a whole copy. */
export function replaceOldCopy(): void {
  for (const key of [KEYS.data, MARKED]) {
    try {
      if (!holdsMarker(key)) localStorage.setItem(key, MARKER);
    } catch {
      // With no room even for this, an older release has none to write in either.
      remove([key]);
    }
  }
  remove(OTHER_KEYS);
}

/** Leaves only `data`, as an old copy that is yet to be moved. */
export function resetOldCopy(data?: string): void {
  if (data) localStorage.setItem(KEYS.data, data);
  remove([...OTHER_KEYS, MARKED, ...(data ? [] : [KEYS.data])]);
}
