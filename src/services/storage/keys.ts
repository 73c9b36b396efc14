/** Every key that the app writes. "Delete all my data" removes exactly this list. */
export const KEYS = {
  profile: 'checkup-guide/profile',
  records: 'checkup-guide/records',
  settings: 'checkup-guide/settings',
  progress: 'checkup-guide/progress',
  counts: 'checkup-guide/counts',
  keptAside: 'checkup-guide/kept-aside',
} as const;

export const ALL_KEYS = Object.values(KEYS);
