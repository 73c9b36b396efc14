import { rules as bundledRules } from '../content/guidelines';
import type { GuidelineRule } from '../content/schemas/guidelines';
import { addDays, addMonths, type Day } from '../dates';
import type { CheckRecord, Profile } from '../stored/schemas';
import { CHECK_IDS, type CheckId } from '../vocabulary';
import {
  ageOn,
  hasFamilyHistory,
  organAnswer,
  ruleAt,
  rulesFor,
  rulesOfCheck,
  yearsOutside,
} from './person';
import { intervalFor, newest, openFollowUp } from './records';
import { Reason, type CheckStatus, type Plan, type State } from './status';

const DUE_SOON_DAYS = 90;

type PlanInput = { profile: Profile; records: readonly CheckRecord[]; today: Day };

export function buildPlan(input: PlanInput, rules: readonly GuidelineRule[] = bundledRules): Plan {
  const ageToday = ageOn(input.profile, input.today);
  return { statuses: CHECK_IDS.flatMap((id) => statusOf(id, ageToday, input, rules) ?? []) };
}

/** The first line that fits decides. docs/architecture.md lists the lines. */
function statusOf(
  checkId: CheckId,
  ageToday: number,
  { profile, records: allRecords, today }: PlanInput,
  allRules: readonly GuidelineRule[],
): CheckStatus | null {
  const rules = rulesFor(profile, checkId, allRules);
  // A follow-up stands even when the answers rule the check out, and it still needs a rule to show.
  const rule = nearest(rules.length ? rules : rulesOfCheck(profile, checkId, allRules), ageToday);
  if (!rule) return null;

  const records = allRecords.filter((record) => record.checkId === checkId);
  const record = newest(records, rule);
  const status = (state: State, reason: Reason, more?: Partial<CheckStatus>): CheckStatus => ({
    checkId,
    ruleId: rule.id,
    state,
    reason,
    ageToday,
    nextDue: null,
    startsAtAge: null,
    record,
    dueAfterAgesEnd: false,
    ...more,
  });

  const followUp = openFollowUp(records, rule);
  if (followUp) return status('discuss', Reason.followUp, { record: followUp });
  if (!rules.length) return null;
  if (organAnswer(profile, rule) === 'unspecified') {
    return status('discuss', Reason.organUnspecified);
  }

  const fits = yearsOutside(rule, ageToday) === 0;
  const start = fits ? undefined : firstRuleAfter(rules, ageToday);
  if (start) return status('later', Reason.startsLater, { startsAtAge: start.minAge });
  if (!fits || rule.recommendation === 'not_recommended') {
    return status('not_recommended', Reason.notRecommended);
  }

  if (!record) {
    return status(rule.recommendation === 'recommended' ? 'due_now' : 'discuss', Reason.noRecord);
  }
  const months = intervalFor(rule, record);
  if (months === null || (record.test === 'colonoscopy' && hasFamilyHistory(profile))) {
    return status('discuss', Reason.noInterval);
  }

  const nextDue = addMonths(record.doneOn, months);
  const dueAfterAgesEnd =
    nextDue > today && !ruleAt(rules, ageOn(profile, nextDue))?.intervalMonths;
  return status(stateOn(today, nextDue), Reason.dated, { nextDue, dueAfterAgesEnd });
}

function stateOn(today: Day, nextDue: Day): State {
  if (nextDue <= today) return 'due_now';
  return nextDue <= addDays(today, DUE_SOON_DAYS) ? 'due_soon' : 'later';
}

const nearest = (rules: readonly GuidelineRule[], age: number): GuidelineRule | undefined =>
  [...rules].sort((a, b) => yearsOutside(a, age) - yearsOutside(b, age))[0];

function firstRuleAfter(rules: readonly GuidelineRule[], age: number) {
  const first = (recommendation: GuidelineRule['recommendation']) =>
    rules.find((rule) => rule.minAge > age && rule.recommendation === recommendation);
  return first('recommended') ?? first('discuss');
}
