import { firstThatFits } from '../content/conditions';
import { required } from '../content/lookup';
import type { Attempt } from '../stored';
import { chooseRoutes, type ResolvedRoute } from './chooseRoutes';
import type { Situation } from './situation';

/** Someone to speak to when every step has failed. */
const lastResortOf = (routes: ResolvedRoute[], { guidance }: Situation) =>
  routes.find(({ lastResort }) => lastResort) ??
  routes.find(({ line }) => line && line.phone === guidance.adviceLine?.phone) ??
  routes.find(({ takesScript }) => takesScript);

/** The id of an attempt's route, if it was made where the person now lives. */
export function routeIdOf({ route, area }: Attempt, { guidance, facts }: Situation) {
  const parts = route.split('/');
  const here = parts[0] === guidance.id && (area === null || area === facts.area);
  return here ? parts.at(-1) : undefined;
}

/** Where the person stands among their routes, given the ones that gave no luck. */
export function journeyOf(situation: Situation, attempts: readonly Attempt[]) {
  const { order, routes } = chooseRoutes(situation);
  // One place's no says nothing of the others on its list.
  const failed = attempts.filter(({ phone }) => !phone).map((it) => routeIdOf(it, situation));
  const closed = routes.filter(({ id }) => failed.includes(id)).map((it) => it.destination);
  const isTried = ({ destination }: ResolvedRoute) => closed.includes(destination);
  const steps = routes.filter(({ role }) => role === 'step');
  const [current, ...next] = steps.filter((route) => !isTried(route));
  const main = required(current ?? lastResortOf(routes, situation) ?? steps[0], 'step');
  const tried = steps.filter(isTried);
  return {
    routes,
    /** The route to take now: the first untried step, or the last resort when none is left. */
    main,
    exhausted: !current,
    next,
    tried,
    needsLetter: routes.filter(({ role }) => role === 'needsLetter'),
    also: routes.filter((route) => route.role === 'also' && route !== main),
    asksLetter: Boolean(order.asksLetter),
    lead: tried[0] ? undefined : firstThatFits(situation.guidance.scripts.leads, situation.facts),
  };
}

export type Journey = ReturnType<typeof journeyOf>;
