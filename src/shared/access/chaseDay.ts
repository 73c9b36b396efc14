import { firstThatFits } from '../content/conditions';
import type { Guidance } from '../content/guidance';
import type { CheckId } from '../content/ids';
import { addDays, type Day } from '../dates';

const isWorkingDay = (day: Day) => ![0, 6].includes(new Date(day).getUTCDay());

/** The day on which to ask after something that has not come. It is our figure, and no body's. */
export function chaseDay(
  since: Day,
  facts: { awaits: string; checkId: CheckId },
  { waits }: Pick<Guidance, 'waits'>,
): Day {
  // Something that only a later release knows to wait for is asked after at once.
  const { days = 0, workingDays } = firstThatFits(waits, facts) ?? {};
  if (!workingDays) return addDays(since, days);
  let day = since;
  for (let left = days; left > 0; left -= Number(isWorkingDay(day))) day = addDays(day, 1);
  return day;
}
