import { earliestDay, latestDay } from '../dates';
import { setDeclined } from './answerChanges';
import { GoneError, together, withItem, type PersonChange } from './changes';
import type { CheckRecord } from './schemas';
import { appointmentFor, endSearch, searchOf, unbook } from './searchChanges';

/** Adds a record, or replaces it when it is saved twice. It touches nothing else. */
export const putRecord =
  (record: CheckRecord): PersonChange =>
  ({ records }) => ({ records: withItem(records, record) });

/** A test from before they decided against the check leaves that decision standing. */
const endRefusal =
  ({ checkId, doneOn }: CheckRecord): PersonChange =>
  (person) =>
    latestDay(doneOn) < (person.choices.declined[checkId] ?? '')
      ? {}
      : setDeclined(checkId, undefined)(person);

/**
 * Adds a test that the person had. Only the booked visit ends an appointment, and only that visit
 * or a test since the search began ends the search: an older test changes neither.
 */
export const recordTest = (record: CheckRecord, wasBooked = false): PersonChange =>
  together(putRecord(record), endRefusal(record), (person) => {
    const { checkId, doneOn } = record;
    const appointment = appointmentFor(person, checkId);
    if (appointment && (wasBooked || appointment.day === doneOn)) {
      return together(endSearch(checkId), unbook(checkId))(person);
    }
    const { searchedOn } = searchOf(person, checkId);
    const ends = !appointment && searchedOn && earliestDay(doneOn) >= searchedOn;
    return ends ? endSearch(checkId)(person) : {};
  });

export const editRecord =
  (id: string, edit: Partial<CheckRecord>): PersonChange =>
  ({ records }) => {
    if (!records.some((record) => record.id === id)) throw new GoneError();
    return { records: records.map((old) => (old.id === id ? { ...old, ...edit } : old)) };
  };

export const deleteRecord =
  (id: string): PersonChange =>
  ({ records }) => ({ records: records.filter((record) => record.id !== id) });
