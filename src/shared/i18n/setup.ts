// Hermes has no Intl.PluralRules, and without it i18next would count French by English rules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './en.json';
import fr from './fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
