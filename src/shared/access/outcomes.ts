import type { CheckId } from '../content/ids';
import type { Day } from '../dates';
import {
  editSearch,
  putAppointment,
  putSearch,
  setDeclined,
  together,
  unbook,
  type Appointment,
  type Attempt,
  type CheckGoal,
  type Goal,
  type PersonChange,
  type Search,
  type Wait,
} from '../stored';
import { chaseDay } from './chaseDay';
import type { ResolvedRoute } from './chooseRoutes';
import type { Errand } from './errand';
import { journeyOf, routeIdOf, type Journey } from './journey';

/** In the order offered. Those from `letter` to `result` start a wait for that thing. */
const OUTCOMES = [
  'came',
  'booked',
  'done',
  'letter',
  'kit',
  'call',
  'result',
  'noAnswer',
  'noLuck',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** Whether it can happen to this errand, at its destination. */
export function canEnd({ route, chasing, journey }: Errand, outcome: Outcome): boolean {
  const sends = route.byPost ? 'kit' : route.sends;
  const byPhone = Boolean(route.line ?? route.lists) || (route.takesScript && !route.walkIn);
  const forResult = chasing === 'result';
  switch (outcome) {
    case 'came':
      return chasing !== null && chasing !== 'call';
    case 'booked':
      return !forResult && !sends && !route.walkIn;
    case 'done':
      return !forResult && Boolean(route.walkIn);
    case 'letter':
    case 'kit':
      return !forResult && sends === outcome;
    case 'call':
      return !forResult && !sends && !route.walkIn && !route.booksEach;
    case 'result':
      return forResult;
    case 'noAnswer':
      return byPhone;
    case 'noLuck':
      return !journey.exhausted || route.id !== journey.main.id;
  }
}

/** Only those that can happen there. */
export const outcomesOf = (errands: readonly Errand[]): Outcome[] =>
  OUTCOMES.filter((outcome) => errands.some((errand) => canEnd(errand, outcome)));

/** `phone` names the one place that was called, on a route that lists several. */
const attemptOf = ({ route, situation }: Errand, phone: string | null): Attempt => ({
  route: `${situation.guidance.id}/${route.id}`,
  area: situation.area?.code ?? null,
  phone,
});

const otherWaits = ({ waits }: Search, { goal }: { goal: Goal }) =>
  waits.filter((it) => it.goal !== goal);

export const noteNoLuck = (errand: Errand, today: Day, phone: string | null = null): PersonChange =>
  editSearch(errand.checkId, today, (search) => ({
    tried: [...search.tried, attemptOf(errand, phone)],
    // A result is owed whoever says no.
    waits: errand.chasing === 'result' ? search.waits : otherWaits(search, errand),
  }));

/** Their journey once that is noted. */
export const journeyAfterNoLuck = (errand: Errand): Journey =>
  journeyOf(errand.situation, [...errand.search.tried, attemptOf(errand, null)]);

export const waitOf = (
  errand: Errand,
  awaits: string,
  today: Day,
  phone: string | null = null,
): Wait => ({
  goal: errand.goal,
  awaits,
  from: attemptOf(errand, phone),
  since: today,
  chaseOn: chaseDay(today, { awaits, checkId: errand.checkId }, errand.situation.guidance),
});

export const startWait = (checkId: CheckId, wait: Wait): PersonChange =>
  together(
    editSearch(checkId, wait.since, (search) => ({ waits: [...otherWaits(search, wait), wait] })),
    setDeclined(checkId, undefined),
  );

/** The wait is over. A letter that came opens the routes that need one. */
export const endWait = (errand: CheckGoal, today: Day, letterCame = false): PersonChange =>
  editSearch(errand.checkId, today, (search) => ({
    waits: otherWaits(search, errand),
    hasLetter: search.hasLetter || letterCame,
  }));

/** Takes back a route's no luck. */
export const tryAgain = (
  { checkId, journey, situation }: Errand,
  { destination }: ResolvedRoute,
  today: Day,
) =>
  editSearch(checkId, today, ({ tried }) => ({
    tried: tried.filter(
      (attempt) =>
        !journey.routes.some(
          (it) => it.id === routeIdOf(attempt, situation) && it.destination === destination,
        ),
    ),
  }));

export const startOver = ({ checkId }: Errand, today: Day): PersonChange =>
  editSearch(checkId, today, { tried: [] });

/** Puts the searches of these errands back as they now are. */
export const undoFor = (errands: readonly Errand[]): PersonChange =>
  together(...errands.map(({ search }) => putSearch(search)));

/** An appointment takes the place of its checks' waits, and of any other appointment for them. */
export const book = (appointment: Appointment, today: Day): PersonChange =>
  together(
    ...appointment.checks.flatMap((check) => [
      unbook(check),
      endWait(check, today),
      setDeclined(check.checkId, undefined),
    ]),
    putAppointment(appointment),
  );
