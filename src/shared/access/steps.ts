import { NEEDS } from '../screening';
import type { Appointment, CheckGoal } from '../stored';
import { sortedBy } from '../wording/sortedBy';
import { routeFor, type ResolvedRoute } from './chooseRoutes';
import type { Errand } from './errand';

/** One destination, and the checks that it is for. */
export type Step = {
  destination: string;
  /** The most pressing first. Each has its own route to that destination. */
  errands: [Errand, ...Errand[]];
  /** Choices that the same destination serves. */
  optional: Errand[];
};

/** A result that is overdue is as pressing as a test that is. */
function urgencyOf({ situation: { status }, goal }: Errand): number {
  const { need, goals } = status;
  return NEEDS.indexOf(need === 'waiting' ? 'due' : goals.indexOf(goal) > 0 ? 'assess' : need);
}

const byUrgency = (errands: readonly Errand[]) =>
  [...errands].sort((a, b) => urgencyOf(a) - urgencyOf(b));

export const isSameErrand = (a: CheckGoal, b: CheckGoal): boolean =>
  a.checkId === b.checkId && a.goal === b.goal;

/** The step that an errand leads, with the others that go to the same destination. */
export function stepLedBy(lead: Errand, all: readonly Errand[]): Step {
  const { destination } = lead.route;
  const others = byUrgency(all).filter((errand) => !isSameErrand(errand, lead));
  const isHere = (route: ResolvedRoute) => route.destination === destination;
  return {
    destination,
    errands: [lead, ...others.filter(({ stage, route }) => stage === 'toDo' && isHere(route))],
    optional: others.flatMap((errand) => {
      const { main, next } = errand.journey;
      const route = errand.stage === 'optional' && [main, ...next].find(isHere);
      return route ? { ...errand, route } : [];
    }),
  };
}

/** Every thing to do that is not booked, awaited or declined, in the fewest steps. */
export function stepsOf(all: readonly Errand[]): Step[] {
  const toDo = byUrgency(all.filter(({ stage }) => stage === 'toDo'));
  return toDo
    .filter(
      (errand) => errand === toDo.find((it) => it.route.destination === errand.route.destination),
    )
    .map((lead) => stepLedBy(lead, all));
}

/** The step that a check is in, or the one that it would be in by another of its routes. */
export function stepFor(
  errand: Errand,
  all: readonly Errand[],
  routeId: string = errand.route.id,
): Step {
  const route = routeId === errand.route.id ? errand.route : routeFor(errand.situation, routeId);
  const step = stepLedBy({ ...errand, route: route ?? errand.route }, all);
  if (errand.stage !== 'toDo') return step;
  // From whichever of its checks it is opened, a step asks for the most pressing one first.
  const inOrder = byUrgency(all).flatMap((it) =>
    step.errands.filter((own) => isSameErrand(own, it)),
  );
  return { ...step, errands: inOrder as Step['errands'] };
}

/** The errands whose chase day is still to come, the soonest first. */
export const waitsOf = (all: readonly Errand[]): Errand[] =>
  sortedBy(
    all.filter(({ stage }) => stage === 'waiting'),
    ({ wait }) => wait?.chaseOn ?? '',
  );

export const soonestFirst = (appointments: readonly Appointment[]): Appointment[] =>
  sortedBy(appointments, ({ day, time }) => `${day} ${time ?? ''}`);

/** On a booking site, the errands that one booking covers. */
export function groupByListing(errands: readonly Errand[]): Step['errands'][] {
  const listingOf = ({ route }: Errand) => route.listing?.url ?? route.steps?.join() ?? '';
  return errands
    .filter((errand) => errand === errands.find((it) => listingOf(it) === listingOf(errand)))
    .map((lead) => [
      lead,
      ...errands.filter((it) => it !== lead && listingOf(it) === listingOf(lead)),
    ]);
}

/** What to have ready, each said once, with the errands that it is for. */
export const thingsToHaveReady = (errands: readonly Errand[]) =>
  [...new Set(errands.flatMap(({ route }) => route.ready ?? []))].map((ready) => ({
    ready,
    about: errands.filter(({ route }) => route.ready === ready),
  }));
