import { useOpenQuestions } from './person';
import type { CheckStatus } from '../shared/screening';
import { progressOf } from '../shared/stored/changes';
import type { CheckId } from '../shared/vocabulary';
import { useStored } from './storage';

/** The open questions that My checks offers: none that was skipped, or is only about what was folded away. */
export function useOfferedQuestions() {
  const progress = useStored((state) => state.progress);
  return useOpenQuestions().filter(
    ({ key, checkIds }) =>
      !progress.skipped.includes(key) && checkIds.some((id) => !progressOf(progress, id).folded),
  );
}

export const useQuestionsOf = (checkId: CheckId) =>
  useOpenQuestions().filter(({ checkIds }) => checkIds.includes(checkId));

/** The question that would settle a check which waits on an answer, if it is still open. */
export function useDecidingQuestion({ checkId, reason }: CheckStatus) {
  const questions = useQuestionsOf(checkId);
  return reason === 'needsAnswer' ? questions.find(({ about }) => about !== 'bornIn') : undefined;
}
