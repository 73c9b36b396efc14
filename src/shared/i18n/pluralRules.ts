// Hermes has no Intl.PluralRules, and without it i18next would count French by English rules.
import 'intl-pluralrules';
