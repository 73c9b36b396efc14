import * as v from 'valibot';
import { Amount, DaySchema, Id, OptionalText, RoughDateSchema, TimeSchema, Whole } from '../fields';
import { readEach, type Step } from './step';

/** Format 2, as release 0.2.0 wrote it. These schemas are frozen. */

const YesOrNo = v.picklist(['yes', 'no', 'unspecified']);
const Language = v.nullable(v.picklist(['en', 'fr']));

const Profile = v.object({
  age: Whole,
  ageAnsweredOn: DaySchema,
  hasBreasts: YesOrNo,
  hasCervix: YesOrNo,
  hasProstate: YesOrNo,
  everSmoked: v.boolean(),
  familyCancer: v.picklist(['yes', 'no', 'unsure']),
  hasFamilyDoctor: v.boolean(),
  countryCode: v.string(),
  jurisdiction: Id,
  area: v.nullable(Id),
  updatedAt: v.string(),
  bornIn: v.nullable(RoughDateSchema),
  relativesHad: v.nullable(v.union([v.array(Id), v.literal('unsure')])),
  smoking: v.nullable(
    v.object({ years: Amount, perDay: Amount, quitYear: v.nullable(Whole), answeredOn: DaySchema }),
  ),
  sex: v.nullable(v.picklist(['female', 'male', 'unspecified'])),
  overweight: v.nullable(YesOrNo),
  hadBefore: v.array(Id),
});
const CheckRecord = v.object({
  id: Id,
  checkId: Id,
  test: Id,
  doneOn: RoughDateSchema,
  result: v.picklist(['normal', 'unknown', 'abnormal']),
  backToRoutine: v.boolean(),
  returnOn: v.nullable(RoughDateSchema),
  note: OptionalText,
  createdAt: v.string(),
});
const Settings = v.object({
  language: Language,
  callLanguage: Language,
  sendCounts: v.boolean(),
  locationRefused: v.boolean(),
  keepAdviceClosed: v.boolean(),
});
const Progress = v.object({
  exceptions: v.array(Id),
  skipped: v.array(v.string()),
  newGuidance: v.nullable(v.picklist(['unchecked', 'moved'])),
});
const Checks = v.optional(v.object({ checks: v.record(Id, v.unknown()) }));
const CheckEntry = v.tuple([
  Id,
  v.object({
    tried: v.array(v.string()),
    hasLetter: v.boolean(),
    searchedOn: v.nullable(DaySchema),
    booking: v.nullable(
      v.object({
        day: DaySchema,
        time: v.nullable(TimeSchema),
        place: OptionalText,
        phone: OptionalText,
      }),
    ),
    lastTest: v.nullable(v.picklist(['never', 'long_ago', 'unknown'])),
    folded: v.boolean(),
  }),
]);
const Draft = v.record(v.string(), v.union([v.string(), v.boolean(), v.null()]));

/** Formats 1 and 2 held one person, with no id. Every device gives them this one. */
export const MIGRATED_PERSON = 'first';

export const toFormat3: Step = (document, read) => {
  const profile = read('profile', v.nullish(Profile), document.profile) ?? null;
  const draft = read('draft', v.nullish(Draft), document.draft) ?? null;
  const records = readEach(read, 'records', CheckRecord, document.records);
  const settings = read('settings', v.optional(Settings), document.settings);
  const progress = read('progress', v.optional(Progress), document.progress);
  const byCheck = read('progress', Checks, document.progress)?.checks ?? {};
  const checks = readEach(read, 'progress', CheckEntry, Object.entries(byCheck));
  const { exceptions = [], skipped = [], newGuidance = null } = progress ?? {};

  const person = {
    id: MIGRATED_PERSON,
    name: null,
    profile: profile && { ...profile, relativeDetails: {}, health: null, assessed: {} },
    draft,
    records: records.map((record) => ({ ...record, followed: false })),
    searches: checks
      .filter(([, { tried, hasLetter }]) => hasLetter || tried.length > 0)
      .map(([checkId, { tried, hasLetter, searchedOn }]) => ({
        checkId,
        tried: tried.map((route) => ({ route, area: profile?.area ?? null, phone: null })),
        hasLetter,
        waits: [],
        searchedOn,
      })),
    appointments: checks.flatMap(([checkId, { booking }]) =>
      booking
        ? {
            id: `${checkId}/${booking.day}`,
            checks: [{ checkId, goal: 'test' }],
            ...booking,
            extension: null,
          }
        : [],
    ),
    choices: {
      exceptions,
      skipped,
      lastTests: Object.fromEntries(
        checks.flatMap(([checkId, { lastTest }]) => (lastTest ? [[checkId, lastTest]] : [])),
      ),
      declined: Object.fromEntries(
        checks.flatMap(([checkId, { folded }]) => (folded ? [[checkId, null]] : [])),
      ),
      newGuidance,
      interpreter: null,
      seenOn: null,
    },
  };
  const someone = profile ?? draft ?? records[0] ?? checks[0] ?? exceptions[0];
  return {
    settings: settings && { ...settings, lastPerson: null },
    people: someone ? [person] : [],
    quarantined: document.aside,
  };
};
