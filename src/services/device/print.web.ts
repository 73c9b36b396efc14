import type { Entry, Section, Summary } from '../../shared/summary';
import { fonts } from '../../shared/ui/theme';
import type { Printer } from './print';

/** In points, the largest first. */
const TYPE_SIZES = [12, 11, 10.5, 10, 9.5, 9, 8.5, 8, 7.5, 7];
/** Under this size, an entry's lines run on, which saves more paper than smaller type would. */
const DENSE_UNDER = 10;
/** Two pages of Letter, which is shorter than A4, less what a break between entries wastes. */
const ROOM_PX = (2 * (279 - 2 * 12) - 30) * (96 / 25.4);

const RUN_ON = ':is(#printout .rules, #printout.dense section:not(.answers))';

// It is laid out off screen at the width of A4, which is narrower than Letter, to be measured.
const STYLE = `
@page { margin: 12mm }
@media screen { #printout { position: fixed; left: -200vw; width: 186mm; visibility: hidden } }
@media print {
  :root { color-scheme: light !important }
  html, body { height: auto !important; background: #fff !important }
  body > :not(#printout) { display: none !important }
}
#printout { color: #000; font-family: ${fonts.regular}, sans-serif; line-height: 1.25; overflow-wrap: anywhere }
#printout * { margin: 0 }
#printout :is(h1, h2, h3) { font: inherit; font-family: ${fonts.bold}, sans-serif }
#printout header { display: flex; justify-content: space-between; align-items: baseline; gap: 1em }
#printout h1 { font-size: 1.7em; color: #0b5c5c }
#printout h2 { margin-top: .8em; font-size: 1.15em; color: #0b5c5c; border-bottom: 1.5px solid; break-after: avoid }
#printout article { display: flex; gap: 1em; padding: .25em 0; break-inside: avoid }
#printout article + article { border-top: .5px solid #bbb }
#printout article > * { flex: 1 }
#printout h3:not(:only-child) { flex: 0 0 14.5em }
#printout p { white-space: pre-line }
#printout b { font: inherit; font-family: ${fonts.bold}, sans-serif }
#printout small { display: block; font-size: .9em; color: #333 }
#printout .answers div:has(> article) { display: flex; flex-wrap: wrap; gap: .1em 1.6em; padding-top: .3em }
#printout .answers article { gap: .4em; padding: 0; border: 0 }
#printout .answers article > * { flex: 0 1 auto !important }
#printout .answers h3 { font-family: inherit }
${RUN_ON} article { display: block }
${RUN_ON} article * { display: inline }
${RUN_ON} article div > ::before { content: ' – '; margin: 0 .2em }
#printout footer { margin-top: .8em; padding: .5em .7em; border: 1px solid #777; font-size: .9em; break-inside: avoid }
`;

/** Strings become text nodes, so nothing that a person typed is read as markup. */
function element(tag: string, ...children: (Node | string)[]): HTMLElement {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

function entryOf({ title, tag, lines, smallPrint = [] }: Entry): HTMLElement {
  const paragraphs = lines.map((line) => element('p', line));
  if (tag) (paragraphs[0] ??= element('p')).prepend(element('b', tag), lines.length ? ' · ' : '');
  const body = [...paragraphs, ...smallPrint.map((line) => element('small', line))];
  return element(
    'article',
    element('h3', title),
    ...(body.length ? [element('div', ...body)] : []),
  );
}

const sectionOf = ({ id, title, entries }: Section) =>
  Object.assign(element('section', element('h2', title), element('div', ...entries.map(entryOf))), {
    className: id,
  });

function putOnPage({ language, title, subtitle, sections, disclaimer }: Summary): HTMLElement {
  const page = element(
    'div',
    element('style', STYLE),
    element('header', element('h1', title), element('p', subtitle)),
    ...sections.map(sectionOf),
    element('footer', disclaimer),
  );
  document.body.append(Object.assign(page, { id: 'printout', lang: language }));
  for (const size of TYPE_SIZES) {
    page.style.fontSize = `${size}pt`;
    page.classList.toggle('dense', size < DENSE_UNDER);
    if (page.offsetHeight <= ROOM_PX) break;
  }
  return page;
}

export const printer: Printer = {
  load(summary) {
    // It stays after printing, since a phone's browser may report the end before it has drawn.
    let page: HTMLElement | undefined;
    const prepare = () => (page ??= putOnPage(summary()));
    addEventListener('beforeprint', prepare);
    return () => {
      removeEventListener('beforeprint', prepare);
      page?.remove();
    };
  },
  print: () => window.print(),
};
