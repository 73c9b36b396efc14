import type { CheckId } from '../content/ids';
import type { Rule } from '../content/schemas/rules';
import type { Day, RoughDate } from '../dates';
import type { Goal, Profile } from '../stored';
import type { CheckRecord } from '../stored/schemas';

export type PlanInput = { profile: Profile; records: readonly CheckRecord[]; today: Day };

export type State = 'due_now' | 'due_soon' | 'discuss' | 'later' | 'done' | 'not_recommended';

/** The line of the plan that decided, in `decide.ts` or `routine.ts`. */
export const REASONS = [
  'followUp',
  'toldDate',
  'awaitingResult',
  'askNext',
  'hadBefore',
  'followed',
  'organUnspecified',
  'relative',
  'higherRisk',
  'needsAnswer',
  'startsLater',
  'notEligible',
  'pastAges',
  'advisedAgainst',
  'notOffered',
  'done',
  'doneEarly',
  'noInterval',
  'noRecord',
  'dated',
] as const;
export type Reason = (typeof REASONS)[number];

/** What a check needs from the person, in the order that lists show them. */
export const NEEDS = [
  'follow_up',
  'due',
  'assess',
  'soon',
  'waiting',
  'answer',
  'choice',
  'followed',
  'covered',
  'later',
  'none',
] as const;
export type Need = (typeof NEEDS)[number];

/** What a call or a visit would be for. */
export const PURPOSES = [
  'screen',
  'discuss',
  'applies',
  'risk',
  'ask',
  'follow_up',
  'history',
  'result',
] as const;
export type Purpose = (typeof PURPOSES)[number];

export type CheckStatus = {
  checkId: CheckId;
  state: State;
  reason: Reason;
  need: Need;
  /** The things to do about it, the first of them for `purpose`. Empty when there are none. */
  goals: Goal[];
  purpose: Purpose;
  /** Only whom to ask is shown. */
  nothingToBook: boolean;
  ageToday: number;
  nextDue: Day | null;
  /** `nextDue`, only as precise as the date that it came from. */
  dueAs: RoughDate | null;
  startsAtAge: number | null;
  /** What starts at that age is the assessment of a risk, and not routine screening. */
  startsWithAssessment: boolean;
  /** For what is now a choice, the age from which it is recommended. */
  recommendedAtAge: number | null;
  /** The month of turning either age, where it is known. */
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
  /** The abnormal results that nothing has settled. */
  unsettled: CheckRecord[];
  /** The checks whose disease takes this one out of routine screening. */
  diagnoses: CheckId[];
  /** What puts them at higher risk: `family`, or a fact of health. */
  risks: string[];
  /** Whether a parent, sibling or child had a cancer that concerns this check. */
  relative: 'had' | 'maybe' | 'no';
  /** The guidance's rule for people whose relative had it, when that is not `rule`. */
  familyRule: Rule | null;
  /** At the oldest that they could be on `nextDue`, routine screening has ended. */
  mayBePastAges: boolean;
  /** The date comes from the test's `remindMonths`, since the rule gives no interval. */
  isReminder: boolean;
  /** There is nothing to do, but an answer that was not given could change that. */
  hangsOnAnswer: boolean;
};

export type Plan = { statuses: CheckStatus[] };

/** What one line of the plan settles. */
export type Decision = Pick<CheckStatus, 'state' | 'reason' | 'need'> &
  Partial<
    Pick<
      CheckStatus,
      | 'nextDue'
      | 'dueAs'
      | 'startsAtAge'
      | 'startsWithAssessment'
      | 'hangsOnAnswer'
      | 'rule'
      | 'record'
    >
  >;

export const discuss = (reason: Reason, need: Need, more?: Partial<Decision>): Decision => ({
  state: 'discuss',
  reason,
  need,
  ...more,
});

export const isDue = ({ need }: Pick<CheckStatus, 'need'>): boolean =>
  need === 'due' || need === 'soon';
