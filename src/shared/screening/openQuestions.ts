import { factNamed } from '../conditions';
import type { Guidance } from '../content/guidance';
import type { Day } from '../dates';
import { progressOf } from '../stored/changes';
import type { Profile, Progress } from '../stored/schemas';
import { DETAILS, FAMILY_CANCERS, type CheckId, type Detail } from '../vocabulary';
import { currentAge } from './age';
import { buildPlan } from './buildPlan';
import type { CheckStatus, Plan, PlanInput } from './status';

/** A question whose answer would change this plan, with the checks that it would change. */
export type OpenQuestion = { key: string; checkIds: CheckId[] } & (
  { about: Detail } | { about: 'lastTest'; checkId: CheckId }
);

/** The answers that lie furthest apart. If none of them changes the plan, no other would. */
function extremes(detail: Detail, profile: Profile, today: Day): Partial<Profile>[] {
  const smoking = { perDay: 100, quitYear: null, answeredOn: today };
  switch (detail) {
    case 'relativesHad':
      return profile.familyCancer === 'no'
        ? []
        : [{ relativesHad: [] }, { relativesHad: [...FAMILY_CANCERS] }];
    case 'smoking':
      return profile.everSmoked
        ? [0, 100].map((years) => ({ smoking: { ...smoking, years } }))
        : [];
    case 'bornIn':
      return [{ age: profile.age + 1 }];
    case 'sex':
      return [{ sex: 'female' }, { sex: 'male' }];
    case 'overweight':
      return [{ overweight: 'yes' }, { overweight: 'no' }];
  }
}

const FACTS_OF = {
  smoking: ['yearsSmoked', 'packYears', 'yearsSinceQuit'],
  sex: ['sex'],
  overweight: ['overweight'],
};

/** The checks that a detail has any way to change, so that no other is worked out again. */
function checksOn(detail: Detail, { checks, rules }: Pick<Guidance, 'checks' | 'rules'>) {
  if (detail === 'bornIn' || detail === 'relativesHad') return checks;
  const asks = (when = {}) =>
    Object.keys(when).some((key) => FACTS_OF[detail].includes(factNamed(key)));
  return checks.filter(
    ({ id, requires }) =>
      asks(requires) || rules.some(({ checkId, when }) => checkId === id && asks(when)),
  );
}

function outcomeOf({ statuses }: Plan, checkId: CheckId): string {
  const status = statuses.find((other) => other.checkId === checkId);
  return status ? [status.state, status.reason, status.nextDue, status.relative].join() : '';
}

/** The next birthday has a key of its own, so that skipping it once does not skip it for good. */
const keyOf = (detail: Detail, { profile, today }: PlanInput): string =>
  detail === 'bornIn' ? `bornIn/${currentAge(profile, today) + 1}` : detail;

const lacksLastTest = ({ state, newestRecord }: CheckStatus) =>
  state === 'due_now' && !newestRecord;

/** Details come first, since they can bring a check in or take one away. */
export function openQuestions(
  input: PlanInput,
  plan: Plan,
  progress: Progress,
  guidance: Pick<Guidance, 'checks' | 'rules'>,
): OpenQuestion[] {
  const { profile, today } = input;
  const details = DETAILS.filter((detail) => profile[detail] === null).flatMap((detail) => {
    const checks = checksOn(detail, guidance);
    const plans = extremes(detail, profile, today).map((answer) =>
      buildPlan(
        { ...input, profile: { ...profile, ...answer } },
        { checks, rules: guidance.rules },
      ),
    );
    const checkIds = checks
      .map(({ id }) => id)
      .filter((id) => plans.some((other) => outcomeOf(other, id) !== outcomeOf(plan, id)));
    return checkIds.length ? { key: keyOf(detail, input), about: detail, checkIds } : [];
  });
  const lastTests = plan.statuses
    .filter((status) => lacksLastTest(status) && !progressOf(progress, status.checkId).lastTest)
    .map(({ checkId }): OpenQuestion => {
      return { key: `lastTest/${checkId}`, about: 'lastTest', checkId, checkIds: [checkId] };
    });
  return [...details, ...lastTests];
}
