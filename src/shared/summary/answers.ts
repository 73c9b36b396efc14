import type { Day } from '../dates';
import type { Words } from '../i18n/words';
import { smokingTotals } from '../screening';
import { DETAILS, QUESTIONS, stillMatters, type Profile } from '../stored';
import { answerInWords } from '../wording/answers';
import type { Entry } from './document';

const ORGANS: string[] = ['hasBreasts', 'hasCervix', 'hasProstate'];

/** An organ that they lack brings no check, and a month of birth says no more than the age. */
export function answersOf(profile: Profile, today: Day, words: Words): Entry[] {
  const { t } = words;
  const { everSmoked, smoking } = profile;
  const packYears = smoking && smokingTotals(smoking, today).packYears;
  const questions = QUESTIONS.filter(
    (field) => !(ORGANS.includes(field) && profile[field] === 'no'),
  );
  const details = DETAILS.filter((field) => field !== 'bornIn' && stillMatters(field, profile));
  return [
    ...questions.map((field) => ({
      title: t(`questions.${field}.short`),
      tag: answerInWords(field, profile, today, words),
    })),
    ...details.map((field) => ({
      title: t(`details.${field}.short`),
      tag: answerInWords(field, profile, today, words),
    })),
    // Rounded down, so that it never reaches a rule's threshold that the plan did not.
    {
      title: t('summary.packYears'),
      tag: everSmoked && packYears ? String(Math.floor(packYears)) : undefined,
    },
  ]
    .filter(({ tag }) => tag)
    .map((answer) => ({ ...answer, lines: [] }));
}
