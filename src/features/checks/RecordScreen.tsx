import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { newId } from '../../services/ids';
import { now, useToday } from '../../services/clock';
import { useProfile } from '../../services/plan';
import { save, useStored } from '../../services/storage';
import { checks } from '../../shared/content/guidelines';
import { addMonths } from '../../shared/dates';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { earliestBirthDay } from '../../shared/screening';
import { deleteRecord, saveRecord, type Change } from '../../shared/stored/changes';
import {
  Button,
  Checkbox,
  Confirm,
  ConfirmedButton,
  DateInput,
  Field,
  Radios,
  Screen,
  ScrollToTop,
  Segments,
  Text,
  TextField,
} from '../../shared/ui';
import { blankRecord, MAX_NOTE_LENGTH, recordProblems, type RecordValues } from './recordForm';

const QUICK_YEARS = [0, 1, 2];

export function RecordScreen({ route, navigation }: ScreenProps<'Record'>) {
  const { t, say } = useWords();
  const { checkId, recordId, doneOn } = route.params;
  const { name, tests } = checks[checkId];
  const today = useToday();
  const limits = { min: earliestBirthDay(useProfile()), max: today };
  const existing = useStored(({ records }) => records.find(({ id }) => id === recordId));

  // One id for the life of the form, so that a second tap on Save adds no second record.
  const [id] = useState(() => recordId ?? newId());
  const [initial] = useState<RecordValues>(() =>
    existing ? { ...existing, note: existing.note ?? '' } : blankRecord(checkId, doneOn),
  );
  const [values, setValues] = useState(initial);
  const [attempts, setAttempts] = useState(0);
  const edit = (part: Partial<RecordValues>) => setValues((before) => ({ ...before, ...part }));
  const problems = recordProblems(values, limits);
  const errorOf = (field: keyof typeof problems) => {
    const problem = problems[field];
    const shown = attempts > 0 || field === 'note';
    return shown && problem ? t(`record.${problem}`, { max: MAX_NOTE_LENGTH }) : '';
  };

  const [finished, setFinished] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(values !== initial && !finished, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);
  const finish = async (change: Change) => setFinished(await save(change));

  function submit() {
    const { test, note } = values;
    if (!test || problems.doneOn) return setAttempts(attempts + 1);
    if (problems.note) return;
    const createdAt = existing?.createdAt ?? now();
    void finish(saveRecord({ ...values, id, checkId, test, note: note.trim() || null, createdAt }));
  }

  return (
    <Screen
      title={t(recordId ? 'record.edit' : 'record.add')}
      footer={<Button kind="primary" label={t('common.save')} onPress={submit} />}
    >
      {/* The date and the test may have scrolled out of sight. */}
      <ScrollToTop on={attempts} />
      <Text tone="muted">{say(name)}</Text>
      <Field label={t('record.date')} hint={t('record.dateHint')} error={errorOf('doneOn')}>
        <Segments
          label={t('record.quick')}
          options={QUICK_YEARS.map((count) => ({
            value: addMonths(today, -12 * count),
            label: count ? t('record.yearsAgo', { count }) : t('record.today'),
          }))}
          value={values.doneOn}
          onChange={(day) => edit({ doneOn: day })}
        />
        <DateInput
          label={t('record.date')}
          value={values.doneOn}
          limits={limits}
          today={today}
          onChange={(day) => edit({ doneOn: day })}
        />
      </Field>
      {tests.length > 1 && (
        <Field label={t('record.which')} error={errorOf('test')}>
          <Radios
            label={t('record.which')}
            options={[...tests, 'unsure' as const].map((value) => ({
              value,
              label: t(value === 'unsure' ? 'answers.unsure' : `tests.${value}`),
            }))}
            value={values.test}
            onChange={(test) => edit({ test })}
          />
        </Field>
      )}
      <Field label={t('record.result')}>
        <Checkbox
          label={t('record.followUp')}
          checked={values.needsFollowUp}
          onChange={(needsFollowUp) => edit({ needsFollowUp })}
        />
      </Field>
      <TextField
        multiline
        label={t('record.note')}
        value={values.note}
        error={errorOf('note')}
        onChangeText={(note) => edit({ note })}
      />
      {existing && (
        <ConfirmedButton
          kind="link"
          icon={Trash}
          label={t('record.delete')}
          title={t('record.deleteTitle')}
          text={t('record.deleteText')}
          action={t('common.delete')}
          onConfirm={() => finish(deleteRecord(id))}
        />
      )}
      {leaving && (
        <Confirm
          title={t('record.discardTitle')}
          text={t('record.discardText')}
          action={t('record.discard')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
