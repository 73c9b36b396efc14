import { truthOf, type Facts } from '../content/conditions';
import type { Check } from '../content/schemas/check';
import type { Rule } from '../content/schemas/rules';
import { earliestDay, type Day } from '../dates';
import type { Profile } from '../stored';
import { ageOn } from './age';
import { intervalsOf, latestDate, stateOn } from './dueDate';
import type { PastTests } from './pastTests';
import type { RuleBook } from './ruleBook';
import type { CheckStatus, Decision } from './status';

/** One check, for one person, on one day. */
export type CheckContext = {
  check: Check;
  profile: Profile;
  today: Day;
  age: number;
  facts: Facts;
  relative: CheckStatus['relative'];
  rules: RuleBook;
  pastTests: PastTests;
};

const discuss = (reason: Decision['reason'], more?: Partial<Decision>): Decision => ({
  state: 'discuss',
  reason,
  ...more,
});

const notRecommended = (reason: Decision['reason']): Decision => ({
  state: 'not_recommended',
  reason,
});

/** The first line that fits decides. Null leaves the check out. docs/plan.md lists the lines. */
export function decide(context: CheckContext): Decision | null {
  const { check, pastTests, today, age } = context;
  const told = pastTests.toldToReturn();
  if (told) {
    const { record, returnOn } = told;
    const date = { nextDue: earliestDay(returnOn), dueAs: returnOn };
    return { state: stateOn(today, returnOn), reason: 'toldDate', record, ...date };
  }
  const record = pastTests.followUp();
  if (record) return discuss('followUp', { record });

  if (age < (check.shownFromAge ?? 0)) return null;
  const decision = byGuidance(context);
  const quiet = decision?.reason === 'startsLater' || decision?.state === 'not_recommended';
  return check.group === 'other' && quiet ? null : decision;
}

function byGuidance(context: CheckContext): Decision | null {
  const { check, profile, facts, rules, pastTests, age } = context;
  const required = truthOf(check.requires, facts);
  if (required === false || rules.all.length === 0) return null;
  if (profile.hadBefore.includes(check.id)) return discuss('hadBefore');
  if (required === undefined) return discuss('organUnspecified');

  const record = context.relative !== 'no' && pastTests.recent((it) => it.losesDateWithRelative);
  if (record) return discuss('relative', { record });

  const rule = rules.at(age);
  return rule ? byRule(rule, context) : withNoRule(context);
}

function withNoRule(context: CheckContext): Decision {
  const { rules, age, profile } = context;
  const undecided = rules.undecidedAt(age);
  if (undecided) return discuss('needsAnswer', { rule: undecided });

  const coming = rules.after(age);
  if (!coming) {
    const ahead = rules.all.some(({ maxAge }) => (maxAge ?? Infinity) >= age);
    return notRecommended(ahead ? 'notEligible' : 'pastAges');
  }
  const dated = datedBy(rules.at(coming.minAge) ?? coming, context);
  return dated && ageOn(profile, dated.nextDue) >= coming.minAge
    ? dated
    : { state: 'later', reason: 'startsLater', startsAtAge: coming.minAge, rule: coming };
}

function byRule(rule: Rule, context: CheckContext): Decision {
  const { pastTests, today } = context;
  if (rule.recommendation === 'not_recommended') return notRecommended('advisedAgainst');
  if (rule.recommendation === 'not_offered') return notRecommended('notOffered');

  if (pastTests.newest) {
    if (rule.schedule === 'once') return { state: 'done', reason: 'done' };
    const intervals = intervalsOf(rule);
    if (!intervals) return discuss('noInterval');
    const dated = datedBy(rule, context);
    if (dated && dated.nextDue > today) return dated;
    const unlisted = pastTests.recent(({ id }) => !(id in intervals));
    if (unlisted) return discuss('noInterval', { record: unlisted });
    if (dated) return dated;
  }
  return {
    state: rule.recommendation === 'recommended' ? 'due_now' : 'discuss',
    reason: 'noRecord',
  };
}

function datedBy(rule: Rule, { pastTests, rules, profile, today }: CheckContext) {
  const date = latestDate(pastTests.datable, rule, (day) => rules.at(ageOn(profile, day)));
  return date && ({ state: stateOn(today, date.nextDue), reason: 'dated', rule, ...date } as const);
}
