import { allThatFit, truthOf } from '../content/conditions';
import { byId } from '../content/lookup';
import type { AccessRoute, Order, PhoneLine } from '../content/schemas/routes';
import type { Situation } from './situation';

/** A step is tried in turn. One that waits for the letter, or is also listed, is never "next". */
type Role = 'step' | 'needsLetter' | 'also';

/** A route with the numbers and wording that fit one person. */
export type ResolvedRoute = ReturnType<typeof resolve> & {
  role: Role;
  /** How "No luck" remembers it. It names the order, so another situation starts afresh. */
  key: string;
};

/** The ways to get a check, best first, from the first order that fits and keeps a step. */
export function chooseRoutes(situation: Situation): { order: Order; ways: ResolvedRoute[] } {
  const { guidance, facts } = situation;
  for (const order of allThatFit(guidance.orders, facts)) {
    const ways = waysOf(order, situation);
    if (ways.some(({ role }) => role === 'step')) return { order, ways };
  }
  throw new Error(`No order of ${guidance.id} has a step for ${JSON.stringify(facts)}`);
}

function waysOf(order: Order, situation: Situation): ResolvedRoute[] {
  const { guidance, facts, status } = situation;
  const roleOf = (id: string): Role => {
    if (order.needsLetter?.includes(id)) return 'needsLetter';
    return order.steps.includes(id) ? 'step' : 'also';
  };
  return [...order.steps, ...(order.also ?? [])]
    .map((id) => byId(guidance.routes, id))
    .filter(({ when, byPost }) => truthOf(when, facts) && !(byPost && status.risks.length > 0))
    .map((route) => ({
      ...resolve(route, situation),
      role: roleOf(route.id),
      key: `${guidance.id}/${order.id}/${route.id}`,
    }));
}

function resolve({ variants = [], ...base }: AccessRoute, { facts, area, guidance }: Situation) {
  const route: AccessRoute = Object.assign(base, ...allThatFit(variants, facts));
  const { areaLines, areaLinks, lists } = route;
  const [line, ...moreLines]: (PhoneLine | undefined)[] = [
    ...(route.line ? [route.line] : []),
    ...((areaLines && area?.lines[areaLines.name]) ?? []).map((own) => ({
      label: areaLines?.label,
      ...own,
    })),
  ];
  return {
    ...route,
    line,
    otherLines: [...(moreLines as PhoneLine[]), ...(route.otherLines ?? [])],
    areaLinks: (areaLinks ? area?.links?.[areaLinks] : undefined) ?? [],
    /** There is no number to give until the person names their area. */
    needsArea: Boolean(guidance.areas && !area && !line && (areaLines ?? lists)),
    callBack: route.hasCallBack ? area?.callBack : undefined,
    takesScript: Boolean(route.takesScript ?? line ?? areaLines ?? lists),
  };
}
