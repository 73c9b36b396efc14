import type { Words } from '../i18n/words';
import type { Entry, Summary } from './document';

/** For a message or an email, where there is no bold and no indent to rely on. */
export function summaryAsText(summary: Summary, { t }: Words): string {
  const entryAsText = ({ title, tag, lines, smallPrint = [] }: Entry) =>
    [`• ${tag ? t('summary.labelled', { title, tag }) : title}`, ...lines, ...smallPrint].join(
      '\n',
    );
  return [
    `${summary.title}\n${summary.subtitle}`,
    ...summary.sections.map(
      ({ id, title, entries }) =>
        `${title.toUpperCase()}\n${entries.map(entryAsText).join(id === 'answers' ? '\n' : '\n\n')}`,
    ),
    summary.disclaimer,
  ].join('\n\n');
}
