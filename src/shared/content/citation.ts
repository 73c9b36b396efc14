import type { Language } from '../vocabulary';
import liveFile from './generated/live-checks.json';
import { publisherOf, sourceOf } from './guidelines';
import { published } from './lookup';
import { quotePage } from './quotePage';
import type { LiveChecks } from './schemas/generated';
import type { GuidelineRule, SourceDocument } from './schemas/guidelines';

const bundledChecks: LiveChecks = liveFile;

/** When and how a source was last checked. */
export function lastCheck(source: SourceDocument, language: Language, live = bundledChecks) {
  const page = live[quotePage(source, language)];
  return page
    ? ({ on: page.checkedOn, against: 'live' } as const)
    : { on: source.checkedOn, against: source.checkedAgainst };
}

/** A rule in its source's words: whole sentences after a live check, else the short phrases. */
export function citationOf(rule: GuidelineRule, preferred: Language, live = bundledChecks) {
  const source = sourceOf(rule);
  const { language, value: phrases } = published(rule.quote, preferred);
  const sentences = live[quotePage(source, language)]?.sentences;
  const quotes = [...new Set(phrases.map((phrase) => sentences?.[phrase] ?? phrase))];
  return {
    language,
    quotes: quotes.map((quote) => (language === 'fr' ? `«\u00a0${quote}\u00a0»` : `“${quote}”`)),
    publisher: publisherOf(source).name[preferred],
    title: published(source.title, language).value,
    url: published(source.url, language).value,
    checked: lastCheck(source, language, live),
  };
}
