import { useToday } from '../../../services/device/clock';
import { useValues } from '../../../services/ui/forms';
import { yearOf } from '../../../shared/dates';
import { useWords } from '../../../shared/i18n';
import { Chips, Field, Revealed, Text } from '../../../shared/ui';
import {
  RETURN_MONTHS,
  returnDateOf,
  returnLimits,
  type ReturnProblem,
  type ReturnValues,
} from './returnForm';
import { RoughDateInput, YEARS_OFFERED } from './RoughDateInput';

/** When to come back, as a clinician says it. For a form that has `ReturnValues`. */
export function ReturnInput({ from, hint }: { from: string; hint: string }) {
  const { t, when } = useWords();
  const today = useToday();
  const { values, problems, attempted, set } = useValues<ReturnValues, ReturnProblem>();
  const label = t('record.return.label');
  const problem = attempted ? problems.returnOn : undefined;
  const date = returnDateOf(values, from);
  return (
    <Field label={label} hint={hint} error={problem && t(`record.return.${problem}`)}>
      <Chips<ReturnValues['returnIn']>
        label={label}
        options={[
          ...RETURN_MONTHS.map((months) => ({
            value: months,
            label:
              months < 12
                ? t('record.return.inMonths', { months })
                : t('record.return.inYears', { count: months / 12 }),
          })),
          { value: 'date', label: t('record.return.date') },
        ]}
        value={values.returnIn}
        onChange={(returnIn) => set({ returnIn })}
      />
      {values.returnIn === 'date' ? (
        <Revealed>
          <RoughDateInput
            exact
            label={t('record.return.dateLabel')}
            value={values.returnOn}
            limits={returnLimits(from, today)}
            years={Array.from({ length: YEARS_OFFERED }, (_, index) => yearOf(today) + index)}
            onChange={(returnOn) => set({ returnOn })}
          />
        </Revealed>
      ) : (
        date && <Text preset="smallStrong">{t('record.return.thatIs', { when: when(date) })}</Text>
      )}
    </Field>
  );
}
