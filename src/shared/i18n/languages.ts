export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const otherLanguage = (language: Language): Language => (language === 'en' ? 'fr' : 'en');
