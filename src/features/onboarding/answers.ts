import {
  declarationOf,
  MAX_AGE,
  QUESTIONS,
  type Profile,
  type Question,
} from '../../shared/stored';
import type { Draft } from '../../shared/stored/schemas';
import { typedNumber } from '../../shared/wording/numbers';
import type { PlaceAnswers } from './place';

/** The seven answers, with the age as it was typed. */
export type Answers = Omit<Pick<Profile, Question>, 'age'> & { age: string };

export type FirstAnswers = Answers & PlaceAnswers;

export type Problem = 'ageMissing' | 'ageNotWhole' | 'ageOutOfRange' | 'unanswered';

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
  return declarationOf(question).choices?.some((choice) => choice === answers[question])
    ? undefined
    : 'unanswered';
}

/** The screens to reopen after the app was closed: those up to the first open question. */
export function resumedSteps(draft: Draft | null, isSomeoneElse = false) {
  // Whoever adds someone has already been welcomed.
  const welcome = isSomeoneElse ? [] : ['Welcome' as const];
  if (!draft) return isSomeoneElse ? ['Region' as const] : welcome;
  const open = QUESTIONS.findIndex((question) => problemOf(question, draft));
  const questions =
    draft.age === undefined ? [] : QUESTIONS.slice(0, open < 0 ? undefined : open + 1);
  return [...welcome, 'Region' as const, ...questions];
}
