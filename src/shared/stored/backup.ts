import * as v from 'valibot';
import type { Day } from '../dates';
import { setSettings, together, type Change } from './changes';
import { checksum } from './checksum';
import { migrate, type PersonalData } from './migrate';
import { DaySchema, FORMAT } from './schemas';

export const MAX_BACKUP_MB = 20;

const KIND = 'checkup-guide-backup';

export type Backup = { madeOn: Day; data: PersonalData };
export type BackupProblem = 'notABackup' | 'damaged' | 'newer';

const Envelope = v.pipe(
  v.string(),
  // This also takes off the byte order mark that Windows editors add.
  v.trim(),
  v.parseJson(),
  v.looseObject({ kind: v.literal(KIND), format: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
);
const Body = v.object({
  madeOn: DaySchema,
  checksum: v.string(),
  data: v.record(v.string(), v.unknown()),
});

/** Of the values alone, so that a tool which sorts the keys or respaces the file does no harm. */
const checksumOf = (madeOn: Day, data: object) =>
  checksum(
    JSON.stringify([madeOn, data], (_, value: unknown) =>
      typeof value === 'object' && value !== null && !Array.isArray(value)
        ? Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))
        : value,
    ),
  );

export function writeBackup(stored: PersonalData, madeOn: Day): string {
  const { profile, records, settings, progress, draft } = stored;
  const data = { profile, records, settings, progress, draft };
  const file = { kind: KIND, format: FORMAT, madeOn, checksum: checksumOf(madeOn, data), data };
  return `${JSON.stringify(file, null, 2)}\n`;
}

/** All of a backup, or why it cannot be used. Nothing is salvaged, since it replaces sound data. */
export function readBackup(text: string): Backup | BackupProblem {
  const envelope = v.safeParse(Envelope, text);
  if (!envelope.success) return text.includes(`"${KIND}"`) ? 'damaged' : 'notABackup';
  if (envelope.output.format > FORMAT) return 'newer';

  const body = v.safeParse(Body, envelope.output);
  if (!body.success) return 'damaged';
  const { madeOn } = body.output;
  const { data, unreadable } = migrate(envelope.output.format, body.output.data);
  const whole = unreadable.length === 0 && data.profile !== null;
  return whole && body.output.checksum === checksumOf(madeOn, body.output.data)
    ? { madeOn, data }
    : 'damaged';
}

/** Replaces everything but the usage counts. An opt-out holds, whether it is here or in the file. */
export const restore =
  ({ data }: Backup): Change =>
  (stored) =>
    together(
      () => data,
      setSettings({ sendCounts: stored.settings.sendCounts && data.settings.sendCounts }),
    )(stored);
