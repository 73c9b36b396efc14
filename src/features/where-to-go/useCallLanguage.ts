import { useGuidance } from '../../services/plan';
import { useStored } from '../../services/storage';
import { callLanguage } from '../../shared/access';
import { useWords } from '../../shared/i18n';

export function useCallLanguage() {
  const chosen = useStored(({ settings }) => settings.callLanguage);
  const { language } = useWords();
  return callLanguage(chosen ?? language, useGuidance().languages);
}
