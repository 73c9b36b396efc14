import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import type { Common, Pack } from '../../src/shared/content/guidance';
import type { Check } from '../../src/shared/content/schemas/check';
import { PlacesSchema } from '../../src/shared/content/schemas/places';
import type { AccessRoute } from '../../src/shared/content/schemas/routes';
import { LANGUAGES, type Language } from '../../src/shared/i18n/languages';
import { readContent } from '../generate/content';
import { contentFolder } from '../generated';

/** A page that the content cites, and what the content says is on it. */
export type Page = { url: string; phrases: string[]; phones: string[] };

type Citation = { url: string | undefined; phrases?: string[]; phone?: string };

const inSources = ({ sources, rules }: Pack, language: Language): Citation[] =>
  sources.flatMap(({ id, url, fullTextUrl }) => [
    { url },
    {
      url: fullTextUrl ?? url,
      phrases: rules.flatMap(({ sourceId, quote }) =>
        sourceId === id && quote?.language === language ? quote.value : [],
      ),
    },
  ]);

function inRoute(route: AccessRoute, pack?: Pack): Citation[] {
  const { source, link, line, areaLines, variants = [] } = route;
  const areas = pack?.areas?.list ?? [];
  const lines = [
    ...(line ? [line] : []),
    ...(areaLines ? areas.flatMap((area) => area.lines[areaLines.name] ?? []) : []),
  ];
  return [
    { url: link?.url },
    ...lines.map((it) => ({ url: it.source ?? source, phone: it.phone })),
    ...[route, ...variants].flatMap(({ source: own = source, listing, otherLines = [] }) => [
      { url: own },
      { url: listing?.url },
      ...otherLines.map((it) => ({ url: it.source ?? own, phone: it.phone })),
    ]),
  ];
}

const inAreas = ({ areas }: Pack): Citation[] =>
  (areas?.list ?? []).flatMap(({ links = {}, callBack }) => [
    ...Object.values(links).flat(),
    { url: callBack?.url },
  ]);

function inPlaces({ id }: Pack): Citation[] {
  const file = path.join(contentFolder, 'jurisdictions', id, 'places.json');
  if (!existsSync(file)) return [];
  const { places } = v.parse(PlacesSchema, JSON.parse(readFileSync(file, 'utf8')));
  return places.map(({ source, phone }) => ({ url: source, phone }));
}

const inCheck = (check: Partial<Check>): Citation[] => [
  ...(check.references ?? []),
  ...[check.benefits, check.downsides, check.bookingNotes, check.riskNotes]
    .flat()
    .flatMap((cited) => cited?.source ?? []),
];

const inQuitLine = ({ quitLine }: Pack): Citation[] =>
  quitLine
    ? [{ url: quitLine.url }, { url: quitLine.source ?? quitLine.url, phone: quitLine.phone }]
    : [];

const inPack = (pack: Pack, language: Language): Citation[] => [
  ...inSources(pack, language),
  ...pack.routes.flatMap((route) => inRoute(route, pack)),
  ...Object.values(pack.checkFields).flatMap(inCheck),
  ...inQuitLine(pack),
  ...inAreas(pack),
  ...inPlaces(pack),
];

const inCommon = ({ checks, routes }: Common): Citation[] => [
  ...checks.flatMap(inCheck),
  ...routes.flatMap((route) => inRoute(route)),
];

/**
 * Every cited page, or only those of some jurisdictions. A page keeps the phrases that others quote
 * from it too, because its saved result is replaced whole.
 */
export function citedPages(only: string[] = []): Page[] {
  const ids = new Set<string>();
  const citations = LANGUAGES.flatMap((language) => {
    const { common, packs } = readContent(language);
    for (const { id } of packs) ids.add(id);
    return [
      ...packs.flatMap((pack) => inPack(pack, language).map((it) => ({ ...it, by: pack.id }))),
      ...inCommon(common).map((it) => ({ ...it, by: '' })),
    ];
  });
  const unknown = only.find((id) => !ids.has(id));
  if (unknown !== undefined) {
    throw new Error(`There is no jurisdiction "${unknown}". Choose from ${[...ids].join(', ')}.`);
  }

  const wanted = citations.filter(({ by }) => only.length === 0 || only.includes(by));
  return [...new Set(wanted.flatMap(({ url }) => url ?? []))].map((url) => {
    const onPage = citations.filter((citation) => citation.url === url);
    return {
      url,
      phrases: [...new Set(onPage.flatMap(({ phrases }) => phrases ?? []))],
      phones: [...new Set(onPage.flatMap(({ phone }) => phone ?? []))],
    };
  });
}
