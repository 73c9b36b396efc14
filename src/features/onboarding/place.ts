import { countryByCode } from '../../shared/content/countries';
import type { Listing } from '../../shared/content/guidance';
import { fallbackOf, inCountry } from '../../shared/content/jurisdictions';
import { readLocale } from '../../shared/i18n/locale';
import type { Profile } from '../../shared/stored';
import type { Draft } from '../../shared/stored/schemas';

/** The choice of the country that the form names. */
export const OWN_COUNTRY = 'own country';

export type PlaceAnswers = {
  /**
   * A featured jurisdiction's id, or `OWN_COUNTRY`. The fallback's id is "Elsewhere", which stands
   * only until a country is chosen.
   */
  place: string | null;
  /** It counts only under `OWN_COUNTRY`, where the person sees it. */
  countryCode: string | null;
  /** The jurisdiction, in a country that has several. */
  part: string | null;
  /** They chose the international guidance over their country's own. */
  international: boolean;
  /** Null is "not sure", once `areaIn` says that they answered. */
  area: string | null;
  /** The jurisdiction that they answered `area` for. It means nothing in another. */
  areaIn: string | null;
};

const UNANSWERED: PlaceAnswers = {
  place: null,
  countryCode: null,
  part: null,
  international: false,
  area: null,
  areaIn: null,
};

export const isFeatured = ({ offered }: Listing) => offered?.as === 'featured';

/** A country that has no name cannot be shown, and so cannot be confirmed. */
const named = (code: string | undefined) => countryByCode(code)?.code ?? null;

export const answersForCountry = (countryCode: string, international = false) => ({
  place: OWN_COUNTRY,
  countryCode,
  international,
});

/** For a jurisdiction that has a country. */
export const answersForPart = (part: Listing): Partial<PlaceAnswers> => ({
  countryCode: part.country,
  international: false,
  ...(isFeatured(part) ? { place: part.id } : { place: OWN_COUNTRY, part: part.id }),
});

export function placeFromLocale(tag: string | undefined, all: readonly Listing[]): PlaceAnswers {
  const locale = readLocale(tag);
  const countryCode = named(locale.countryCode);
  const featured = inCountry(all, countryCode).filter(isFeatured);
  // Many Montrealers use en-CA, so neither Quebec nor the rest of Canada is guessed from it.
  const place =
    featured.length > 0
      ? featured.find((it) => it.offered?.locales?.includes(`${locale.language}-${countryCode}`))
          ?.id
      : countryCode && OWN_COUNTRY;
  return { ...UNANSWERED, place: place ?? null, countryCode };
}

/** A draft from 0.2.0 has no `areaIn`: its area is that of the place it had chosen. */
export const withAreaIn = (draft: Draft | null): Draft | null =>
  draft?.area ? { areaIn: draft.place ?? null, ...draft } : draft;

export function placeFromProfile(profile: Profile, all: readonly Listing[]): PlaceAnswers {
  const { jurisdiction, area } = profile;
  const listing = all.find(({ id }) => id === jurisdiction);
  const countryCode = named(profile.countryCode);
  return {
    ...UNANSWERED,
    countryCode,
    ...(listing?.country
      ? { ...answersForPart(listing), area, areaIn: area && jurisdiction }
      : listing && countryCode && answersForCountry(countryCode, true)),
  };
}

/** Undefined until enough has been chosen. */
export function chosenJurisdiction(answers: PlaceAnswers, all: readonly Listing[]) {
  const { place, countryCode, international } = answers;
  if (place !== OWN_COUNTRY) return all.filter(isFeatured).find(({ id }) => id === place);
  const hasOwn = inCountry(all, countryCode).length > 0;
  return hasOwn && !international ? ownJurisdiction(answers, all) : fallbackOf(all);
}

/** The country's own guidance. Which part of a country is never guessed. */
export function ownJurisdiction({ countryCode, part }: PlaceAnswers, all: readonly Listing[]) {
  const own = inCountry(all, countryCode);
  return own.length === 1 ? own[0] : own.find(({ id }) => id === part);
}

export function placeProblem(answers: PlaceAnswers, all: readonly Listing[]) {
  if (answers.place === fallbackOf(all).id) return 'noCountry';
  if (chosenJurisdiction(answers, all)) return undefined;
  return answers.place === OWN_COUNTRY ? 'noPart' : 'unanswered';
}

/** The area's code, null for "not sure", or undefined if they have not said for this jurisdiction. */
export const areaAnswer = ({ area, areaIn }: PlaceAnswers, jurisdiction: string) =>
  areaIn === jurisdiction ? area : undefined;

/** Of answers that have no problem. */
export function placeOf(answers: PlaceAnswers, all: readonly Listing[]) {
  const chosen = chosenJurisdiction(answers, all) ?? fallbackOf(all);
  return {
    jurisdiction: chosen.id,
    countryCode: chosen.country ?? answers.countryCode ?? '',
    area: areaAnswer(answers, chosen.id) ?? null,
  };
}
