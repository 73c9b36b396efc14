import { ALL_KEYS, KEYS, type StoredValues } from './keys';

/** What releases up to 0.2.0 left in localStorage. */

/** They read this as a newer format, and so write nothing. */
const MARKER = '{"format":3,"movedTo":"IndexedDB"}';

/** 32-bit FNV-1a, which tells one copy from another without keeping any of it. */
function fingerprintOf(text: string): string {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return `${text.length}:${hash >>> 0}`;
}

export function readOldCopy(): { values: StoredValues; fingerprint: string } | undefined {
  const texts = ALL_KEYS.map((key) => localStorage.getItem(key));
  const values = Object.fromEntries(ALL_KEYS.map((key, at) => [key, texts[at]]));
  if (values[KEYS.data] === MARKER) return undefined;
  // Usage counts alone are no copy of anyone's data.
  const personal = texts.filter((_, at) => ALL_KEYS[at] !== KEYS.counts);
  return personal.some(Boolean)
    ? { values, fingerprint: fingerprintOf(personal.join()) }
    : undefined;
}

export function replaceOldCopy(): void {
  if (localStorage.getItem(KEYS.data) === MARKER) return;
  for (const key of ALL_KEYS) if (key !== KEYS.data) localStorage.removeItem(key);
  try {
    localStorage.setItem(KEYS.data, MARKER);
  } catch {
    // With no room even for this, an older release has none to write in either.
    localStorage.removeItem(KEYS.data);
  }
}
