import type { Language } from '../vocabulary';

/** The digits to dial. An extension or menu option after the number is never dialled. */
export const dialDigits = (phone: string): string =>
  (/^[\d\s().+-]*/.exec(phone)?.[0] ?? '').replace(/[^\d+]/g, '');

/** Content keeps extensions and menu options as the French pages print them: "option 5, poste 12". */
export const afterDiallingIn = (steps: string, language: Language): string =>
  language === 'en' ? steps.replace(/poste/g, 'extension') : steps;
