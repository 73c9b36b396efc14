import { allThatFit, truthOf, type Facts } from '../content/conditions';
import type { Guidance } from '../content/guidance';
import { byId } from '../content/lookup';
import type { CheckStatus } from '../screening';
import { personFacts, searchOf, type Answered, type Profile } from '../stored';

type Asker = Pick<Answered, 'profile' | 'searches' | 'choices'>;

export const areaOf = ({ area }: Pick<Profile, 'area'>, { areas }: Pick<Guidance, 'areas'>) =>
  areas?.list.find(({ code }) => code === area);

/** Those of a person's own facts that no date changes. `cancer` is the check's own. */
function lastingFacts(profile: Profile, cancer: string | undefined): Facts {
  const facts = personFacts(profile, profile.ageAnsweredOn, cancer);
  const lasting: Facts = {};
  for (const name of LASTING_FACTS) lasting[name] = facts[name];
  // Null, unlike unknown, lets a condition say "unless they are known to be a man".
  lasting.sex ??= null;
  return lasting;
}

export const LASTING_FACTS = [
  'sex',
  'health',
  'relativeHad',
  'relatives',
  'youngestRelative',
  'unusualRelative',
];

/** What conditions on routes, scripts and a check's lines can ask, besides a jurisdiction's own facts. */
const coreFacts = (status: CheckStatus, person: Asker, guidance: Guidance) => ({
  jurisdiction: guidance.id,
  area: areaOf(person.profile, guidance)?.code ?? null,
  checkId: status.checkId,
  group: byId(guidance.checks, status.checkId).group,
  ruleId: status.rule?.id ?? null,
  reason: status.reason,
  purpose: status.purpose,
  need: status.need,
  relative: status.relative,
  /** Why they are at higher risk. It is empty when they are not. */
  risk: status.risks,
  atRisk: status.risks.length > 0,
  /** Their risk is the family's. With no risk, whether a relative had or may have had this cancer. */
  aboutFamily: status.risks.length > 0 ? status.risks.includes('family') : status.relative !== 'no',
  /** Nothing is known that sets them apart from the people in a screening study. */
  averageRisk:
    status.risks.length + status.diagnoses.length === 0 && status.reason !== 'organUnspecified',
  routineAge: status.routineAge,
  due: status.state === 'due_now',
  age: status.ageToday,
  lastTest: status.newestRecord?.test ?? null,
  hasDoctor: person.profile.hasFamilyDoctor,
  hasLetter: searchOf(person, status.checkId).hasLetter,
});

export type CoreFact = keyof ReturnType<typeof coreFacts> | 'chasing';

/**
 * The plan's decision for one check, and where the person stands, as facts for conditions.
 * `chasing` is what they have waited too long for.
 */
export function situationOf(
  status: CheckStatus,
  person: Asker,
  guidance: Guidance,
  chasing: string | null = null,
) {
  const area = areaOf(person.profile, guidance);
  const core = {
    ...lastingFacts(person.profile, byId(guidance.checks, status.checkId).familyCancers[0]),
    ...coreFacts(status, person, guidance),
    ...guidance.areas?.facts,
    ...area?.facts,
  };
  const confirmed = (id: string) => person.choices.exceptions.includes(id);
  const facts: Facts = { ...core, chasing };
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
