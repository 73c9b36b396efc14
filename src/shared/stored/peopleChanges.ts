import { GoneError, withItem, type Change } from './changes';
import type { Person } from './schemas';

export const MAX_PEOPLE = 12;

export class TooManyPeopleError extends Error {}

/** Refuses a list that is over the limit, whichever windows added to it. */
export function withinLimit(people: Person[]): { people: Person[] } {
  if (people.length > MAX_PEOPLE) throw new TooManyPeopleError();
  return { people };
}

export const addPerson =
  (person: Person, at?: number): Change =>
  ({ people }) => {
    const others = people.filter(({ id }) => id !== person.id);
    return withinLimit([...others.slice(0, at), person, ...others.slice(at ?? others.length)]);
  };

/** Null makes it the list of whoever holds the device. */
export const renamePerson =
  (id: string, name: string | null): Change =>
  ({ people }) => {
    const person = people.find((other) => other.id === id);
    if (!person) throw new GoneError();
    return { people: withItem(people, { ...person, name }) };
  };

export const removePerson =
  (id: string): Change =>
  ({ people }) => ({ people: people.filter((other) => other.id !== id) });
