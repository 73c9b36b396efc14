import { addDays, addMonths, earliestDay, wholeYearsBetween, yearOf, type Day } from '../dates';
import type { Profile } from '../stored';

export const ADULT_AGE = 18;

/** After this long, too many birthdays rest on one answer and on the clock. */
const TRUSTED_YEARS = 3;

type AgeAnswer = Pick<Profile, 'age' | 'ageAnsweredOn' | 'bornIn'>;

/** The age on any day, past or future. */
export const ageOn = ({ age, ageAnsweredOn, bornIn }: AgeAnswer, day: Day): number =>
  bornIn
    ? wholeYearsBetween(earliestDay(bornIn), day)
    : age + wholeYearsBetween(ageAnsweredOn, day);

/** Never below the answer, whatever the clock says. */
export const currentAge = (answer: AgeAnswer, today: Day): number =>
  Math.max(answer.age, ageOn(answer, today));

/** With no month of birth, the next birthday may have been the day after the answer. */
export const oldestOn = (answer: AgeAnswer, day: Day): number =>
  answer.bornIn ? ageOn(answer, day) : ageOn(answer, addDays(day, -1)) + 1;

export const ageIsStale = ({ ageAnsweredOn }: AgeAnswer, today: Day): boolean =>
  ageAnsweredOn > today || today > addMonths(ageAnsweredOn, TRUSTED_YEARS * 12);

/** The first day on which the plan counts the person as this age. */
export const dayOfTurning = ({ age, ageAnsweredOn, bornIn }: AgeAnswer, years: number): Day =>
  bornIn
    ? addMonths(earliestDay(bornIn), years * 12)
    : addMonths(ageAnsweredOn, (years - age) * 12);

/** January 1 of the earliest year in which the person can have been born, even with a wrong clock. */
export const earliestBirthDay = ({ age, ageAnsweredOn }: AgeAnswer, today: Day): Day =>
  `${Math.min(yearOf(ageAnsweredOn), yearOf(today)) - age - 1}-01-01`;

/** What saving an age stores. An age that was right keeps its date, so that it advances on time. */
export function ageAnswer(age: number, today: Day, before?: AgeAnswer): Partial<AgeAnswer> {
  const unchanged = before && currentAge(before, today) === age;
  if (unchanged && !ageIsStale(before, today)) return {};
  const bornIn = before?.bornIn && ageOn(before, today) === age ? before.bornIn : null;
  return { age, ageAnsweredOn: today, bornIn };
}
