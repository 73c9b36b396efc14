import { earliestDay } from '../dates';
import type { CheckId } from '../vocabulary';
import {
  NOT_STARTED,
  type CheckProgress,
  type CheckRecord,
  type Profile,
  type Progress,
  type Settings,
  type StoredData,
} from './schemas';

/**
 * An edit to stored data: given all that is stored, it returns the parts to replace. Each names
 * only the fields that the person changed, so that it keeps what another window saved meanwhile.
 */
export type Change = (data: StoredData) => Partial<StoredData>;

/** What a change was about has been deleted, in another window. */
export class GoneError extends Error {}

/** Several changes as one save. */
export const together =
  (...changes: Change[]): Change =>
  (data) =>
    changes.reduce((edit, change) => ({ ...edit, ...change({ ...data, ...edit }) }), {});

/** Refuses a change that would outlive "Delete all my data". */
const personal =
  (change: (data: StoredData, profile: Profile) => Partial<StoredData>): Change =>
  (data) => {
    if (!data.profile) throw new GoneError();
    return change(data, data.profile);
  };

type Edit<T> = Partial<T> | ((before: T) => Partial<T>);

const edited = <T extends object>(before: T, edit: Edit<T>): T => ({
  ...before,
  ...(typeof edit === 'function' ? edit(before) : edit),
});

/** The list with or without an item. */
export const including = <T>(list: readonly T[], item: T, included: boolean): T[] => [
  ...list.filter((other) => other !== item),
  ...(included ? [item] : []),
];

export const progressOf = ({ checks }: Progress, checkId: CheckId): CheckProgress =>
  checks[checkId] ?? NOT_STARTED;

export const editProgress = (edit: Edit<Progress>): Change =>
  personal(({ progress }) => ({ progress: edited(progress, edit) }));

export const setProgress = (checkId: CheckId, edit: Edit<CheckProgress>): Change =>
  editProgress((progress) => ({
    checks: { ...progress.checks, [checkId]: edited(progressOf(progress, checkId), edit) },
  }));

export const setSettings =
  (edit: Partial<Settings>): Change =>
  ({ settings, counts }) => ({
    settings: { ...settings, ...edit },
    ...(edit.sendCounts === false && { counts: { ...counts, pending: [] } }),
  });

export const editProfile = (edit: Edit<Profile>, updatedAt: string): Change =>
  personal((_, profile) => ({ profile: { ...edited(profile, edit), updatedAt } }));

/** Adds a record, or replaces it when it is saved twice. It touches nothing else. */
export const putRecord = (record: CheckRecord): Change =>
  personal(({ records }) => ({
    records: [...records.filter(({ id }) => id !== record.id), record],
  }));

/**
 * Adds a test that the person had. Only the booked visit ends a booking, and only that visit or a
 * test since the search began ends the search: an older test changes neither.
 */
export const recordTest = (record: CheckRecord, wasBooked = false): Change =>
  together(
    putRecord(record),
    setProgress(record.checkId, { folded: false }),
    setProgress(record.checkId, ({ booking, searchedOn }) => {
      const over = { tried: [], hasLetter: false, searchedOn: null };
      if (booking && (wasBooked || booking.day === record.doneOn))
        return { ...over, booking: null };
      return !booking && searchedOn && earliestDay(record.doneOn) >= searchedOn ? over : {};
    }),
  );

export const editRecord =
  (id: string, edit: Partial<CheckRecord>): Change =>
  ({ records }) => {
    if (!records.some((record) => record.id === id)) throw new GoneError();
    return { records: records.map((old) => (old.id === id ? { ...old, ...edit } : old)) };
  };

export const deleteRecord =
  (id: string): Change =>
  ({ records }) => ({ records: records.filter((record) => record.id !== id) });
