import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LiveChecks } from '../src/shared/content/schemas/generated';
import type { LocatedPlace, Municipality } from '../src/shared/content/schemas/places';
import type { Day } from '../src/shared/dates';

/** The git-ignored files that the build bundles. Tests point `GENERATED_DIR` elsewhere. */
const folder = process.env.GENERATED_DIR ?? path.join(__dirname, '../src/shared/content/generated');

/**
 * What the imports and the source check fetched. No build can make it again, so a release commits it.
 * CI points `KEPT_DIR` elsewhere, so that its own imports never take the place of a release's.
 */
const keptFolder = process.env.KEPT_DIR ?? folder;

/** The content as it is written. A test points `CONTENT_DIR` at a copy. */
export const contentFolder =
  process.env.CONTENT_DIR ?? path.join(__dirname, '../src/shared/content/data');

export type MinistryList = { updatedOn: Day; places: LocatedPlace[] };

/** Writes beside the file and then renames, so that a failure never leaves half of one. */
function writeText(file: string, text: string): void {
  if (existsSync(file) && readFileSync(file, 'utf8') === text) return;
  const draft = `${file}.${process.pid}.tmp`;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(draft, text);
  renameSync(draft, file);
}

export const writeGenerated = (name: string, value: unknown): void =>
  writeText(path.join(folder, name), JSON.stringify(value));

/** Writes a module that loads each file on demand. Bundlers need every path spelled out. */
export function writeLoaders(name: string, files: Record<string, string>): void {
  const entries = Object.entries(files).map(
    ([key, file]) => `  ${JSON.stringify(key)}: () => import(${JSON.stringify(`./${file}`)}),\n`,
  );
  const type = 'Record<string, () => Promise<{ default: unknown }>>';
  writeText(
    path.join(folder, `${name}.ts`),
    `const files: ${type} = {\n${entries.join('')}};\nexport default files;\n`,
  );
}

function keptFile<T>(name: string, empty: T) {
  const file = path.join(keptFolder, name);
  return {
    read: (): T => (existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as T) : empty),
    write: (value: T) => writeText(file, JSON.stringify(value)),
  };
}

export const ministryList = keptFile<MinistryList | null>('ministry-list.json', null);
export const municipalList = keptFile<Municipality[]>('municipal-list.json', []);
export const liveChecks = keptFile<LiveChecks>('live-checks.json', {});
