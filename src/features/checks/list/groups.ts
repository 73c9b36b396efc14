import { byId } from '../../../shared/content/lookup';
import type { Check } from '../../../shared/content/schemas/check';
import {
  awaitsFollowUp,
  groupOf,
  GROUPS,
  isUpToDate,
  type CheckStatus,
} from '../../../shared/screening';
import { progressOf } from '../../../shared/stored/changes';
import type { Progress } from '../../../shared/stored/schemas';

/** A follow-up is never folded away, whatever was chosen before it came. */
export const canFold = ({ purpose }: CheckStatus): boolean => purpose !== 'follow_up';

/** By group, then dates before start ages, and the sooner of each first. */
const rank = (status: CheckStatus) =>
  `${GROUPS.indexOf(groupOf(status))} ${status.nextDue ?? `age ${status.startsAtAge ?? ''}`}`;

const inOrder = (statuses: CheckStatus[]) =>
  [...statuses].sort((a, b) => Number(rank(a) > rank(b)) - Number(rank(a) < rank(b)));

/** The plan as My checks lays it out. */
export function arrange(statuses: CheckStatus[], checks: Check[], progress: Progress) {
  const isFolded = (status: CheckStatus) =>
    canFold(status) && progressOf(progress, status.checkId).folded;
  const isCompact = ({ checkId, reason }: CheckStatus) =>
    byId(checks, checkId).group === 'other' && reason !== 'followUp';
  const shown = inOrder(statuses.filter((status) => !isFolded(status)));
  const cards = shown.filter((status) => !isCompact(status));
  return {
    shown,
    groups: GROUPS.map((group) => ({
      group,
      statuses: cards.filter((status) => groupOf(status) === group),
    })).filter((entry) => entry.statuses.length > 0),
    others: shown.filter(isCompact),
    folded: statuses.filter(isFolded),
  };
}

/** How things stand, for the top of My checks. */
export function standingOf(statuses: CheckStatus[], shown: CheckStatus[], progress: Progress) {
  const pending = (status: CheckStatus) =>
    ['follow_up', 'due_now', 'due_soon'].includes(groupOf(status));
  const isBooked = ({ checkId }: CheckStatus) => progressOf(progress, checkId).booking !== null;
  const booked = shown.filter(isBooked).length;
  const open = shown.filter((status) => !isBooked(status));
  const toDos = open.filter(pending);
  const toDo = toDos.length;
  const toDiscuss = open.filter(
    (status) => groupOf(status) === 'discuss' && !status.waiting,
  ).length;
  const upToDate = shown.filter(isUpToDate).length;
  const ages = statuses.flatMap(({ startsAtAge }) => startsAtAge ?? []);

  function kind() {
    if (toDo > 0) return 'toDo';
    if (
      statuses.every(({ state, reason }) => reason === 'startsLater' || state === 'not_recommended')
    ) {
      return 'empty';
    }
    // Something booked or folded away is still due.
    return upToDate > 0 && !statuses.some(pending) && !statuses.some(awaitsFollowUp)
      ? 'upToDate'
      : 'nothingNow';
  }
  const firstAge = ages.length > 0 ? Math.min(...ages) : null;
  return { kind: kind(), toDo, toDos, booked, toDiscuss, upToDate, firstAge } as const;
}
