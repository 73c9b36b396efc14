import * as v from 'valibot';
import { Id, OptionalText } from './fields';
import { STEPS } from './formats';
import { readEach, type Document, type Read } from './formats/step';
import { ProfileSchema } from './profile';
import {
  AppointmentSchema,
  CheckRecordSchema,
  ChoicesSchema,
  DEFAULT_SETTINGS,
  DraftSchema,
  NO_CHOICES,
  QuarantinedSchema,
  SearchSchema,
  SettingsSchema,
  type Person,
  type PersonalData,
  type Quarantined,
} from './schemas';

export type Contents = PersonalData & { quarantined: Quarantined[] };

/** Settings that cannot be read may have held an opt-out, so it is the safe guess. */
const SETTINGS_WHEN_UNREADABLE = { ...DEFAULT_SETTINGS, sendCounts: false };

const AnyPerson = v.looseObject({ id: Id });
const Settings = v.optional(SettingsSchema);
const Name = v.optional(OptionalText);
const Profile = v.nullish(ProfileSchema);
const Draft = v.nullish(DraftSchema);
const Choices = v.optional(ChoicesSchema);

const readPerson = (person: Document & { id: string }, read: Read): Person => ({
  id: person.id,
  name: read('profile', Name, person.name) ?? null,
  profile: read('profile', Profile, person.profile) ?? null,
  draft: read('draft', Draft, person.draft) ?? null,
  records: readEach(read, 'records', CheckRecordSchema, person.records),
  searches: readEach(read, 'progress', SearchSchema, person.searches),
  appointments: readEach(read, 'progress', AppointmentSchema, person.appointments),
  choices: read('progress', Choices, person.choices) ?? NO_CHOICES,
});

/** Two people with one id would be stored as one, so the second cannot be read. */
function readPeople(list: unknown, read: Read): Person[] {
  const people = readEach(read, 'other', AnyPerson, list);
  return people.flatMap((person, at) =>
    people.findIndex(({ id }) => id === person.id) === at
      ? readPerson(person, read)
      : (read('other', v.never(), person) ?? []),
  );
}

const readItems = (document: Document, read: Read): Contents => ({
  settings: read('settings', Settings, document.settings) ?? SETTINGS_WHEN_UNREADABLE,
  people: readPeople(document.people, read),
  quarantined: readEach(read, 'other', QuarantinedSchema, document.quarantined),
});

/** The schema that each item has passed. Items are never changed in place, so once is enough. */
const passed = new WeakMap<object, v.GenericSchema>();

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;

/**
 * Brings data from the device or from a backup to the current format, and then validates it item
 * by item. An item that cannot be read is quarantined, and costs no other.
 */
export function migrate(format: number, document: Document): Contents {
  const found: Quarantined[] = [];
  const read: Read = (part, schema, value) => {
    const { success, output } = v.safeParse(schema, value);
    if (!success) return void found.push({ part, raw: JSON.stringify(value), told: false });
    if (isObject(output)) passed.set(output, schema);
    return output;
  };
  const current = STEPS.slice(format - 1).reduce((older, step) => step(older, read), document);
  const contents = readItems(current, read);
  return { ...contents, quarantined: [...contents.quarantined, ...found] };
}

/** Throws a ValiError for any item that could not be read back once it is saved. */
export function assertReadable(contents: Contents): void {
  readItems(contents, (_, schema, value) => {
    if (!isObject(value) || passed.get(value) !== schema) v.assert(schema, value);
    if (isObject(value)) passed.set(value, schema);
    return value as v.InferOutput<typeof schema>;
  });
}
