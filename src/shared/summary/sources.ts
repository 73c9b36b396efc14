import { plain, quiet, type Entry, type Line, type Section } from '../handout';
import type { Rule } from '../content/schemas/rules';
import { plainRule, referenceOf } from '../wording/citation';
import type { SummaryContext } from './context';
import type { Item } from './items';
import { CAVEAT_MARK, caveatsOf } from './nextDate';

const rulesOf = ({ status }: Item): Rule[] =>
  [status?.rule, status?.relative === 'had' && status.familyRule].filter((rule) => !!rule);

/** Each check's routine rule, and then each source once, by number. */
export function sourcesOf(items: Item[], { guidance, words }: SummaryContext): Section[] {
  const { t } = words;
  const cited = new Map(items.flatMap(rulesOf).map((rule) => [rule.sourceId, rule]));
  const sources = Array.from(cited.values(), (rule, index) => ({
    ...referenceOf(rule, guidance, words),
    number: index + 1,
  }));

  function ruleLine(rule: Rule): Line {
    const number = [...cited.keys()].indexOf(rule.sourceId) + 1;
    // A rule that is only to discuss says for whom in its note.
    const note = rule.recommendation === 'discuss' && rule.note;
    const parts = [plainRule(rule, guidance, words), note, `[${number}]`];
    return plain(parts.filter(Boolean).join(' '));
  }
  const entryOf = (item: Item): Entry => ({
    title: item.name,
    lines: [
      ...rulesOf(item).map(ruleLine),
      ...caveatsOf(item, words).map((caveat) => quiet(`${CAVEAT_MARK} ${caveat}`)),
    ],
  });
  const howChecked = Array.from(new Set(sources.map(({ checked }) => checked)), (how) => {
    const numbers = sources.filter(({ checked }) => checked === how).map(({ number }) => number);
    return `${how} [${numbers.join(', ')}]`;
  });

  const entries = items.map(entryOf).filter(({ lines }) => lines.length > 0);
  const lines = [
    ...sources.map(
      ({ number, publisher, title, url }) => `[${number}] ${publisher}, ${title}. ${url}`,
    ),
    ...howChecked,
  ];
  return [
    { kind: 'entries', title: t('summary.sections.rules'), entries, prose: true },
    { kind: 'text', title: t('summary.sections.sources'), lines: lines.map(quiet) },
  ];
}
