import type { FormApi } from 'final-form';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useForm } from 'react-final-form';
import { Attempts } from '../../../shared/ui';

/** The library's own `useFormState` draws its component a second time as it mounts. */
function usePartOf<T extends object, Part extends 'values' | 'errors'>(
  form: FormApi<T>,
  part: Part,
) {
  const subscribe = useCallback(
    (onChange: () => void) => form.subscribe(onChange, { [part]: true }),
    [form, part],
  );
  return useSyncExternalStore(subscribe, () => form.getState()[part]);
}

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
  const values = usePartOf(form, 'values');
  return {
    values,
    problems: (usePartOf(form, 'errors') ?? {}) as Partial<Record<keyof T, Problem>>,
    changed: changedFields(values, form.getState().initialValues).length > 0,
    /** Whether the person has tried to go on. Most problems wait until then. */
    attempted: use(Attempts) > 0,
    set: (edit: Partial<T>) =>
      form.batch(() => {
        for (const field in edit) form.change(field, edit[field]);
      }),
  };
}
