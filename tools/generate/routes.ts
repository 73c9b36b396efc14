import * as v from 'valibot';
import { RoutesSchema } from '../../src/shared/content/schemas/routes';

/** Routes as a file gives them, in both languages. */
export const WrittenRoutes = v.array(v.record(v.string(), v.unknown()));
type Written = v.InferOutput<typeof WrittenRoutes>;

const over = (route: Written[number], common: Written) =>
  Object.fromEntries(
    Object.entries({ ...common.find(({ id }) => id === route.id), ...route }).filter(
      ([, value]) => value !== null,
    ),
  );

/** A pack's routes. One with a common route's id takes the fields that it does not give or set to null. */
export const routesOver = (common: Written) =>
  v.pipe(
    WrittenRoutes,
    v.transform((own): unknown => own.map((route) => over(route, common))),
    RoutesSchema,
  );
