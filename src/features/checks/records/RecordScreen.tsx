import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { now, useToday } from '../../../services/device/clock';
import {
  changedFields,
  EditForm,
  FormScreen,
  useFormControls,
  useValues,
  type Saving,
} from '../../../services/ui/forms';
import { newId } from '../../../services/device/ids';
import { savePerson, useCheck, usePerson, useProfile } from '../../../services/plan';
import { isRoughDate, overlap, type Day } from '../../../shared/dates';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/ui/navigation';
import {
  appointmentFor,
  deleteRecord,
  editRecord,
  putRecord,
  recordTest,
  together,
} from '../../../shared/stored';
import type { CheckRecord } from '../../../shared/stored/schemas';
import { AfterFirstPaint, Checkbox, Confirm, ConfirmedButton, Text } from '../../../shared/ui';
import { testName } from '../../../shared/wording/explain';
import { unorderedPairs } from './order';
import { OrderQuestion } from './OrderQuestion';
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
  const { checkId, recordId, booked, resultOnly } = route.params;
  const check = useCheck(checkId);
  const profile = useProfile();
  const today = useToday();
  const records = usePerson((person) => person.records);
  const booking = usePerson((person) => appointmentFor(person, checkId));
  const [stored] = useState(() => records.find(({ id }) => id === recordId));
  const awaited = resultOnly && stored;
  // One id for the life of the form, so that saving twice adds no second record.
  const [id] = useState(newId);
  const [wasBooked, setWasBooked] = useState(true);
  const [doubt, setDoubt] = useState<Doubt>();

  /** Whether a test on this date can be the visit that they booked. */
  const fitsBooking = (doneOn: string) =>
    !stored &&
    booking !== undefined &&
    booking.day <= today &&
    isRoughDate(doneOn) &&
    overlap(doneOn, booking.day);

  function onSave(values: RecordValues, { initial, close }: Saving<RecordValues>) {
    const fields = fieldsOf(values);
    const record = { id, checkId, createdAt: now(), followed: false, ...stored, ...fields };
    const changed = changedFields(fields, fieldsOf(initial));
    const own = Object.fromEntries(changed.map((key) => [key, fields[key]]));
    const ended = fitsBooking(record.doneOn) ? wasBooked : booked;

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
    <EditForm
      initialValues={stored ? valuesOf(stored) : blankRecord(check, booked ? booking?.day : '')}
      validate={(values) => recordProblems(values, profile, today, stored)}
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
        {booking && (
          <BookedVisit
            day={booking.day}
            fits={fitsBooking}
            checked={wasBooked}
            onChange={setWasBooked}
          />
        )}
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

type VisitProps = {
  day: Day;
  fits: (doneOn: string) => boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

/** A rough date cannot tell by itself whether this was the booked visit. */
function BookedVisit({ day, fits, ...box }: VisitProps) {
  const { t, date } = useWords();
  const { doneOn } = useValues<RecordValues>().values;
  return (
    fits(doneOn) &&
    doneOn !== day && <Checkbox label={t('record.wasBooked', { date: date(day) })} {...box} />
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
