import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { now, useToday } from '../../../services/device/clock';
import { newId } from '../../../services/device/ids';
import { savePerson, useCheck, usePerson, useProfile } from '../../../services/plan';
import {
  changedFields,
  EditForm,
  FormScreen,
  useFormControls,
  type Saving,
} from '../../../services/ui/forms';
import { visitFor } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import {
  appointmentFor,
  deleteRecord,
  editRecord,
  putRecord,
  recordTest,
  together,
} from '../../../shared/stored';
import type { CheckRecord } from '../../../shared/stored/schemas';
import { AfterFirstPaint, Confirm, ConfirmedButton, Text } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/navigation';
import { testName } from '../../../shared/wording/explain';
import { unorderedPairs } from './order';
import { OrderQuestion } from './OrderQuestion';
import { DoneOnField, NoteField, ResultField, ReturnField, TestField } from './RecordFields';
import { blankRecord, fieldsOf, recordProblems, twinOf, valuesOf } from './recordForm';
import { VisitField, type VisitValues } from './VisitField';

export function RecordScreen({ route }: ScreenProps<'Record'>) {
  const words = useWords();
  const { t } = words;
  const { checkId, recordId, goal, resultOnly } = route.params;
  const check = useCheck(checkId);
  const profile = useProfile();
  const today = useToday();
  const records = usePerson((person) => person.records);
  const appointments = usePerson((person) => person.appointments);
  const [stored] = useState(() => records.find(({ id }) => id === recordId));
  const awaited = resultOnly && stored;
  // One id for the life of the form, so that saving twice adds no second record.
  const [id] = useState(newId);
  const [doubt, setDoubt] = useState<Doubt>();

  const bookedOn = goal && appointmentFor({ appointments }, checkId, goal)?.day;
  const visitOf = ({ doneOn }: VisitValues) =>
    stored ? undefined : visitFor({ appointments }, { checkId, doneOn }, goal);

  function onSave(values: VisitValues, { initial, close }: Saving<VisitValues>) {
    const fields = fieldsOf(values);
    const record = { id, checkId, createdAt: now(), followed: false, ...stored, ...fields };
    const changed = changedFields(fields, fieldsOf(initial));
    const own = Object.fromEntries(changed.map((key) => [key, fields[key]]));
    const visit = visitOf(values);
    const ended = visit?.sure || values.wasVisit ? visit : undefined;

    function commit(narrowed: CheckRecord[] = []) {
      const saved = narrowed.find((it) => it.id === record.id) ?? record;
      const change = together(
        stored ? editRecord(stored.id, own) : recordTest(record, ended),
        ...narrowed.map(({ id: other, doneOn }) => editRecord(other, { doneOn })),
      );
      const blanks = { test: testName(saved, check, words), date: words.date(saved.doneOn) };
      return savePerson(change, { say: t('record.saved', blanks), onSaved: close });
    }
    // A test whose order is in doubt is asked only that: one question is enough.
    if (unorderedPairs(record, records, check, today).length > 0)
      return setDoubt({ record, commit });
    const twin = stored ? undefined : twinOf(record, records);
    return twin ? setDoubt({ record, twin, commit }) : commit();
  }

  return (
    <EditForm<VisitValues>
      initialValues={{
        ...(stored ? valuesOf(stored) : blankRecord(check, bookedOn)),
        wasVisit: null,
      }}
      validate={(values) => ({
        ...recordProblems(values, profile, today, stored),
        wasVisit:
          visitOf(values)?.sure === false && values.wasVisit === null ? 'unanswered' : undefined,
      })}
      onSave={onSave}
    >
      <FormScreen
        title={t(awaited ? 'record.addResult' : stored ? 'record.edit' : 'record.add')}
        about={check.name}
      >
        {awaited ? (
          <Text tone="muted">{`${testName(awaited, check, words)}, ${words.date(awaited.doneOn)}`}</Text>
        ) : (
          <DoneOnField exact label={t('record.date')} />
        )}
        {!stored && <VisitField checkId={checkId} goal={goal} />}
        <AfterFirstPaint unless={Boolean(awaited)}>
          {!awaited && <TestField check={check} />}
          <ResultField />
          <ReturnField />
          <NoteField />
          {stored && !awaited && <DeleteRecord id={stored.id} />}
        </AfterFirstPaint>
        {doubt && <Question {...doubt} onClose={() => setDoubt(undefined)} />}
      </FormScreen>
    </EditForm>
  );
}

/** Something to ask before a record is saved: whether it repeats its twin, or else which came first. */
type Doubt = {
  record: CheckRecord;
  twin?: CheckRecord;
  commit: (narrowed?: CheckRecord[]) => Promise<boolean>;
};

function Question({ record, twin, commit, onClose }: Doubt & { onClose: () => void }) {
  const { t, when } = useWords();
  return twin ? (
    <Confirm
      title={t('record.duplicate.title')}
      text={t('record.duplicate.text', { when: when(twin.doneOn) })}
      action={t('record.duplicate.action')}
      onConfirm={commit}
      onClose={onClose}
    />
  ) : (
    <OrderQuestion record={record} onAnswered={commit} onClose={onClose} />
  );
}

function DeleteRecord({ id }: { id: string }) {
  const { t } = useWords();
  const { close } = useFormControls();
  const record = usePerson(({ records }) => records.find((other) => other.id === id));
  return (
    <ConfirmedButton
      kind="link"
      icon={Trash}
      label={t('record.delete')}
      title={t('record.deleteTitle')}
      text={t('record.deleteText')}
      action={t('common.delete')}
      onConfirm={() =>
        savePerson(deleteRecord(id), {
          say: t('record.deleted'),
          undo: record && putRecord(record),
          onSaved: close,
        })
      }
    />
  );
}
