import isEqual from 'fast-deep-equal';
import { latestDay, type Day } from '../dates';
import { ageOn } from '../screening/age';
import { areSurelyOne } from './matchPeople';
import { DETAILS, outdatedBy, type Profile } from './profile';
import type { CheckRecord, Person } from './schemas';
import { appointmentFor } from './searchChanges';

/** One person's list with what a backup of it adds. Where the two differ, the device's stands. */

const union = (ours: readonly string[], theirs: readonly string[]) => [
  ...new Set([...ours, ...theirs]),
];

/** The backup's answers to the questions that are open here, unless ours have made them stale. */
function withOpenDetails(ours: Profile, theirs: Profile): Profile {
  const stale = outdatedBy(theirs, {
    ...ours,
    ...Object.fromEntries(DETAILS.map((it) => [it, theirs[it]])),
  });
  const open = DETAILS.filter((detail) => ours[detail] === null && !stale.includes(detail));
  const merged = { ...ours, ...Object.fromEntries(open.map((detail) => [detail, theirs[detail]])) };
  const bornThen = merged.bornIn && ageOn(merged, ours.ageAnsweredOn) === ours.age;
  return {
    ...merged,
    bornIn: ours.bornIn ?? (bornThen ? merged.bornIn : null),
    relativeDetails: open.includes('relativesHad') ? theirs.relativeDetails : ours.relativeDetails,
  };
}

/** Every risk and diagnosis that either names. What a professional said stays only with the risks that it was about. */
function withRisks(ours: Profile, theirs: Profile): Profile {
  const both = <Other>(a: string[] | Other, b: string[] | Other) =>
    Array.isArray(b) && b.length > 0 ? union(Array.isArray(a) ? a : [], b) : a;
  const risks = {
    health: both(ours.health, theirs.health),
    relativesHad: both(ours.relativesHad, theirs.relativesHad),
    relativeDetails: { ...theirs.relativeDetails, ...ours.relativeDetails },
    hadBefore: union(ours.hadBefore, theirs.hadBefore),
  };
  const knewOf = (profile: Profile) =>
    isEqual({ ...profile, ...risks }, profile) ? profile.assessed : {};
  return { ...ours, ...risks, assessed: { ...knewOf(theirs), ...knewOf(ours) } };
}

/** What a test is, whichever device it was entered on, and when. */
const contentOf = (record: CheckRecord) =>
  JSON.stringify(Object.entries({ ...record, id: null, createdAt: null }).sort());

function mergeRecords(ours: CheckRecord[], theirs: readonly CheckRecord[]): CheckRecord[] {
  const inBackup = new Map(theirs.map((record) => [record.id, record]));
  // Nothing says which copy is the later, so a backup can raise a concern but never reassure.
  const kept = ours.map((record): CheckRecord => {
    const lacksResult = record.result === 'pending' || record.result === 'unknown';
    return lacksResult && inBackup.get(record.id)?.result === 'abnormal'
      ? { ...record, result: 'abnormal' }
      : record;
  });
  const ids = new Set(ours.map(({ id }) => id));
  const enteredAgain = new Set(ours.filter(({ id }) => !inBackup.has(id)).map(contentOf));
  return [...kept, ...theirs.filter((it) => !ids.has(it.id) && !enteredAgain.has(contentOf(it)))];
}

export function mergePerson(ours: Person, theirs: Person): Person {
  if (!ours.profile && ours.records.length === 0)
    return { ...theirs, id: ours.id, name: ours.name };
  const records = mergeRecords(ours.records, theirs.records);
  const testedSince = (checkId: string, day: Day | null) =>
    records.some((it) => it.checkId === checkId && day !== null && latestDay(it.doneOn) >= day);
  const appointments = theirs.appointments.flatMap((appointment) => {
    const checks = appointment.checks.filter(
      ({ checkId, goal }) =>
        !appointmentFor(ours, checkId, goal) && !testedSince(checkId, appointment.day),
    );
    const known = ours.appointments.some(({ id }) => id === appointment.id);
    return checks.length > 0 && !known ? { ...appointment, checks } : [];
  });
  const searches = theirs.searches.filter(
    ({ checkId, searchedOn }) =>
      !ours.searches.some((it) => it.checkId === checkId) && !testedSince(checkId, searchedOn),
  );
  // What an earlier state of this very list had, and it no longer has, was taken back.
  const isEarlier =
    areSurelyOne(ours, theirs) &&
    (theirs.profile?.updatedAt ?? '') <= (ours.profile?.updatedAt ?? '');
  const answered = ours.profile && theirs.profile && withOpenDetails(ours.profile, theirs.profile);
  const { exceptions, declined } = isEarlier ? ours.choices : theirs.choices;
  return {
    ...ours,
    profile:
      answered && theirs.profile && !isEarlier
        ? withRisks(answered, theirs.profile)
        : (answered ?? ours.profile ?? theirs.profile),
    records,
    searches: [...ours.searches, ...searches],
    appointments: [...ours.appointments, ...appointments],
    choices: {
      ...ours.choices,
      exceptions: union(ours.choices.exceptions, exceptions),
      declined: { ...declined, ...ours.choices.declined },
      lastTests: { ...theirs.choices.lastTests, ...ours.choices.lastTests },
      interpreter: ours.choices.interpreter ?? theirs.choices.interpreter,
    },
  };
}
