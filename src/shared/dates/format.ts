import dayjs from 'dayjs';
import frenchCanada from 'dayjs/locale/fr-ca';
import type { Language } from '../i18n/languages';
import { earliestDay, precisionOf, type RoughDate } from './rough';

const MONTH_FIRST = { year: 'YYYY', month: 'MMMM YYYY', day: 'MMMM\u00a0D, YYYY' };
const DAY_FIRST = { year: 'YYYY', month: 'MMMM YYYY', day: 'D\u00a0MMMM YYYY' };

const PREPOSITIONS = {
  en: { year: 'in', month: 'in', day: 'on' },
  fr: { year: 'en', month: 'en', day: 'le' },
};

const inLanguage = (text: string, language: Language) =>
  language === 'fr' ? dayjs(text).locale(frenchCanada) : dayjs(text);

/** "2025", "March 2025", and "March 4, 2025" or, where the day comes first, "4 March 2025". */
export function formatDate(date: RoughDate, language: Language, dayFirst = false): string {
  const formats = dayFirst || language === 'fr' ? DAY_FIRST : MONTH_FIRST;
  const text = inLanguage(earliestDay(date), language).format(formats[precisionOf(date)]);
  return language === 'fr' ? text.replace(/^1\u00a0/, '1er\u00a0') : text;
}

/** "in 2025", "in March 2025" or "on March 4, 2025". */
export const formatWhen = (date: RoughDate, language: Language, dayFirst = false): string =>
  `${PREPOSITIONS[language][precisionOf(date)]} ${formatDate(date, language, dayFirst)}`;

/** From `HH:mm`. */
export const formatTime = (time: string, language: Language): string =>
  inLanguage(`2000-01-01T${time}`, language).format(
    language === 'fr' ? 'H[\u00a0h\u00a0]mm' : 'h:mm\u00a0a',
  );

/** `month` runs from 1 to 12. */
export const monthName = (month: number, language: Language): string =>
  inLanguage(`2000-${twoDigits(month)}-01`, language).format('MMMM');

export const twoDigits = (value: number): string => String(value).padStart(2, '0');
