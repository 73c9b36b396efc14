import { truthOf, type When } from '../content/conditions';
import type { Guidance } from '../content/guidance';
import type { Check } from '../content/schemas/check';
import type { Day } from '../dates';
import {
  answerBehind,
  cancersIn,
  edited,
  editProfile,
  HEALTH_FACTS,
  personFacts,
  type Edit,
  type FamilyCancer,
  type PersonChange,
  type Profile,
} from '../stored';
import { smokingTotals } from './smoking';

/** Which answers about risk concern which check. */

/** Whether a condition rests on an answer. */
export const asks = (when: When | undefined, answer: keyof Profile): boolean =>
  Object.keys(when ?? {}).some((key) => answerBehind(key) === answer);

const turnsOn = ({ riskLines }: Check, fact: string) =>
  riskLines.some(({ when }) => [when.health].flat().includes(fact));

/**
 * What "Do any of these apply to you?" lists: all that bears on their checks now or at a later
 * age, so that the answer does not go stale with a birthday, and whatever they have ticked.
 */
export function checklistOf(
  profile: Profile,
  today: Day,
  { checks, rules }: Pick<Guidance, 'checks' | 'rules'>,
) {
  const facts = personFacts(profile, today);
  const theirs = checks.filter(({ requires }) => truthOf(requires, facts) !== false);
  const ruled = theirs.filter(({ id }) => rules.some(({ checkId }) => checkId === id));
  const neverPregnant = profile.hasCervix === 'no' && profile.hasProstate === 'yes';
  return {
    facts: HEALTH_FACTS.filter(
      (fact) =>
        profile.health?.includes(fact) ||
        (theirs.some((check) => turnsOn(check, fact)) &&
          !(fact === 'pregnancy_diabetes' && neverPregnant)),
    ),
    diagnoses: checks.filter(
      ({ id }) =>
        profile.hadBefore.includes(id) ||
        ruled.some((check) => check.id === id || check.endedBy.includes(id)),
    ),
  };
}

/** The check's own cancer, if a relative had it and how many or how young can matter at this age. */
export function cancerToDetail(check: Check, profile: Profile, age: number) {
  const [cancer] = check.familyCancers;
  const matters = check.riskLines.some(
    ({ when }) => asks(when, 'relativeDetails') && age <= Number(when.maxAge ?? Infinity),
  );
  return matters && cancer && cancersIn(profile)?.includes(cancer) ? cancer : undefined;
}

function familyAnswers({ familyCancers }: Check, profile: Profile): string[] {
  const named = (cancer: FamilyCancer) => cancersIn(profile)?.includes(cancer);
  const [own] = familyCancers;
  const details = own && named(own) && profile.relativeDetails[own];
  return [
    ...familyCancers.filter(named),
    ...(details ? [[details.count, details.youngestAge, details.unusual].join()] : []),
  ];
}

function smokedMore({ everSmoked, smoking: now }: Profile, { smoking: then }: Profile): boolean {
  if (!everSmoked || !now) return false;
  const [after, before] = [now, then].map((it) => it && smokingTotals(it, now.answeredOn));
  return !after || !before || after.years > before.years || after.packYears > before.packYears;
}

/** Whether what a professional said of a check was said without knowing these answers. */
function outdatesVerdict(check: Check, before: Profile, after: Profile): boolean {
  const { id, assessIf, familyCancers } = check;
  const diagnosed = after.hadBefore.includes(id);
  if (diagnosed !== before.hadBefore.includes(id)) return true;
  if (after.health?.some((it) => turnsOn(check, it) && !before.health?.includes(it))) return true;
  if (asks(assessIf, 'smoking') && smokedMore(after, before)) return true;

  // The family pages come straight after "someone follows it", and must not take that back.
  const known = familyAnswers(check, before);
  const firstAnswer =
    before.relativesHad === null ||
    familyCancers.some(
      (it) => known.includes(it) && !before.relativeDetails[it] && after.relativeDetails[it],
    );
  if (firstAnswer && diagnosed && after.assessed[id] === 'followed') return false;
  return familyAnswers(check, after).some((answer) => !known.includes(answer));
}

/** An edit of any answer. A new risk for a check clears what was said of that check, and no other's. */
export const editAnswers = (
  edit: Edit<Profile>,
  checks: readonly Check[],
  updatedAt: string,
): PersonChange =>
  editProfile((before) => {
    const after = edited(before, edit);
    const outdated = checks.filter((check) => outdatesVerdict(check, before, after));
    const kept = Object.entries(after.assessed).filter(
      ([id]) => !outdated.some((check) => check.id === id),
    );
    return { ...after, assessed: Object.fromEntries(kept) };
  }, updatedAt);
