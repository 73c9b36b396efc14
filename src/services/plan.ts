import { useMemo } from 'react';
import { buildPlan } from '../shared/screening';
import type { Profile } from '../shared/stored/schemas';
import type { CheckId } from '../shared/vocabulary';
import { useToday } from './clock';
import { useStored } from './storage';

/** For the screens that Navigation offers only once the questions are answered. */
export function useProfile(): Profile {
  const profile = useStored((state) => state.profile);
  if (!profile) throw new Error('This screen needs a saved profile');
  return profile;
}

export function useStatuses() {
  const profile = useProfile();
  const records = useStored((state) => state.records);
  const today = useToday();
  return useMemo(() => buildPlan({ profile, records, today }).statuses, [profile, records, today]);
}

/** Undefined when the answers leave this check out. */
export const useStatus = (checkId: CheckId) =>
  useStatuses().find((status) => status.checkId === checkId);
