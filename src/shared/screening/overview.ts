import type { Choices, Profile } from '../stored';
import type { CheckStatus, Need } from './status';

/** A follow-up cannot be declined, whatever was chosen before it came. */
export const canDecline = ({ purpose }: CheckStatus): boolean =>
  purpose !== 'follow_up' && purpose !== 'result';

export const isDeclined = (status: CheckStatus, { declined }: Choices): boolean =>
  canDecline(status) && status.checkId in declined;

/** One check, and what the person has done about it. */
export type CheckProgress = {
  status: CheckStatus;
  declined: boolean;
  /** Undefined when there is nothing to do, and nothing under way. */
  stage: 'toDo' | 'booked' | 'waiting' | undefined;
};

/** The questions without which the app cannot know that routine screening is all they need. */
const knowsTheirRisks = (profile: Profile): boolean =>
  profile.health !== null && (profile.familyCancer === 'no' || profile.relativesHad !== null);

/** Whether a check that is not covered still leaves them up to date. */
const isAtRest = ({ status, stage }: CheckProgress): boolean =>
  (status.need === 'later' || status.need === 'none' || status.need === 'choice') &&
  !status.routineAge &&
  stage !== 'toDo';

/** The diagnoses that no status takes in, since their checks are left out for this age, place or body. */
const offPlanOf = (checks: readonly CheckProgress[], { hadBefore, assessed }: Profile) =>
  hadBefore.filter(
    (id) =>
      assessed[id] !== 'routine' &&
      // A check that is left out is still shown as covered by a return date.
      !checks.some(({ status }) => status.diagnoses.includes(id) && status.need !== 'covered'),
  );

/** How things stand. "Up to date" is said only of what is known to be so. */
export function overviewOf(checks: readonly CheckProgress[], profile: Profile) {
  const at = (stage: CheckProgress['stage']) => checks.filter((it) => it.stage === stage).length;
  const isCovered = ({ status, declined }: CheckProgress) => status.need === 'covered' && !declined;
  const resting = checks.filter(({ declined, stage }) => !declined && !stage);
  const needing = (need: Need) => resting.filter(({ status }) => status.need === need).length;
  const open = checks.filter((check) => !isCovered(check) && !isAtRest(check));
  const offPlan = offPlanOf(checks, profile);
  const counts = {
    toDo: at('toDo'),
    booked: at('booked'),
    waiting: at('waiting'),
    answer: needing('answer'),
    followed: needing('followed'),
    covered: checks.filter(isCovered).length,
    choice: needing('choice'),
    declined: checks.filter(({ declined }) => declined).length,
  };

  function kind() {
    if (counts.toDo > 0) return 'toDo';
    if (offPlan.some((id) => profile.assessed[id] !== 'followed')) return 'diagnosis';
    if (checks.every(({ status: { need } }) => need === 'later' || need === 'none')) return 'empty';
    if (counts.booked + counts.waiting > 0) return 'underWay';
    if (!knowsTheirRisks(profile) || checks.some(({ status }) => needsAnswer(status)))
      return 'unknown';
    return counts.covered > 0 && open.length + offPlan.length === 0 ? 'upToDate' : 'nothingNow';
  }
  const ages = checks.flatMap(({ status }) => status.startsAtAge ?? []);
  const firstAge = ages.length > 0 ? Math.min(...ages) : null;
  return { kind: kind(), counts, offPlan, firstAge } as const;
}

const needsAnswer = ({ need, hangsOnAnswer }: CheckStatus) => need === 'answer' || hangsOnAnswer;

export type Overview = ReturnType<typeof overviewOf>;
