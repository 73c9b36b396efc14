export type Phone = {
  platform: 'android' | 'ios';
  /** The system's language and country, as in `fr-CA`. */
  locale: string;
  /** What the app's storage holds at launch. */
  stored?: Record<string, string>;
};

/** The one line that a run prints. */
export type Outcome = {
  result: unknown;
  failures: string[];
  /** The native modules and methods that the app looked for in vain. Many are optional. */
  missing: string[];
  onScreen: string[];
};
