import type { Common, Guidance } from '../../shared/content/guidance';
import { fallbackOf } from '../../shared/content/jurisdictions';
import type { Language } from '../../shared/i18n/languages';
import { inTime } from '../app/inTime';
import { hasGuidance, loadGuidance, loadLanguage } from './index';

/** Someone who has not yet said where they live needs only a language. */
export type Wanted = { language: Language; jurisdiction?: string };

export type Content = { common: Common; guidance?: Guidance };

const loaded = new Map<string, Content>();

const keyOf = ({ language, jurisdiction }: Wanted) => `${jurisdiction ?? ''}.${language}`;

/** The content, if `loadContent` has read it. */
export const loadedContent = (wanted: Wanted): Content | undefined => loaded.get(keyOf(wanted));

async function read({ language, jurisdiction }: Wanted): Promise<Content> {
  const [common, own] = await Promise.all([
    loadLanguage(language),
    jurisdiction && hasGuidance(jurisdiction) ? loadGuidance(jurisdiction, language) : undefined,
  ]);
  if (!jurisdiction || own) return { common, guidance: own };
  // One that this release does not know stays stored as it is.
  return { common, guidance: await loadGuidance(fallbackOf(common.jurisdictions).id, language) };
}

/** Reads content ahead of its use, so that it can be shown in the same frame as a save. */
export async function loadContent(wanted: Wanted): Promise<void> {
  if (loadedContent(wanted)) return;
  // Kept even if it comes too late for this caller.
  const keep = (content: Content) => loadedContent(wanted) ?? loaded.set(keyOf(wanted), content);
  await inTime(read(wanted).then(keep));
}
