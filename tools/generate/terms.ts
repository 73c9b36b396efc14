import isEqual from 'fast-deep-equal';
import type { Check } from '../../src/shared/content/schemas/check';
import type { Terms } from '../../src/shared/content/schemas/jurisdiction';
import { LANGUAGES } from '../../src/shared/i18n/languages';

/** A reviver for `JSON.parse`, which puts each `en` and `fr` text in local terms. An address is no text. */
export const inTerms = (terms: Terms) => (key: string, value: unknown) => {
  const language = LANGUAGES.find((it) => it === key);
  if (!language || typeof value !== 'string' || /^https?:/.test(value)) return value;
  return Object.entries(terms[language]).reduce(
    (text, [shared, local]) => text.replaceAll(shared, local),
    value,
  );
};

/** The fields of a check that those terms have changed. */
export const rewordedFields = (shared: Check, local: Check): Partial<Check> =>
  Object.fromEntries(
    Object.entries(local).filter(([field, value]) => !isEqual(shared[field as keyof Check], value)),
  );
