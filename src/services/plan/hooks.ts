import type { CheckId } from '../../shared/content/ids';
import { byId, required } from '../../shared/content/lookup';
import { isOffered } from '../../shared/screening';
import type { Answered } from '../../shared/stored';
import type { PlanView } from './planView';
import { useView } from './ScreenView';

/** Each gives one part of the view model, and draws its component again only when that changes. */

export const useCommon = () => useView(({ common }) => common);

/** For the screens that come after the first questions. */
export const usePlan = <T>(select: (plan: PlanView) => T): T =>
  useView(({ plan }) => select(required(plan, 'plan')));

export const usePerson = <T>(select: (person: Answered) => T): T =>
  usePlan(({ person }) => select(person));

export const useProfile = () => usePerson(({ profile }) => profile);

export const useGuidance = () => usePlan(({ guidance }) => guidance);

export const useCheck = (checkId: CheckId) => byId(useGuidance().checks, checkId);

/** Undefined when the answers leave this check out. */
export const useCheckView = (checkId: CheckId) =>
  usePlan(({ checks }) => checks.find(({ check }) => check.id === checkId));

/** The questions that would change this plan, skipped or not. */
export const useOpenQuestions = () => usePlan(({ questions }) => questions);

export const useQuestionsOf = (checkId: CheckId) =>
  useOpenQuestions().filter(({ checkIds }) => checkIds.includes(checkId));

/** Those that My checks offers. */
export function useOfferedQuestions() {
  const choices = usePerson((person) => person.choices);
  return useOpenQuestions().filter((question) => isOffered(question, choices));
}
