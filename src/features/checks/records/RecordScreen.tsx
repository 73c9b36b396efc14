import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { now, useToday } from '../../../services/clock';
import { changedFields, EditForm, FormScreen, useFormControls } from '../../../services/forms';
import { newId } from '../../../services/ids';
import { saveAndTell } from '../../../services/messages';
import { useCheck, useProfile, useProgress } from '../../../services/person';
import { useStored } from '../../../services/storage';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { deleteRecord, editRecord, putRecord, recordTest } from '../../../shared/stored/changes';
import type { CheckRecord } from '../../../shared/stored/schemas';
import { AfterFirstPaint, Confirm, ConfirmedButton } from '../../../shared/ui';
import { testName } from '../../../shared/wording/explain';
import { DoneOnField, NoteField, ResultField, ReturnField, TestField } from './RecordFields';
import {
  blankRecord,
  fieldsOf,
  recordProblems,
  twinOf,
  valuesOf,
  type RecordValues,
} from './recordForm';

export function RecordScreen({ route }: ScreenProps<'Record'>) {
  const words = useWords();
  const { t } = words;
  const { checkId, recordId, booked } = route.params;
  const check = useCheck(checkId);
  const profile = useProfile();
  const today = useToday();
  const records = useStored((state) => state.records);
  const { booking } = useProgress(checkId);
  const [stored] = useState(() => records.find(({ id }) => id === recordId));
  // One id for the life of the form, so that saving twice adds no second record.
  const [id] = useState(newId);
  const [questioned, setQuestioned] = useState<{ record: CheckRecord; twin: CheckRecord }>();

  const saved = (record: Pick<CheckRecord, 'doneOn' | 'test'>) =>
    t('record.saved', { test: testName(record, check, words), date: words.date(record.doneOn) });
  const add = (record: CheckRecord) => saveAndTell(recordTest(record, booked), saved(record));

  function onSave(values: RecordValues, initial: RecordValues) {
    const fields = fieldsOf(values);
    if (stored) {
      const own = Object.fromEntries(
        changedFields(values, initial).map((key) => [key, fields[key]]),
      );
      return saveAndTell(editRecord(stored.id, own), saved(fields));
    }
    const record = { ...fields, id, checkId, createdAt: now() };
    const twin = twinOf(record, records);
    if (!twin) return add(record);
    setQuestioned({ record, twin });
    return false;
  }

  return (
    <EditForm
      initialValues={stored ? valuesOf(stored) : blankRecord(check, booked ? booking?.day : '')}
      validate={(values) => recordProblems(values, profile, today, stored)}
      onSave={onSave}
    >
      <FormScreen title={t(stored ? 'record.edit' : 'record.add')} about={check.name}>
        <DoneOnField exact label={t('record.date')} />
        <AfterFirstPaint>
          <TestField check={check} />
          <ResultField />
          <ReturnField />
          <NoteField />
          {stored && <DeleteRecord id={stored.id} />}
        </AfterFirstPaint>
        {questioned && (
          <Duplicate
            twin={questioned.twin}
            onSave={() => add(questioned.record)}
            onClose={() => setQuestioned(undefined)}
          />
        )}
      </FormScreen>
    </EditForm>
  );
}

type DuplicateProps = { twin: CheckRecord; onSave: () => Promise<boolean>; onClose: () => void };

function Duplicate({ twin, onSave, onClose }: DuplicateProps) {
  const { t, when } = useWords();
  const { close } = useFormControls();
  return (
    <Confirm
      title={t('record.duplicate.title')}
      text={t('record.duplicate.text', { when: when(twin.doneOn) })}
      action={t('record.duplicate.action')}
      onConfirm={async () => (await onSave()) && close()}
      onClose={onClose}
    />
  );
}

function DeleteRecord({ id }: { id: string }) {
  const { t } = useWords();
  const { close } = useFormControls();
  const record = useStored(({ records }) => records.find((other) => other.id === id));
  return (
    <ConfirmedButton
      kind="link"
      icon={Trash}
      label={t('record.delete')}
      title={t('record.deleteTitle')}
      text={t('record.deleteText')}
      action={t('common.delete')}
      onConfirm={async () =>
        (await saveAndTell(deleteRecord(id), t('record.deleted'), record && putRecord(record))) &&
        close()
      }
    />
  );
}
