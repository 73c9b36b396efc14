import * as v from 'valibot';
import {
  CheckRecordSchema,
  CountsSchema,
  FORMAT,
  NOTHING_STORED,
  ProfileSchema,
  ProgressSchema,
  SettingsSchema,
  type StoredData,
} from '../../shared/stored/schemas';

export type Part = keyof StoredData;

const SCHEMAS = {
  profile: v.nullable(ProfileSchema),
  records: v.array(CheckRecordSchema),
  settings: SettingsSchema,
  progress: ProgressSchema,
  counts: CountsSchema,
} satisfies { [P in Part]: v.GenericSchema<StoredData[P]> };

export const PARTS = Object.keys(SCHEMAS) as Part[];

/** Settings that cannot be read may have held an opt-out, so it is the safe guess. */
const WHEN_UNREADABLE: StoredData = {
  ...NOTHING_STORED,
  settings: { ...NOTHING_STORED.settings, sendCounts: false },
};

const Envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: v.number(), data: v.unknown() }),
);

export class NewerFormatError extends Error {}

export const encode = (data: unknown): string => JSON.stringify({ format: FORMAT, data });

export type Decoded = { value: StoredData[Part]; damaged: boolean };

/** Reads one stored value. Of a damaged list of records, the sound ones are still returned. */
export function decode(part: Part, raw: string | null): Decoded {
  if (raw === null) return { value: NOTHING_STORED[part], damaged: false };
  const envelope = v.safeParse(Envelope, raw);
  if (envelope.success && envelope.output.format > FORMAT) throw new NewerFormatError();
  const data = envelope.success ? envelope.output.data : undefined;

  const parsed = v.safeParse(SCHEMAS[part], data);
  if (parsed.success) return { value: parsed.output, damaged: false };
  const value =
    part === 'records' && Array.isArray(data)
      ? data.filter((record) => v.is(CheckRecordSchema, record))
      : WHEN_UNREADABLE[part];
  return { value, damaged: true };
}
