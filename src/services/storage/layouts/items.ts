import { newPerson } from '../../../shared/stored';
import type { Document } from '../../../shared/stored/formats/step';
import { damageIn, linesOf, type Entry, type Lines, type Opened } from './lines';

/**
 * The layout from format 3 on. An entry is `[field, item]`, or `[person's id, field, item]`. A list
 * has an entry for each of its items, under `field[]`.
 */

const LIST = '[]';

const nameOf = ([field, value]: [string, unknown]) => (Array.isArray(value) ? field + LIST : field);

/** Any other name is damage, so a format that drops or renames a field lists its old name here. */
const NAMES = {
  shared: new Set<unknown>(['settings', 'quarantined[]']),
  personal: new Set<unknown>(
    Object.entries(newPerson(''))
      .filter(([field]) => field !== 'id')
      .map(nameOf),
  ),
};

/** A list is never changed in place, so a save writes out only the lists that it replaced. */
const written = new WeakMap<unknown[], { under: string; lines: string }>();

function fieldLines([field, value]: [string, unknown], owner: string[]): string {
  const names = [...owner, nameOf([field, value])];
  if (!Array.isArray(value)) return linesOf([[...names, value]]);
  const under = JSON.stringify(names);
  const before = written.get(value);
  if (before?.under === under) return before.lines;
  const lines = linesOf(value.map((item) => [...names, item]));
  written.set(value, { under, lines });
  return lines;
}

const ownLines = (fields: object, ...owner: string[]) =>
  Object.entries(fields)
    .map((field) => fieldLines(field, owner))
    .join('');

export const itemLines = ({ people, ...fields }: { people: { id: string }[] }): string =>
  ownLines(fields) + people.map(({ id, ...own }) => ownLines(own, id)).join('');

function put(owner: Document, name: string, item: unknown) {
  if (!name.endsWith(LIST)) owner[name] = item;
  else ((owner[name.slice(0, -LIST.length)] ??= []) as unknown[]).push(item);
}

export function openItems({ entries, damaged }: Lines): Opened {
  const document: Document = {};
  const people = new Map<unknown, Document>();
  const strays: Entry[] = [];
  const lines = new Map<unknown, number>();
  for (const [id] of entries) lines.set(id, (lines.get(id) ?? 0) + 1);

  function ownerOf({ 0: id, 1: name, length }: Entry): Document | undefined {
    if (length === 2) return NAMES.shared.has(id) ? document : undefined;
    // Everyone has several lines, so an id that is on only one is a damaged id.
    if (length > 3 || !NAMES.personal.has(name) || lines.get(id) === 1) return undefined;
    if (!people.has(id)) people.set(id, { id });
    return people.get(id);
  }

  for (const entry of entries) {
    const owner = ownerOf(entry);
    if (owner) put(owner, String(entry.at(-2)), entry.at(-1));
    else strays.push(entry);
  }
  return {
    document: { ...document, people: [...people.values()] },
    damaged: [...damaged, ...strays.map((entry) => damageIn(JSON.stringify(entry)))],
  };
}
