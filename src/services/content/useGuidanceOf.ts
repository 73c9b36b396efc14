import { useEffect, useState } from 'react';
import { useWords } from '../../shared/i18n';
import { loadContent, loadedContent } from './loaded';

/** Any jurisdiction's guidance, read on first use. */
export function useGuidanceOf(jurisdiction: string | undefined) {
  const { language } = useWords();
  const key = `${jurisdiction}.${language}`;
  const guidance = loadedContent({ language, jurisdiction })?.guidance;
  const [outcome, setOutcome] = useState<{ key: string; failed: boolean }>();
  useEffect(() => {
    if (jurisdiction === undefined || guidance) return;
    loadContent({ language, jurisdiction }).then(
      () => setOutcome({ key, failed: false }),
      () => setOutcome({ key, failed: true }),
    );
  }, [jurisdiction, language, key, guidance]);
  return { guidance, failed: outcome?.key === key && outcome.failed };
}
