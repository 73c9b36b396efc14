import type { PlanView } from '../../../services/plan';
import { addMonths, type Day } from '../../../shared/dates';
import { buildPlan, currentAge } from '../../../shared/screening';

const AWAY_MONTHS = 6;

/** The day of their last look, if that was long enough ago to ask what has changed. */
export const awaySince = (seenOn: Day | null, today: Day): Day | undefined =>
  seenOn && today >= addMonths(seenOn, AWAY_MONTHS) ? seenOn : undefined;

/** What time alone has changed since a day: their age, and the checks that now need something more. */
export function changesSince(
  then: Day,
  { person, guidance, today, checks }: Pick<PlanView, 'person' | 'guidance' | 'today' | 'checks'>,
) {
  const { profile, records } = person;
  const before = buildPlan({ profile, records, today: then }, guidance).statuses;
  const age = currentAge(profile, today);
  const newly = (['due', 'assess', 'soon'] as const).map((need) => ({
    need,
    checks: checks
      .filter(({ status, declined }) => status.need === need && !declined)
      .filter(({ check }) => !before.some((it) => it.checkId === check.id && it.need === need))
      .map(({ check }) => check),
  }));
  return {
    newAge: age > currentAge(profile, then) ? age : undefined,
    newly: newly.filter((group) => group.checks.length > 0),
  };
}
