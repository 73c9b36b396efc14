import { truthOf, type Facts } from '../content/conditions';
import type { Rule } from '../content/schemas/rules';
import type { Day } from '../dates';
import type { Profile } from '../stored';
import { dayOfTurning } from './age';

export const yearsOutside = ({ minAge, maxAge }: Rule, age: number): number =>
  Math.max(0, minAge - age, age - (maxAge ?? Infinity));

export const isFamilyRule = ({ when }: Rule): boolean => when?.relativeHad !== undefined;

export const isDated = ({ from, until }: Rule): boolean => Boolean(from ?? until);

const holdsOn = ({ from, until }: Rule, day: Day): boolean =>
  (!from || from <= day) && (!until || day <= until);

const covering = (rules: Rule[], age: number, day: Day) =>
  rules.find((rule) => !yearsOutside(rule, age) && holdsOn(rule, day));

export const nearest = (rules: Rule[], age: number): Rule | undefined =>
  [...rules].sort((a, b) => yearsOutside(a, age) - yearsOutside(b, age))[0];

type Reader = {
  facts: Facts;
  today: Day;
  /** The day of their newest record. */
  testedOn: Day | undefined;
  profile: Profile;
};

function truthFor({ when, staysInFrom }: Rule, { facts, testedOn }: Reader) {
  const staysIn = staysInFrom && testedOn && testedOn >= staysInFrom;
  return truthOf(when, staysIn ? { ...facts, yearsSinceQuit: 0 } : facts);
}

/** One check's rules, in their order, as they bear on one person. */
export function ruleBookOf(all: Rule[], reader: Reader) {
  const { today, testedOn, profile } = reader;
  const possible = all.filter((rule) => truthFor(rule, reader) !== false);
  const sure = possible.filter((rule) => truthFor(rule, reader));
  // A relative is never supposed.
  const supposable = possible.filter((rule) => !isFamilyRule(rule) || sure.includes(rule));
  // Someone with a record is already being screened, so a condition not yet known does not stop them.
  const usable = testedOn ? [...sure, ...supposable] : sure;
  const current = possible.filter((rule) => holdsOn(rule, today));

  return {
    all,
    /** Those that hold today and are, or could be, this person's at some age. */
    possible: current,
    /** Those of them that are for people with such a relative as they have. */
    family: current.filter((rule) => isFamilyRule(rule) && sure.includes(rule)),
    at: (age: number, day: Day = today) => covering(usable, age, day),
    /** The first for this age that an answer about themselves could bring in. */
    couldBeAt: (age: number) => covering(supposable, age, today),
    /** The first for this age that any answer could bring in. */
    undecidedAt: (age: number) => covering(current, age, today),
    /** The youngest with this advice that starts after this age, and will hold by then. */
    after: (age: number, advice: Rule['recommendation']) =>
      nearest(
        possible.filter(
          (rule) =>
            rule.minAge > age &&
            rule.recommendation === advice &&
            (!isDated(rule) || holdsOn(rule, dayOfTurning(profile, rule.minAge))),
        ),
        age,
      ),
  };
}

export type RuleBook = ReturnType<typeof ruleBookOf>;
