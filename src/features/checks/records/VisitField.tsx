import { usePerson } from '../../../services/plan';
import { useValues } from '../../../services/ui/forms';
import { visitFor } from '../../../shared/access';
import type { CheckId } from '../../../shared/content/ids';
import { useWords } from '../../../shared/i18n';
import type { Goal } from '../../../shared/stored';
import { Chips, Field } from '../../../shared/ui';
import type { RecordValues } from './recordForm';

/** A record's values, with whether it was the booked visit. Null until the person says. */
export type VisitValues = RecordValues & { wasVisit: boolean | null };

/** Asks whether a test on another day than an appointment's was that appointment. */
export function VisitField({ checkId, goal }: { checkId: CheckId; goal: Goal | undefined }) {
  const { t, date } = useWords();
  const appointments = usePerson((person) => person.appointments);
  const { values, problems, attempted, set } = useValues<VisitValues>();
  const visit = visitFor({ appointments }, { checkId, doneOn: values.doneOn }, goal);
  if (!visit || visit.sure) return null;
  const label = t('record.wasBooked', { date: date(visit.day) });
  return (
    <Field
      label={label}
      error={attempted && problems.wasVisit ? t('problems.unanswered') : undefined}
    >
      <Chips<boolean | null>
        label={label}
        options={[
          { value: true, label: t('answers.yes') },
          { value: false, label: t('record.keepBooking') },
        ]}
        value={values.wasVisit}
        onChange={(wasVisit) => set({ wasVisit })}
      />
    </Field>
  );
}
