import * as v from 'valibot';
import { DaySchema, Id, OptionalText, RoughDateSchema, Whole } from '../fields';
import { readEach, type Step } from './step';

/** Format 1, as release 0.1.0 wrote it. These schemas are frozen. */

const Organ = v.picklist(['yes', 'no', 'unspecified']);

const Profile = v.object({
  age: Whole,
  ageAnsweredOn: DaySchema,
  hasBreasts: Organ,
  hasCervix: Organ,
  hasProstate: Organ,
  everSmoked: v.boolean(),
  familyCancer: v.picklist(['yes', 'no', 'unsure']),
  hasFamilyDoctor: v.boolean(),
  countryCode: v.string(),
  region: Id,
  healthRegion: v.nullable(Id),
  updatedAt: v.string(),
});
const CheckRecord = v.object({
  id: Id,
  checkId: Id,
  test: Id,
  doneOn: RoughDateSchema,
  needsFollowUp: v.boolean(),
  note: OptionalText,
  createdAt: v.string(),
});
const Settings = v.object({
  language: v.nullable(v.picklist(['en', 'fr'])),
  sendCounts: v.boolean(),
  locationRefused: v.boolean(),
});
const Progress = v.object({ noRamq: v.boolean(), checks: v.record(Id, v.unknown()) });
const CheckEntry = v.tuple([
  Id,
  v.object({
    tried: v.array(v.string()),
    bookedOn: v.nullable(DaySchema),
    hasLetter: v.boolean(),
    exclusion: v.nullable(v.picklist(['history', 'unregistered'])),
  }),
]);

export const FORMAT_1_SETTINGS = { language: null, sendCounts: true, locationRefused: false };

export const toFormat2: Step = (document, read) => {
  const old = read('profile', v.nullish(Profile), document.profile);
  const progress = read('progress', v.optional(Progress), document.progress);
  const settings = read('settings', v.optional(Settings), document.settings);
  const checks = readEach(read, 'progress', CheckEntry, Object.entries(progress?.checks ?? {}));
  const excluded = (why: string) => checks.filter(([, { exclusion }]) => exclusion === why);
  // With no profile to hold it, a past cancer can only be set apart.
  if (!old) readEach(read, 'progress', v.never(), excluded('history'));
  // With the profile unreadable, a search is most likely Quebec's: it had nearly all the routes.
  const { region = 'quebec', healthRegion, ...answers } = old ?? {};

  return {
    profile: old && {
      ...answers,
      jurisdiction: region,
      area: healthRegion,
      bornIn: null,
      relativesHad: null,
      smoking: null,
      sex: null,
      overweight: null,
      hadBefore: excluded('history').map(([checkId]) => checkId),
    },
    records: readEach(read, 'records', CheckRecord, document.records).map(
      ({ needsFollowUp, ...record }) => ({
        ...record,
        result: needsFollowUp ? 'abnormal' : 'unknown',
        backToRoutine: false,
        returnOn: null,
      }),
    ),
    settings: settings && { ...settings, callLanguage: null, keepAdviceClosed: false },
    progress: {
      exceptions: [
        ...(progress?.noRamq ? ['noRamq'] : []),
        ...(excluded('unregistered').length > 0 ? ['unregistered'] : []),
      ],
      skipped: [],
      newGuidance: region === 'international' ? 'unchecked' : null,
      checks: Object.fromEntries(
        checks.map(([checkId, { tried, hasLetter, bookedOn }]) => [
          checkId,
          {
            tried: tried.map((key) => `${region}/${key}`),
            hasLetter,
            // Format 1 kept no such day. This is one on which the app was in use.
            searchedOn: old && (hasLetter || tried.length > 0) ? old.ageAnsweredOn : null,
            booking: bookedOn && { day: bookedOn, time: null, place: null, phone: null },
            lastTest: null,
            folded: false,
          },
        ]),
      ),
    },
    aside: document.keptAside ? [{ part: 'other', raw: document.keptAside, told: true }] : [],
  };
};
