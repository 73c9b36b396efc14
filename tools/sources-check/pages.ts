import { rules, sourceOf, sources } from '../../src/shared/content/guidelines';
import { published } from '../../src/shared/content/lookup';
import { places, placeSources } from '../../src/shared/content/places';
import { quotePage } from '../../src/shared/content/quotePage';
import { healthRegions } from '../../src/shared/content/regions';
import { routes } from '../../src/shared/content/routes';
import type { AccessRoute } from '../../src/shared/content/schemas/routes';
import { LANGUAGES } from '../../src/shared/vocabulary';

/** A page that the content cites, and what the content says is on it. */
export type Page = { url: string; phrases: string[]; phones: string[] };

const urlsOf = (links: AccessRoute['source']) => Object.values(links ?? {});

export function citedPages(): Page[] {
  const pages = new Map<string, Page>();
  function cite(url: string, phrases: string[] = [], phone?: string | null) {
    const page = pages.get(url) ?? { url, phrases: [], phones: [] };
    page.phrases = [...new Set([...page.phrases, ...phrases])];
    if (phone && !page.phones.includes(phone)) page.phones.push(phone);
    pages.set(url, page);
  }

  for (const source of sources) for (const url of urlsOf(source.url)) cite(url);
  for (const rule of rules) {
    for (const language of LANGUAGES) {
      const phrases = rule.quote[language];
      if (phrases) cite(quotePage(sourceOf(rule), language), phrases);
    }
  }

  for (const { source, link, phone, regionalLines, variants = [] } of routes) {
    for (const url of urlsOf(source)) cite(url, [], phone);
    for (const url of [link?.url, ...variants.map((variant) => variant.source)].flatMap(urlsOf)) {
      cite(url);
    }
    if (!source) continue;
    const lines = [
      ...(regionalLines ? healthRegions.flatMap((region) => region.lines[regionalLines]) : []),
      ...variants.flatMap(({ otherLines }) => otherLines ?? []),
    ];
    for (const line of lines) cite(line.source ?? published(source, 'fr').value, [], line.phone);
  }

  for (const { gap } of healthRegions) if (gap?.url) cite(gap.url);
  for (const { source, phone } of places) {
    if (source !== 'ministry') cite(placeSources[source], [], phone);
  }
  return [...pages.values()];
}
