import type { CheckId } from '../vocabulary';
import type {
  CheckProgress,
  CheckRecord,
  Profile,
  Progress,
  Settings,
  StoredData,
} from './schemas';

/** An edit to stored data: given all that is stored, it returns the parts to replace. */
export type Change = (data: StoredData) => Partial<StoredData>;

const NOT_STARTED: CheckProgress = { tried: [], bookedOn: null, hasLetter: false, exclusion: null };

export const progressOf = (progress: Progress, checkId: CheckId): CheckProgress =>
  progress.checks[checkId] ?? NOT_STARTED;

export const setProgress =
  (checkId: CheckId, edit: Partial<CheckProgress>) =>
  ({ progress }: StoredData) => ({
    progress: {
      ...progress,
      checks: { ...progress.checks, [checkId]: { ...progressOf(progress, checkId), ...edit } },
    },
  });

export const setNoRamq =
  (noRamq: boolean): Change =>
  ({ progress }) => ({ progress: { ...progress, noRamq } });

export const setSettings =
  (edit: Partial<Settings>): Change =>
  ({ settings, counts }) => ({
    settings: { ...settings, ...edit },
    ...(edit.sendCounts === false && { counts: { ...counts, pending: [] } }),
  });

/** Naming one's health region for the first time is not a move. */
const hasMoved = (from: Profile, to: Profile): boolean =>
  from.region !== to.region ||
  from.countryCode !== to.countryCode ||
  (from.healthRegion !== null && from.healthRegion !== to.healthRegion);

export const editProfile =
  (edit: Partial<Profile> & Pick<Profile, 'updatedAt'>): Change =>
  ({ profile: before, progress }) => {
    if (!before) return {};
    const profile = { ...before, ...edit };
    if (!hasMoved(before, profile)) return { profile };
    const checks = Object.entries(progress.checks).map(([checkId, check]) => [
      checkId,
      { ...check, tried: [], bookedOn: null },
    ]);
    return { profile, progress: { ...progress, checks: Object.fromEntries(checks) } };
  };

/** A new record ends the search for that check. Editing an old one does not. */
export const saveRecord =
  (record: CheckRecord): Change =>
  (data) =>
    data.records.some(({ id }) => id === record.id)
      ? { records: data.records.map((old) => (old.id === record.id ? record : old)) }
      : {
          records: [...data.records, record],
          ...setProgress(record.checkId, { tried: [], bookedOn: null, hasLetter: false })(data),
        };

export const deleteRecord =
  (id: string): Change =>
  ({ records }) => ({ records: records.filter((record) => record.id !== id) });

export const endFollowUp =
  (checkId: CheckId): Change =>
  ({ records }) => ({
    records: records.map((record) =>
      record.checkId === checkId ? { ...record, needsFollowUp: false } : record,
    ),
  });
