import { getLocales } from 'react-native-localize';
import type { Language } from '../../shared/i18n/languages';

export const deviceLocale = (): string | undefined => getLocales()[0]?.languageTag;

/** A phone has no document whose language a screen reader would need to be told. */
export const declareLanguage: (language: Language) => void = () => undefined;
