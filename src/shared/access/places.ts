import { truthOf } from '../content/conditions';
import type { Guidance } from '../content/guidance';
import type { CheckId } from '../content/ids';
import type { AccessRoute } from '../content/schemas/routes';
import type { Directory, Place } from '../places';

/** The route whose script a call to this kind of place takes. One kept for other checks never is. */
export const routeToPlace = (routes: readonly AccessRoute[], checkId: CheckId, kind: string) =>
  routes.find(
    ({ lists, when }) => lists?.kinds.includes(kind) && truthOf(when, { checkId }) !== false,
  );

/** The directory's note on a place, unless it is about another check. */
export function noteAbout(
  { note }: Pick<Place, 'note'>,
  checkId: CheckId,
  { notes }: Pick<Directory, 'notes'>,
  { nearby }: Guidance,
) {
  if (!note) return undefined;
  const owners = Object.keys(nearby).filter((id) => nearby[id]?.ownNotes?.includes(note));
  return owners.length === 0 || owners.includes(checkId) ? notes[note] : undefined;
}
