import type { Document } from '../../../shared/stored/formats/step';
import { damageIn, type Entry, type Lines, type Opened } from './lines';

/**
 * The layout from format 3 on. An entry is `[field, item]`, or `[person's id, field, item]`. A list
 * has an entry for each of its items, under `field[]`.
 */

const LIST = '[]';

/** Every field that a format in this layout has had. Any other name is damage. */
const FIELDS = new Set([
  ...['settings', 'quarantined[]', 'name', 'profile', 'draft', 'choices'],
  ...['records[]', 'searches[]', 'appointments[]'],
]);

const fieldEntries = (fields: object, ...owner: string[]): Entry[] =>
  Object.entries(fields).flatMap(([field, value]) =>
    Array.isArray(value)
      ? value.map((item) => [...owner, field + LIST, item])
      : [[...owner, field, value]],
  );

export const entriesOf = ({ people, ...fields }: { people: { id: string }[] }): Entry[] => [
  ...fieldEntries(fields),
  ...people.flatMap(({ id, ...own }) => fieldEntries(own, id)),
];

export function openItems({ entries, damaged }: Lines): Opened {
  const document: Document = {};
  const people = new Map<unknown, Document>();
  const strays: Entry[] = [];

  function ownerOf(entry: Entry): Document {
    if (entry.length === 2) return document;
    const [id] = entry;
    const person = people.get(id) ?? { id };
    people.set(id, person);
    return person;
  }

  for (const entry of entries) {
    const name = entry.at(-2);
    if (typeof name !== 'string' || !FIELDS.has(name)) {
      strays.push(entry);
      continue;
    }
    const owner = ownerOf(entry);
    if (!name.endsWith(LIST)) owner[name] = entry.at(-1);
    else ((owner[name.slice(0, -LIST.length)] ??= []) as unknown[]).push(entry.at(-1));
  }
  return {
    document: { ...document, people: [...people.values()] },
    damaged: [...damaged, ...strays.map((entry) => damageIn(JSON.stringify(entry)))],
  };
}
