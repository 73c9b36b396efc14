import { truthOf, type Facts } from '../content/conditions';
import type { Rule } from '../content/schemas/rules';
import type { Day } from '../dates';

export const yearsOutside = ({ minAge, maxAge }: Rule, age: number): number =>
  Math.max(0, minAge - age, age - (maxAge ?? Infinity));

export const isFamilyRule = ({ when }: Rule): boolean => when?.relativeHad !== undefined;

export const isDated = ({ from, until }: Rule): boolean => Boolean(from ?? until);

const holdsOn = ({ from, until }: Rule, day: Day): boolean =>
  (!from || from <= day) && (!until || day <= until);

type Reader = {
  facts: Facts;
  today: Day;
  /** The day of their newest record. */
  testedOn: Day | undefined;
  dayOfTurning: (age: number) => Day;
};

/** One check's rules, in their order, as they bear on one person. */
export function ruleBookOf(all: Rule[], { facts, today, testedOn, dayOfTurning }: Reader) {
  function truthFor({ when, staysInFrom }: Rule) {
    const staysIn = staysInFrom && testedOn && testedOn >= staysInFrom;
    return truthOf(when, staysIn ? { ...facts, yearsSinceQuit: 0 } : facts);
  }
  const sure = all.filter(truthFor);
  const possible = all.filter((rule) => truthFor(rule) !== false);
  // Someone with a record is already being screened, so a condition not yet known does not stop them.
  const usable = testedOn ? [...sure, ...possible.filter((rule) => !isFamilyRule(rule))] : sure;
  const current = (rules: Rule[]) => rules.filter((rule) => holdsOn(rule, today));
  const covering = (rules: Rule[], age: number, day: Day) =>
    rules.find((rule) => !yearsOutside(rule, age) && holdsOn(rule, day));
  const nearest = (rules: Rule[], age: number) =>
    [...rules].sort((a, b) => yearsOutside(a, age) - yearsOutside(b, age))[0];

  /** The youngest rule of this kind that starts after this age, and will hold by then. */
  const next = (age: number, advice: Rule['recommendation']) =>
    nearest(
      possible.filter(
        (rule) =>
          rule.minAge > age &&
          rule.recommendation === advice &&
          (!isDated(rule) || holdsOn(rule, dayOfTurning(rule.minAge))),
      ),
      age,
    );

  return {
    all,
    /** Those that are, or could be, this person's at some age. */
    possible: current(possible),
    at: (age: number, day: Day = today) => covering(usable, age, day),
    /** A rule for this age that an answer could still bring in. */
    undecidedAt: (age: number) => covering(possible, age, today),
    /** The first for this age that their own answers leave possible. No relative is supposed. */
    couldBeAt: (age: number) =>
      covering(
        possible.filter((rule) => !isFamilyRule(rule) || sure.includes(rule)),
        age,
        today,
      ),
    recommendedAfter: (age: number) => next(age, 'recommended'),
    after: (age: number) => next(age, 'recommended') ?? next(age, 'discuss'),
    nearestTo: (age: number) => nearest(current(possible), age) ?? nearest(all, age),
    familyRuleNear: (age: number) => nearest(current(sure).filter(isFamilyRule), age),
  };
}

export type RuleBook = ReturnType<typeof ruleBookOf>;
