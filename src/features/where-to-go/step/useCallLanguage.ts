import { useGuidance, usePerson } from '../../../services/plan';
import { useStored } from '../../../services/storage';
import { callLanguage, type Caller } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';

export function useCallLanguage() {
  const chosen = useStored(({ settings }) => settings.callLanguage);
  const { language } = useWords();
  return callLanguage(chosen ?? language, useGuidance().languages);
}

/** What a script says of whoever is calling. */
export const useCaller = (): Caller => ({
  interpreter: usePerson(({ choices }) => choices.interpreter),
});
