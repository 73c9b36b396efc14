import type { Day } from '../dates';
import type { CheckRecord } from '../stored/schemas';
import type { CheckId } from '../vocabulary';

export type State = 'due_now' | 'due_soon' | 'discuss' | 'later' | 'not_recommended';

/** The line of the plan that decided. Line 2 leaves the check out, so no status carries it. */
export const Reason = {
  followUp: 1,
  organUnspecified: 3,
  startsLater: 4,
  notRecommended: 5,
  noRecord: 6,
  noInterval: 7,
  dated: 8,
} as const;
export type Reason = (typeof Reason)[keyof typeof Reason];

export type CheckStatus = {
  checkId: CheckId;
  /** The rule that fits today, or else the nearest by age. */
  ruleId: string;
  state: State;
  reason: Reason;
  ageToday: number;
  nextDue: Day | null;
  startsAtAge: number | null;
  /** The record that needs follow-up, or else the newest. */
  record: CheckRecord | null;
  /** True when `nextDue` falls after the ages for routine screening end. */
  dueAfterAgesEnd: boolean;
};

export type Plan = { statuses: CheckStatus[] };
