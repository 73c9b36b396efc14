import type { CheckView } from '../../../services/plan';
import {
  awaitsFollowUp,
  groupOf,
  GROUPS,
  isUpToDate,
  type CheckStatus,
} from '../../../shared/screening';

/** A follow-up is never folded away, whatever was chosen before it came. */
export const canFold = ({ purpose }: CheckStatus): boolean => purpose !== 'follow_up';

/** By group, then dates before start ages, and the sooner of each first. */
const rank = ({ status }: CheckView) =>
  `${GROUPS.indexOf(groupOf(status))} ${status.nextDue ?? `age ${status.startsAtAge ?? ''}`}`;

const inOrder = (views: CheckView[]) =>
  [...views].sort((a, b) => Number(rank(a) > rank(b)) - Number(rank(a) < rank(b)));

/** The plan as My checks lays it out. */
export function arrange(views: CheckView[]) {
  const isFolded = ({ status, declined }: CheckView) => canFold(status) && declined;
  const isCompact = ({ check, status }: CheckView) =>
    check.group === 'other' && status.reason !== 'followUp';
  const shown = inOrder(views.filter((view) => !isFolded(view)));
  const cards = shown.filter((view) => !isCompact(view));
  return {
    shown,
    groups: GROUPS.map((group) => ({
      group,
      views: cards.filter(({ status }) => groupOf(status) === group),
    })).filter((entry) => entry.views.length > 0),
    others: shown.filter(isCompact),
    folded: views.filter(isFolded),
  };
}

/** How things stand, for the top of My checks. */
export function overviewOf(statuses: CheckStatus[], shown: CheckView[]) {
  const pending = (status: CheckStatus) =>
    ['follow_up', 'due_now', 'due_soon'].includes(groupOf(status));
  const open = shown.filter(({ appointment }) => !appointment).map(({ status }) => status);
  const booked = shown.length - open.length;
  const toDos = open.filter(pending);
  const toDo = toDos.length;
  const toDiscuss = open.filter(
    (status) => groupOf(status) === 'discuss' && !status.waiting,
  ).length;
  const upToDate = shown.filter(({ status }) => isUpToDate(status)).length;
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
