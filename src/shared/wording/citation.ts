import type { Guidance } from '../content/guidance';
import { byId } from '../content/lookup';
import type { Rule, Source } from '../content/schemas/rules';
import type { Words } from '../i18n/words';
import { ruleInWords } from './ruleInWords';

export const lastChecked = (source: Source, { t, date }: Words): string =>
  [t(`sources.checked.${source.checkedAgainst}`, { date: date(source.checkedOn) }), source.caveat]
    .filter(Boolean)
    .join(' ');

const WEAKEST_FIRST: Source['checkedAgainst'][] = ['reproduction', 'copy', 'live'];

/** Each page once. Where its parts were checked in different ways, it claims only the weakest. */
export function pagesOf(sources: readonly Source[]): Source[] {
  const strength = ({ checkedAgainst }: Source) => WEAKEST_FIRST.indexOf(checkedAgainst);
  const pages = new Map<string, Source>();
  for (const source of sources) {
    const page = pages.get(source.url) ?? source;
    const stronger = strength(source) - strength(page);
    const isWeaker = stronger === 0 ? source.checkedOn < page.checkedOn : stronger < 0;
    const { checkedAgainst, checkedOn } = isWeaker ? source : page;
    pages.set(source.url, {
      ...page,
      checkedAgainst,
      checkedOn,
      caveat: page.caveat ?? source.caveat,
    });
  }
  return [...pages.values()];
}

export function sourceOf(rule: Rule, { sources, publishers }: Guidance) {
  const source = byId(sources, rule.sourceId);
  return { source, publisher: byId(publishers, source.publisherId) };
}

export const plainRule = (rule: Rule, guidance: Guidance, words: Words): string =>
  ruleInWords(rule, byId(guidance.checks, rule.checkId), words, guidance.rules);

/** The three things that a rule shows, never blended: our words, the source's, and where from. */
export const citationOf = (rule: Rule, guidance: Guidance, words: Words) => ({
  plain: plainRule(rule, guidance, words),
  note: rule.note,
  ...referenceOf(rule, guidance, words),
});

export function referenceOf(rule: Rule, guidance: Guidance, words: Words) {
  const { source, publisher } = sourceOf(rule, guidance);
  const quoted = (phrase: string) =>
    rule.quote?.language === 'fr' ? `«\u00a0${phrase}\u00a0»` : `“${phrase}”`;
  return {
    quotes: rule.quote?.value.map(quoted) ?? [],
    quoteLanguage: rule.quote?.language,
    publisher: publisher.name,
    title: [source.title.value, source.locator].filter(Boolean).join('. '),
    titleLanguage: source.title.language,
    url: source.url,
    checked: lastChecked(source, words),
  };
}

/** What Share rule sends. */
export function ruleAsText(rule: Rule, guidance: Guidance, words: Words): string {
  const { t } = words;
  const { plain, note, quotes, publisher, title, url, checked } = citationOf(rule, guidance, words);
  return [
    [byId(guidance.checks, rule.checkId).name],
    [t('rule.plain'), plain, note],
    quotes.length > 0 ? [t('rule.quoted'), ...quotes] : [],
    [`${publisher}, ${title}`, url, checked],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
