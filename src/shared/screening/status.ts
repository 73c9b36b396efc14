import type { CheckId } from '../content/ids';
import type { Rule } from '../content/schemas/rules';
import type { Day, RoughDate } from '../dates';
import type { Profile } from '../stored';
import type { CheckRecord } from '../stored/schemas';

export type PlanInput = { profile: Profile; records: readonly CheckRecord[]; today: Day };

export type State = 'due_now' | 'due_soon' | 'discuss' | 'later' | 'done' | 'not_recommended';

/** The line of the plan that decided. docs/plan.md lists them in order. */
export const REASONS = [
  'toldDate',
  'followUp',
  'hadBefore',
  'organUnspecified',
  'relative',
  'needsAnswer',
  'startsLater',
  'notEligible',
  'pastAges',
  'advisedAgainst',
  'notOffered',
  'done',
  'noInterval',
  'noRecord',
  'dated',
] as const;
export type Reason = (typeof REASONS)[number];

/** What a call or a visit would be for. */
export const PURPOSES = ['screen', 'discuss', 'relative', 'ask', 'follow_up', 'history'] as const;
export type Purpose = (typeof PURPOSES)[number];

export type CheckStatus = {
  checkId: CheckId;
  state: State;
  reason: Reason;
  purpose: Purpose;
  /** True while there is nothing to book: only whom to ask is shown. */
  waiting: boolean;
  ageToday: number;
  nextDue: Day | null;
  /** `nextDue`, only as precise as the date that it came from. */
  dueAs: RoughDate | null;
  startsAtAge: number | null;
  /** The month of turning that age, where it is known. */
  startsIn: RoughDate | null;
  /** The rule in force, or else the one that explains the status. Null if the check has none. */
  rule: Rule | null;
  /** The rules that are or could be this person's at some age. */
  ownRules: Rule[];
  /** Whether a recommended rule is in force today. */
  routineAge: boolean;
  /** The record that decided, or else the newest. */
  record: CheckRecord | null;
  newestRecord: CheckRecord | null;
  /** Whether a parent, sibling or child had a cancer that concerns this check. */
  relative: 'had' | 'maybe' | 'no';
  /** The guidance's rule for people whose relative had it, when that is not `rule`. */
  familyRule: Rule | null;
  /** At the oldest that they could be on `nextDue`, routine screening has ended. */
  mayBePastAges: boolean;
  /** A test that is needed once was had before the rule's ages. */
  doneEarly: boolean;
};

export type Plan = { statuses: CheckStatus[] };

/** What one line of the plan settles. */
export type Decision = Pick<CheckStatus, 'state' | 'reason'> &
  Partial<Pick<CheckStatus, 'nextDue' | 'dueAs' | 'startsAtAge' | 'rule' | 'record'>>;
