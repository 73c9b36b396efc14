import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { required } from '../content/lookup';
import type { Localized } from '../content/schemas/common';
import { formatDay, type Day } from '../dates';
import type { Language } from '../vocabulary';
import { i18n } from './setup';

export type Words = {
  language: Language;
  /** An interface string. */
  t: TFunction;
  /** A piece of bundled content. */
  say: (text: Localized) => string;
  date: (day: Day) => string;
};

const WordsContext = createContext<Words | undefined>(undefined);

export function WordsProvider({ language, children }: { language: Language; children: ReactNode }) {
  const { t } = useTranslation(undefined, { i18n, lng: language });
  const words = useMemo<Words>(
    () => ({ language, t, say: (text) => text[language], date: (day) => formatDay(day, language) }),
    [language, t],
  );
  return <WordsContext value={words}>{children}</WordsContext>;
}

export const useWords = (): Words => required(use(WordsContext), 'WordsProvider');
