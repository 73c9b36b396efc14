import { truthOf, type Facts } from '../content/conditions';
import type { Rule } from '../content/schemas/rules';

export const yearsOutside = ({ minAge, maxAge }: Rule, age: number): number =>
  Math.max(0, minAge - age, age - (maxAge ?? Infinity));

export const isFamilyRule = ({ when }: Rule): boolean => when?.relativeHad !== undefined;

/** One check's rules, in their order, as they bear on one person. */
export function ruleBookOf(all: Rule[], facts: Facts, hasRecord: boolean) {
  const sure = all.filter(({ when }) => truthOf(when, facts));
  const possible = all.filter(({ when }) => truthOf(when, facts) !== false);
  // Someone with a record is already being screened, so a condition not yet known does not stop them.
  const usable = hasRecord ? [...sure, ...possible.filter((rule) => !isFamilyRule(rule))] : sure;
  const covering = (rules: Rule[], age: number) => rules.find((rule) => !yearsOutside(rule, age));
  const nearest = (rules: Rule[], age: number) =>
    [...rules].sort((a, b) => yearsOutside(a, age) - yearsOutside(b, age))[0];

  return {
    all,
    possible,
    at: (age: number) => covering(usable, age),
    /** A rule for this age that an answer could still bring in. */
    undecidedAt: (age: number) => covering(possible, age),
    /** The youngest recommended rule after this age, or else the youngest to discuss. */
    after(age: number) {
      const coming = possible.filter(({ minAge }) => minAge > age);
      const first = (advice: Rule['recommendation']) =>
        nearest(
          coming.filter(({ recommendation }) => recommendation === advice),
          age,
        );
      return first('recommended') ?? first('discuss');
    },
    nearestTo: (age: number) => nearest(possible, age) ?? nearest(all, age),
    familyRuleNear: (age: number) => nearest(sure.filter(isFamilyRule), age),
  };
}

export type RuleBook = ReturnType<typeof ruleBookOf>;
