import { rules } from '../../shared/content/guidelines';
import { healthRegionOf } from '../../shared/content/regions';
import type { Choices, Purpose, When } from '../../shared/content/schemas/routes';
import {
  ADULT_AGE,
  hasFamilyHistory,
  Reason,
  ruleAt,
  rulesFor,
  type CheckStatus,
} from '../../shared/screening';
import type { CheckProgress, Profile } from '../../shared/stored/schemas';
import type { Language } from '../../shared/vocabulary';

export type RouteInput = {
  profile: Profile;
  status: CheckStatus;
  hasLetter?: boolean;
  noRamq?: boolean;
  exclusion?: CheckProgress['exclusion'];
  /** Picks between a link's English and French pages. */
  language?: Language;
};

/** The facts about one person and one check that route content can set conditions on. */
export function situationOf({ profile, status, hasLetter, noRamq, exclusion }: RouteInput) {
  const inQuebec = profile.region === 'quebec';
  const healthRegion = healthRegionOf(profile);
  const ownRules = rulesFor(profile, status.checkId, rules);
  const rule = ruleAt(ownRules, status.ageToday);

  function purpose(): Purpose {
    if (status.reason === Reason.followUp) return 'follow_up';
    if (exclusion === 'history' || (exclusion && inQuebec)) return exclusion;
    if (status.state === 'not_recommended' || rule?.recommendation === 'not_recommended') {
      return 'ask';
    }
    if (rule) return status.state === 'discuss' ? 'discuss' : 'screen';
    const tooYoung = ownRules.some(({ minAge }) => minAge > status.ageToday);
    return tooYoung && status.ageToday >= ADULT_AGE && hasFamilyHistory(profile)
      ? 'relative'
      : 'ask';
  }

  return {
    region: profile.region,
    healthRegion: healthRegion?.code ?? null,
    has811: healthRegion?.has811 ?? inQuebec,
    checkId: status.checkId,
    ruleId: status.ruleId,
    purpose: purpose(),
    routineAge: rule?.recommendation === 'recommended',
    due: status.state === 'due_now',
    hasDoctor: profile.hasFamilyDoctor,
    hasLetter: hasLetter ?? false,
    noRamq: inQuebec && (noRamq ?? false),
    familyCancer: profile.familyCancer,
    firstTest: rule?.onlyTest ?? healthRegion?.cervicalFirstTest ?? null,
    lastTest: status.record?.test ?? null,
  };
}

export type Situation = ReturnType<typeof situationOf> & { routeId?: string };

export const fits = (when: When | undefined, situation: Situation): boolean =>
  Object.entries(when ?? {}).every(([fact, wanted]) =>
    ([wanted].flat() as unknown[]).includes(situation[fact as keyof When]),
  );

export const choose = (choices: Choices, situation: Situation) =>
  choices.find(({ when }) => fits(when, situation))?.text ?? null;
