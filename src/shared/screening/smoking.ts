import { wholeYearsBetween, yearOf, type Day } from '../dates';

export const CIGARETTES_IN_A_PACK = 20;

type Answer = { years: number; perDay: number; quitYear: number | null; answeredOn: Day };

/** A current smoker's years grow from the day of the answer. */
export function smokingTotals({ perDay, quitYear, answeredOn, ...answer }: Answer, today: Day) {
  const since = quitYear === null ? Math.max(0, wholeYearsBetween(answeredOn, today)) : 0;
  const years = answer.years + since;
  return {
    years,
    packYears: (years * perDay) / CIGARETTES_IN_A_PACK,
    yearsSinceQuit: quitYear === null ? 0 : Math.max(0, yearOf(today) - quitYear),
  };
}

/** Why an answer cannot be true of someone who is this age on a day. */
export function smokingConflict(answer: Answer, age: number, day: Day) {
  const { years, yearsSinceQuit } = smokingTotals(answer, day);
  if (years > age) return 'longerThanLife';
  const ageAtQuitting = age - yearsSinceQuit + 1;
  if (ageAtQuitting < 0) return 'quitBeforeBirth';
  return years > ageAtQuitting ? 'quitTooEarly' : undefined;
}
