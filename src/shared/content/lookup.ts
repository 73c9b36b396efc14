import { otherLanguage, type Language } from '../vocabulary';

/** For references that the content tests guarantee: a miss is a broken bundle, not a user's error. */
export function required<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw new Error(`The bundled content has no ${what}`);
  return value;
}

export const byId = <T extends { id: string }>(items: readonly T[], id: string): T =>
  required(
    items.find((item) => item.id === id),
    id,
  );

/** A source's own material in the reader's language if it exists, and otherwise in the other. */
export function published<T>(material: Partial<Record<Language, T>>, preferred: Language) {
  const language = material[preferred] === undefined ? otherLanguage(preferred) : preferred;
  return { language, value: required(material[language], 'text in either language') };
}
