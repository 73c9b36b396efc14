import { useState } from 'react';
import { useToday } from '../../../services/device/clock';
import { useGuidance, useProfile } from '../../../services/plan';
import { useValues } from '../../../services/ui/forms';
import { UNSURE_TEST } from '../../../shared/content/ids';
import type { Check } from '../../../shared/content/schemas/check';
import { yearOf } from '../../../shared/dates';
import { useWords } from '../../../shared/i18n';
import { intervalsOf } from '../../../shared/screening';
import { Button, Checkbox, Chips, Field, Radios, TextField } from '../../../shared/ui';
import { doneOnLimits, MAX_NOTE_LENGTH, type RecordProblem, type RecordValues } from './recordForm';
import { NO_RETURN } from './returnForm';
import { ReturnInput } from './ReturnInput';
import { RoughDateInput, YEARS_OFFERED } from './RoughDateInput';

/** The parts of a record, each inside a form of `RecordValues`. */

const RESULTS = ['normal', 'abnormal', 'pending', 'unknown'] as const;

function useRecordForm() {
  const { t } = useWords();
  const { values, problems, attempted, set } = useValues<RecordValues, RecordProblem>();
  return {
    values,
    set,
    errorOf(field: keyof RecordValues) {
      const problem = attempted || field === 'note' ? problems[field] : undefined;
      return problem && t(`record.${problem}`, { max: MAX_NOTE_LENGTH });
    },
  };
}

type DoneOnProps = { label: string; exact?: boolean; onChange?: () => void };

export function DoneOnField({ label, exact, onChange }: DoneOnProps) {
  const { t } = useWords();
  const today = useToday();
  const { values, set, errorOf } = useRecordForm();
  const length = YEARS_OFFERED - Number(Boolean(exact));
  return (
    <Field label={label} hint={t('record.dateHint')} error={errorOf('doneOn')}>
      <RoughDateInput
        exact={exact}
        label={label}
        value={values.doneOn}
        limits={doneOnLimits(useProfile(), today)}
        years={Array.from({ length }, (_, index) => yearOf(today) - index)}
        onChange={(doneOn) => {
          set({ doneOn });
          onChange?.();
        }}
      />
    </Field>
  );
}

export function TestField({ check }: { check: Check }) {
  const { t } = useWords();
  const { rules } = useGuidance();
  const { values, set, errorOf } = useRecordForm();
  const [all, setAll] = useState(false);
  if (check.tests.length < 2) return null;
  const listed = (id: string) => rules.some((rule) => intervalsOf(rule)?.[id]);
  const tests = check.tests.filter(
    ({ id, uncommon }) => all || !uncommon || id === values.test || listed(id),
  );
  return (
    <Field label={t('record.which')} error={errorOf('test')}>
      <Chips
        label={t('record.which')}
        options={[
          ...tests.map(({ id, name }) => ({ value: id, label: name })),
          { value: UNSURE_TEST, label: t('answers.unsure') },
        ]}
        value={values.test}
        onChange={(test) => set({ test })}
      />
      {tests.length < check.tests.length && (
        <Button tight kind="link" label={t('record.otherTests')} onPress={() => setAll(true)} />
      )}
    </Field>
  );
}

export function ResultField() {
  const { t } = useWords();
  const { values, set, errorOf } = useRecordForm();
  return (
    <Field label={t('record.result')} error={errorOf('result')}>
      <Radios<RecordValues['result']>
        label={t('record.result')}
        options={RESULTS.map((value) => ({ value, label: t(`record.results.${value}.label`) }))}
        value={values.result}
        onChange={(result) => set({ result })}
      />
      {values.result === 'abnormal' && (
        <Checkbox
          label={t('record.sinceBackToRoutine')}
          checked={values.backToRoutine}
          onChange={(backToRoutine) => set({ backToRoutine })}
        />
      )}
    </Field>
  );
}

export function ReturnField() {
  const { t } = useWords();
  const { values, set } = useRecordForm();
  const [open, setOpen] = useState(Boolean(values.returnIn));
  if (!open)
    return <Button kind="link" label={t('record.return.add')} onPress={() => setOpen(true)} />;
  const remove = () => {
    set(NO_RETURN);
    setOpen(false);
  };
  return (
    <>
      <ReturnInput from={values.doneOn} hint={t('record.return.hint')} />
      <Button tight kind="link" label={t('record.return.remove')} onPress={remove} />
    </>
  );
}

export function NoteField() {
  const { t } = useWords();
  const { values, set, errorOf } = useRecordForm();
  return (
    <TextField
      multiline
      label={t('record.note')}
      value={values.note}
      error={errorOf('note')}
      onChangeText={(note) => set({ note })}
    />
  );
}
