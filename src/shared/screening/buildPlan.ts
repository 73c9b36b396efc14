import type { Guidance } from '../content/guidance';
import type { Rule } from '../content/schemas/rules';
import { asRoughAs, earliestDay, yearOf } from '../dates';
import type { Goal } from '../stored';
import { dayOfTurning, oldestOn } from './age';
import { checkFilesOf, contextOf, type CheckContext, type CheckFile } from './context';
import { decide } from './decide';
import { intervalsOf, scheduleOf } from './dueDate';
import { riskOf, type Risk } from './risk';
import { isFamilyRule, nearest } from './ruleBook';
import {
  isDue,
  type CheckStatus,
  type Decision,
  type Plan,
  type PlanInput,
  type Purpose,
} from './status';

export const buildPlan = (input: PlanInput, guidance: Pick<Guidance, 'checks' | 'rules'>): Plan =>
  planFrom(checkFilesOf(input.records, guidance), input);

/** For several plans on the same records, which are then read only once. */
export function planFrom(
  files: readonly CheckFile[],
  { profile, today }: Pick<PlanInput, 'profile' | 'today'>,
): Plan {
  const statuses = files.flatMap((file) => {
    const context = contextOf(file, profile, today);
    const risk = riskOf(context);
    const decision = decide(context, risk);
    return decision ? statusOf(decision, context, risk) : [];
  });
  return { statuses };
}

function statusOf(decision: Decision, context: CheckContext, risk: Risk): CheckStatus {
  const { check, profile, today, age, relative, rules, tests } = context;
  const { state, reason, need, nextDue = null, startsAtAge = null } = decision;
  const inForce = rules.at(age);
  const rule =
    decision.rule ?? inForce ?? nearest(rules.possible, age) ?? nearest(rules.all, age) ?? null;
  const familyRule = nearest(rules.family, age) ?? null;
  const goals = goalsOf(decision, context, risk);
  const purpose = purposeOf(decision, goals, inForce);
  const routineAge = inForce?.recommendation === 'recommended';
  const recommendedAtAge =
    (need === 'choice' && !routineAge && rules.after(age, 'recommended')?.minAge) || null;
  const comingAge = startsAtAge ?? recommendedAtAge;
  // With no interval to go by, a test this year or last is no reason to push another.
  const justTested =
    reason === 'noInterval' &&
    yearOf(earliestDay(tests.newest?.doneOn ?? today)) >= yearOf(today) - 1;
  return {
    checkId: check.id,
    state,
    reason,
    need,
    goals,
    purpose,
    nothingToBook: goals.length === 0 && (need !== 'choice' || purpose === 'ask' || justTested),
    ageToday: age,
    nextDue,
    dueAs: decision.dueAs ?? null,
    startsAtAge,
    startsWithAssessment: decision.startsWithAssessment ?? false,
    recommendedAtAge,
    startsIn:
      comingAge && profile.bornIn
        ? asRoughAs(dayOfTurning(profile, comingAge), profile.bornIn)
        : null,
    rule,
    ownRules: rules.possible,
    routineAge,
    record: decision.record ?? tests.newest ?? null,
    newestRecord: tests.newest ?? null,
    unsettled: tests.unsettled,
    diagnoses: risk.diagnoses,
    risks: risk.risks,
    relative,
    familyRule: familyRule === rule ? null : familyRule,
    isReminder: reason === 'dated' && !intervalsOf(rule ?? undefined),
    hangsOnAnswer: decision.hangsOnAnswer ?? false,
    mayBePastAges:
      reason === 'dated' &&
      nextDue !== null &&
      nextDue > today &&
      !carriesOn(rule, rules.at(oldestOn(profile, nextDue), nextDue), context),
  };
}

/** A later rule continues this one if it gives intervals, and recommends what this one does. */
const carriesOn = (rule: Rule | null, later: Rule | undefined, { check }: CheckContext): boolean =>
  scheduleOf(later, check) !== null &&
  (rule?.recommendation !== 'recommended' || later?.recommendation === 'recommended');

function goalsOf(decision: Decision, { check }: CheckContext, { outside }: Risk): Goal[] {
  // A routine test that is already booked is no answer to an abnormal result.
  if (decision.need === 'assess' || decision.need === 'follow_up') return ['assessment'];
  if (!isDue(decision)) return [];
  if (outside !== 'higherRisk' || decision.reason === 'toldDate') return ['test'];
  return check.assessmentReplacesTest ? ['assessment'] : ['test', 'assessment'];
}

function purposeOf({ state, reason }: Decision, [goal]: Goal[], inForce?: Rule): Purpose {
  switch (reason) {
    case 'toldDate':
    case 'followUp':
    case 'askNext':
      return 'follow_up';
    case 'awaitingResult':
      return 'result';
    case 'hadBefore':
    case 'followed':
      return 'history';
    case 'relative':
    case 'higherRisk':
      return 'risk';
    case 'startsLater':
      return 'ask';
    case 'organUnspecified':
      return inForce && !inForce.recommendation.startsWith('not_') ? 'applies' : 'ask';
  }
  if (state === 'not_recommended' || state === 'done') return 'ask';
  if (state !== 'discuss') return goal === 'assessment' ? 'risk' : 'screen';
  return inForce && isFamilyRule(inForce) ? 'risk' : 'discuss';
}
