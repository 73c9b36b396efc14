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
} from '../../../shared/stored';
import type { CheckRecord } from '../../../shared/stored/schemas';
import { AfterFirstPaint, Checkbox, Confirm, ConfirmedButton } from '../../../shared/ui';
import { testName } from '../../../shared/wording/explain';
import { DoneOnField, NoteField, ResultField, ReturnField, TestField } from './RecordFields';
import {
  blankRecord,
  fieldsOf,
  recordProblems,
  twinOf,
  unorderedWith,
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
  const records = usePerson((person) => person.records);
  const booking = usePerson((person) => appointmentFor(person, checkId));
  const [stored] = useState(() => records.find(({ id }) => id === recordId));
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
    const change = stored
      ? editRecord(stored.id, own)
      : recordTest(record, fitsBooking(record.doneOn) ? wasBooked : booked);
    const nameOf = (it: CheckRecord) => testName(it, check, words);
    const commit = () =>
      savePerson(change, {
        say: t('record.saved', { test: nameOf(record), date: words.date(record.doneOn) }),
        onSaved: close,
      });

    const unordered = unorderedWith(record, records, check);
    const other = unordered ?? (stored ? undefined : twinOf(record, records));
    if (!other) return commit();
    const [first, second] =
      unordered?.result === 'abnormal' && record.result !== 'abnormal'
        ? [other, record]
        : [record, other];
    const blanks = { when: words.when(other.doneOn), first: nameOf(first), second: nameOf(second) };
    setDoubt({ kind: unordered ? 'order' : 'duplicate', blanks, commit });
  }

  return (
    <EditForm
      initialValues={stored ? valuesOf(stored) : blankRecord(check, booked ? booking?.day : '')}
      validate={(values) => recordProblems(values, profile, today, stored)}
      onSave={onSave}
    >
      <FormScreen title={t(stored ? 'record.edit' : 'record.add')} about={check.name}>
        <DoneOnField exact label={t('record.date')} />
        {booking && (
          <BookedVisit
            day={booking.day}
            fits={fitsBooking}
            checked={wasBooked}
            onChange={setWasBooked}
          />
        )}
        <AfterFirstPaint>
          <TestField check={check} />
          <ResultField />
          <ReturnField />
          <NoteField />
          {stored && <DeleteRecord id={stored.id} />}
        </AfterFirstPaint>
        {doubt && <Question {...doubt} onClose={() => setDoubt(undefined)} />}
      </FormScreen>
    </EditForm>
  );
}

/** Something to ask before a record is saved. */
type Doubt = {
  kind: 'duplicate' | 'order';
  blanks: Record<'when' | 'first' | 'second', string>;
  commit: () => Promise<boolean>;
};

function Question({ kind, blanks, commit, onClose }: Doubt & { onClose: () => void }) {
  const { t } = useWords();
  return (
    <Confirm
      title={t(`record.${kind}.title`)}
      text={t(`record.${kind}.text`, blanks)}
      action={t(`record.${kind}.action`)}
      onConfirm={commit}
      onClose={onClose}
    />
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
