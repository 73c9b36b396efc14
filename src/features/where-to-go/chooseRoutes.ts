import { byId, published, required } from '../../shared/content/lookup';
import { healthRegionByCode } from '../../shared/content/regions';
import { routeOrders, routes } from '../../shared/content/routes';
import type { AccessRoute, PhoneLine } from '../../shared/content/schemas/routes';
import type { Language } from '../../shared/vocabulary';
import { fits, situationOf, type RouteInput, type Situation } from './situation';

/** A step is tried in turn. One that waits for the letter, or is also listed, is never "next". */
type Role = 'step' | 'needsLetter' | 'also';

export type Route = ReturnType<typeof resolve> & {
  role: Role;
  /** How "No luck" remembers the route. It names the order, so another situation starts afresh. */
  key: string;
};

export const orderFor = (situation: Situation) =>
  required(
    routeOrders.orders.find(({ when }) => fits(when, situation)),
    `route order for ${situation.checkId}`,
  );

/** The ways to get a check, best first, with the numbers and wording that fit this person. */
export function chooseRoutes(input: RouteInput): Route[] {
  const situation = situationOf(input);
  const order = orderFor(situation);
  const roleOf = (id: string): Role => {
    if (order.needsLetter?.includes(id)) return 'needsLetter';
    return order.steps.includes(id) ? 'step' : 'also';
  };
  return [...order.steps, ...order.also]
    .map((id) => byId(routes, id))
    .filter(({ when }) => fits(when, situation))
    .map((route) => ({
      ...resolve(route, situation, input.language ?? 'en'),
      role: roleOf(route.id),
      key: `${order.id}/${route.id}`,
    }));
}

function resolve(
  { variants = [], ...base }: AccessRoute,
  situation: Situation,
  language: Language,
) {
  const route: AccessRoute = Object.assign(
    base,
    ...variants.filter(({ when }) => fits(when, situation)),
  );
  const region = healthRegionByCode(situation.healthRegion);
  const lines: PhoneLine[] = [
    ...(route.phone ? [{ phone: route.phone, afterDialling: route.afterDialling ?? null }] : []),
    ...((route.regionalLines && region?.lines[route.regionalLines]) ?? []),
  ];
  const [line, ...moreLines] = lines;
  return {
    ...route,
    phone: line?.phone ?? null,
    afterDialling: line?.afterDialling ?? null,
    otherLines: [...moreLines, ...(route.otherLines ?? [])],
    url: route.link ? published(route.link.url, language).value : null,
    source: route.source ? published(route.source, language).value : null,
    /** True when there is no number to give until the person names their health region. */
    needsRegion: !region && !line && Boolean(route.regionalLines ?? route.listsCentres),
    callBack: (route.hasCallBack && region?.gap) || null,
  };
}
