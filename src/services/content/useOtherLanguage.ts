import { useEffect } from 'react';
import { useWords } from '../../shared/i18n';
import { otherLanguage } from '../../shared/i18n/languages';
import { afterPaint } from '../../shared/ui';
import { loadContent } from './loaded';

/**
 * For a screen that offers the other language: reads it ahead, once the screen's own content `isDrawn`.
 * A choice of it says if that fails.
 */
export function useOtherLanguage(jurisdiction: string | undefined, isDrawn = true): void {
  const language = otherLanguage(useWords().language);
  useEffect(() => {
    if (!isDrawn) return;
    return afterPaint(() => void loadContent({ language, jurisdiction }).catch(() => undefined));
  }, [language, jurisdiction, isDrawn]);
}
