import type { Language } from '../i18n/languages';
import countryFile from './data/countries.json';

/** `also` holds the other names that people type. */
export type Country = Record<Language, string> & { code: string; also?: string[] };

/** ISO 3166 codes, and XK for Kosovo, with their CLDR names, bundled because Hermes has no `Intl.DisplayNames`. */
export const countries: Country[] = countryFile;

export const countryByCode = (code: string | null | undefined) =>
  countries.find((country) => country.code === code);
