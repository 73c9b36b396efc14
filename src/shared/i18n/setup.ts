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

/** Once for each language, since i18next copies the whole bundle as it adds it. */
export function addStrings(language: Language, strings: Strings): void {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', strings);
}

/** Fills the `{{blanks}}` of a piece of content. */
export const interpolate = (text: string, values: object, language: Language): string =>
  i18n.services.interpolator.interpolate(text, values, language, {});
