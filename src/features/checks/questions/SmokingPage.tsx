import { useToday } from '../../../services/device/clock';
import { useValues } from '../../../services/ui/forms';
import { useProfile } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { CIGARETTES_IN_A_PACK } from '../../../shared/screening';
import { Checkbox, Chips, Field, Text, TextField } from '../../../shared/ui';
import { Page, useEditAnswers } from './Page';
import {
  averagePerDay,
  MOST_PER_DAY,
  PACKS,
  smokingProblems,
  smokingValues,
  toSmoking,
  type Amount,
  type SmokingProblem,
  type SmokingValues,
} from './smokingForm';

const AMOUNTS = [...(Object.keys(PACKS) as (keyof typeof PACKS)[]), 'other'] as const;

export function SmokingPage() {
  const { t } = useWords();
  const profile = useProfile();
  const today = useToday();
  const edit = useEditAnswers();
  return (
    <Page
      title={t('details.smoking.title')}
      why={t('details.smoking.why')}
      initialValues={smokingValues(profile, today)}
      validate={(values) => smokingProblems(values, profile, today)}
      toChange={(values) => edit({ smoking: toSmoking(values, today) })}
    >
      <Fields />
    </Page>
  );
}

function useSmokingForm() {
  const { t } = useWords();
  const { values, problems, attempted, set } = useValues<SmokingValues, SmokingProblem>();
  const errorOf = (field: keyof SmokingValues) => {
    const problem = attempted ? problems[field] : undefined;
    return problem && t(`details.smoking.problems.${problem}`, { max: MOST_PER_DAY });
  };
  return { t, values, set, errorOf };
}

type Typed = 'years' | 'perDay' | 'heavyYears' | 'heavyPerDay' | 'quitYear';

function NumberField({ field }: { field: Typed }) {
  const { t, values, set, errorOf } = useSmokingForm();
  return (
    <TextField
      label={t(`details.smoking.${field}`)}
      inputMode="numeric"
      maxLength={24}
      autoFocus={field !== 'years' && !values[field]}
      value={values[field]}
      error={errorOf(field)}
      onChangeText={(typed) => set({ [field]: typed })}
    />
  );
}

function AmountField({ heavy, label }: { heavy?: boolean; label: string }) {
  const { t, values, set, errorOf } = useSmokingForm();
  const field = heavy ? 'heavyAmount' : 'amount';
  const hint = t('details.smoking.amountHint', { pack: CIGARETTES_IN_A_PACK });
  return (
    <>
      <Field
        label={label}
        hint={heavy || !values.cutDown ? hint : undefined}
        error={errorOf(field)}
      >
        <Chips<Amount>
          label={label}
          options={AMOUNTS.map((value) => ({
            value,
            label: t(`details.smoking.amounts.${value}`),
          }))}
          value={values[field]}
          onChange={(amount) => set({ [field]: amount })}
        />
      </Field>
      {values[field] === 'other' && <NumberField field={heavy ? 'heavyPerDay' : 'perDay'} />}
    </>
  );
}

function Fields() {
  const { t, values, set, errorOf } = useSmokingForm();
  const { cutDown } = values;
  const average = Math.round(averagePerDay(values));
  return (
    <>
      <NumberField field="years" />
      <Checkbox
        label={t('details.smoking.cutDown')}
        hint={t('details.smoking.cutDownHint')}
        checked={cutDown}
        onChange={(on) => set({ cutDown: on })}
      />
      {cutDown && (
        <>
          <NumberField field="heavyYears" />
          <AmountField heavy label={t('details.smoking.heavyAmount')} />
        </>
      )}
      <AmountField label={t(cutDown ? 'details.smoking.lightAmount' : 'details.smoking.amount')} />
      {cutDown && average > 0 && Number.isFinite(average) && (
        <Text preset="smallStrong">{t('details.smoking.average', { perDay: average })}</Text>
      )}
      <Field label={t('details.smoking.quit')} error={errorOf('quit')}>
        <Chips<boolean | null>
          label={t('details.smoking.quit')}
          options={[
            { value: false, label: t('details.smoking.stillSmoke') },
            { value: true, label: t('details.smoking.haveQuit') },
          ]}
          value={values.quit}
          onChange={(quit) => set({ quit })}
        />
      </Field>
      {values.quit && <NumberField field="quitYear" />}
    </>
  );
}
