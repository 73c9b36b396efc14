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

/** A return date that is the follow-up of an abnormal result. */
export const awaitsFollowUp = ({ reason, record }: CheckStatus): boolean =>
  reason === 'toldDate' && record?.result === 'abnormal' && !record.backToRoutine;

/** Later, or finished, because the test was done. */
export const isUpToDate = (status: CheckStatus): boolean =>
  status.state === 'done' ||
  (status.state === 'later' && status.nextDue !== null && !awaitsFollowUp(status));
