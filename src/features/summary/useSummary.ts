import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useToday } from '../../services/clock';
import { loadGuidance } from '../../services/content';
import { useGuidance, useProfile } from '../../services/person';
import { useStored } from '../../services/storage';
import type { Guidance } from '../../shared/content/guidance';
import { wordsIn } from '../../shared/i18n/words';
import { lastResultOf } from '../../shared/lastResultOf';
import { summaryOf } from '../../shared/summary';
import type { Language } from '../../shared/vocabulary';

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
    const loaded = await loadGuidance(own.id, language).catch(() => undefined);
    if (wanted.current !== language) return;
    setFailed(!loaded);
    if (loaded) setChosen(loaded);
  }

  const profile = useProfile();
  const records = useStored((state) => state.records);
  const progress = useStored((state) => state.progress);
  const today = useToday();
  const current = useMemo(() => {
    const input = { profile, records, progress, today, withNotes };
    return lastResultOf(() => summaryOf(input, guidance, wordsIn(guidance.language)));
  }, [profile, records, progress, today, withNotes, guidance]);
  const shown = useDeferredValue<typeof current | null>(current, null)?.();
  return { current, shown, language: guidance.language, chooseLanguage, failed };
}
