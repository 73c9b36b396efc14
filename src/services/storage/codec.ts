import * as v from 'valibot';
import {
  CountsSchema,
  DEFAULT_SETTINGS,
  NO_COUNTS,
  type Counts,
  type Quarantined,
} from '../../shared/stored';
import { FORMAT } from '../../shared/stored/formats';
import { assertReadable, migrate, type Contents } from '../../shared/stored/migrate';
import { NewerFormatError } from './failures';
import { hasOldKeys, KEYS, LATE_COPY, type StoredValues } from './keys';
import { openFormat1 } from './layouts/format1';
import { openFormat2 } from './layouts/format2';
import { itemLines, openItems } from './layouts/items';
import { readLines, writeLines, type Opened } from './layouts/lines';

export const NOTHING: Contents = { settings: DEFAULT_SETTINGS, people: [], quarantined: [] };

const statedFormat = (text: string) => Number(/^\{\s*"format":\s*(\d+)/.exec(text)?.[1] ?? 0);

/** Whether the values are just as a save would leave them. */
export const isCurrent = (values: StoredValues): boolean =>
  !hasOldKeys(values) &&
  !values[LATE_COPY] &&
  statedFormat(values[KEYS.data] ?? `{"format":${FORMAT}`) === FORMAT;

function open(values: StoredValues): (Opened & { format: number }) | undefined {
  const text = values[KEYS.data];
  const stated = statedFormat(text ?? '');
  if (stated > FORMAT) throw new NewerFormatError();
  // Beside a later format, old keys are only what an interrupted migration left behind.
  if (stated === 1 || (!stated && hasOldKeys(values))) return { format: 1, ...openFormat1(values) };
  if (typeof text !== 'string') return undefined;

  const lines = readLines(text);
  // When the first line is what was damaged, the others show which layout they are in.
  const format = stated || (lines.entries.some(({ length }) => length > 2) ? FORMAT : 2);
  return { format, ...(format === 2 ? openFormat2 : openItems)(lines) };
}

/** Throws NewerFormatError for what a later release stored. */
export function decode(values: StoredValues): Contents {
  const opened = open(values);
  if (!opened) return NOTHING;
  const contents = migrate(opened.format, opened.document);
  const damaged = opened.damaged.map((item): Quarantined => ({ ...item, told: false }));
  const late = values[LATE_COPY];
  if (late) damaged.push({ part: 'other', raw: late, told: false });
  return { ...contents, quarantined: [...contents.quarantined, ...damaged] };
}

/** Throws a ValiError for an item that could not be read back. */
export function encode(contents: Contents): string {
  assertReadable(contents);
  return writeLines(FORMAT, itemLines(contents));
}

export const encodeCounts = (counts: Counts): string =>
  JSON.stringify({ format: FORMAT, data: v.parse(CountsSchema, counts) });

const StoredCounts = v.pipe(v.string(), v.parseJson(), v.object({ data: CountsSchema }));

/** Counts that cannot be read are dropped: the person entered none of them. */
export function decodeCounts(values: StoredValues): Counts {
  const parsed = v.safeParse(StoredCounts, values[KEYS.counts]);
  return parsed.success ? parsed.output.data : NO_COUNTS;
}
