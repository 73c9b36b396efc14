import { firstThatFits } from '../content/conditions';
import { required } from '../content/lookup';
import type { Attempt } from '../stored';
import { chooseRoutes, type ResolvedRoute } from './chooseRoutes';
import type { Situation } from './situation';

/** Someone to speak to when every step has failed. */
const lastResortOf = (ways: ResolvedRoute[], { guidance }: Situation) =>
  ways.find(({ lastResort }) => lastResort) ??
  ways.find(({ line }) => line && line.phone === guidance.adviceLine?.phone) ??
  ways.find(({ takesScript }) => takesScript);

/** Where the person stands among their routes, given the ones that gave no luck. */
export function journeyOf(situation: Situation, attempts: readonly Attempt[]) {
  const tried = attempts.map(({ route }) => route);
  const { order, ways } = chooseRoutes(situation);
  const steps = ways.filter(({ role }) => role === 'step');
  const [current, ...next] = steps.filter(({ key }) => !tried.includes(key));
  const main = required(current ?? lastResortOf(ways, situation) ?? steps[0], 'step');
  const lastTried = steps.findLast(({ key }) => tried.includes(key));
  return {
    ways,
    /** The route to take now: the first untried step, or the last resort when none is left. */
    main,
    exhausted: !current,
    next,
    lastTried,
    needsLetter: ways.filter(({ role }) => role === 'needsLetter'),
    also: ways.filter((way) => way.role === 'also' && way !== main),
    asksLetter: Boolean(order.asksLetter),
    lead: lastTried ? undefined : firstThatFits(situation.guidance.scripts.leads, situation.facts),
  };
}

export type Journey = ReturnType<typeof journeyOf>;
