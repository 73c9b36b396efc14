import { useEffect, useState } from 'react';
import { useWords } from '../../shared/i18n';
import { preload, preloaded } from './loaded';

/** Any jurisdiction's guidance, read on first use. */
export function useGuidanceOf(id: string | undefined) {
  const { language } = useWords();
  const key = `${id}.${language}`;
  const guidance = id === undefined ? undefined : preloaded(id, language);
  const [outcome, setOutcome] = useState<{ key: string; failed: boolean }>();
  useEffect(() => {
    if (id === undefined || guidance) return;
    preload(id, language).then(
      () => setOutcome({ key, failed: false }),
      () => setOutcome({ key, failed: true }),
    );
  }, [id, language, key, guidance]);
  return { guidance, failed: outcome?.key === key && outcome.failed };
}
