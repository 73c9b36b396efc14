import type { Pack } from '../../src/shared/content/guidance';
import { byId } from '../../src/shared/content/lookup';
import type { LiveChecks } from '../../src/shared/content/schemas/generated';
import type { Source } from '../../src/shared/content/schemas/rules';
import type { Language } from '../../src/shared/i18n/languages';

const pageOf = ({ fullTextUrl, url }: Source) => fullTextUrl ?? url;

/** Puts in what `npm run sources:check` saw: the day, and the whole sentence around each phrase. */
export const withLiveChecks = (
  pack: Pack,
  packIn: (language: Language) => Pack,
  live: LiveChecks,
): Pack => ({
  ...pack,
  sources: pack.sources.map((source) => {
    const checkedOn = live[pageOf(source)]?.checkedOn;
    return checkedOn ? { ...source, checkedOn, checkedAgainst: 'live' } : source;
  }),
  rules: pack.rules.map((rule) => {
    if (!rule.quote) return rule;
    const { language, value: phrases } = rule.quote;
    const sentences = live[pageOf(byId(packIn(language).sources, rule.sourceId))]?.sentences;
    const value = [...new Set(phrases.map((phrase) => sentences?.[phrase] ?? phrase))];
    return { ...rule, quote: { language, value } };
  }),
});
