import type {
  CommonOrders,
  Order,
  PackOrders,
  StoredOrderIds,
} from '../../src/shared/content/schemas/routes';

type Written = PackOrders['orders'][number] & Pick<CommonOrders['last'], 'startsWith'>;

/** A common order under the id that this jurisdiction's people have it stored by. */
function asStored(order: Written, ids: StoredOrderIds): Written[] {
  const renamed = ids.filter((it) => it.order === order.id);
  return [
    ...renamed.map(({ storedAs, when }) => ({
      ...order,
      id: storedAs,
      when: { ...order.when, ...when },
    })),
    ...(renamed.some(({ when }) => !when) ? [] : [order]),
  ];
}

const hasNoCondition = (order: Written | undefined): boolean =>
  order !== undefined && Object.keys(order.when).length === 0;

/** A jurisdiction's whole list of orders, in which those with no steps take its clinician's. */
export function ordersOf(
  jurisdiction: string,
  { clinician, first, orders }: PackOrders,
  common: CommonOrders,
  storedIds: StoredOrderIds,
): Order[] {
  const ids = storedIds.filter((it) => it.in.includes(jurisdiction));
  const shared = (all: Written[]) => (clinician ? all.flatMap((it) => asStored(it, ids)) : []);
  const last = hasNoCondition(orders.at(-1)) ? [] : [common.last];
  const all: Written[] = [...first, ...shared(common.first), ...orders, ...shared(last)];
  return all.map(({ startsWith = [], ...order }) =>
    order.steps
      ? { ...order, steps: order.steps }
      : { ...clinician, ...order, steps: [...startsWith, ...(clinician?.steps ?? [])] },
  );
}

/** An id is stored with each step tried, so no order of a pack's own may share one. */
export function faultsOfOrders({ clinician, first, orders }: PackOrders, common: CommonOrders) {
  const own = [...first, ...orders];
  const ids = [...(clinician ? common.first : []), ...own].map(({ id }) => id);
  return [
    ...ids.filter((id, index) => ids.indexOf(id) !== index).map((id) => `"${id}" stands twice`),
    ...own.filter(({ steps }) => !steps && !clinician).map(({ id }) => `"${id}" has no steps`),
    ...(clinician || hasNoCondition(own.at(-1)) ? [] : ['the last order must have no condition']),
  ];
}
