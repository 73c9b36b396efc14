import { MAX_AGE, type Draft, type Profile } from '../../shared/stored/schemas';
import { typedNumber } from '../../shared/text/numbers';
import { QUESTIONS, type Question } from '../../shared/vocabulary';
import type { PlaceAnswers } from './place';

/** The seven answers, with the age as it was typed. */
export type Answers = Omit<Pick<Profile, Question>, 'age'> & { age: string };

export type FirstAnswers = Answers & PlaceAnswers;

export type Problem = 'ageMissing' | 'ageNotWhole' | 'ageOutOfRange' | 'unanswered';

const ORGAN = ['yes', 'no', 'unspecified'] as const;

export const CHOICES = {
  hasBreasts: ORGAN,
  hasCervix: ORGAN,
  hasProstate: ORGAN,
  everSmoked: [true, false],
  familyCancer: ['yes', 'no', 'unsure'],
  hasFamilyDoctor: [true, false],
} as const satisfies { [Q in Exclude<Question, 'age'>]: readonly Profile[Q][] };

export function parseAge(typed = ''): number | Problem {
  if (!typed.trim()) return 'ageMissing';
  const age = typedNumber(typed);
  if (age === undefined || !Number.isInteger(age)) return 'ageNotWhole';
  return age < 0 || Object.is(age, -0) || age > MAX_AGE ? 'ageOutOfRange' : age;
}

export function problemOf(
  question: Question,
  answers: Draft | Partial<Answers>,
): Problem | undefined {
  if (question === 'age') {
    const age = parseAge(String(answers.age ?? ''));
    return typeof age === 'string' ? age : undefined;
  }
  return CHOICES[question].some((choice) => choice === answers[question])
    ? undefined
    : 'unanswered';
}

/** The screens to reopen after the app was closed: those up to the first open question. */
export function resumedSteps(draft: Draft | null) {
  if (!draft) return ['Welcome' as const];
  const open = QUESTIONS.findIndex((question) => problemOf(question, draft));
  const questions =
    draft.age === undefined ? [] : QUESTIONS.slice(0, open < 0 ? undefined : open + 1);
  return ['Welcome' as const, 'Region' as const, ...questions];
}
