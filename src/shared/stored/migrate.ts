import * as v from 'valibot';
import {
  CheckRecordSchema,
  DaySchema,
  DraftSchema,
  NO_DETAILS,
  NOT_STARTED,
  NOTHING_STORED,
  ProfileSchema,
  ProgressSchema,
  SettingsSchema,
  type CheckProgress,
  type StoredData,
} from './schemas';

/** All that the person entered or chose: everything stored but the usage counts. */
export type PersonalData = Omit<StoredData, 'counts'>;
export type Part = keyof PersonalData;

/** An item that could not be read, as text. */
export type Unreadable = { part: Part; raw: string };

export type Migrated = { data: PersonalData; unreadable: Unreadable[] };

/** Settings that cannot be read may have held an opt-out, so it is the safe guess. */
export const SETTINGS_WHEN_UNREADABLE = { ...NOTHING_STORED.settings, sendCounts: false };

const AnyList = v.array(v.unknown());

const Profile1 = v.object({
  ...v.omit(ProfileSchema, ['jurisdiction', 'area', ...keysOf(NO_DETAILS)]).entries,
  region: ProfileSchema.entries.jurisdiction,
  healthRegion: ProfileSchema.entries.area,
});
const Record1 = v.object({
  ...v.omit(CheckRecordSchema, ['result', 'backToRoutine', 'returnOn']).entries,
  needsFollowUp: v.boolean(),
});
const Settings1 = v.pick(SettingsSchema, ['language', 'sendCounts', 'locationRefused']);
const Progress1 = v.object({
  noRamq: v.boolean(),
  checks: v.record(CheckRecordSchema.entries.checkId, v.unknown()),
});
const Check1 = v.object({
  tried: v.array(v.string()),
  bookedOn: v.nullable(DaySchema),
  hasLetter: v.boolean(),
  exclusion: v.nullable(v.picklist(['history', 'unregistered'])),
});

function keysOf<T extends object>(object: T) {
  return Object.keys(object) as (keyof T)[];
}

type Parts = Partial<Record<Part, unknown>>;
type Read = <T>(part: Part, schema: v.GenericSchema<unknown, T>, value: unknown) => T | undefined;

function fromFormat1(parts: Parts, read: Read): PersonalData {
  const old = read('profile', v.nullish(Profile1), parts.profile);
  const progress = read('progress', v.optional(Progress1), parts.progress);
  // With the profile unreadable, a search is most likely Quebec's: it had nearly all the routes.
  const jurisdiction = old?.region ?? 'quebec';

  const exceptions = new Set(progress?.noRamq ? ['noRamq'] : []);
  const hadBefore: string[] = [];
  const checks: Record<string, CheckProgress> = {};
  for (const entry of Object.entries(progress?.checks ?? {})) {
    const [checkId, check] = read('progress', v.tuple([v.string(), Check1]), entry) ?? [];
    if (!checkId || !check) continue;
    const { tried, hasLetter, bookedOn, exclusion } = check;
    if (exclusion === 'unregistered') exceptions.add(exclusion);
    if (exclusion === 'history') hadBefore.push(checkId);
    // With no profile to hold it, this answer can only be kept aside.
    if (exclusion === 'history' && !old) read('progress', v.never(), entry);
    checks[checkId] = {
      ...NOT_STARTED,
      tried: tried.map((key) => `${jurisdiction}/${key}`),
      hasLetter,
      // Format 1 kept no such day. This is one on which the app was in use.
      searchedOn: old && (hasLetter || tried.length > 0) ? old.ageAnsweredOn : null,
      booking: bookedOn ? { day: bookedOn, time: null, place: null, phone: null } : null,
    };
  }

  const profileOf = ({ region, healthRegion, ...answers }: v.InferOutput<typeof Profile1>) => ({
    ...answers,
    jurisdiction: region,
    area: healthRegion,
    ...NO_DETAILS,
    hadBefore,
  });
  return {
    profile: old ? profileOf(old) : null,
    records: (read('records', AnyList, parts.records ?? []) ?? []).flatMap((item) => {
      const record = read('records', Record1, item);
      if (!record) return [];
      const { needsFollowUp, ...rest } = record;
      const result = needsFollowUp ? ('abnormal' as const) : ('unknown' as const);
      return [{ ...rest, result, backToRoutine: false, returnOn: null }];
    }),
    settings: {
      ...SETTINGS_WHEN_UNREADABLE,
      ...read('settings', v.optional(Settings1, NOTHING_STORED.settings), parts.settings),
    },
    progress: {
      exceptions: [...exceptions],
      skipped: [],
      newGuidance: old?.region === 'international' ? 'unchecked' : null,
      checks,
    },
    draft: null,
  };
}

function fromFormat2(parts: Parts, read: Read): PersonalData {
  return {
    profile: read('profile', v.nullable(ProfileSchema), parts.profile) ?? null,
    records: (read('records', AnyList, parts.records) ?? []).flatMap(
      (record) => read('records', CheckRecordSchema, record) ?? [],
    ),
    settings: read('settings', SettingsSchema, parts.settings) ?? SETTINGS_WHEN_UNREADABLE,
    progress: read('progress', ProgressSchema, parts.progress) ?? NOTHING_STORED.progress,
    draft: read('draft', v.nullable(DraftSchema), parts.draft) ?? null,
  };
}

/** Brings the whole of the data, from the device or from a backup, to the current format. */
export function migrate(format: number, parts: Parts): Migrated {
  const unreadable: Unreadable[] = [];
  const read: Read = (part, schema, value) => {
    const parsed = v.safeParse(schema, value);
    if (parsed.success) return parsed.output;
    unreadable.push({ part, raw: JSON.stringify(value ?? null) });
    return undefined;
  };
  return { data: (format === 1 ? fromFormat1 : fromFormat2)(parts, read), unreadable };
}
