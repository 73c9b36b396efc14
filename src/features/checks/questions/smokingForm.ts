import { yearOf, type Day } from '../../../shared/dates';
import { CIGARETTES_IN_A_PACK, currentAge, smokingTotals } from '../../../shared/screening';
import type { Profile } from '../../../shared/stored';
import { typedNumber } from '../../../shared/wording/numbers';

export const PACKS = { quarter: 0.25, half: 0.5, one: 1, oneAndHalf: 1.5, two: 2 } as const;
export const MOST_PER_DAY = 200;

/** Numbers are as typed. */
export type SmokingValues = {
  years: string;
  amount: keyof typeof PACKS | 'other' | '';
  perDay: string;
  quit: boolean | null;
  quitYear: string;
};

export function smokingValues(profile: Profile, today: Day): SmokingValues {
  const { smoking } = profile;
  if (!smoking) return { years: '', amount: '', perDay: '', quit: null, quitYear: '' };
  const amounts = Object.keys(PACKS) as (keyof typeof PACKS)[];
  return {
    years: String(smokingTotals(smoking, today).years),
    amount: amounts.find((it) => PACKS[it] * CIGARETTES_IN_A_PACK === smoking.perDay) ?? 'other',
    perDay: String(smoking.perDay),
    quit: smoking.quitYear !== null,
    quitYear: String(smoking.quitYear ?? ''),
  };
}

/** What could not be read is NaN. */
export const toSmoking = (
  { years, amount, perDay, quit, quitYear }: SmokingValues,
  today: Day,
) => ({
  years: typedNumber(years) ?? NaN,
  perDay:
    amount === 'other'
      ? (typedNumber(perDay.replace(/\s*cig.*$/i, '')) ?? NaN)
      : amount
        ? PACKS[amount] * CIGARETTES_IN_A_PACK
        : NaN,
  quitYear: quit ? (typedNumber(quitYear) ?? NaN) : null,
  answeredOn: today,
});

export function smokingProblems(values: SmokingValues, profile: Profile, today: Day) {
  const { years, perDay, quitYear } = toSmoking(values, today);
  const age = currentAge(profile, today);
  const thisYear = yearOf(today);
  const ageAtQuitting = quitYear === null ? age : age - (thisYear - quitYear) + 1;

  function quitProblem() {
    if (quitYear === null) return undefined;
    if (!Number.isInteger(quitYear) || quitYear < 1000) return 'notAYear';
    if (quitYear > thisYear) return 'quitInFuture';
    if (ageAtQuitting < 0) return 'quitBeforeBirth';
    return years <= age && years > ageAtQuitting ? 'quitTooEarly' : undefined;
  }
  return {
    years: years >= 0 ? (years > age ? 'longerThanLife' : undefined) : 'notYears',
    amount: values.amount ? undefined : 'unanswered',
    perDay:
      values.amount === 'other' && !(perDay > 0 && perDay <= MOST_PER_DAY)
        ? 'notAnAmount'
        : undefined,
    quit: values.quit === null ? 'unanswered' : undefined,
    quitYear: quitProblem(),
  } as const;
}

export type SmokingProblem = NonNullable<ReturnType<typeof smokingProblems>[keyof SmokingValues]>;
