import { useMemo } from 'react';
import { journeyOf, situationOf } from '../shared/access';
import type { Guidance } from '../shared/content/guidance';
import { byId } from '../shared/content/lookup';
import type { Day } from '../shared/dates';
import { lastResultOf } from '../shared/lastResultOf';
import { buildPlan, openQuestions, type CheckStatus } from '../shared/screening';
import { progressOf } from '../shared/stored/changes';
import type { CheckRecord, Profile } from '../shared/stored/schemas';
import type { CheckId } from '../shared/vocabulary';
import { useToday } from './clock';
import { useContent } from './content/loaded';
import { useStored } from './storage';

/** The person's answers, guidance and plan, for the screens that come after the first questions. */

export function useProfile(): Profile {
  const profile = useStored((state) => state.profile);
  if (!profile) throw new Error('This screen needs a saved profile');
  return profile;
}

export function useGuidance(): Guidance {
  const guidance = useContent(({ loaded }) => loaded?.guidance);
  if (!guidance) throw new Error('This screen needs loaded guidance');
  return guidance;
}

export const useCheck = (checkId: CheckId) => byId(useGuidance().checks, checkId);

export const useProgress = (checkId: CheckId) =>
  useStored((state) => progressOf(state.progress, checkId));

// Every screen shares one plan and one list of questions.
const inputOf = lastResultOf((profile: Profile, records: CheckRecord[], today: Day) => ({
  profile,
  records,
  today,
}));
const planOf = lastResultOf(buildPlan);
const questionsOf = lastResultOf(openQuestions);

const usePlanInput = () =>
  inputOf(
    useProfile(),
    useStored((state) => state.records),
    useToday(),
  );

export const useStatuses = () => planOf(usePlanInput(), useGuidance()).statuses;

/** Undefined when the answers leave this check out. */
export const useStatus = (checkId: CheckId) =>
  useStatuses().find((status) => status.checkId === checkId);

/** The questions that would change this plan, skipped or not. */
export function useOpenQuestions() {
  const input = usePlanInput();
  const guidance = useGuidance();
  const progress = useStored((state) => state.progress);
  return questionsOf(input, planOf(input, guidance), progress, guidance);
}

/** `assessment` gives the ways to have a family history assessed, whatever else is due. */
export function useJourney(status: CheckStatus, assessment = false) {
  const profile = useProfile();
  const guidance = useGuidance();
  const progress = useStored((state) => state.progress);
  return useMemo(() => {
    const asked: CheckStatus = assessment
      ? { ...status, purpose: 'relative', routineAge: false }
      : status;
    const situation = situationOf(asked, { profile, progress }, guidance);
    return { situation, journey: journeyOf(situation, progressOf(progress, status.checkId).tried) };
  }, [status, assessment, profile, progress, guidance]);
}
