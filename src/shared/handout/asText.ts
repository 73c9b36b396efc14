import type { Language } from '../i18n/languages';
import { labelled, labelledCells, type Handout, type Line, type Section } from './handout';

const BLANK = '________________';

const textsOf = (lines: Line[]) => lines.map(({ lead = '', text }) => lead + text);

/** One line stands beside its label, and several stand under it. */
const under = (label: string, lines: Line[], language: Language): string =>
  lines.length === 1
    ? labelled(label, textsOf(lines).join(''), language)
    : [labelled(label, '', language).trimEnd(), ...textsOf(lines)].join('\n– ');

function bodyOf(section: Section, language: Language): string {
  switch (section.kind) {
    case 'fields':
      return section.fields
        .map(({ label, value }) => labelled(label, value ?? BLANK, language))
        .join('\n');
    case 'entries':
      return section.entries.map(({ title, lines }) => under(title, lines, language)).join('\n');
    case 'table':
      return section.rows
        .map((row) =>
          labelledCells(row, section.columns).reduce(
            (text, { label, lines }) =>
              label ? `${text}\n${under(label, lines, language)}` : under(text, lines, language),
            `• ${row.title}`,
          ),
        )
        .join('\n\n');
    case 'text':
      return textsOf(section.lines).join('\n');
  }
}

/** For a message or an email, where there is no bold and no column to rely on. */
export const handoutAsText = ({ title, subtitle, pages, language }: Handout): string =>
  [
    `${title}\n${subtitle}`,
    ...pages
      .flat()
      .map((section) =>
        [section.title?.toUpperCase(), bodyOf(section, language)].filter(Boolean).join('\n'),
      ),
  ].join('\n\n');
