import { MAX_AGE, type FamilyCancer, type Relatives } from '../../../shared/stored';
import { typedNumber } from '../../../shared/wording/numbers';

/** The age is as typed. */
export type RelativesValues = {
  count: Relatives['count'] | null;
  age: string;
  ageUnknown: boolean;
  unusual: boolean | null;
};

export const asksUnusual = (cancer: FamilyCancer): boolean => cancer === 'breast';

export const relativesValues = (given: Relatives | undefined): RelativesValues => ({
  count: given?.count ?? null,
  age: String(given?.youngestAge ?? ''),
  ageUnknown: given?.youngestAge === null,
  unusual: given?.unusual ?? null,
});

/** Of values that have no problem. */
export const toRelatives = ({ count, age, ageUnknown, unusual }: RelativesValues): Relatives => ({
  count: count ?? 1,
  youngestAge: ageUnknown ? null : (typedNumber(age) ?? null),
  unusual: Boolean(unusual),
});

export function relativesProblems(values: RelativesValues, cancer: FamilyCancer) {
  const age = typedNumber(values.age) ?? NaN;
  const isAge = Number.isInteger(age) && age >= 0 && age <= MAX_AGE;
  return {
    count: values.count ? undefined : 'unanswered',
    age: values.ageUnknown || isAge ? undefined : 'notAnAge',
    unusual: asksUnusual(cancer) && values.unusual === null ? 'unanswered' : undefined,
  };
}
