import { useOpenQuestions } from '../../../services/person';
import type { CheckStatus } from '../../../shared/screening';
import type { CheckId } from '../../../shared/vocabulary';

export const useQuestionsOf = (checkId: CheckId) =>
  useOpenQuestions().filter(({ checkIds }) => checkIds.includes(checkId));

/** The question that would settle a check which waits on an answer, if it is still open. */
export function useDecidingQuestion({ checkId, reason }: CheckStatus) {
  const questions = useQuestionsOf(checkId);
  return reason === 'needsAnswer' ? questions.find(({ about }) => about !== 'bornIn') : undefined;
}
