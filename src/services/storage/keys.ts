export const KEYS = {
  /**
   * Everything personal, in one value, so that a save is one write. It keeps the name of format 1's
   * largest value: migrating then needs little room, and a window still running 0.1.0 sees a newer
   * format and writes nothing.
   */
  data: 'checkup-guide/records',
  counts: 'checkup-guide/counts',
} as const;

/** The other keys of format 1, which are removed once it is migrated. */
export const OLD_KEYS = {
  profile: 'checkup-guide/profile',
  progress: 'checkup-guide/progress',
  keptAside: 'checkup-guide/kept-aside',
  settings: 'checkup-guide/settings',
} as const;

/** Every key that the app ever wrote. "Delete all my data" removes exactly this list. */
export const ALL_KEYS: string[] = [...Object.values(OLD_KEYS), KEYS.counts, KEYS.data];

export type StoredValues = Record<string, string | null>;
