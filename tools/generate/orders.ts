import type { CommonOrders, Order, PackOrders } from '../../src/shared/content/schemas/routes';

type Written = PackOrders['orders'][number] & Pick<CommonOrders['last'], 'startsWith'>;

const hasNoCondition = (order: Written | undefined): boolean =>
  order !== undefined && Object.keys(order.when).length === 0;

/** A jurisdiction's whole list of orders, in which those with no steps take its clinician's. */
export function ordersOf({ clinician, first, orders }: PackOrders, common: CommonOrders): Order[] {
  const shared = (all: Written[]) => (clinician ? all : []);
  const last = hasNoCondition(orders.at(-1)) ? [] : [common.last];
  const all: Written[] = [...first, ...shared(common.first), ...orders, ...shared(last)];
  return all.map(({ startsWith = [], ...order }) =>
    order.steps
      ? { ...order, steps: order.steps }
      : { ...clinician, ...order, steps: [...startsWith, ...(clinician?.steps ?? [])] },
  );
}

export function faultsOfOrders({ clinician, first, orders }: PackOrders, common: CommonOrders) {
  const own = [...first, ...orders];
  const ids = [...(clinician ? common.first : []), ...own].map(({ id }) => id);
  return [
    ...ids.filter((id, index) => ids.indexOf(id) !== index).map((id) => `"${id}" stands twice`),
    ...own.filter(({ steps }) => !steps && !clinician).map(({ id }) => `"${id}" has no steps`),
    ...(clinician || hasNoCondition(own.at(-1)) ? [] : ['the last order must have no condition']),
  ];
}
