import { use } from 'react';
import { useForm, useFormState } from 'react-final-form';
import { Attempts } from '../../../shared/ui';

const subscription = { values: true, errors: true, initialValues: true };

/** The fields that differ from what the form opened with. */
export const changedFields = <T extends object>(values: T, initial: Partial<T> | undefined) =>
  (Object.keys({ ...initial, ...values }) as (keyof T)[]).filter(
    (field) => JSON.stringify(values[field]) !== JSON.stringify(initial?.[field]),
  );

/**
 * The form around, as a whole. Its fields are never registered one by one, because a registered
 * field goes back to its initial value when its screen is mounted again.
 */
export function useValues<T extends object, Problem extends string = string>() {
  const form = useForm<T>();
  const { values, errors, initialValues } = useFormState<T>({ subscription });
  return {
    values: values as T,
    problems: (errors ?? {}) as Partial<Record<keyof T, Problem>>,
    changed: changedFields(values as T, initialValues).length > 0,
    /** Whether the person has tried to go on. Most problems wait until then. */
    attempted: use(Attempts) > 0,
    set: (edit: Partial<T>) =>
      form.batch(() => {
        for (const field in edit) form.change(field, edit[field]);
      }),
  };
}
