import type { GuidelineRule } from '../content/schemas/guidelines';
import { wholeYearsBetween, yearOf, type Day } from '../dates';
import type { Profile } from '../stored/schemas';
import type { CheckId } from '../vocabulary';

export const ADULT_AGE = 18;

type AgeAnswer = Pick<Profile, 'age' | 'ageAnsweredOn'>;

export const ageOn = ({ age, ageAnsweredOn }: AgeAnswer, day: Day): number =>
  age + Math.max(0, wholeYearsBetween(ageAnsweredOn, day));

/** January 1 of the earlier of the two years in which someone of this age can have been born. */
export const earliestBirthDay = ({ age, ageAnsweredOn }: AgeAnswer): Day =>
  `${yearOf(ageAnsweredOn) - age - 1}-01-01`;

export const hasFamilyHistory = ({ familyCancer }: Profile): boolean =>
  familyCancer === 'yes' || familyCancer === 'unsure';

const ORGAN_ANSWER = {
  breast: 'hasBreasts',
  cervix: 'hasCervix',
  prostate: 'hasProstate',
} as const;

export const organAnswer = (profile: Profile, rule: GuidelineRule) =>
  rule.requiresOrgan ? profile[ORGAN_ANSWER[rule.requiresOrgan]] : 'yes';

export const rulesOfCheck = (profile: Profile, checkId: CheckId, rules: readonly GuidelineRule[]) =>
  rules
    .filter((rule) => rule.checkId === checkId && rule.region === profile.region)
    .sort((a, b) => a.minAge - b.minAge);

/** The rules of a check that fit this person at some age, youngest first. */
export const rulesFor = (profile: Profile, checkId: CheckId, rules: readonly GuidelineRule[]) =>
  rulesOfCheck(profile, checkId, rules).filter(
    (rule) =>
      organAnswer(profile, rule) !== 'no' &&
      (rule.requiresSmoking === null || rule.requiresSmoking === profile.everSmoked) &&
      (!rule.requiresFamilyHistory || hasFamilyHistory(profile)),
  );

export const yearsOutside = ({ minAge, maxAge }: GuidelineRule, age: number): number =>
  Math.max(0, minAge - age, age - (maxAge ?? Infinity));

export const ruleAt = (rules: readonly GuidelineRule[], age: number) =>
  rules.find((rule) => yearsOutside(rule, age) === 0);
