import type { Truth } from '../conditions';
import { wholeYearsBetween, yearOf, type Day } from '../dates';
import type { Profile } from '../stored/schemas';

export const CIGARETTES_IN_A_PACK = 20;

const truthOfAnswer = (answer: 'yes' | 'no' | 'unspecified' | null): Truth =>
  answer === 'yes' ? true : answer === 'no' ? false : undefined;

function smokingFacts({ everSmoked, smoking }: Profile, today: Day) {
  if (!everSmoked) return { yearsSmoked: 0, packYears: 0, yearsSinceQuit: Infinity };
  if (!smoking) return { yearsSmoked: undefined, packYears: undefined, yearsSinceQuit: undefined };
  const { years, perDay, quitYear, answeredOn } = smoking;
  const since = quitYear === null ? Math.max(0, wholeYearsBetween(answeredOn, today)) : 0;
  return {
    yearsSmoked: years + since,
    packYears: ((years + since) * perDay) / CIGARETTES_IN_A_PACK,
    yearsSinceQuit: quitYear === null ? 0 : Math.max(0, yearOf(today) - quitYear),
  };
}

/** What a rule's or a check's condition can ask about a person. Undefined is not known. */
export function personFacts(profile: Profile, today: Day) {
  const { familyCancer, relativesHad, sex } = profile;
  return {
    hasBreasts: truthOfAnswer(profile.hasBreasts),
    hasCervix: truthOfAnswer(profile.hasCervix),
    hasProstate: truthOfAnswer(profile.hasProstate),
    everSmoked: profile.everSmoked,
    ...smokingFacts(profile, today),
    relativeHad:
      familyCancer === 'no' ? [] : Array.isArray(relativesHad) ? relativesHad : undefined,
    sex: sex === 'female' || sex === 'male' ? sex : undefined,
    overweight: truthOfAnswer(profile.overweight),
  };
}
