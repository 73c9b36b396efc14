import { yearOf, type Day } from '../../../shared/dates';
import {
  CIGARETTES_IN_A_PACK,
  currentAge,
  smokingConflict,
  smokingTotals,
} from '../../../shared/screening';
import type { Profile } from '../../../shared/stored';
import { typedNumber } from '../../../shared/wording/numbers';

export const PACKS = { quarter: 0.25, half: 0.5, one: 1, oneAndHalf: 1.5, two: 2 } as const;
export const MOST_PER_DAY = 200;

export type Amount = keyof typeof PACKS | 'other' | '';

/**
 * Numbers are as typed. For someone who cut down, the `heavy` fields are the years before that,
 * and `amount` is for the rest.
 */
export type SmokingValues = {
  years: string;
  amount: Amount;
  perDay: string;
  cutDown: boolean;
  heavyYears: string;
  heavyAmount: Amount;
  heavyPerDay: string;
  quit: boolean | null;
  quitYear: string;
};

const STEADY = { cutDown: false, heavyYears: '', heavyAmount: '', heavyPerDay: '' } as const;

export function smokingValues(profile: Profile, today: Day): SmokingValues {
  const { smoking } = profile;
  if (!smoking) return { ...STEADY, years: '', amount: '', perDay: '', quit: null, quitYear: '' };
  const amounts = Object.keys(PACKS) as (keyof typeof PACKS)[];
  return {
    ...STEADY,
    years: String(smokingTotals(smoking, today).years),
    amount: amounts.find((it) => PACKS[it] * CIGARETTES_IN_A_PACK === smoking.perDay) ?? 'other',
    perDay: String(smoking.perDay),
    quit: smoking.quitYear !== null,
    quitYear: String(smoking.quitYear ?? ''),
  };
}

/** What could not be read is NaN. */
const numberIn = (typed: string) => typedNumber(typed) ?? NaN;

function cigarettes(amount: Amount, typed: string): number {
  if (amount === 'other') return numberIn(typed.replace(/\s*cig.*$/i, ''));
  return amount ? PACKS[amount] * CIGARETTES_IN_A_PACK : NaN;
}

/** Rounded up to a tenth, so that rounding never takes anyone under a rule's threshold. */
export function averagePerDay(values: SmokingValues): number {
  const usual = cigarettes(values.amount, values.perDay);
  if (!values.cutDown) return usual;
  const [years, heavyYears] = [numberIn(values.years), numberIn(values.heavyYears)];
  const heavy = cigarettes(values.heavyAmount, values.heavyPerDay);
  return Math.ceil((10 * (heavy * heavyYears + usual * (years - heavyYears))) / years) / 10;
}

export const toSmoking = (values: SmokingValues, today: Day) => ({
  years: numberIn(values.years),
  perDay: averagePerDay(values),
  quitYear: values.quit ? numberIn(values.quitYear) : null,
  answeredOn: today,
});

const typedAmountProblem = (amount: Amount, typed: string) => {
  const perDay = cigarettes(amount, typed);
  return amount === 'other' && !(perDay > 0 && perDay <= MOST_PER_DAY) ? 'notAnAmount' : undefined;
};

export function smokingProblems(values: SmokingValues, profile: Profile, today: Day) {
  const { cutDown, heavyAmount } = values;
  const smoking = toSmoking(values, today);
  const { years, quitYear } = smoking;
  const conflict = smokingConflict(smoking, currentAge(profile, today), today);

  function quitProblem() {
    if (quitYear === null) return undefined;
    if (!Number.isInteger(quitYear) || quitYear < 1000) return 'notAYear';
    if (quitYear > yearOf(today)) return 'quitInFuture';
    return conflict === 'longerThanLife' ? undefined : conflict;
  }
  function heavyYearsProblem() {
    const heavyYears = numberIn(values.heavyYears);
    if (!(heavyYears > 0)) return 'notYears';
    return heavyYears > years ? 'longerThanAll' : undefined;
  }
  return {
    years: years >= 0 ? (conflict === 'longerThanLife' ? conflict : undefined) : 'notYears',
    amount: values.amount ? undefined : 'unanswered',
    perDay: typedAmountProblem(values.amount, values.perDay),
    heavyYears: cutDown ? heavyYearsProblem() : undefined,
    heavyAmount: cutDown && !heavyAmount ? 'unanswered' : undefined,
    heavyPerDay: cutDown ? typedAmountProblem(heavyAmount, values.heavyPerDay) : undefined,
    quit: values.quit === null ? 'unanswered' : undefined,
    quitYear: quitProblem(),
  } as const;
}

type Problems = ReturnType<typeof smokingProblems>;
export type SmokingProblem = NonNullable<Problems[keyof Problems]>;
