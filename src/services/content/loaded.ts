import { create } from 'zustand';
import type { Common, Guidance } from '../../shared/content/guidance';
import { fallbackOf, offerOwnGuidance } from '../../shared/content/jurisdictions';
import { required } from '../../shared/content/lookup';
import { readLocale } from '../../shared/i18n/locale';
import type { Language } from '../../shared/vocabulary';
import { deviceLocale } from '../locale';
import { storage } from '../storage';
import { hasGuidance, loadGuidance, loadLanguage } from './index';

type Loaded = { language: Language; common: Common; guidance: Guidance | null };

/** What is on screen stays until the next language or jurisdiction has loaded. */
export const useContent = create<{ loaded: Loaded | null; failed: boolean }>(() => ({
  loaded: null,
  failed: false,
}));

const languages = new Map<Language, Common>();
const packs = new Map<string, Guidance>();

function wanted() {
  const { settings, profile } = storage.store.getState();
  const language = settings.language ?? readLocale(deviceLocale()).language;
  return { language, jurisdiction: profile?.jurisdiction };
}

export const preloaded = (jurisdiction: string, language: Language): Guidance | undefined =>
  packs.get(`${jurisdiction}.${language}`);

/** Reads a jurisdiction ahead of its use, so that choosing it shows its plan in the same frame. */
export async function preload(jurisdiction: string | undefined, language: Language) {
  const [common, guidance] = await Promise.all([
    loadLanguage(language),
    jurisdiction && hasGuidance(jurisdiction) ? loadGuidance(jurisdiction, language) : undefined,
  ]);
  languages.set(language, common);
  const key = `${jurisdiction}.${language}`;
  if (!jurisdiction || packs.has(key)) return;
  // One that this release does not know stays stored as it is.
  packs.set(key, guidance ?? (await loadGuidance(fallbackOf(common.jurisdictions).id, language)));
}

/** Brings the content into step with the stored language and jurisdiction. */
export function showWantedContent(): void {
  const { phase, progress } = storage.store.getState();
  if (phase === 'loading') return;
  const { language, jurisdiction } = wanted();
  const common = languages.get(language);
  const guidance = jurisdiction ? preloaded(jurisdiction, language) : null;
  if (!common || guidance === undefined) {
    preload(jurisdiction, language).then(showWantedContent, () =>
      useContent.setState({ failed: true }),
    );
    return;
  }
  const { loaded, failed } = useContent.getState();
  if (!failed && loaded?.language === language && loaded.guidance === guidance) return;
  useContent.setState({ loaded: { language, common, guidance }, failed: false });
  if (progress.newGuidance === 'unchecked') {
    void storage.saveQuietly(offerOwnGuidance(common.jurisdictions));
  }
}

export const useCommon = (): Common =>
  useContent(({ loaded }) => required(loaded?.common, 'language'));
