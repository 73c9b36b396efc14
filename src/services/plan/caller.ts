import { useMemo } from 'react';
import { callLanguage, type Caller } from '../../shared/access';
import { useWords } from '../../shared/i18n';
import { useStored } from '../storage';
import { useGuidance, usePerson } from './hooks';

export function useCallLanguage() {
  const chosen = useStored(({ settings }) => settings.callLanguage);
  const { language } = useWords();
  return callLanguage(chosen ?? language, useGuidance().languages);
}

/** What a script says of whoever is calling. */
export function useCaller(): Caller {
  const name = usePerson((person) => person.name);
  const interpreter = usePerson(({ choices }) => choices.interpreter);
  return useMemo(() => ({ name, interpreter }), [name, interpreter]);
}
