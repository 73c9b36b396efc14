import { Reason, type CheckStatus } from '../../shared/screening';

const GROUPS = ['follow_up', 'due_now', 'due_soon', 'discuss', 'later', 'not_recommended'] as const;
export type Group = (typeof GROUPS)[number];

export const groupOf = ({ reason, state }: CheckStatus): Group =>
  reason === Reason.followUp ? 'follow_up' : state;

/** Dates before start ages, and the sooner of each first. */
const soonest = ({ nextDue, startsAtAge }: CheckStatus) => nextDue ?? `age ${startsAtAge ?? ''}`;

export const grouped = (statuses: CheckStatus[]) =>
  GROUPS.map((group) => ({
    group,
    statuses: statuses
      .filter((status) => groupOf(status) === group)
      .sort((a, b) => Number(soonest(a) > soonest(b)) - Number(soonest(a) < soonest(b))),
  })).filter((entry) => entry.statuses.length > 0);

/** Null unless nothing is due, dated or to discuss. */
export function emptyState(statuses: CheckStatus[]): { firstAge: number | null } | null {
  const quiet = statuses.every(
    ({ reason }) => reason === Reason.startsLater || reason === Reason.notRecommended,
  );
  if (!quiet) return null;
  const ages = statuses.flatMap(({ startsAtAge }) => startsAtAge ?? []);
  return { firstAge: ages.length ? Math.min(...ages) : null };
}
