import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { inTime } from '../../services/app/inTime';
import { loadGuidance } from '../../services/content';
import { useOtherLanguage } from '../../services/content/useOtherLanguage';
import { useGuidance, usePlan } from '../../services/plan';
import type { Guidance } from '../../shared/content/guidance';
import { wordsIn } from '../../shared/i18n/words';
import { summaryOf } from '../../shared/summary';
import type { Language } from '../../shared/i18n/languages';

function once<T>(make: () => T) {
  let made: T | undefined;
  return () => (made ??= make());
}

/**
 * The summary, in the app's language until another is chosen and has loaded. `shown` follows a tap's
 * own paint. What leaves comes from `current`, which never lags behind a choice.
 */
export function useSummary(withNotes: boolean) {
  const own = useGuidance();
  const [chosen, setChosen] = useState<Guidance>();
  const [failed, setFailed] = useState(false);
  const wanted = useRef<Language>(undefined);
  const guidance = chosen?.id === own.id ? chosen : own;

  async function chooseLanguage(language: Language) {
    wanted.current = language;
    const loaded = await inTime(loadGuidance(own.id, language)).catch(() => undefined);
    if (wanted.current !== language) return;
    setFailed(!loaded);
    if (loaded) setChosen(loaded);
  }

  const person = usePlan((plan) => plan.person);
  const statuses = usePlan((plan) => plan.statuses);
  const today = usePlan((plan) => plan.today);
  const current = useMemo(() => {
    const words = wordsIn(guidance.language, guidance.usage);
    return once(() => summaryOf({ person, statuses, today, guidance, words }, { withNotes }));
  }, [person, statuses, today, withNotes, guidance]);
  const shown = useDeferredValue<typeof current | null>(current, null)?.();
  useOtherLanguage(own.id, Boolean(shown));
  return { current, shown, language: guidance.language, chooseLanguage, failed };
}
