import { journeyOf, situationOf } from '../../shared/access';
import type { Guidance } from '../../shared/content/guidance';
import { byId } from '../../shared/content/lookup';
import type { Day } from '../../shared/dates';
import {
  allQuestions,
  buildPlan,
  canDecline,
  decidingQuestion,
  evidentQuestions,
  openDetails,
  overviewOf,
  type CheckProgress,
  type CheckStatus,
  type OpenQuestion,
  type Overview,
} from '../../shared/screening';
import { appointmentFor, searchOf, type Answered } from '../../shared/stored';
import { unlessEqual, withUnchangedFields } from '../../shared/stored/unchanged';

function stageOf(status: CheckStatus, declined: boolean, booked: boolean): CheckProgress['stage'] {
  if (booked) return 'booked';
  if (status.need === 'waiting') return 'waiting';
  return status.goals.length > 0 && !declined ? 'toDo' : undefined;
}

function checkViewOf(status: CheckStatus, person: Answered, guidance: Guidance) {
  const { checkId } = status;
  const search = searchOf(person, checkId);
  const appointment = appointmentFor(person, checkId);
  const declined = canDecline(status) && checkId in person.choices.declined;
  function routesFor(asked: CheckStatus) {
    const situation = situationOf(asked, person, guidance);
    return { situation, journey: journeyOf(situation, search.tried) };
  }
  const forAssessment: CheckStatus = { ...status, purpose: 'risk', routineAge: false };
  return {
    status,
    check: byId(guidance.checks, checkId),
    search,
    appointment,
    declined,
    /** A check that was folded away in an earlier release has no day, and was no firm decision. */
    declinedOn: declined ? person.choices.declined[checkId] : null,
    stage: stageOf(status, declined, Boolean(appointment)),
    lastTest: person.choices.lastTests[checkId],
    /** The key of the question that would settle whether it applies. */
    deciding: decidingQuestion(status, person.profile),
    routes: routesFor(status),
    /** The routes to an assessment that is needed beside the test. */
    assessment: status.goals.length > 1 ? routesFor(forAssessment) : undefined,
  };
}

export type CheckView = ReturnType<typeof checkViewOf>;

/** All that the screens show of one person, on one day, under one guidance. */
export type PlanView = {
  person: Answered;
  guidance: Guidance;
  today: Day;
  statuses: CheckStatus[];
  checks: CheckView[];
  overview: Overview;
  /** The further questions that could change the plan. Undefined until they are worked out. */
  details: OpenQuestion[] | undefined;
  /** Those, or until then the ones that are evident, with the questions on last tests. */
  questions: OpenQuestion[];
};

const inputOf = ({ person: { profile, records }, today }: Pick<PlanView, 'person' | 'today'>) => ({
  profile,
  records,
  today,
});

function questionsOf(view: Omit<PlanView, 'questions' | 'checks' | 'overview'>): OpenQuestion[] {
  const evident = evidentQuestions(inputOf(view), view, view.person.choices, view.guidance);
  return view.details ? allQuestions(view.details, evident) : evident;
}

/** Builds the plan at most once. Whatever is as it was in `last` stays the same object. */
export function planViewOf(person: Answered, guidance: Guidance, today: Day, last?: PlanView) {
  const before = last?.guidance === guidance && last.person.id === person.id ? last : undefined;
  if (before?.person === person && before.today === today) return before;

  const samePlan =
    before?.today === today &&
    before.person.profile === person.profile &&
    before.person.records === person.records;
  const earlier = (checkId: string) => before?.checks.find(({ check }) => check.id === checkId);
  const statuses = samePlan
    ? before.statuses
    : buildPlan(inputOf({ person, today }), guidance).statuses.map((status) =>
        unlessEqual(earlier(status.checkId)?.status, status),
      );
  const checks = statuses.map((status) =>
    withUnchangedFields(earlier(status.checkId), checkViewOf(status, person, guidance)),
  );
  const view = {
    person,
    guidance,
    today,
    statuses,
    details: samePlan ? before.details : undefined,
  };
  return {
    ...view,
    statuses: unlessEqual(before?.statuses, statuses),
    checks: unlessEqual(before?.checks, checks),
    overview: unlessEqual(before?.overview, overviewOf(checks, person.profile)),
    questions: unlessEqual(before?.questions, questionsOf(view)),
  };
}

/** Adds the questions that take several more plans to find. */
export function withAllQuestions(view: PlanView): PlanView {
  const next = { ...view, details: openDetails(inputOf(view), view, view.guidance) };
  return { ...next, questions: unlessEqual(view.questions, questionsOf(next)) };
}
