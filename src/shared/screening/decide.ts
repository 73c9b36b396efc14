import { truthOf } from '../content/conditions';
import { earliestDay } from '../dates';
import type { CheckContext } from './context';
import { stateOn } from './dueDate';
import { firstAgeAtRisk, type Risk } from './risk';
import { routineOf } from './routine';
import { discuss, isDue, type Decision } from './status';

function isLeftOut({ check, facts, rules, age }: CheckContext, { risks }: Risk): boolean {
  if (truthOf(check.requires, facts) === false) return true;
  return risks.length === 0 && (rules.all.length === 0 || age < (check.shownFromAge ?? 0));
}

/** The first line that fits decides. Null leaves the check out. docs/plan.md lists the lines. */
export function decide(context: CheckContext, risk: Risk): Decision | null {
  const leftOut = isLeftOut(context, risk);
  return (
    byRecords(context, leftOut ? undefined : risk.outside) ??
    (leftOut ? null : byGuidance(context, risk))
  );
}

/** What the records leave open comes before any guidance. */
function byRecords(context: CheckContext, outside: Risk['outside']): Decision | undefined {
  const { check, profile, tests, today } = context;
  const { followUp, pending, unsettled, lastUnsettled, returnDates } = tests;
  if (followUp) return discuss('followUp', 'follow_up', { record: followUp });

  const [soonest] = returnDates;
  const told = soonest && {
    ...stateOn(today, soonest.returnOn),
    reason: 'toldDate' as const,
    record: soonest.record,
    nextDue: earliestDay(soonest.returnOn),
    dueAs: soonest.returnOn,
  };
  if (told && isDue(told)) return told;
  if (pending)
    return { state: 'later', reason: 'awaitingResult', need: 'waiting', record: pending };
  if (!told) {
    // A word about something that is over does not take in a later result.
    const followed =
      profile.assessed[check.id] === 'followed' &&
      (outside === 'followed' || unsettled.every((record) => record.followed));
    const need = followed ? 'followed' : 'assess';
    return lastUnsettled && discuss('askNext', need, { record: lastUnsettled });
  }

  // A date for a routine test says nothing of a risk. One set after a finding or a closer look does.
  const underCare =
    unsettled.some(({ returnOn }) => returnOn) || returnDates.some(({ definitive }) => definitive);
  if (!underCare && (outside === 'hadBefore' || outside === 'higherRisk')) {
    return discuss(outside, 'assess');
  }
  return (lastUnsettled ?? outside) ? { ...told, need: 'followed' } : told;
}

function byGuidance(context: CheckContext, { outside, risks }: Risk): Decision | null {
  const { check, profile, facts, relative, tests, today } = context;
  if (outside === 'hadBefore') return discuss('hadBefore', 'assess');
  if (outside === 'followed') return discuss('followed', 'followed');
  if (!truthOf(check.requires, facts)) {
    return discuss('organUnspecified', 'choice', { hangsOnAnswer: outside === 'higherRisk' });
  }

  const unassessed = relative === 'maybe' && !profile.assessed[check.id] && risks.length === 0;
  const recent = unassessed && tests.recentOn(today, (test) => test.losesDateWithRelative);
  if (recent) return discuss('relative', 'assess', { record: recent.record });

  const routine = routineOf(context);
  if (isDue(routine)) return routine;
  if (outside === 'higherRisk') return discuss('higherRisk', 'assess');

  const riskAge = routine.startsAtAge && firstAgeAtRisk(context, routine.startsAtAge);
  if (riskAge) return { ...routine, startsAtAge: riskAge, startsWithAssessment: true };
  const quiet = routine.reason === 'startsLater' || routine.state === 'not_recommended';
  return check.group === 'other' && quiet ? null : routine;
}
