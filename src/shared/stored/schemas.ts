import * as v from 'valibot';
import { isDay, isRoughDate } from '../dates';
import { FAMILY_CANCERS, LANGUAGES, USAGE_EVENTS } from '../vocabulary';

/**
 * The shape of everything kept on the device. These check shape only: limits that depend on
 * today apply on entry, so that a wrong clock never makes saved data unreadable. Ids are any
 * text, so that one which this release does not know is kept.
 */
export const FORMAT = 2;

export const MAX_AGE = 120;

export const DaySchema = v.pipe(v.string(), v.check(isDay, 'not a calendar day'));
const RoughDateSchema = v.pipe(v.string(), v.check(isRoughDate, 'not a year, month or day'));
const Id = v.pipe(v.string(), v.nonEmpty());
const Amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const YesOrNo = v.picklist(['yes', 'no', 'unspecified']);

export const ProfileSchema = v.object({
  age: v.pipe(Amount, v.integer(), v.maxValue(MAX_AGE)),
  ageAnsweredOn: DaySchema,
  hasBreasts: YesOrNo,
  hasCervix: YesOrNo,
  hasProstate: YesOrNo,
  everSmoked: v.boolean(),
  familyCancer: v.picklist(['yes', 'no', 'unsure']),
  hasFamilyDoctor: v.boolean(),
  countryCode: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  jurisdiction: Id,
  /** A part of the jurisdiction that has its own numbers, such as a health region. */
  area: v.nullable(Id),
  updatedAt: v.string(),

  // Null is "not asked yet".
  bornIn: v.nullable(v.pipe(RoughDateSchema, v.length(7))),
  /** In a parent, sibling or child. */
  relativesHad: v.nullable(v.union([v.array(v.picklist(FAMILY_CANCERS)), v.literal('unsure')])),
  smoking: v.nullable(
    v.object({
      years: Amount,
      perDay: Amount,
      /** Null while they still smoke. */
      quitYear: v.nullable(v.pipe(Amount, v.integer())),
      answeredOn: DaySchema,
    }),
  ),
  /** At birth. */
  sex: v.nullable(v.picklist(['female', 'male', 'unspecified'])),
  overweight: v.nullable(YesOrNo),
  /** The checks whose disease they have had. */
  hadBefore: v.array(Id),
});
export type Profile = v.InferOutput<typeof ProfileSchema>;

export const NO_DETAILS = {
  bornIn: null,
  relativesHad: null,
  smoking: null,
  sex: null,
  overweight: null,
  hadBefore: [],
} satisfies Partial<Profile>;

export const CheckRecordSchema = v.object({
  id: Id,
  checkId: Id,
  test: Id,
  doneOn: RoughDateSchema,
  result: v.picklist(['normal', 'unknown', 'abnormal']),
  /** A professional said that the follow-up of this abnormal result is over. */
  backToRoutine: v.boolean(),
  /** When a professional said to come back. */
  returnOn: v.nullable(RoughDateSchema),
  note: v.nullable(v.string()),
  createdAt: v.string(),
});
export type CheckRecord = v.InferOutput<typeof CheckRecordSchema>;

export const SettingsSchema = v.object({
  /** Null follows the device. */
  language: v.nullable(v.picklist(LANGUAGES)),
  /** The language of call scripts. Null follows the app. */
  callLanguage: v.nullable(v.picklist(LANGUAGES)),
  sendCounts: v.boolean(),
  locationRefused: v.boolean(),
  /** They closed the advice for a browser that may clear its storage. */
  keepAdviceClosed: v.boolean(),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

const BookingSchema = v.object({
  day: DaySchema,
  time: v.nullable(v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/))),
  place: v.nullable(v.string()),
  phone: v.nullable(v.string()),
});
export type Booking = v.InferOutput<typeof BookingSchema>;

export const CheckProgressSchema = v.object({
  /** Routes that gave no luck, oldest first, each as `jurisdiction/orderId/routeId`. */
  tried: v.array(v.string()),
  hasLetter: v.boolean(),
  /** When `tried` or `hasLetter` last changed. A test on or after that day ends the search. */
  searchedOn: v.nullable(DaySchema),
  booking: v.nullable(BookingSchema),
  /** An answer to "When was your last one?" that gives no record. */
  lastTest: v.nullable(v.picklist(['never', 'long_ago', 'unknown'])),
  /** "Not for me now". */
  folded: v.boolean(),
});
export type CheckProgress = v.InferOutput<typeof CheckProgressSchema>;

export const ProgressSchema = v.object({
  /** The ids of the jurisdiction's exceptions that they confirmed, such as having no health card. */
  exceptions: v.array(Id),
  /** The keys of the follow-up questions that they skipped. */
  skipped: v.array(v.string()),
  /**
   * For someone stored before their country had its own guidance: `unchecked` until they are
   * moved or choose, then `moved` until they have been told.
   */
  newGuidance: v.nullable(v.picklist(['unchecked', 'moved'])),
  checks: v.record(Id, CheckProgressSchema),
});
export type Progress = v.InferOutput<typeof ProgressSchema>;

/** The first questions as far as they were answered, so that closing the app loses none. */
export const DraftSchema = v.record(v.string(), v.union([v.string(), v.boolean(), v.null()]));
export type Draft = v.InferOutput<typeof DraftSchema>;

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
  draft: Draft | null;
  counts: Counts;
};

export const NOT_STARTED: CheckProgress = {
  tried: [],
  hasLetter: false,
  searchedOn: null,
  booking: null,
  lastTest: null,
  folded: false,
};

export const NOTHING_STORED: StoredData = {
  profile: null,
  records: [],
  settings: {
    language: null,
    callLanguage: null,
    sendCounts: true,
    locationRefused: false,
    keepAdviceClosed: false,
  },
  progress: { exceptions: [], skipped: [], newGuidance: null, checks: {} },
  draft: null,
  counts: { pending: [], lastTriedOn: null },
};
