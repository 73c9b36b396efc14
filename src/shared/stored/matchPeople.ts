import isEqual from 'fast-deep-equal';
import { ageOn } from '../screening/age';
import { fold } from '../wording/fold';
import { MIGRATED_PERSON } from './formats/format2';
import type { Person } from './schemas';

/** By the id of a person in a backup: the id of the same person on the device, or null for nobody. */
export type Matches = Record<string, string | null>;

/** Every device gave the same id to the one person of an earlier format. */
const haveOneId = (ours: Person, theirs: Person) =>
  ours.id === theirs.id && ours.id !== MIGRATED_PERSON;

function shareARecord(ours: Person, theirs: Person) {
  const ids = new Set(ours.records.map(({ id }) => id));
  return theirs.records.some(({ id }) => ids.has(id));
}

/** A profile holds the instant at which it was last changed. */
const haveOneProfile = (ours: Person, theirs: Person) =>
  !!ours.profile && isEqual(ours.profile, theirs.profile);

/** What two lists can have in common only by being one person's, the surest first. */
const SIGNS = [haveOneId, shareARecord, haveOneProfile];

export const areSurelyOne = (ours: Person, theirs: Person): boolean =>
  SIGNS.some((sign) => sign(ours, theirs));

const sameName = (a: string, b: string) => (fold(a) || a) === (fold(b) || b);

/** "Mum" on one device can be "Hélène" on another. */
const lookAlike = ({ profile: ours }: Person, { profile: theirs }: Person) =>
  !!ours &&
  !!theirs &&
  ours.hasProstate === theirs.hasProstate &&
  Math.abs(ageOn(theirs, ours.ageAnsweredOn) - ours.age) <= 1;

/** Someone with no name is whoever held the device, and so can be anyone. */
const mayBeOne = (ours: Person, theirs: Person) =>
  ours.name === null ||
  theirs.name === null ||
  ours.id === theirs.id ||
  sameName(ours.name, theirs.name) ||
  lookAlike(ours, theirs);

/** Whoever has only begun the first questions on an empty device. */
export const isBlank = ({ name, profile, records }: Person): boolean =>
  name === null && !profile && records.length === 0;

/**
 * Which of the device's people each person in a backup is, given what has been `answered` so far.
 * `doubt` is the next one that cannot be told, with those whom they may be.
 */
export function matchPeople(
  here: readonly Person[],
  inBackup: readonly Person[],
  answered: Matches = {},
) {
  const matches = { ...answered };
  const free = () => here.filter(({ id }) => !Object.values(matches).includes(id));
  const open = () => inBackup.filter((person) => !isBlank(person) && !(person.id in matches));

  for (const sign of SIGNS) {
    for (const theirs of open()) {
      const same = free().find((ours) => sign(ours, theirs));
      if (same) matches[theirs.id] = same.id;
    }
  }
  for (const theirs of open()) {
    const candidates = free().filter((ours) => !isBlank(ours) && mayBeOne(ours, theirs));
    if (candidates.length > 0) return { matches, doubt: { person: theirs, candidates } };
    matches[theirs.id] = null;
  }
  return { matches, doubt: undefined };
}
