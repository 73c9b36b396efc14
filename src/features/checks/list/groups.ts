import type { CheckView } from '../../../services/plan';
import { NEEDS } from '../../../shared/screening';
import { sortedBy } from '../../../shared/wording/sortedBy';

/** In the order shown. What starts later sits with what is covered until later. */
const GROUPS = [...NEEDS.filter((need) => need !== 'covered'), 'declined'] as const;

const groupOf = ({ status: { need }, declined }: CheckView): (typeof GROUPS)[number] =>
  declined ? 'declined' : need === 'covered' ? 'later' : need;

/** Dates come before start ages, and the sooner of each first. */
const rank = ({ status }: CheckView) => status.nextDue ?? `age ${status.startsAtAge ?? ''}`;

/** The checks by what they need. */
export const groupsOf = (views: CheckView[]) =>
  GROUPS.map((group) => ({
    group,
    views: sortedBy(
      views.filter((view) => groupOf(view) === group),
      rank,
    ),
  })).filter((entry) => entry.views.length > 0);
