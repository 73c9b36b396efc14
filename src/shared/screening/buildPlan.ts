import { truthOf, type Facts } from '../content/conditions';
import type { Guidance } from '../content/guidance';
import type { Check } from '../content/schemas/check';
import type { Rule } from '../content/schemas/rules';
import { asRoughAs, earliestDay, yearOf } from '../dates';
import { personFacts } from '../stored';
import type { CheckRecord } from '../stored/schemas';
import { ADULT_AGE, currentAge, dayOfTurning, oldestOn } from './age';
import { decide, type CheckContext } from './decide';
import { intervalsOf } from './dueDate';
import { pastTestsOf } from './pastTests';
import { isFamilyRule, ruleBookOf } from './ruleBook';
import type { CheckStatus, Decision, Plan, PlanInput, Purpose } from './status';

export function buildPlan(
  { profile, records, today }: PlanInput,
  guidance: Pick<Guidance, 'checks' | 'rules'>,
): Plan {
  const age = currentAge(profile, today);
  const facts = personFacts(profile, today);
  const recordsOf = new Map(guidance.checks.map(({ id }) => [id, [] as CheckRecord[]]));
  for (const record of records) recordsOf.get(record.checkId)?.push(record);
  const statuses = guidance.checks.flatMap((check) => {
    const ownRules = guidance.rules.filter(({ checkId }) => checkId === check.id);
    const pastTests = pastTestsOf(recordsOf.get(check.id) ?? [], check.tests, today);
    const rules = ruleBookOf(ownRules, facts, Boolean(pastTests.newest));
    const relative = relativeFor(check, facts);
    const context = { check, profile, today, age, facts, relative, rules, pastTests };
    const decision = decide(context);
    return decision ? statusOf(decision, context) : [];
  });
  return { statuses };
}

function relativeFor({ familyCancers }: Check, facts: Facts): CheckStatus['relative'] {
  const had = familyCancers.length > 0 && truthOf({ relativeHad: familyCancers }, facts);
  return had === undefined ? 'maybe' : had ? 'had' : 'no';
}

function statusOf(decision: Decision, context: CheckContext): CheckStatus {
  const { check, profile, today, age, relative, rules, pastTests } = context;
  const inForce = rules.at(age);
  const rule = decision.rule ?? inForce ?? rules.nearestTo(age) ?? null;
  const familyRule = rules.familyRuleNear(age) ?? null;
  const purpose = purposeOf(decision, context, inForce);
  const { state, reason, nextDue = null, startsAtAge = null } = decision;
  const testedOn = pastTests.newest && earliestDay(pastTests.newest.doneOn);
  // With no interval to go by, a test this year or last is no reason to push another.
  const justTested =
    reason === 'noInterval' && purpose === 'discuss' && yearOf(testedOn ?? '') >= yearOf(today) - 1;
  return {
    checkId: check.id,
    state,
    reason,
    purpose,
    waiting: purpose === 'ask' || justTested || (state === 'later' && purpose !== 'relative'),
    ageToday: age,
    nextDue,
    dueAs: decision.dueAs ?? null,
    startsAtAge,
    startsIn:
      startsAtAge && profile.bornIn
        ? asRoughAs(dayOfTurning(profile, startsAtAge), profile.bornIn)
        : null,
    rule,
    ownRules: rules.possible,
    routineAge: inForce?.recommendation === 'recommended',
    record: decision.record ?? pastTests.newest ?? null,
    newestRecord: pastTests.newest ?? null,
    relative,
    familyRule: familyRule === rule ? null : familyRule,
    doneEarly: reason === 'done' && oldestOn(profile, testedOn ?? today) < (rule?.minAge ?? 0),
    mayBePastAges:
      reason === 'dated' &&
      nextDue !== null &&
      nextDue > today &&
      !carriesOn(rule, rules.at(oldestOn(profile, nextDue))),
  };
}

/** A later rule continues this one if it gives intervals, and recommends what this one does. */
const carriesOn = (rule: Rule | null, later: Rule | undefined): boolean =>
  intervalsOf(later) !== null &&
  (rule?.recommendation !== 'recommended' || later?.recommendation === 'recommended');

function purposeOf({ state, reason }: Decision, context: CheckContext, inForce?: Rule): Purpose {
  switch (reason) {
    case 'toldDate':
    case 'followUp':
      return 'follow_up';
    case 'hadBefore':
      return 'history';
    case 'relative':
      return 'relative';
    case 'startsLater':
      return context.relative === 'had' && context.age >= ADULT_AGE ? 'relative' : 'ask';
    case 'organUnspecified':
      return inForce && !inForce.recommendation.startsWith('not_') ? 'discuss' : 'ask';
  }
  if (state === 'not_recommended' || state === 'done') return 'ask';
  if (state !== 'discuss') return 'screen';
  return inForce && isFamilyRule(inForce) ? 'relative' : 'discuss';
}
