import { MIMEType } from 'node:util';
import { decodeBuffer } from 'encoding-sniffer';
import { convert, type DomNode, type FormatCallback } from 'html-to-text';

const BLOCKS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol', 'li', 'td', 'th', 'dt', 'dd'];
const NOT_THE_TEXT = ['title', 'img', 'nav', 'noscript', 'script', 'style'];
const HIDDEN_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const ORDINAL = /^(e|er|re|ère|ème|st|nd|rd|th)$/;

const segmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });

/** In the encoding that the header or the page declares, as a browser would; else UTF-8. */
export const decodePage = (body: Buffer, contentType: string | null): string =>
  decodeBuffer(body, {
    transportLayerEncodingLabel:
      new MIMEType(contentType ?? 'text/html').params.get('charset') ?? undefined,
    defaultEncoding: 'utf-8',
  });

/** One kind of space and no soft hyphens, for a page and for a phrase alike. */
export const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\u00ad\u200b]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

const isHidden = ({ name = '', attribs = {} }: DomNode) =>
  ['template', 'del', 's'].includes(name) ||
  'hidden' in attribs ||
  attribs['aria-hidden'] === 'true' ||
  HIDDEN_STYLE.test(attribs.style ?? '');

/** A superscript is a footnote's mark, unless it makes "50th", "1er" or "kg/m²". */
function isFootnote(node: DomNode, before: DomNode | undefined) {
  const mark = node.children?.[0]?.data ?? '';
  const squared = mark === '2' && /\/m$/.test(before?.data ?? '');
  return node.name === 'sup' && !ORDINAL.test(mark) && !squared;
}

/** A page's sentences as a reader sees them. No sentence runs across a paragraph or list item. */
export function sentencesOf(html: string, { withHidden = false } = {}): string[] {
  function prune(node: DomNode) {
    node.children = node.children?.filter(
      (child, at, all) => !isFootnote(child, all[at - 1]) && (withHidden || !isHidden(child)),
    );
    node.children?.forEach(prune);
  }
  const page: FormatCallback = (node, walk, builder) => {
    prune(node);
    walk(node.children, builder);
  };
  // The library filters by selector only, so one element around the page gives us its tree.
  const text = convert(`<whole-page>${html}`, {
    wordwrap: false,
    baseElements: { selectors: ['whole-page'] },
    formatters: { page },
    selectors: [
      { selector: 'whole-page', format: 'page' },
      { selector: 'a', format: 'inline' },
      ...NOT_THE_TEXT.map((selector) => ({ selector, format: 'skip' })),
      ...BLOCKS.map((selector) => ({ selector, format: 'block' })),
    ],
  });
  return [...segmenter.segment(text)].map(({ segment }) => tidy(segment));
}
