import type { Language } from '../../shared/i18n/languages';

// Not react-native-localize, which reports "US" for a browser that names no country.
export const deviceLocale = (): string | undefined => navigator.language;

export function declareLanguage(language: Language): void {
  document.documentElement.lang = language;
}
