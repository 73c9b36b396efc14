import * as v from 'valibot';
import type { Quarantined } from '../schemas';

/** The whole of the data in some format, before any of it is validated. */
export type Document = Record<string, unknown>;

/** Gives an item that fits its schema. Any other is set apart, and gives undefined. */
export type Read = <Item>(
  part: Quarantined['part'],
  schema: v.GenericSchema<unknown, Item>,
  value: unknown,
) => Item | undefined;

/** Turns one format into the next. */
export type Step = (document: Document, read: Read) => Document;

const AnyList = v.optional(v.array(v.unknown()), []);

/** The items of a list that can be read. A list that is missing has none. */
export function readEach<Item>(
  read: Read,
  part: Quarantined['part'],
  schema: v.GenericSchema<unknown, Item>,
  list: unknown,
): Item[] {
  const items = Array.isArray(list) ? list : (read(part, AnyList, list) ?? []);
  return items.map((item) => read(part, schema, item)).filter((item) => item !== undefined);
}
