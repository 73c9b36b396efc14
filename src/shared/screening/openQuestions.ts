import type { Guidance } from '../content/guidance';
import type { CheckId } from '../content/ids';
import { byId } from '../content/lookup';
import {
  declarationOf,
  DETAILS,
  stillMatters,
  type Choices,
  type Detail,
  type Profile,
} from '../stored';
import { ADULT_AGE, currentAge } from './age';
import { planFrom } from './buildPlan';
import { checkFilesOf, type CheckFile } from './context';
import { asks, cancerToDetail } from './riskAnswers';
import type { CheckStatus, Plan, PlanInput } from './status';

/** A question whose answer would change this plan, with the checks that it would change. */
export type OpenQuestion = { key: string; checkIds: CheckId[] } & (
  { about: Detail | 'relatives' } | { about: 'lastTest'; checkId: CheckId }
);

type Rules = Pick<Guidance, 'checks' | 'rules'>;

const unanswered = (profile: Profile) =>
  DETAILS.filter((detail) => profile[detail] === null && stillMatters(detail, profile));

/** The question that would settle a check which waits on an answer, if it is still open. */
export const decidingQuestion = ({ reason, rule }: CheckStatus, profile: Profile) =>
  reason === 'needsAnswer'
    ? unanswered(profile).find((detail) => asks(rule?.when, detail))
    : undefined;

const inTheRun = ({ statuses }: Plan) => statuses.filter(({ rule }) => !rule?.asksOnItsCheck);

/** "Up to date" is never said without these, so they are asked whatever the plan, and stay on offer. */
const isEssential = (about: OpenQuestion['about']) =>
  about === 'health' || about === 'relativesHad';

/** Whether My checks offers a question: not one that was skipped, or is only about what was declined. */
export const isOffered = ({ key, about, checkIds }: OpenQuestion, { skipped, declined }: Choices) =>
  isEssential(about) || (!skipped.includes(key) && checkIds.some((id) => !(id in declined)));

/** The questions on an adult's health and family, in the order asked. */
function riskQuestions({ profile, today }: PlanInput, { statuses }: Plan, { checks }: Rules) {
  const age = currentAge(profile, today);
  if (age < ADULT_AGE) return [];
  const essential = unanswered(profile)
    .filter(isEssential)
    .map((about): OpenQuestion => {
      const bearing = statuses.filter(({ relative }) => about === 'health' || relative === 'maybe');
      return { key: about, about, checkIds: bearing.map(({ checkId }) => checkId) };
    });
  const relatives = statuses.flatMap(({ checkId }): OpenQuestion | [] => {
    const cancer = cancerToDetail(byId(checks, checkId), profile, age);
    return cancer && !profile.relativeDetails[cancer]
      ? { key: `relatives/${cancer}`, about: 'relatives', checkIds: [checkId] }
      : [];
  });
  return [...essential, ...relatives];
}

const optional = (profile: Profile) => unanswered(profile).filter((about) => !isEssential(about));

/** The questions that the plan itself shows to be open, with no other plan worked out. */
export function evidentQuestions(input: PlanInput, plan: Plan, choices: Choices, guidance: Rules) {
  const { profile } = input;
  const { statuses } = plan;
  const details = optional(profile).flatMap((about): OpenQuestion | [] => {
    const waiting = inTheRun(plan).filter((status) => decidingQuestion(status, profile) === about);
    const checkIds = waiting.map(({ checkId }) => checkId);
    return checkIds.length > 0 ? { key: about, about, checkIds } : [];
  });
  const lastTests = statuses
    .filter((it) => it.state === 'due_now' && !it.newestRecord && !choices.lastTests[it.checkId])
    .map(({ checkId }): OpenQuestion => {
      return { key: `lastTest/${checkId}`, about: 'lastTest', checkId, checkIds: [checkId] };
    });
  return [...riskQuestions(input, plan, guidance), ...details, ...lastTests];
}

/** The answers to try. A month of birth changes the plan only if the next birthday does. */
function trials(detail: Detail, { profile, today }: PlanInput): Partial<Profile>[] {
  if (detail === 'bornIn') return [{ age: profile.age + 1 }];
  const { extremes, choices = [] } = declarationOf(detail);
  return (extremes?.(today) ?? choices).map((answer) => ({ [detail]: answer }));
}

/** The checks that a detail has any way to change, so that no other is worked out again. */
function filesOn(detail: Detail, files: CheckFile[]) {
  if (detail === 'bornIn') return files;
  return files.filter(
    ({ check: { requires, assessIf }, rules }) =>
      asks(requires, detail) || asks(assessIf, detail) || rules.some((it) => asks(it.when, detail)),
  );
}

function outcomeOf(plan: Plan, checkId: CheckId): string {
  const status = inTheRun(plan).find((other) => other.checkId === checkId);
  return status ? [status.need, status.reason, status.nextDue].join() : '';
}

/** The next birthday has a key of its own, so that skipping it once does not skip it for good. */
const keyOf = (detail: Detail, { profile, today }: PlanInput): string =>
  detail === 'bornIn' ? `bornIn/${currentAge(profile, today) + 1}` : detail;

/** The other further questions that could change this plan, found by building it with other answers. */
export function openDetails(input: PlanInput, plan: Plan, guidance: Rules): OpenQuestion[] {
  const { profile, records, today } = input;
  const details = optional(profile);
  const all = details.length > 0 ? checkFilesOf(records, guidance) : [];
  return details.flatMap((detail) => {
    const files = filesOn(detail, all);
    const plans = trials(detail, input).map((answer) =>
      planFrom(files, { profile: { ...profile, ...answer }, today }),
    );
    const waits = (id: CheckId) =>
      inTheRun(plan).some((it) => it.checkId === id && decidingQuestion(it, profile) === detail);
    const checkIds = files
      .map(({ check }) => check.id)
      .filter((id) => waits(id) || plans.some((it) => outcomeOf(it, id) !== outcomeOf(plan, id)));
    return checkIds.length ? { key: keyOf(detail, input), about: detail, checkIds } : [];
  });
}

/** Risks come first and past tests last, since an answer can bring a check in or take one away. */
export const allQuestions = (details: OpenQuestion[], evident: OpenQuestion[]): OpenQuestion[] => [
  ...evident.filter(({ about }) => isEssential(about) || about === 'relatives'),
  ...details,
  ...evident.filter(({ about }) => about === 'lastTest'),
];
