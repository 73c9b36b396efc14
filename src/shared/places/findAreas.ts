import type { Area } from '../content/schemas/jurisdiction';
import { FIT, fitOf, foldWords } from '../wording/fold';
import type { Directory } from './directory';
import { sortedBy } from './distance';
import { readQuery } from './readQuery';
import { readings } from './towns';

type Named = Pick<Area, 'code' | 'name' | 'towns'>;

export type AreaSearch = {
  /** Best first, each with the towns that led to it. */
  matches: { code: string; towns: string[] }[];
  /** Why the person must choose, or null when the one match is certain. */
  doubt: 'none' | 'foreignCode' | 'code' | 'name' | null;
};

type Hit = { code: string; fit: number; town?: string; mayHaveNamesake?: boolean };

/** The areas that a name, town, borough or postal code may mean. With no directory, names only. */
export function findAreas(query: string, areas: Named[], directory: Directory | null): AreaSearch {
  const reading = directory && readQuery(query, directory);
  if (reading?.as === 'foreignCode') return { matches: [], doubt: 'foreignCode' };
  if (reading?.as === 'code' || reading?.as === 'wideCode') {
    const codes = reading.as === 'code' ? reading.code.areas : reading.areas;
    const towns = reading.as === 'code' ? [] : reading.towns;
    const isPlaced = reading.as === 'code' || towns.length > 0;
    return {
      matches: codes.map((code) => ({
        code,
        towns: towns.filter(({ area }) => area === code).map(({ name }) => name),
      })),
      doubt: isPlaced && codes.length === 1 ? null : 'code',
    };
  }

  const wanted = readings(foldWords(query), directory?.addressEndings ?? []);
  const fit = (name: string) =>
    Math.min(FIT.none, ...wanted.map((one) => fitOf(foldWords(name), one)));
  const hits: Hit[] = [
    ...areas.flatMap(({ code, name, towns }) => [
      ...[name, ...(directory?.areaNames[code] ?? [])].map((one) => ({ code, fit: fit(one) })),
      ...towns.map((town) => ({ code, town, fit: fit(town) })),
    ]),
    ...(reading?.as === 'towns' ? reading.towns : []).map((match) => ({
      code: match.town.area,
      town: match.town.name,
      fit: match.fit,
      mayHaveNamesake: match.town.mayHaveNamesake,
    })),
  ];
  const best = Math.min(...hits.map((hit) => hit.fit));
  if (best === FIT.none) return { matches: [], doubt: 'none' };

  // A whole name hides looser fits. Until one is typed, all of them show.
  const worst = best === FIT.whole ? FIT.firstWords : FIT.laterStart;
  const kept = sortedBy(
    hits.filter((hit) => hit.fit <= worst),
    (hit) => hit.fit,
  );
  const matches = [...new Set(kept.map(({ code }) => code))].map((code) => ({
    code,
    towns: [...new Set(kept.flatMap((hit) => (hit.code === code && hit.town ? [hit.town] : [])))],
  }));
  // Part of a name proves nothing (Saint-Martin is far from Sainte-Martine), nor does a name that
  // an unlisted village may share.
  const isCertain = kept.some((hit) => hit.fit === FIT.whole && !hit.mayHaveNamesake);
  return { matches, doubt: matches.length === 1 && isCertain ? null : 'name' };
}
