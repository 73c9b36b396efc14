import { truthOf, type When } from '../content/conditions';
import { ADULT_AGE } from './age';
import type { CheckContext } from './context';

/** What a risk line rests on: `family`, or a fact of health such as `gene_change`. */
const causeOf = ({ health }: When): string => (typeof health === 'string' ? health : 'family');

/** The causes of the risk lines that are true at an age. A professional's word ends them all. */
function risksAt(age: number, { check, profile, facts }: CheckContext): string[] {
  if (check.riskLines.length === 0) return [];
  if (age < ADULT_AGE || profile.assessed[check.id] === 'routine') return [];
  const atAge = { ...facts, age };
  const lines = check.riskLines.filter(({ when }) => truthOf(when, atAge));
  return [...new Set(lines.map(({ when }) => causeOf(when)))];
}

/** Whether, and why, a check lies outside routine screening. */
export function riskOf(context: CheckContext) {
  const { check, profile, age } = context;
  const { hadBefore, assessed } = profile;
  const diagnoses = [check.id, ...check.endedBy].filter(
    (id) => hadBefore.includes(id) && assessed[id] !== 'routine',
  );
  const risks = risksAt(age, context);

  function outside() {
    if (diagnoses.length > 0) {
      return diagnoses.every((id) => assessed[id] === 'followed') ? 'followed' : 'hadBefore';
    }
    if (risks.length === 0) return undefined;
    return assessed[check.id] === 'followed' ? 'followed' : 'higherRisk';
  }
  return { diagnoses, risks, outside: outside() } as const;
}

export type Risk = ReturnType<typeof riskOf>;

/** The youngest age, after today's and before a limit, at which they will be at risk. */
export const firstAgeAtRisk = (context: CheckContext, limit: number): number | undefined =>
  context.check.riskLines
    .map(({ when }) => Math.max(ADULT_AGE, Number(when.minAge ?? 0)))
    .sort((a, b) => a - b)
    .find((age) => age > context.age && age < limit && risksAt(age, context).length > 0);
