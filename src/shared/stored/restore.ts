import isEqual from 'fast-deep-equal';
import type { Backup } from './backup';
import { setSettings, together, withItem, type Change } from './changes';
import { areSurelyOne, isBlank, matchPeople, type Matches } from './matchPeople';
import { mergePerson } from './mergePerson';
import { withinLimit } from './peopleChanges';
import type { Person } from './schemas';

/** The device's own choices stand. An opt-out holds, whether it is here or in the file. */
const settingsFrom =
  ({ data: { settings: theirs } }: Backup): Change =>
  (stored) => {
    const { settings: ours, people } = stored;
    return setSettings({
      ...(people.some(({ profile }) => profile) ? ours : theirs),
      language: ours.language ?? theirs.language,
      callLanguage: ours.callLanguage ?? theirs.callLanguage,
      sendCounts: ours.sendCounts && theirs.sendCounts,
    })(stored);
  };

const idAmong = (people: readonly Person[], id: string): string =>
  people.some((other) => other.id === id) ? idAmong(people, `${id}+`) : id;

/** No two lists have one name, and only one has none. */
function nameAmong(people: readonly Person[], wanted: string | null, unnamed: string) {
  const isTaken = (name: string | null) =>
    people.some((other) => other.name?.toLowerCase() === name?.toLowerCase());
  if (!isTaken(wanted)) return wanted;
  let name = wanted ?? unnamed;
  for (let copy = 2; isTaken(name); copy++) name = `${wanted ?? unnamed} (${copy})`;
  return name;
}

/** The device's people, with all that others add. `unnamed` names a second person who has no name. */
export function withPeople(
  here: Person[],
  added: Person[],
  answered: Matches,
  unnamed: string,
): Person[] {
  if (here.every(isBlank)) return added;
  const { matches } = matchPeople(here, added, answered);
  return added.reduce((people, theirs) => {
    if (isBlank(theirs)) return people;
    const ours = people.find(({ id }) => id === matches[theirs.id]);
    if (ours) return withItem(people, mergePerson(ours, theirs));
    const name = nameAmong(people, theirs.name, unnamed);
    return [...people, { ...theirs, id: idAmong(people, theirs.id), name }];
  }, here);
}

/** Adds what is missing, and removes nothing. */
export const restore = (backup: Backup, answered: Matches = {}, unnamed = backup.madeOn): Change =>
  together(settingsFrom(backup), ({ people }) =>
    withinLimit(withPeople(people, backup.data.people, answered, unnamed)),
  );

/** Leaves only what the backup holds. Nobody takes over an id that another's open form may save to. */
export const replaceWith = (backup: Backup): Change =>
  together(settingsFrom(backup), ({ people }) =>
    withinLimit(
      backup.data.people.map((theirs, _, inBackup) =>
        people.some((ours) => ours.id === theirs.id && !areSurelyOne(ours, theirs))
          ? { ...theirs, id: idAmong([...people, ...inBackup], theirs.id) }
          : theirs,
      ),
    ),
  );

/** Puts back who was there `before`. A list that has since gained something stays as well. */
export const undoReplace =
  (before: Person[], { data }: Backup, unnamed: string): Change =>
  ({ people }) => {
    const changed = lackingIn(data.people, people).map(({ person }) => person);
    return withinLimit(withPeople(before, changed, {}, unnamed));
  };

/** Of each person on the device, what another list of people lacks or has otherwise. */
export function lackingIn(other: readonly Person[], here: readonly Person[]) {
  const { matches } = matchPeople(other, here);
  return here.flatMap((person) => {
    const kept = other.find(({ id }) => id === matches[person.id]);
    const lacks = <Item extends { id: string }>(own: Item[], theirs: Item[] = []) => {
      const byId = new Map(theirs.map((item) => [item.id, item]));
      return own.filter((item) => !isEqual(item, byId.get(item.id)));
    };
    const difference = {
      person,
      whole: !kept,
      answers: !isEqual(person.profile, kept?.profile),
      records: lacks(person.records, kept?.records),
      appointments: lacks(person.appointments, kept?.appointments),
    };
    const { answers, records, appointments } = difference;
    return person.profile && (answers || records.length + appointments.length > 0)
      ? difference
      : [];
  });
}

export type Difference = ReturnType<typeof lackingIn>[number];
