import { newPerson, type Answered, type Person, type Settings, type StoredData } from './schemas';

/**
 * An edit: given all that is stored, it returns the parts to replace. Each names only the fields
 * that the person changed, so that it keeps what another window saved meanwhile.
 */
export type Change<Data = StoredData> = (data: Data) => Partial<Data>;

/** The same, for one person's data. */
export type PersonChange = Change<Answered>;

/** What a change was about has been deleted, in another window. */
export class GoneError extends Error {}

/** Several changes as one save. */
export const together =
  <Data>(...changes: Change<Data>[]): Change<Data> =>
  (data) =>
    changes.reduce((edit, change) => ({ ...edit, ...change({ ...data, ...edit }) }), {});

export type Edit<T> = Partial<T> | Change<T>;

export const edited = <T extends object>(before: T, edit: Edit<T>): T => ({
  ...before,
  ...(typeof edit === 'function' ? edit(before) : edit),
});

/** The list with or without an item. */
export const including = <T>(list: readonly T[], item: T, included: boolean): T[] => [
  ...list.filter((other) => other !== item),
  ...(included ? [item] : []),
];

/** The list with an item in place of the one that has its id, or else at the end. */
export const withItem = <T extends { id: string }>(list: readonly T[], item: T): T[] =>
  list.some(({ id }) => id === item.id)
    ? list.map((other) => (other.id === item.id ? item : other))
    : [...list, item];

export const isAnswered = (person: Person | undefined): person is Answered =>
  Boolean(person?.profile);

export const forPerson =
  (id: string, change: PersonChange): Change =>
  ({ people }) => {
    const person = people.find((other) => other.id === id);
    if (!isAnswered(person)) throw new GoneError();
    return { people: withItem(people, edited(person, change)) };
  };

/** For the first questions, which may be the first that is stored of a person. */
export const forNewPerson =
  (id: string, edit: Edit<Person>): Change =>
  ({ people }) => ({
    people: withItem(people, edited(people.find((it) => it.id === id) ?? newPerson(id), edit)),
  });

export const setSettings =
  (edit: Partial<Settings>): Change =>
  ({ settings, counts }) => ({
    settings: { ...settings, ...edit },
    ...(edit.sendCounts === false && { counts: { ...counts, pending: [] } }),
  });
