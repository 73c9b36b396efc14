import type { TFunction } from 'i18next';
import type { Usage } from '../content/schemas/jurisdiction';
import { formatDate, formatTime, formatWhen, type RoughDate } from '../dates';
import type { Language } from './languages';
import { i18n, interpolate, pluralSuffix } from './setup';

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

/**
 * About someone with a name, a string gives way to its `_named` twin, if it has one. A string that
 * is found directly skips i18next's full look-up, which is the dearest part of drawing a label.
 */
function quick(
  t: TFunction,
  language: Language,
  local: Usage['strings'] = {},
  name: string | null,
) {
  const full = t as (key: string, values?: object) => string;
  const plain = (key: string): string | undefined => i18n.getResource(language, 'translation', key);
  return ((key: string, values?: object) => {
    const named = name !== null && (local[`${key}_named`] ?? plain(`${key}_named`));
    if (named) return interpolate(named, { ...values, person: name }, language);
    if (local[key]) return local[key];
    const plural = values && 'count' in values ? pluralSuffix(Number(values.count), language) : '';
    const text = plain(key + plural);
    if (text === undefined) return full(key, values);
    return values ? interpolate(text, values, language) : text;
  }) as TFunction;
}

/** The language's strings must have been loaded. `usage` is a jurisdiction's, in that language. */
export const wordsIn = (
  language: Language,
  usage?: Usage,
  t: TFunction = i18n.getFixedT(language),
  name: string | null = null,
): Words => ({
  language,
  t: quick(t, language, usage?.strings, name),
  date: (date) => formatDate(date, language, usage?.dayFirst),
  when: (date) => formatWhen(date, language, usage?.dayFirst),
  time: (time) => formatTime(time, language),
});
