import type { Listing } from '../../shared/content/guidance';
import { fallbackOf, inCountry } from '../../shared/content/jurisdictions';
import { readLocale } from '../../shared/i18n/locale';
import type { Profile } from '../../shared/stored/schemas';

/** The choice of the country's own guidance, whichever that is. */
export const OWN_COUNTRY = 'own country';

export type PlaceAnswers = {
  /** The id of a jurisdiction that is offered to everyone, or `OWN_COUNTRY`. */
  place: string | null;
  countryCode: string | null;
  /** The jurisdiction, in a country that has several. */
  part: string | null;
  area: string | null;
};

/** A country's own guidance is preselected. Which part of it is never guessed. */
export const placeFor = (countryCode: string, all: readonly Listing[]): string =>
  inCountry(all, countryCode).length > 0 ? OWN_COUNTRY : fallbackOf(all).id;

export function placeFromLocale(tag: string | undefined, all: readonly Listing[]): PlaceAnswers {
  const { language, countryCode = null } = readLocale(tag);
  const featured = all.find(({ offered }) =>
    offered?.locales?.includes(`${language}-${countryCode}`),
  );
  const place = featured?.id ?? (countryCode && placeFor(countryCode, all));
  return { place, countryCode, part: null, area: null };
}

export function placeFromProfile(
  { jurisdiction, countryCode, area }: Profile,
  all: readonly Listing[],
): PlaceAnswers {
  const listing = all.find(({ id }) => id === jurisdiction);
  if (!listing) return { place: null, countryCode, part: null, area: null };
  return listing.offered
    ? { place: jurisdiction, countryCode, part: null, area }
    : { place: OWN_COUNTRY, countryCode, part: jurisdiction, area };
}

/** Undefined until enough has been chosen. */
export function chosenJurisdiction(
  { place, countryCode, part }: PlaceAnswers,
  all: readonly Listing[],
) {
  if (place !== OWN_COUNTRY) return all.find(({ id }) => id === place);
  const own = inCountry(all, countryCode);
  return own.length === 1 ? own[0] : own.find(({ id }) => id === part);
}

export function placeProblem(answers: PlaceAnswers, all: readonly Listing[]) {
  const chosen = chosenJurisdiction(answers, all);
  if (!chosen) return answers.place === OWN_COUNTRY ? 'noPart' : 'unanswered';
  return (chosen.country ?? answers.countryCode) ? undefined : 'noCountry';
}

/** Of answers that have no problem. */
export function placeOf(answers: PlaceAnswers, all: readonly Listing[]) {
  const chosen = chosenJurisdiction(answers, all) ?? fallbackOf(all);
  return {
    jurisdiction: chosen.id,
    countryCode: chosen.country ?? answers.countryCode ?? '',
    area: answers.area,
  };
}
