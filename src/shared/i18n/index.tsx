import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { required } from '../content/lookup';
import type { Language } from './languages';
import { i18n } from './setup';
import { wordsIn, type Words } from './words';

export type { Words };

const WordsContext = createContext<Words | undefined>(undefined);

export function WordsProvider({ language, children }: { language: Language; children: ReactNode }) {
  const { t } = useTranslation(undefined, { i18n, lng: language, useSuspense: false });
  const words = useMemo(() => wordsIn(language, t), [language, t]);
  return <WordsContext value={words}>{children}</WordsContext>;
}

export const useWords = (): Words => required(use(WordsContext), 'WordsProvider');
