import type { AccessRoute } from '../content/schemas/routes';
import { sortedByName } from '../wording/fold';
import type { Directory, Place } from './directory';

/** The places that a route lists in one area, or in all. Those with a number come first, since the step is a call. */
export function listedBy(
  { lists }: Pick<AccessRoute, 'lists'>,
  directory: Directory,
  areaCode: string | undefined,
): Place[] {
  const own = directory.places.filter(
    ({ kind, area }) => lists?.kinds.includes(kind) && (!areaCode || area === areaCode),
  );
  return sortedByName(own, ({ phone, city, name }) => `${phone ? 'a' : 'b'} ${city} ${name}`);
}
