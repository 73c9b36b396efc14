import type { Language } from './languages';

export function readLocale(tag: string | undefined): { language: Language; countryCode?: string } {
  const [first = '', ...rest] = (tag ?? '').split(/[-_]/);
  return {
    language: first.toLowerCase() === 'fr' ? 'fr' : 'en',
    countryCode: rest.find((part) => /^[a-z]{2}$/i.test(part))?.toUpperCase(),
  };
}
