import * as v from 'valibot';
import { LANGUAGES } from '../i18n/languages';
import type { Counts } from './counts';
import defaults from './defaults.json';
import { DaySchema, Id, OptionalText, RoughDateSchema, TimeSchema } from './fields';
import type { Profile } from './profile';

/** The items of the current format, but for the profile and the usage counts. */

export const SettingsSchema = v.object({
  /** Null follows the device. */
  language: v.nullable(v.picklist(LANGUAGES)),
  /** The language of call scripts. Null follows the app. */
  callLanguage: v.nullable(v.picklist(LANGUAGES)),
  sendCounts: v.boolean(),
  locationRefused: v.boolean(),
  /** They closed the advice for a browser that may clear its storage. */
  keepAdviceClosed: v.boolean(),
  /** Whom the app opens on. Null is the first person. */
  lastPerson: v.nullable(Id),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const CheckRecordSchema = v.object({
  id: Id,
  checkId: Id,
  test: Id,
  doneOn: RoughDateSchema,
  /** `unknown` is "I don't remember". */
  result: v.picklist(['normal', 'abnormal', 'pending', 'unknown']),
  /** A professional said that the follow-up of this abnormal result is over. */
  backToRoutine: v.boolean(),
  /** A professional follows this abnormal result separately. */
  followed: v.boolean(),
  /** When a professional said to come back. */
  returnOn: v.nullable(RoughDateSchema),
  note: OptionalText,
  createdAt: v.string(),
});
export type CheckRecord = v.InferOutput<typeof CheckRecordSchema>;

/** One check can need both its test and an assessment of the risk. */
const GoalSchema = v.picklist(['test', 'assessment']);
export type Goal = v.InferOutput<typeof GoalSchema>;

export type CheckGoal = { checkId: string; goal: Goal };

/** A route, or one number on it, that gave no luck. */
const AttemptSchema = v.object({
  /** `jurisdiction/routeId`. One that came from format 2 has the id of an order between them. */
  route: v.string(),
  /** The area in which it was tried. */
  area: v.nullable(Id),
  /** The one number that said no, on a route that has several. */
  phone: OptionalText,
});
export type Attempt = v.InferOutput<typeof AttemptSchema>;

const WaitSchema = v.object({
  goal: GoalSchema,
  /** `letter`, `kit`, `call` or `result`. */
  awaits: Id,
  /** Who is to send it, as in an attempt. */
  from: v.nullable(AttemptSchema),
  since: DaySchema,
  chaseOn: DaySchema,
});
export type Wait = v.InferOutput<typeof WaitSchema>;

/** How far the person has come in getting one check. */
export const SearchSchema = v.object({
  checkId: Id,
  /** Oldest first. */
  tried: v.array(AttemptSchema),
  hasLetter: v.boolean(),
  waits: v.array(WaitSchema),
  /** When it last changed. A test on or after that day ends it. */
  searchedOn: v.nullable(DaySchema),
});
export type Search = v.InferOutput<typeof SearchSchema>;

export const AppointmentSchema = v.object({
  id: Id,
  /** Those that the person has not yet settled. */
  checks: v.pipe(v.array(v.object({ checkId: Id, goal: GoalSchema })), v.nonEmpty()),
  day: DaySchema,
  time: v.nullable(TimeSchema),
  place: OptionalText,
  phone: OptionalText,
  extension: OptionalText,
});
export type Appointment = v.InferOutput<typeof AppointmentSchema>;

export const ChoicesSchema = v.object({
  /** The ids of the jurisdiction's exceptions that they confirmed, such as having no health card. */
  exceptions: v.array(Id),
  /** The keys of the further questions that they skipped, and of advice that they closed. */
  skipped: v.array(v.string()),
  /** By check, an answer to "When was your last one?" that gives no record. */
  lastTests: v.record(Id, v.picklist(['never', 'long_ago', 'unknown'])),
  /** By check, when they decided against it. One folded away in format 2 has no day. */
  declined: v.record(Id, v.nullable(DaySchema)),
  /**
   * For someone stored before their country had its own guidance: `unchecked` until they are
   * moved or choose, then `moved` until they have been told.
   */
  newGuidance: v.nullable(v.picklist(['unchecked', 'moved'])),
  /** The language for which their calls ask for an interpreter, as they typed it. */
  interpreter: OptionalText,
  /** When their list was last looked at. */
  seenOn: v.nullable(DaySchema),
});
export type Choices = v.InferOutput<typeof ChoicesSchema>;

/** The first questions as far as they were answered, so that closing the app loses none. */
export const DraftSchema = v.record(v.string(), v.union([v.string(), v.boolean(), v.null()]));
export type Draft = v.InferOutput<typeof DraftSchema>;

/** An item that could not be read, as text. */
export const QuarantinedSchema = v.object({
  part: v.picklist(['profile', 'records', 'settings', 'progress', 'draft', 'other']),
  raw: v.string(),
  /** The person has closed the notice about it. */
  told: v.boolean(),
});
export type Quarantined = v.InferOutput<typeof QuarantinedSchema>;

export type Person = {
  id: string;
  name: string | null;
  /** Null until the first questions are finished. */
  profile: Profile | null;
  draft: Draft | null;
  records: CheckRecord[];
  searches: Search[];
  appointments: Appointment[];
  choices: Choices;
};

/** Someone who has finished the first questions. */
export type Answered = Person & { profile: Profile };

/** All that people entered or chose. */
export type PersonalData = { settings: Settings; people: Person[] };

export type StoredData = PersonalData & { counts: Counts };

export const DEFAULT_SETTINGS: Settings = defaults.settings;

export const NO_CHOICES: Choices = defaults.choices;

export const newPerson = (id: string, name: string | null = null): Person => ({
  id,
  name,
  profile: null,
  draft: null,
  records: [],
  searches: [],
  appointments: [],
  choices: NO_CHOICES,
});
