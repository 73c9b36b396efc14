import { truthOf } from '../content/conditions';
import type { Test } from '../content/schemas/check';
import type { Rule } from '../content/schemas/rules';
import { addDays, latestDay, type Day } from '../dates';
import { answerBehind } from '../stored';
import { ageOn, dayOfTurning, oldestOn } from './age';
import type { CheckContext } from './context';
import { latestDate, scheduleOf, stateOn } from './dueDate';
import { discuss, isDue, type Decision } from './status';

/** The lines for someone at average risk. */

const notRecommended = (reason: Decision['reason']): Decision => ({
  state: 'not_recommended',
  reason,
  need: 'none',
});

export function routineOf(context: CheckContext): Decision {
  const { rules, age, today } = context;
  const rule = rules.at(age);
  const decision = rule ? byRule(rule, context, today) : withNoRule(context);
  const dated =
    decision.nextDue && decision.nextDue > today ? neverLate(decision, context) : decision;
  // A rule for people who are overweight, say, comes first, and they have not said.
  const other = rule && !isDue(dated) ? rules.couldBeAt(age) : undefined;
  const hangsOnAnswer = other && other !== rule && isDue(byRule(other, context, today));
  return hangsOnAnswer ? { ...dated, hangsOnAnswer } : dated;
}

function withNoRule(context: CheckContext): Decision {
  const { rules, age, profile, tests, today } = context;
  const undecided = rules.undecidedAt(age);
  if (undecided) return discuss('needsAnswer', 'answer', { rule: undecided });

  const coming = rules.after(age, 'recommended') ?? rules.after(age, 'discuss');
  if (!coming) {
    const ahead = rules.all.some(({ maxAge }) => (maxAge ?? Infinity) >= age);
    return notRecommended(ahead ? 'notEligible' : 'pastAges');
  }
  const startsAtAge = coming.minAge;
  const dated =
    tests.newest &&
    datedBy(rules.at(startsAtAge, dayOfTurning(profile, startsAtAge)) ?? coming, context, today);
  return dated && ageOn(profile, dated.nextDue) >= startsAtAge
    ? dated
    : { state: 'later', reason: 'startsLater', need: 'later', startsAtAge, rule: coming };
}

/** What a rule gives on a day. */
function byRule(rule: Rule, context: CheckContext, day: Day): Decision {
  const { check, tests } = context;
  if (rule.recommendation === 'not_recommended') return notRecommended('advisedAgainst');
  if (rule.recommendation === 'not_offered') return notRecommended('notOffered');

  if (tests.newest) {
    if (rule.schedule === 'once') {
      return wasDoneEarly(context)
        ? discuss('doneEarly', untilAssessed(context))
        : { state: 'done', reason: 'done', need: 'covered' };
    }
    const intervals = scheduleOf(rule, check);
    if (!intervals || tests.all.length >= (rule.maxTests ?? Infinity)) {
      return discuss('noInterval', 'choice');
    }
    const dated = datedBy(rule, context, day);
    if (dated && dated.nextDue > day) return dated;
    const ignored = testsIgnored(rule, context, day);
    const putsOff = ({ id }: Test) => !(id in intervals) && !ignored.includes(id);
    const unlisted = tests.recentOn(day, putsOff, tests.datable);
    if (unlisted) return discuss('noInterval', 'choice', { record: unlisted.record });
    if (dated) return dated;
  }
  if (rule.recommendation === 'recommended') {
    return { state: 'due_now', reason: 'noRecord', need: 'due' };
  }
  const assess = !tests.newest && callsForAssessment(rule, context);
  return discuss('noRecord', assess ? untilAssessed(context) : 'choice', {
    hangsOnAnswer: assess === undefined && untilAssessed(context) !== 'choice',
  });
}

/** A positive kit gives no date, but it was done: no rule insists on another within its interval. */
function testsIgnored(rule: Rule, { check, tests }: CheckContext, day: Day): string[] {
  if (!rule.despite) return [];
  const lastRound = latestDate(tests.all, check, rule, () => rule);
  return lastRound && lastRound.nextDue > day ? [] : rule.despite;
}

function untilAssessed({ check, profile }: CheckContext): Decision['need'] {
  const said = profile.assessed[check.id];
  return said === 'routine' ? 'choice' : (said ?? 'assess');
}

/**
 * Whether a rule that is only to discuss is a thing to do for this person: it has a threshold of
 * its own, which they meet, or else they meet the check's. Undefined until they have answered.
 */
function callsForAssessment(rule: Rule, { check: { assessIf }, facts }: CheckContext) {
  if (!assessIf) return false;
  const about = Object.keys(assessIf).map(answerBehind);
  const own = Object.keys(rule.when ?? {}).some((key) => about.includes(answerBehind(key)));
  return own || truthOf(assessIf, facts);
}

/** Whether every record is certainly from before the youngest age at which once is enough. */
function wasDoneEarly({ rules, tests, profile }: CheckContext): boolean {
  const ages = rules.all.flatMap(({ schedule, minAge }) => (schedule === 'once' ? minAge : []));
  const lastDay =
    tests.all
      .map(({ record }) => latestDay(record.doneOn))
      .sort()
      .at(-1) ?? '';
  return oldestOn(profile, lastDay) < Math.min(...ages);
}

function datedBy(rule: Rule, { check, tests, rules, profile }: CheckContext, day: Day) {
  const ruleOn = (then: Day) => rules.at(ageOn(profile, then), then);
  const date = latestDate(tests.datable, check, rule, ruleOn);
  return date && ({ ...stateOn(day, date.nextDue), reason: 'dated', rule, ...date } as const);
}

/** The days ahead on which another rule may come into force, in order. */
function turningDays({ rules, profile, age, today }: CheckContext, before: Day): Day[] {
  const oldest = ageOn(profile, before);
  const ages = rules.all
    .flatMap(({ minAge, maxAge }) => [minAge, (maxAge ?? Infinity) + 1])
    .filter((turning) => turning > age && turning <= oldest);
  return [
    ...[...new Set(ages)].map((turning) => dayOfTurning(profile, turning)),
    ...rules.all.flatMap(({ from }) => from ?? []),
    ...rules.all.flatMap(({ until }) => (until ? addDays(until, 1) : [])),
  ]
    .filter((day) => day > today && day < before)
    .sort();
}

/** A rule that comes into force before the date may give an earlier one, but none before its day. */
function neverLate(decision: Decision, context: CheckContext): Decision {
  const { rules, profile, today } = context;
  let earliest = decision;
  for (const day of turningDays(context, decision.nextDue ?? '')) {
    const rule = rules.at(ageOn(profile, day), day);
    const then = rule && rule !== decision.rule ? byRule(rule, context, day) : undefined;
    const atOnce = then?.state === 'due_now';
    const nextDue = atOnce ? day : then?.nextDue;
    if (!nextDue || nextDue >= (earliest.nextDue ?? '')) continue;
    // A birthday is known only to the month.
    const dueAs = atOnce ? day.slice(0, 7) : then?.dueAs;
    const record = then?.record ?? decision.record;
    earliest = { ...decision, ...stateOn(today, nextDue), rule, record, nextDue, dueAs };
  }
  return earliest;
}
