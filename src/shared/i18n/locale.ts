import type { Language, Region } from '../vocabulary';

type Guess = { language: Language; region?: Region; countryCode?: string };

/** English in Canada suggests no region: many Montrealers use it, and so does the rest of Canada. */
export function guessFromLocale(tag: string | undefined): Guess {
  const [first = '', ...rest] = (tag ?? '').split(/[-_]/);
  const language = first.toLowerCase() === 'fr' ? 'fr' : 'en';
  const countryCode = rest.find((part) => /^[a-z]{2}$/i.test(part))?.toUpperCase();
  if (!countryCode) return { language };
  if (countryCode !== 'CA') return { language, countryCode, region: 'international' };
  return { language, countryCode, ...(language === 'fr' && { region: 'quebec' }) };
}
