import * as v from 'valibot';
import { isDay } from '../dates';
import { CHECK_IDS, LANGUAGES, REGIONS, TESTS, USAGE_EVENTS } from '../vocabulary';

/**
 * The shape of everything kept on the device. These check shape only: limits that depend on
 * today apply on entry, so that a wrong clock never makes saved data unreadable.
 */
export const FORMAT = 1;

export const MAX_AGE = 120;

export const DaySchema = v.pipe(v.string(), v.check(isDay, 'not a calendar day'));
const OrganAnswer = v.picklist(['yes', 'no', 'unspecified']);

export const ProfileSchema = v.object({
  age: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_AGE)),
  ageAnsweredOn: DaySchema,
  hasBreasts: OrganAnswer,
  hasCervix: OrganAnswer,
  hasProstate: OrganAnswer,
  everSmoked: v.boolean(),
  familyCancer: v.picklist(['yes', 'no', 'unsure']),
  hasFamilyDoctor: v.boolean(),
  region: v.picklist(REGIONS),
  countryCode: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  healthRegion: v.nullable(v.pipe(v.string(), v.regex(/^(0[1-9]|1[0-8])$/))),
  updatedAt: v.string(),
});
export type Profile = v.InferOutput<typeof ProfileSchema>;

export const CheckRecordSchema = v.object({
  id: v.string(),
  checkId: v.picklist(CHECK_IDS),
  doneOn: DaySchema,
  test: v.picklist([...TESTS, 'unsure']),
  needsFollowUp: v.boolean(),
  note: v.nullable(v.string()),
  createdAt: v.string(),
});
export type CheckRecord = v.InferOutput<typeof CheckRecordSchema>;

export const SettingsSchema = v.object({
  /** Null follows the device. */
  language: v.nullable(v.picklist(LANGUAGES)),
  sendCounts: v.boolean(),
  locationRefused: v.boolean(),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

const CheckProgressSchema = v.object({
  /** Routes that gave no luck, oldest first, each as `orderId/routeId`. */
  tried: v.array(v.string()),
  bookedOn: v.nullable(DaySchema),
  hasLetter: v.boolean(),
  /** Why the routine programme would refuse this person, if they said so. */
  exclusion: v.nullable(v.picklist(['history', 'unregistered'])),
});
export type CheckProgress = v.InferOutput<typeof CheckProgressSchema>;

export const ProgressSchema = v.object({
  noRamq: v.boolean(),
  checks: v.record(v.picklist(CHECK_IDS), CheckProgressSchema),
});
export type Progress = v.InferOutput<typeof ProgressSchema>;

export const UsageCountSchema = v.strictObject({
  event: v.picklist(USAGE_EVENTS),
  day: DaySchema,
  count: v.pipe(v.number(), v.integer(), v.minValue(1)),
  appVersion: v.pipe(v.string(), v.regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}(-[\w.]{1,20})?$/)),
});
export type UsageCount = v.InferOutput<typeof UsageCountSchema>;

export const CountsSchema = v.object({
  pending: v.array(UsageCountSchema),
  lastTriedOn: v.nullable(DaySchema),
});
export type Counts = v.InferOutput<typeof CountsSchema>;

export type StoredData = {
  profile: Profile | null;
  records: CheckRecord[];
  settings: Settings;
  progress: Progress;
  counts: Counts;
};

export const NOTHING_STORED: StoredData = {
  profile: null,
  records: [],
  settings: { language: null, sendCounts: true, locationRefused: false },
  progress: { noRamq: false, checks: {} },
  counts: { pending: [], lastTriedOn: null },
};
