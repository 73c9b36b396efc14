/** The closed lists that content, stored data and screens all share. */

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const otherLanguage = (language: Language): Language => (language === 'en' ? 'fr' : 'en');

/** The name of a file in `content/data/checks`. Stored data may hold one that this release lacks. */
export type CheckId = string;

/** Stands for a record's test when the person does not know which it was. */
export const UNSURE_TEST = 'unsure';

export const FAMILY_CANCERS = ['breast', 'ovarian', 'colorectal', 'lung', 'prostate'] as const;
export type FamilyCancer = (typeof FAMILY_CANCERS)[number];

export const USAGE_EVENTS = ['onboarding_done', 'check_opened', 'script_copied', 'share'] as const;
export type UsageEvent = (typeof USAGE_EVENTS)[number];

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

/** Fields of the profile that are asked only when the answer would change the plan. */
export const DETAILS = ['relativesHad', 'smoking', 'bornIn', 'sex', 'overweight'] as const;
export type Detail = (typeof DETAILS)[number];
