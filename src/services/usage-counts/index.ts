import { build } from '../../shared/content/build';
import { today } from '../device/clock';
import { storage } from '../storage';
import { createUsageCounts, NO_COUNTS } from './createUsageCounts';
import { postCounts } from './postCounts';

const { countsEndpoint, appVersion } = build;

/** With no endpoint in the build, nothing is collected or sent. */
export const countsAreCollected = Boolean(countsEndpoint);

export const usageCounts = countsEndpoint
  ? createUsageCounts({
      storage,
      today,
      appVersion,
      post: (counts) => postCounts(countsEndpoint, counts),
    })
  : NO_COUNTS;
