import type { CheckId } from '../../../shared/content/ids';
import { yearOf, type Day } from '../../../shared/dates';
import { dayOfTurning, type CheckStatus } from '../../../shared/screening';
import type { Profile } from '../../../shared/stored';

const YEARS_SHOWN = 4;

/** A year of null is "now". `andLater` marks a last stop that also holds the years after it. */
export type Stop = { year: number | null; checkIds: CheckId[]; andLater?: boolean };

/** Now and four years: those in which something falls, filled out with the nearest others. */
export function timelineOf(statuses: CheckStatus[], profile: Profile, today: Day): Stop[] {
  const events = statuses.flatMap(({ checkId, need, nextDue, ...status }) => {
    if (need === 'due' || need === 'follow_up' || need === 'assess') return { checkId, year: null };
    const age = status.startsAtAge ?? status.recommendedAtAge;
    const day = nextDue ?? (age === null ? null : dayOfTurning(profile, age));
    return day ? { checkId, year: yearOf(day) as number | null } : [];
  });
  if (events.length === 0) return [];

  const busy = [...new Set(events.flatMap(({ year }) => year ?? []))].sort();
  const years = new Set(busy.slice(0, YEARS_SHOWN));
  for (let year = yearOf(today) + 1; years.size < YEARS_SHOWN; year++) years.add(year);
  const last = Math.max(...years);
  return [null, ...[...years].sort()].map((year) => ({
    year,
    checkIds: events
      .filter((event) => (event.year && Math.min(event.year, last)) === year)
      .map(({ checkId }) => checkId),
    andLater: year === last && busy.length > YEARS_SHOWN,
  }));
}
