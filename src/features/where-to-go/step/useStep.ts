import { useMemo } from 'react';
import { usePlan } from '../../../services/plan';
import { stepFor, type Errand, type Step } from '../../../shared/access';
import type { CheckGoal } from '../../../shared/stored';
import type { StepParams } from '../../../shared/ui/navigation';

/** The step that a screen's parameters name, as it now stands. Undefined once its check has left the plan. */
export function useStep({ checkId, goal, routeId }: StepParams) {
  const errands = usePlan((plan) => plan.errands);
  return useMemo(() => {
    const own = errands.filter((errand) => errand.checkId === checkId);
    const errand = own.find((other) => other.goal === goal) ?? own[0];
    return errand && { errand, step: stepFor(errand, errands, routeId) };
  }, [errands, checkId, goal, routeId]);
}

export const keyOf = ({ checkId, goal }: CheckGoal): string => `${checkId}/${goal}`;

/** A step's own checks are ticked, and its optional ones are not, but for those in `toggled`. */
export const tickedOf = (
  { errands, optional }: Step,
  toggled: readonly string[] = [],
): Errand[] => [
  ...errands.filter((errand) => !toggled.includes(keyOf(errand))),
  ...optional.filter((errand) => toggled.includes(keyOf(errand))),
];

/** With nothing ticked, the words are still those of the whole step. */
export const spokenOf = (step: Step, toggled?: readonly string[]): Step['errands'] => {
  const [lead, ...others] = tickedOf(step, toggled);
  return lead ? [lead, ...others] : step.errands;
};
