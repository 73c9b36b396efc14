import './pluralRules';
import { createInstance } from 'i18next';
import type english from '../content/generated/strings.json';
import type { Language } from './languages';

export type Strings = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
    strictKeyChecks: true;
  }
}

/** Each language's strings are added when it is first loaded. */
export const i18n = createInstance();

void i18n.init({
  resources: {},
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function addStrings(language: Language, strings: Strings): void {
  i18n.addResourceBundle(language, 'translation', strings, false, false, { skipCopy: true });
}

/** Fills the `{{blanks}}` of a piece of content. */
export const interpolate = (text: string, values: object, language: Language): string =>
  i18n.services.interpolator.interpolate(text, values, language, {});

/** The end of the key of the form that this count takes, such as `_one`. */
export const pluralSuffix = (count: number, language: Language): string =>
  i18n.services.pluralResolver.getSuffix(language, count);
