export const KEYS = {
  /**
   * Everything personal, in one value, so that a save is one write. It keeps the name of format 1's
   * largest value: migrating then needs little room, and an older release that is still running
   * sees a newer format and writes nothing.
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

/** Every key that the app ever wrote. */
export const ALL_KEYS: string[] = [...Object.values(OLD_KEYS), KEYS.counts, KEYS.data];

/** Under this, a device gives a copy that an older release left beside data edited since. */
export const LATE_COPY = 'lateCopy';

export type StoredValues = Record<string, string | null | undefined>;

export const hasOldKeys = (values: StoredValues): boolean =>
  Object.values(OLD_KEYS).some((key) => typeof values[key] === 'string');

/** What a save writes. A part that is left out stays as it is. */
export type Written = {
  data?: string;
  counts?: string;
  /** The data holds a change, and is not only migrated. */
  edited: boolean;
};

/** Where the values are kept. */
export type Device = {
  read(): Promise<StoredValues>;
  /** Reads and writes as one step, with no other window's save in between. */
  update(change: (values: StoredValues) => Written): Promise<void>;
  /** Removes everything, and leaves `data` in its place if it is given. */
  erase(data?: string): Promise<void>;
};
