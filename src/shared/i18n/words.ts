import type { TFunction } from 'i18next';
import type { Usage } from '../content/schemas/jurisdiction';
import { formatDate, formatTime, formatWhen, type RoughDate } from '../dates';
import type { Language } from './languages';
import { i18n } from './setup';

export type Words = {
  language: Language;
  /** An interface string. */
  t: TFunction;
  /** "March 2025" */
  date: (date: RoughDate) => string;
  /** "in March 2025" */
  when: (date: RoughDate) => string;
  time: (time: string) => string;
};

/** Most strings have no blanks, and i18next's full look-up is the dearest part of drawing a label. */
const quick = (t: TFunction, language: Language, local: Usage['strings'] = {}) =>
  ((key: string, values?: object) =>
    local[key] ??
    (values
      ? (t as (key: string, values: object) => string)(key, values)
      : (i18n.getResource(language, 'translation', key) ?? key))) as TFunction;

/** The language's strings must have been loaded. `usage` is a jurisdiction's, in that language. */
export const wordsIn = (
  language: Language,
  usage?: Usage,
  t: TFunction = i18n.getFixedT(language),
): Words => ({
  language,
  t: quick(t, language, usage?.strings),
  date: (date) => formatDate(date, language, usage?.dayFirst),
  when: (date) => formatWhen(date, language, usage?.dayFirst),
  time: (time) => formatTime(time, language),
});
