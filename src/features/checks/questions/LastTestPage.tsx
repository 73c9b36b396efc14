import { useState } from 'react';
import { now, useToday } from '../../../services/device/clock';
import { useCheck, usePerson, useProfile } from '../../../services/plan';
import { useValues } from '../../../services/ui/forms';
import type { CheckId } from '../../../shared/content/ids';
import type { Check } from '../../../shared/content/schemas/check';
import { isRoughDate } from '../../../shared/dates';
import { useWords } from '../../../shared/i18n';
import { deleteRecord, recordTest, setLastTest } from '../../../shared/stored';
import { together } from '../../../shared/stored/changes';
import { Chips, Field, Revealed } from '../../../shared/ui';
import { DoneOnField, ResultField, TestField } from '../records/RecordFields';
import {
  blankRecord,
  fieldsOf,
  recordProblems,
  valuesOf,
  type RecordValues,
} from '../records/recordForm';
import { Page, useRun } from './Page';

const NO_DATE = ['never', 'long_ago', 'unknown'] as const;

/** Choosing a year clears `noDate`, and the other way round. */
type Values = RecordValues & { noDate: (typeof NO_DATE)[number] | null };

export function LastTestPage({ checkId }: { checkId: CheckId }) {
  const { t } = useWords();
  const check = useCheck(checkId);
  const profile = useProfile();
  const today = useToday();
  const id = `${useRun().id}/${checkId}`;
  const given = usePerson(({ records }) => records.find((record) => record.id === id));
  const undated = usePerson(({ choices }) => choices.lastTests[checkId]);
  return (
    <Page<Values>
      title={t('details.lastTest.title')}
      about={check.name}
      why={check.summary}
      initialValues={{
        ...(given ? valuesOf(given) : blankRecord(check)),
        noDate: given ? null : (undated ?? null),
      }}
      validate={(values) => (values.noDate ? {} : recordProblems(values, profile, today))}
      toChange={(values) =>
        values.noDate
          ? together(deleteRecord(id), setLastTest(checkId, values.noDate))
          : recordTest({ ...fieldsOf(values), id, checkId, followed: false, createdAt: now() })
      }
    >
      <Fields check={check} />
    </Page>
  );
}

function Fields({ check }: { check: Check }) {
  const { t } = useWords();
  const { values, set } = useValues<Values>();
  const [cleared, setCleared] = useState(0);
  return (
    <>
      <DoneOnField
        key={cleared}
        label={t('details.lastTest.year')}
        onChange={() => set({ noDate: null })}
      />
      <Field label={t('details.lastTest.or')}>
        <Chips<Values['noDate']>
          label={t('details.lastTest.or')}
          options={NO_DATE.map((value) => ({ value, label: t(`details.lastTest.${value}`) }))}
          value={values.noDate}
          onChange={(noDate) => {
            set({ noDate, doneOn: '' });
            setCleared(cleared + 1);
          }}
        />
      </Field>
      {isRoughDate(values.doneOn) && (
        <Revealed>
          <TestField check={check} />
          <ResultField />
        </Revealed>
      )}
    </>
  );
}
