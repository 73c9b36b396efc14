import { LANGUAGES } from '../i18n/languages';
import { countries, type Country } from './countries';
import type { Listing } from './guidance';
import { inCountry } from './jurisdictions';

/** All that people may type to find a place. */

export const countryNames = (country: Country): string[] => [
  ...LANGUAGES.map((language) => country[language]),
  ...(country.also ?? []),
];

/** With those of the countries that it serves: the fallback serves all that have no guidance. */
export function jurisdictionNames(listing: Listing, all: readonly Listing[]): string[] {
  const served = countries.filter(({ code }) =>
    listing.country ? code === listing.country : inCountry(all, code).length === 0,
  );
  return [listing.partName ?? listing.name, ...listing.otherNames, ...served.flatMap(countryNames)];
}
