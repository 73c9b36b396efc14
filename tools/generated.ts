import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LiveChecks } from '../src/shared/content/schemas/generated';
import type { LocatedPlace } from '../src/shared/content/schemas/places';
import type { Day } from '../src/shared/dates';

/** The git-ignored files that the build bundles. Tests point `GENERATED_DIR` elsewhere. */
const folder = process.env.GENERATED_DIR ?? path.join(__dirname, '../src/shared/content/generated');

export type MinistryList = { updatedOn: Day; places: LocatedPlace[] };

/** Writes beside the file and then renames, so that a failure never leaves half of one. */
export function writeGenerated(name: string, value: unknown): void {
  const file = path.join(folder, name);
  const draft = `${file}.${process.pid}.tmp`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(draft, JSON.stringify(value));
  renameSync(draft, file);
}

function keptFile<T>(name: string, empty: T) {
  const file = path.join(folder, name);
  return {
    read: (): T => (existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as T) : empty),
    write: (value: T) => writeGenerated(name, value),
  };
}

export const ministryList = keptFile<MinistryList | null>('ministry-list.json', null);
export const liveChecks = keptFile<LiveChecks>('live-checks.json', {});
