import { now, useToday } from '../../../services/device/clock';
import { useValues } from '../../../services/ui/forms';
import { useProfile } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { CIGARETTES_IN_A_PACK } from '../../../shared/screening';
import { editProfile } from '../../../shared/stored';
import { Chips, Field, TextField } from '../../../shared/ui';
import { Page } from './Page';
import {
  MOST_PER_DAY,
  PACKS,
  smokingProblems,
  smokingValues,
  toSmoking,
  type SmokingProblem,
  type SmokingValues,
} from './smokingForm';

const AMOUNTS = [...(Object.keys(PACKS) as (keyof typeof PACKS)[]), 'other'] as const;

export function SmokingPage() {
  const { t } = useWords();
  const profile = useProfile();
  const today = useToday();
  return (
    <Page
      title={t('details.smoking.title')}
      why={t('details.smoking.why')}
      initialValues={smokingValues(profile, today)}
      validate={(values) => smokingProblems(values, profile, today)}
      toChange={(values) => editProfile({ smoking: toSmoking(values, today) }, now())}
    >
      <Fields />
    </Page>
  );
}

function Fields() {
  const { t } = useWords();
  const { values, problems, attempted, set } = useValues<SmokingValues, SmokingProblem>();
  const errorOf = (field: keyof SmokingValues) => {
    const problem = attempted ? problems[field] : undefined;
    return problem && t(`details.smoking.problems.${problem}`, { max: MOST_PER_DAY });
  };
  const number = (field: 'years' | 'perDay' | 'quitYear') => (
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
  return (
    <>
      {number('years')}
      <Field
        label={t('details.smoking.amount')}
        hint={t('details.smoking.amountHint', { pack: CIGARETTES_IN_A_PACK })}
        error={errorOf('amount')}
      >
        <Chips<SmokingValues['amount']>
          label={t('details.smoking.amount')}
          options={AMOUNTS.map((value) => ({
            value,
            label: t(`details.smoking.amounts.${value}`),
          }))}
          value={values.amount}
          onChange={(amount) => set({ amount })}
        />
      </Field>
      {values.amount === 'other' && number('perDay')}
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
      {values.quit && number('quitYear')}
    </>
  );
}
