import type { Rule } from '../../../shared/content/schemas/rules';
import { ADULT_AGE, isFamilyRule, yearsOutside, type CheckStatus } from '../../../shared/screening';
import { MAX_AGE } from '../../../shared/stored';

export type Band = Pick<Rule, 'minAge' | 'maxAge' | 'recommendation'>;

/** The advice at each age, joined into runs. Where rules overlap, the first wins, as in the plan. */
export function ageBands({ ownRules, relative }: CheckStatus): Band[] {
  const rules = ownRules.filter((rule) => relative === 'had' || !isFamilyRule(rule));
  const bands: Band[] = [];
  for (let age = ADULT_AGE; age <= MAX_AGE; age++) {
    const recommendation = rules.find((rule) => !yearsOutside(rule, age))?.recommendation;
    const last = bands.at(-1);
    const maxAge = age === MAX_AGE ? null : age;
    if (last && last.recommendation === recommendation && last.maxAge === age - 1)
      last.maxAge = maxAge;
    else if (recommendation) bands.push({ minAge: age, maxAge, recommendation });
  }
  return bands;
}
