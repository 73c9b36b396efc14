import type { Column, Entry, Field, Handout, Line, Row, Section } from '../../shared/handout';
import { fonts } from '../../shared/ui/theme';

export const MARGIN_MM = 12;

// It is laid out off screen at the width of A4, which is narrower than Letter, to be measured.
const STYLE = `
@page { margin: ${MARGIN_MM}mm }
@media screen { #printout { position: fixed; right: 100vw; width: ${210 - 2 * MARGIN_MM}mm; visibility: hidden } }
@media print {
  :root { color-scheme: light !important }
  html, body { height: auto !important; background: #fff !important }
  body > :not(#printout) { display: none !important }
}
#printout { color: #000; font-family: ${fonts.regular}, sans-serif; overflow-wrap: anywhere }
#printout * { margin: 0; box-sizing: border-box }
#printout :where(h1, h2, h3, th, .strong) { font: inherit; font-family: ${fonts.bold}, sans-serif }
#printout .quiet { color: #444 }
#printout p { white-space: pre-line }

#printout .page { display: flow-root; line-height: 1.25; --gap: .28em }
#printout .page.dense { line-height: 1.13; --gap: .1em }
#printout .page + .page { break-before: page }
#printout header { display: flex; justify-content: space-between; align-items: baseline; gap: 1em }
#printout h1 { flex: none; font-size: 1.5em; color: #0b5c5c }
#printout header p { text-align: right }
#printout :is(header, section) + section { margin-top: calc(3 * var(--gap) + .15em) }
#printout h2 { margin-bottom: var(--gap); font-size: 1.1em; color: #0b5c5c; border-bottom: 1.5px solid; break-after: avoid }

#printout .fields { display: flex; gap: 1.5em; padding-top: .5em }
#printout .fields div { display: flex; gap: .5em }
#printout .fields div > :first-child { flex: none }
#printout .fields div:has(.blank) { flex: 1 0 17em }
#printout .fields div:not(:has(.blank)) { min-width: 4em }
#printout .blank { flex: 1; border-bottom: 1px solid }

#printout article { display: flex; padding: calc(var(--gap) / 2) 0 }
#printout h3 { flex: 0 0 17%; padding-right: .4em; color: #0b5c5c }
#printout .dense .prose article { display: block }
#printout .dense :is(article p, .prose h3, .prose article div) { display: inline }
#printout .dense article p + p::before { content: ' • ' }
#printout section:has(.text) { break-inside: avoid }
#printout .text p + p { margin-top: var(--gap) }

#printout table { width: 100%; table-layout: fixed; border-collapse: collapse; font: inherit }
#printout .dense table { table-layout: auto; overflow-wrap: normal }
#printout .dense th { width: auto !important }
#printout tr { border-bottom: .5px solid #888; break-inside: avoid }
#printout :is(th, td) { padding: var(--gap) .8em var(--gap) 0; text-align: left; vertical-align: top }
#printout :is(th, td):last-child { padding-right: 0 }
#printout th { color: #0b5c5c }
#printout thead tr { border-bottom: 1.5px solid #0b5c5c }
#printout td p:not(:only-child) { padding-left: .7em; text-indent: -.7em }
`;

/** Strings become text nodes, so nothing that a person typed is read as markup. */
function element(tag: string, children: (Node | string)[], className = ''): HTMLElement {
  const made = Object.assign(document.createElement(tag), { className });
  made.append(...children);
  return made;
}

const paragraphsOf = (lines: Line[]) =>
  lines.map(({ lead = '', text, style }) => element('p', [lead, element('span', [text], style)]));

const fieldOf = ({ label, value }: Field) =>
  element('div', [element('p', [label]), element('p', [value ?? ''], value ? 'strong' : 'blank')]);

const entryOf = ({ title, lines }: Entry) =>
  element('article', [element('h3', [title]), element('div', paragraphsOf(lines))]);

function tableOf(columns: Column[], rows: Row[]): HTMLElement {
  const headOf = ({ title, share }: Column) =>
    Object.assign(element('th', [title]), { scope: 'col', style: `width: ${share}%` });
  const rowOf = ({ title, cells }: Row) =>
    element('tr', [
      Object.assign(element('th', [title]), { scope: 'row' }),
      ...cells.map((lines) =>
        Object.assign(element('td', paragraphsOf(lines)), {
          colSpan: cells.length > 1 ? 1 : columns.length - 1,
        }),
      ),
    ]);
  return element('table', [
    element('thead', [element('tr', columns.map(headOf))]),
    element('tbody', rows.map(rowOf)),
  ]);
}

function contentOf(section: Section): HTMLElement[] {
  const heading = section.title ? [element('h2', [section.title])] : [];
  switch (section.kind) {
    case 'fields':
      return [...heading, element('div', section.fields.map(fieldOf), 'fields')];
    case 'entries':
      return [
        ...heading,
        element('div', section.entries.map(entryOf), section.prose ? 'prose' : ''),
      ];
    case 'table':
      // On paper, its columns' titles are its heading.
      return [tableOf(section.columns, section.rows)];
    case 'text':
      return [...heading, element('div', paragraphsOf(section.lines), 'text')];
  }
}

/** A handout as elements: the whole of it, and each of its pages. */
export function layOut({ language, title, subtitle, pages: sections }: Handout) {
  const pages = sections.map((page) =>
    element(
      'div',
      page.map((section) => element('section', contentOf(section))),
      'page',
    ),
  );
  pages[0]?.prepend(element('header', [element('h1', [title]), element('p', [subtitle])]));
  const printout = element('div', [element('style', [STYLE]), ...pages]);
  return { printout: Object.assign(printout, { id: 'printout', lang: language }), pages };
}
