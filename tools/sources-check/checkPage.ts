import { convert } from 'html-to-text';
import { dialDigits } from '../../src/shared/text/phone';
import { messageOf } from '../command';
import type { Page } from './pages';

export type Finding =
  | { verdict: 'confirmed'; sentences: Record<string, string> }
  | { verdict: 'moved'; sentences: Record<string, string>; to: string }
  | { verdict: 'changed'; missing: string[] }
  | { verdict: 'unreachable'; why: string };

const TIMEOUT_MS = 20_000;

const segmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });

/** A page's sentences as a reader sees them. No sentence runs across a paragraph or list item. */
function sentencesOf(html: string): string[] {
  const text = convert(html, {
    wordwrap: false,
    selectors: [
      { selector: 'a', format: 'inline' },
      ...['img', 'nav', 'noscript'].map((selector) => ({ selector, format: 'skip' })),
      ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol', 'li', 'td', 'th', 'dt', 'dd'].map(
        (selector) => ({ selector, format: 'block' }),
      ),
    ],
  });
  return [...segmenter.segment(text.normalize('NFC'))].map(({ segment }) =>
    segment.replace(/\s+/g, ' ').trim(),
  );
}

/** Whole words only: "50 to 74" is not confirmed by "150 to 745". */
function hasPhrase(sentence: string, phrase: string): boolean {
  const literal = phrase.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`(?<![\\p{L}\\d])${literal}(?![\\p{L}\\d])`, 'iu').test(sentence);
}

/** However the page spaces the digits, and with or without the leading 1. */
function hasPhone(text: string, phone: string): boolean {
  const digits = [...dialDigits(phone).replace(/^1(?=\d{10})/, '')];
  return new RegExp(`(?<!\\d)1?${digits.join('[\\s().\\p{Pd}]{0,2}')}(?!\\d)`, 'u').test(text);
}

export async function checkPage(page: Page, timeoutMs = TIMEOUT_MS): Promise<Finding> {
  let response: Response;
  let html: string;
  try {
    response = await fetch(page.url, { signal: AbortSignal.timeout(timeoutMs) });
    html = await response.text();
  } catch (error) {
    return { verdict: 'unreachable', why: messageOf(error) };
  }
  if (!response.ok) return { verdict: 'unreachable', why: `HTTP ${response.status}` };

  // A short phrase can stand in several sentences; the one with most of the phrases states the rule.
  const all = sentencesOf(html);
  const ranked = all
    .map((text) => ({ text, has: page.phrases.filter((phrase) => hasPhrase(text, phrase)) }))
    .sort((a, b) => b.has.length - a.has.length);
  const sentences = Object.fromEntries(
    page.phrases.flatMap((phrase) => {
      const best = ranked.find(({ has }) => has.includes(phrase));
      return best ? [[phrase, best.text]] : [];
    }),
  );

  const text = all.join(' ');
  const missing = [
    ...page.phrases.filter((phrase) => !(phrase in sentences)),
    ...page.phones.filter((phone) => !hasPhone(text, phone)),
  ];
  if (missing.length) return { verdict: 'changed', missing };
  return response.url === new URL(page.url).href
    ? { verdict: 'confirmed', sentences }
    : { verdict: 'moved', sentences, to: response.url };
}
