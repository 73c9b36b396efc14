import { allThatFit, truthOf, type Facts } from '../conditions';
import type { Guidance } from '../content/guidance';
import { byId } from '../content/lookup';
import type { CheckStatus } from '../screening';
import { progressOf } from '../stored/changes';
import type { Profile, Progress } from '../stored/schemas';

type Person = { profile: Profile; progress: Progress };

export const areaOf = ({ area }: Pick<Profile, 'area'>, { areas }: Pick<Guidance, 'areas'>) =>
  areas?.list.find(({ code }) => code === area);

/** What conditions on routes, scripts and a check's lines can ask, besides a jurisdiction's own facts. */
const coreFacts = (status: CheckStatus, { profile, progress }: Person, guidance: Guidance) => ({
  jurisdiction: guidance.id,
  area: areaOf(profile, guidance)?.code ?? null,
  checkId: status.checkId,
  group: byId(guidance.checks, status.checkId).group,
  ruleId: status.rule?.id ?? null,
  reason: status.reason,
  purpose: status.purpose,
  relative: status.relative,
  routineAge: status.routineAge,
  due: status.state === 'due_now',
  age: status.ageToday,
  lastTest: status.newestRecord?.test ?? null,
  hasDoctor: profile.hasFamilyDoctor,
  hasLetter: progressOf(progress, status.checkId).hasLetter,
});

export type CoreFact = keyof ReturnType<typeof coreFacts>;

/** The plan's decision for one check, and where the person stands, as facts for conditions. */
export function situationOf(status: CheckStatus, person: Person, guidance: Guidance) {
  const area = areaOf(person.profile, guidance);
  const core = { ...coreFacts(status, person, guidance), ...guidance.areas?.facts, ...area?.facts };
  const confirmed = (id: string) => person.progress.exceptions.includes(id);
  const facts: Facts = { ...core };
  for (const { id, when } of guidance.exceptions)
    facts[id] = confirmed(id) && !!truthOf(when, core);
  return {
    status,
    guidance,
    area,
    facts,
    /** The jurisdiction's exceptions that bear on this check. */
    exceptions: allThatFit(guidance.exceptions, core).map((exception) => ({
      ...exception,
      confirmed: confirmed(exception.id),
    })),
  };
}

export type Situation = ReturnType<typeof situationOf>;
