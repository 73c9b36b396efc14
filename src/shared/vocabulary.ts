/** The closed lists that content, stored data and screens all share. */

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const REGIONS = ['quebec', 'international'] as const;
export type Region = (typeof REGIONS)[number];

export const CHECK_IDS = ['breast', 'cervix', 'colorectal', 'lung', 'prostate'] as const;
export type CheckId = (typeof CHECK_IDS)[number];

export const TESTS = ['mammogram', 'hpv', 'pap', 'fit', 'colonoscopy', 'ct', 'psa'] as const;

export const USAGE_EVENTS = ['onboarding_done', 'check_opened', 'script_copied', 'share'] as const;
export type UsageEvent = (typeof USAGE_EVENTS)[number];

export const otherLanguage = (language: Language): Language => (language === 'en' ? 'fr' : 'en');

/** In the order asked. Each is also the name of a field of the profile. */
export const QUESTIONS = [
  'age',
  'hasBreasts',
  'hasCervix',
  'hasProstate',
  'everSmoked',
  'familyCancer',
  'hasFamilyDoctor',
] as const;
export type Question = (typeof QUESTIONS)[number];
