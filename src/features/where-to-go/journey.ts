import { required } from '../../shared/content/lookup';
import type { Route } from './chooseRoutes';

/** Where the person stands among their routes, given the ones that gave no luck. */
export function journeyOf(routes: Route[], tried: readonly string[]) {
  const steps = routes.filter(({ role }) => role === 'step');
  const [current, ...next] = steps.filter(({ key }) => !tried.includes(key));

  const main =
    current ??
    required(
      routes.find((route) => route.lastResort),
      'last resort',
    );
  return {
    /** The route to take now: the first untried step, or the last resort when none is left. */
    main,
    exhausted: !current,
    next,
    lastTried: steps.findLast(({ key }) => tried.includes(key)),
    needsLetter: routes.filter(({ role }) => role === 'needsLetter'),
    also: routes.filter((route) => route.role === 'also' && route !== main),
  };
}

export type Journey = ReturnType<typeof journeyOf>;
