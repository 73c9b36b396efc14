import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { required } from '../content/lookup';
import type { Usage } from '../content/schemas/jurisdiction';
import type { Language } from './languages';
import { i18n } from './setup';
import { wordsIn, type Words } from './words';

export type { Words };

export const WordsContext = createContext<Words | undefined>(undefined);

type Props = {
  language: Language;
  usage?: Usage;
  /** Whom the screens are about, when that is not the reader. */
  name?: string | null;
  children: ReactNode;
};

export function WordsProvider({ language, usage, name = null, children }: Props) {
  const { t } = useTranslation(undefined, { i18n, lng: language, useSuspense: false });
  const words = useMemo(() => wordsIn(language, usage, t, name), [language, usage, t, name]);
  return <WordsContext value={words}>{children}</WordsContext>;
}

export const useWords = (): Words => required(use(WordsContext), 'WordsProvider');
