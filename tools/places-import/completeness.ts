import type { LocatedPlace, Site } from '../../src/shared/content/schemas/places';
import { sameSite } from './sameSite';

/** A whole list lacks only the few committed CLSCs that have opened or moved since. */
const LEAST_SHARE = 0.95;

/** Quebec's inhabited municipalities, reserves and territories, to the nearest fifty. */
const MUNICIPALITIES = 1150;

function refuse(loss: string): never {
  throw new Error(
    `it looks cut short, with ${loss}. Download it again, or add --partial if that is meant`,
  );
}

/** A file that ends at the end of a line reads without error, so only its contents show the loss. */
export function refuseIfCutShort(places: LocatedPlace[], committed: Site[], lastCount = 0): void {
  const expected = committed.filter(({ kind }) => kind === 'clsc');
  const found = expected.filter((site) => places.some((place) => sameSite(site, place)));
  const loss =
    found.length < expected.length * LEAST_SHARE
      ? `only ${found.length} of the ${expected.length} CLSCs that the app already lists`
      : places.length < lastCount * LEAST_SHARE &&
        `${places.length} sites, where the last import had ${lastCount}`;
  if (loss) refuse(loss);
}

export function refuseIfFewMunicipalities(count: number): void {
  if (count < MUNICIPALITIES * LEAST_SHARE) {
    refuse(`${count} of about ${MUNICIPALITIES} towns and villages`);
  }
}
