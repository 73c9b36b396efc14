import type { Day } from '../../dates';

/** What `npm run generate` writes about this build. */
export type BuildInfo = {
  appVersion: string;
  countsEndpoint: string | null;
  /** The date of the ministry's list of facilities, when `npm run places:import` has added it. */
  ministryListOn: Day | null;
};

/** What `npm run sources:check` saw, by page address. */
export type LiveChecks = Record<
  string,
  {
    checkedOn: Day;
    /** The whole sentence around each quoted phrase, by phrase. */
    sentences: Record<string, string>;
  }
>;
