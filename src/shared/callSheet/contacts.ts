import type { Errand, ResolvedRoute } from '../access';
import { plain, quiet, type Line } from '../handout';
import type { Words } from '../i18n/words';
import { listedBy, type Directory } from '../places';

type Dialled = { phone: string; afterDialling?: string | null };

const dial = ({ phone, afterDialling }: Dialled, { t }: Words) =>
  afterDialling ? `${phone}. ${t('handOff.afterDialling', { steps: afterDialling })}` : phone;

/** How to reach a route from paper: its number, else its site, else what to look for. */
export function contactOf(route: ResolvedRoute, words: Words): Line[] {
  const { t } = words;
  const { line, link, mapSearch, needsArea, lists } = route;
  if (line) return [{ lead: `${t('handOff.call')} `, text: dial(line, words), style: 'strong' }];
  return [
    ...(needsArea ? [plain(t('callSheet.needsArea'))] : []),
    ...(link && (needsArea || !lists) ? [{ text: link.url, style: 'strong' } as const] : []),
    ...(mapSearch && !link ? [plain(t(`callSheet.lookFor.${mapSearch}`))] : []),
  ];
}

/** The places that a route lists in the person's area, each with its number. */
export function placesOf(
  { route, situation }: Errand,
  directory: Directory | undefined,
  words: Words,
): Line[] {
  if (!route.lists || route.needsArea) return [];
  const places = directory ? listedBy(route, directory, situation.area?.code) : [];
  const lines = places.flatMap(({ name, city, phone, afterDialling }): Line[] => {
    if (!phone) return [];
    const text = dial({ phone, afterDialling: afterDialling?.[words.language] }, words);
    return [{ lead: `${name} (${city}) `, text, style: 'strong' }];
  });
  const whole = lines.length > 0 && lines.length === places.length;
  return route.link && !whole
    ? [...lines, quiet(words.t('callSheet.allPlaces', { url: route.link.url }))]
    : lines;
}
