import type { CheckStatus } from './status';

/** In the order shown. */
export const GROUPS = [
  'follow_up',
  'due_now',
  'due_soon',
  'discuss',
  'later',
  'done',
  'not_recommended',
] as const;
type Group = (typeof GROUPS)[number];

export const groupOf = ({ reason, state }: CheckStatus): Group =>
  reason === 'followUp' ? 'follow_up' : state;

/** Later, or finished, because the test was done. */
export const isUpToDate = ({ state, nextDue }: CheckStatus): boolean =>
  state === 'done' || (state === 'later' && nextDue !== null);
