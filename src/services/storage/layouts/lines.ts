import type { Quarantined } from '../../../shared/stored';
import type { Document } from '../../../shared/stored/formats/step';

/** A value that is JSON with one entry a line, so that damage to a line costs only that entry. */

/** Names, and then the item that they lead to. */
export type Entry = unknown[];

export type Damage = Omit<Quarantined, 'told'>;

export type Lines = { entries: Entry[]; damaged: Damage[] };

/** What a layout makes of the stored text. */
export type Opened = { document: Document; damaged: Damage[] };

const FIRST_LINE = /^\{"format":\d+,"data":\[$/;
const LAST_LINE = '["end"]]}';

export const linesOf = (entries: Entry[]): string =>
  entries.map((entry) => `${JSON.stringify(entry)},\n`).join('');

export const writeLines = (format: number, lines: string): string =>
  `{"format":${format},"data":[\n${lines}${LAST_LINE}`;

const PARTS: [RegExp, Damage['part']][] = [
  [/^(profile|name)/, 'profile'],
  [/^record/, 'records'],
  [/^settings/, 'settings'],
  [/^draft/, 'draft'],
  [/^(progress|check\/|searches|appointments|choices)/, 'progress'],
];

/** Names the part by the last name that a damaged line still starts with. */
export function damageIn(line: string): Damage {
  const name = /^\[(?:"[^"]*",(?="[\w[\]]+",))?"([^"]*)"/.exec(line)?.[1] ?? '';
  return { part: PARTS.find(([start]) => start.test(name))?.[1] ?? 'other', raw: line };
}

function parse(line: string): Entry | undefined {
  try {
    const entry: unknown = JSON.parse(line.endsWith(',') ? line.slice(0, -1) : line);
    return Array.isArray(entry) && entry.length > 1 ? entry : undefined;
  } catch {
    return undefined;
  }
}

export function readLines(text: string): Lines {
  const lines = text.split('\n');
  const whole = lines.at(-1) === LAST_LINE;
  const entries: Entry[] = [];
  const damaged: Damage[] = [];
  for (const line of lines.slice(FIRST_LINE.test(lines[0] ?? '') ? 1 : 0, whole ? -1 : undefined)) {
    const entry = parse(line);
    if (entry) entries.push(entry);
    else damaged.push(damageIn(line));
  }
  if (!whole && damaged.at(-1)?.raw !== lines.at(-1)) damaged.push({ part: 'other', raw: '' });
  return { entries, damaged };
}
