import { allThatFit, truthOf } from '../content/conditions';
import type { AccessRoute, Order, PhoneLine } from '../content/schemas/routes';
import { dialDigits } from '../wording/phone';
import type { Situation } from './situation';

/** A step is tried in turn. One that waits for the letter, or is also listed, is never "next". */
type Role = 'step' | 'needsLetter' | 'also';

/** A route with the numbers and wording that fit one person. */
export type ResolvedRoute = ReturnType<typeof resolve>;

/** The routes to a check, best first, from the first order that fits and keeps a step. */
export function chooseRoutes(situation: Situation): { order: Order; routes: ResolvedRoute[] } {
  const { guidance, facts } = situation;
  for (const order of allThatFit(guidance.orders, facts)) {
    const routes = routesOf(order, situation);
    if (routes.some(({ role }) => role === 'step')) return { order, routes };
  }
  throw new Error(`No order of ${guidance.id} has a step for ${JSON.stringify(facts)}`);
}

function routesOf(order: Order, situation: Situation): ResolvedRoute[] {
  const roleOf = (id: string): Role => {
    if (order.needsLetter?.includes(id)) return 'needsLetter';
    return order.steps.includes(id) ? 'step' : 'also';
  };
  return [...order.steps, ...(order.also ?? [])].flatMap(
    (id) => routeFor(situation, id, roleOf(id)) ?? [],
  );
}

/** Any of the jurisdiction's routes, unless it is not for this person. */
export function routeFor(situation: Situation, id: string, role: Role = 'also') {
  const { guidance, facts, status } = situation;
  const route = guidance.routes.find((other) => other.id === id);
  const suits = route && truthOf(route.when, facts) && !(route.byPost && status.risks.length > 0);
  return suits ? resolve(route, role, situation) : undefined;
}

/** A number and its menu option, a site or a kind of place, whatever the route's id. */
function destinationOf({ id, lists, link, mapSearch, areaLines }: AccessRoute, line?: PhoneLine) {
  if (lists) return `places ${lists.kinds.join()}`;
  if (line) return `phone ${dialDigits(line.phone)} ${line.afterDialling ?? ''}`;
  if (link && !areaLines) return `site ${link.url}`;
  return mapSearch ? `map ${mapSearch}` : `route ${id}`;
}

function resolve(base: AccessRoute, role: Role, { facts, area, guidance }: Situation) {
  const route: AccessRoute = Object.assign({}, base, ...allThatFit(base.variants ?? [], facts));
  const { areaLines, areaLinks, lists } = route;
  const [line, ...moreLines]: (PhoneLine | undefined)[] = [
    ...(route.line ? [route.line] : []),
    ...((areaLines && area?.lines[areaLines.name]) ?? []).map((own) => ({
      label: areaLines?.label,
      ...own,
    })),
  ];
  // Every plan resolves dozens of routes, so each is copied only once.
  const own = {
    role,
    variants: undefined,
    destination: destinationOf(route, line),
    line,
    otherLines: [...(moreLines as PhoneLine[]), ...(route.otherLines ?? [])],
    areaLinks: (areaLinks ? area?.links?.[areaLinks] : undefined) ?? [],
    /** There is no number to give until the person names their area. */
    needsArea: Boolean(guidance.areas && !area && !line && (areaLines ?? lists)),
    callBack: route.hasCallBack ? area?.callBack : undefined,
    takesScript: Boolean(route.takesScript ?? line ?? areaLines ?? lists),
  };
  return Object.assign(route as Omit<AccessRoute, keyof typeof own>, own);
}
