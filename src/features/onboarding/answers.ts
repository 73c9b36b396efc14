import type { Day } from '../../shared/dates';
import { ageOn } from '../../shared/screening';
import { MAX_AGE, type Profile } from '../../shared/stored/schemas';
import { QUESTIONS, type Question } from '../../shared/vocabulary';

export type RegionAnswers = Pick<Profile, 'region' | 'countryCode' | 'healthRegion'>;

/** The form's values: a profile's answers, with the age as it was typed. */
export type Answers = Omit<Pick<Profile, Question>, 'age'> & RegionAnswers & { age: string };

export type Problem = 'ageMissing' | 'ageNotWhole' | 'ageOutOfRange' | 'unanswered' | 'noCountry';

export function parseAge(typed = ''): number | Problem {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/\s*(ans?|years?( old)?)$/i, '');
  if (!text) return 'ageMissing';
  if (!/^-?\d+$/.test(text)) return 'ageNotWhole';
  return text.startsWith('-') || Number(text) > MAX_AGE ? 'ageOutOfRange' : Number(text);
}

export function validate(answers: Partial<Answers>): Partial<Record<keyof Answers, Problem>> {
  const problems: Partial<Record<keyof Answers, Problem>> = {};
  for (const field of ['region', ...QUESTIONS] as const) {
    if (answers[field] === undefined) problems[field] = 'unanswered';
  }
  const age = parseAge(answers.age);
  if (typeof age === 'string') problems.age = age;
  if (answers.region === 'international' && !answers.countryCode) {
    problems.countryCode = 'noCountry';
  }
  return problems;
}

export const regionOf = ({ region, countryCode, healthRegion }: RegionAnswers): RegionAnswers =>
  region === 'quebec'
    ? { region, countryCode: 'CA', healthRegion: healthRegion ?? null }
    : { region, countryCode, healthRegion: null };

export const toAnswers = (profile: Profile, today: Day): Answers => ({
  ...profile,
  age: String(Math.min(MAX_AGE, ageOn(profile, today))),
});

/** The age keeps its date unless it really changed, so that it goes on advancing on time. */
export function ageAnswer(typed: string, today: Day, before?: Profile) {
  const age = Number(parseAge(typed));
  return before && ageOn(before, today) === age
    ? { age: before.age, ageAnsweredOn: before.ageAnsweredOn }
    : { age, ageAnsweredOn: today };
}

const ORGAN = ['yes', 'no', 'unspecified'] as const;

export const CHOICES = {
  hasBreasts: ORGAN,
  hasCervix: ORGAN,
  hasProstate: ORGAN,
  everSmoked: [true, false],
  familyCancer: ['yes', 'no', 'unsure'],
  hasFamilyDoctor: [true, false],
} as const satisfies { [Q in Exclude<Question, 'age'>]: readonly Profile[Q][] };

export type Choice = (typeof CHOICES)[keyof typeof CHOICES][number];

export function choiceKey(choice: Choice) {
  if (typeof choice === 'boolean') return choice ? 'answers.yes' : 'answers.no';
  return `answers.${choice}` as const;
}
