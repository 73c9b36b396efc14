import isEqual from 'fast-deep-equal';
import {
  errandsOf,
  soonestFirst,
  stepsOf,
  waitsOf,
  type Errand,
  type Seeker,
  type Step,
} from '../../shared/access';
import type { Guidance } from '../../shared/content/guidance';
import { byId } from '../../shared/content/lookup';
import type { Day } from '../../shared/dates';
import {
  allQuestions,
  buildPlan,
  decidingQuestion,
  evidentQuestions,
  isDeclined,
  openDetails,
  overviewOf,
  type CheckProgress,
  type CheckStatus,
  type OpenQuestion,
  type Overview,
} from '../../shared/screening';
import { appointmentFor, type Answered, type Appointment } from '../../shared/stored';
import { unlessEqual, withUnchangedFields } from '../../shared/stored/unchanged';

/** The furthest from done of its errands. An appointment that has passed needs an answer. */
function stageOf(
  errands: Errand[],
  appointment: Appointment | undefined,
  today: Day,
): CheckProgress['stage'] {
  const isAt = (stage: Errand['stage']) => errands.some((errand) => errand.stage === stage);
  if (isAt('toDo') || (appointment && appointment.day < today)) return 'toDo';
  return isAt('waiting') ? 'waiting' : appointment && 'booked';
}

/** The parts of a person that one check's view is made from. */
const partFor = (
  checkId: string,
  { profile, choices, searches, appointments }: Seeker,
): Seeker => ({
  profile,
  choices,
  searches: searches.filter((search) => search.checkId === checkId),
  appointments: appointments.filter(({ checks }) => checks.some((it) => it.checkId === checkId)),
});

function checkViewOf(status: CheckStatus, person: Seeker, guidance: Guidance, today: Day) {
  const { checkId } = status;
  const errands = errandsOf(status, person, guidance, today);
  const appointment = appointmentFor(person, checkId);
  const declined = isDeclined(status, person.choices);
  return {
    status,
    check: byId(guidance.checks, checkId),
    errands,
    appointment,
    declined,
    /** A check that was folded away in an earlier release has no day, and was no firm decision. */
    declinedOn: declined ? person.choices.declined[checkId] : null,
    stage: stageOf(errands, appointment, today),
    lastTest: person.choices.lastTests[checkId],
    /** The key of the question that would settle whether it applies. */
    deciding: decidingQuestion(status, person.profile),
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
  errands: Errand[];
  steps: Step[];
  /** The errands whose chase day is still to come, the soonest first. */
  waits: Errand[];
  /** The soonest first. */
  appointments: Appointment[];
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

function questionsOf(
  view: Pick<PlanView, 'person' | 'today' | 'statuses' | 'details' | 'guidance'>,
): OpenQuestion[] {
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
  const checks = statuses.map((status) => {
    const was = earlier(status.checkId);
    const part = partFor(status.checkId, person);
    const unchanged =
      was?.status === status &&
      before?.today === today &&
      isEqual(part, partFor(status.checkId, before.person));
    return unchanged ? was : withUnchangedFields(was, checkViewOf(status, part, guidance, today));
  });
  const errands = checks.flatMap((check) => check.errands);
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
    errands: unlessEqual(before?.errands, errands),
    steps: unlessEqual(before?.steps, stepsOf(errands)),
    waits: unlessEqual(before?.waits, waitsOf(errands)),
    appointments: unlessEqual(before?.appointments, soonestFirst(person.appointments)),
    questions: unlessEqual(before?.questions, questionsOf(view)),
  };
}

/** Adds the questions that take several more plans to find. */
export function withAllQuestions(view: PlanView): PlanView {
  const next = { ...view, details: openDetails(inputOf(view), view, view.guidance) };
  return { ...next, questions: unlessEqual(view.questions, questionsOf(next)) };
}
