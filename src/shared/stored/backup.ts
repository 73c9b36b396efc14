import * as v from 'valibot';
import type { Day } from '../dates';
import { DaySchema } from './fields';
import { FORMAT } from './formats';
import { migrate } from './migrate';
import type { PersonalData } from './schemas';

export const MAX_BACKUP_MB = 20;

const KIND = 'checkup-guide-backup';

export type Backup = { madeOn: Day; data: PersonalData };
export type BackupProblem = 'notABackup' | 'damaged' | 'newer';

/** Some editors and systems store an accent apart from its letter. An escape is no letter. */
const withAccentsComposed = (json: string) =>
  json.replace(/\\(?:u.{4}|.)|\p{L}[\u0300-\u036f]+/gu, (it) =>
    it[0] === '\\' ? it : it.normalize(),
  );

const Envelope = v.pipe(
  v.string(),
  // This also takes off the byte order mark that Windows editors add.
  v.trim(),
  v.transform(withAccentsComposed),
  v.parseJson(),
  v.looseObject({ kind: v.literal(KIND), format: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
);
const Body = v.object({ madeOn: DaySchema, data: v.record(v.string(), v.unknown()) });

export function writeBackup({ settings, people }: PersonalData, madeOn: Day): string {
  const file = { kind: KIND, format: FORMAT, madeOn, data: { settings, people } };
  return `${JSON.stringify(file, null, 2)}\n`;
}

/** All of a backup, or why it cannot be used. Parsing and the schemas catch a file that was cut. */
export function readBackup(text: string): Backup | BackupProblem {
  const envelope = v.safeParse(Envelope, text);
  if (!envelope.success) return text.includes(`"${KIND}"`) ? 'damaged' : 'notABackup';
  if (envelope.output.format > FORMAT) return 'newer';
  try {
    const { madeOn, data: document } = v.parse(Body, envelope.output);
    const { quarantined, ...data } = migrate(envelope.output.format, document);
    const whole = quarantined.length === 0 && data.people.some(({ profile }) => profile);
    return whole ? { madeOn, data } : 'damaged';
  } catch {
    // Also an item that is nested too deeply even to be quarantined.
    return 'damaged';
  }
}
