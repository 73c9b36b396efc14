import { latestDay } from '../dates';
import { setDeclined } from './answerChanges';
import { GoneError, together, withItem, type PersonChange } from './changes';
import type { CheckGoal, CheckRecord } from './schemas';
import { endSearch, searchOf, unbook } from './searchChanges';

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
 * Adds a test that the person had. Only the `visit` that it was ends an appointment, and only that
 * or a test that may be since the search began ends the search: an older test changes neither.
 */
export const recordTest = (record: CheckRecord, visit?: CheckGoal): PersonChange =>
  together(putRecord(record), endRefusal(record), (person) => {
    const { checkId, doneOn } = record;
    if (visit) return together(endSearch(checkId), unbook(visit))(person);
    const { searchedOn } = searchOf(person, checkId);
    return searchedOn && latestDay(doneOn) >= searchedOn ? endSearch(checkId)(person) : {};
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
