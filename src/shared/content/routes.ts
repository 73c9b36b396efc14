import orderFile from './data/route-orders.json';
import routeFile from './data/routes.json';
import scriptFile from './data/scripts.json';
import type { AccessRoute, RouteOrders, Scripts } from './schemas/routes';

export const routes = routeFile.routes as AccessRoute[];
export const routesCheckedOn = routeFile.checkedOn;
export const routeOrders = orderFile as RouteOrders;
export const scripts = scriptFile as Scripts;
