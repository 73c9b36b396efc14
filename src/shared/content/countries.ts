import countryFile from './data/countries.json';
import type { Localized } from './schemas/common';

/** ISO 3166 codes with their CLDR names, bundled because Hermes has no `Intl.DisplayNames`. */
export const countries: (Localized & { code: string })[] = countryFile;

export const countryByCode = (code: string | null | undefined) =>
  countries.find((country) => country.code === code);
