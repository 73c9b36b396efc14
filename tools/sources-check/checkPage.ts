import { messageOf } from '../command';
import { readUpTo } from '../readUpTo';
import type { Page } from './pages';
import { decodePage, sentencesOf, tidy } from './readPage';

export type Finding =
  | { verdict: 'confirmed'; sentences: Record<string, string> }
  | { verdict: 'moved'; sentences: Record<string, string>; to: string }
  | { verdict: 'changed'; missing: string[]; hidden: string[] }
  | { verdict: 'unreachable'; why: string };

const TIMEOUT_MS = 20_000;
const MAX_MB = 50;
const GAP = '[\\s()./\\p{Pd}]{0,3}';

/** Whole words only: "50 to 74" is not confirmed by "150 to 745". */
function hasPhrase(sentence: string, phrase: string): boolean {
  const literal = tidy(phrase)
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(/['’]/g, "['’]");
  return new RegExp(`(?<![\\p{L}\\d])${literal}(?![\\p{L}\\d])`, 'iu').test(sentence);
}

/**
 * However the page spaces the digits: with or without North America's leading 1, and with a country
 * code in place of a leading 0. A short number such as 811 is not confirmed by part of a longer one.
 */
function hasPhone(text: string, phone: string): boolean {
  const digits = phone.replace(/\D/g, '');
  const [, trunk, rest = digits] = /^(0|1?(?=[2-9]\d{9}$))(\d+)$/.exec(digits) ?? [];
  const prefix =
    trunk === undefined ? '' : trunk === '0' ? `(0|\\+\\d{1,3}(${GAP}0)?)${GAP}` : `(1${GAP})?`;
  const number = prefix + [...rest].join(GAP);
  return new RegExp(`(?<!\\d[.\\p{Pd}]?)${number}(?![.\\p{Pd}]?\\d)`, 'u').test(text);
}

function lookFor({ phrases, phones }: Page, all: string[]) {
  // A short phrase can stand in several sentences; the one with most of the phrases states the rule.
  const ranked = all
    .map((text) => ({ text, has: phrases.filter((phrase) => hasPhrase(text, phrase)) }))
    .sort((a, b) => b.has.length - a.has.length);
  const sentences: Record<string, string> = Object.fromEntries(
    phrases.flatMap((phrase) => {
      const best = ranked.find(({ has }) => has.includes(phrase));
      return best ? [[phrase, best.text]] : [];
    }),
  );
  const text = all.join(' ');
  const missing = [
    ...phrases.filter((phrase) => !(phrase in sentences)),
    ...phones.filter((phone) => !hasPhone(text, phone)),
  ];
  return { sentences, missing };
}

async function download(url: string, timeoutMs: number) {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
  const body = await readUpTo(MAX_MB * 1e6, response.body as unknown as AsyncIterable<Uint8Array>);
  if (!body) throw new Error(`over ${MAX_MB} MB`);
  return { html: decodePage(body, response.headers.get('Content-Type')), response };
}

export async function checkPage(page: Page, timeoutMs = TIMEOUT_MS): Promise<Finding> {
  let html: string;
  let response: Response;
  try {
    ({ html, response } = await download(page.url, timeoutMs));
  } catch (error) {
    return { verdict: 'unreachable', why: messageOf(error) };
  }

  const hasClaims = page.phrases.length + page.phones.length > 0;
  const { sentences, missing } = lookFor(page, hasClaims ? sentencesOf(html) : []);
  if (missing.length > 0) {
    const absent = lookFor(page, sentencesOf(html, { withHidden: true })).missing;
    return { verdict: 'changed', missing, hidden: missing.filter((it) => !absent.includes(it)) };
  }
  return response.redirected
    ? { verdict: 'moved', sentences, to: response.url }
    : { verdict: 'confirmed', sentences };
}
