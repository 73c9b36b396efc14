import { useMemo } from 'react';
import { useProfile } from '../../services/plan';
import { useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import type { CheckStatus } from '../../shared/screening';
import { progressOf } from '../../shared/stored/changes';
import type { CheckId } from '../../shared/vocabulary';
import { chooseRoutes } from './chooseRoutes';
import { situationOf, type RouteInput } from './situation';

export const useProgress = (checkId: CheckId) =>
  useStored((state) => progressOf(state.progress, checkId));

export function useRoutes(status: CheckStatus) {
  const { language } = useWords();
  const profile = useProfile();
  const { hasLetter, exclusion } = useProgress(status.checkId);
  const noRamq = useStored((state) => state.progress.noRamq);
  return useMemo(() => {
    const input: RouteInput = { profile, status, hasLetter, exclusion, noRamq, language };
    return { input, situation: situationOf(input), routes: chooseRoutes(input) };
  }, [profile, status, hasLetter, exclusion, noRamq, language]);
}
