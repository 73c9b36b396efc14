import { useState } from 'react';
import { now, useToday } from '../../../services/device/clock';
import { savePerson, useCheck, useGuidance, usePerson } from '../../../services/plan';
import { EditForm, FormScreen, useValues, type Saving } from '../../../services/ui/forms';
import { byId } from '../../../shared/content/lookup';
import { useWords } from '../../../shared/i18n';
import { matterOf } from '../../../shared/screening';
import { setVerdict, undoVerdict, type Verdict } from '../../../shared/stored';
import { Card, FieldError, Radios, Revealed, Text } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/navigation';
import { healthName } from '../../../shared/wording/answers';
import { testName } from '../../../shared/wording/explain';
import {
  NO_RETURN,
  returnDateOf,
  returnProblem,
  returnValues,
  type ReturnValues,
} from '../records/returnForm';
import { ReturnInput } from '../records/ReturnInput';

type Values = ReturnValues & { verdict: Verdict | null };
type Props = { matter: ReturnType<typeof matterOf> };

/** Ends a "Get assessed" or a follow-up, or changes how it ended. The check may have left the plan. */
export function VerdictScreen({ route }: ScreenProps<'Verdict'>) {
  const { t } = useWords();
  const check = useCheck(route.params.checkId);
  const guidance = useGuidance();
  const person = usePerson((all) => all);
  const today = useToday();
  // As the form opened, so that it never marks a result that another window has added since.
  const [matter] = useState(() => matterOf(check, { ...person, today }, guidance));
  const { given, dated } = matter;
  const month = today.slice(0, 7);
  const initialValues: Values = {
    verdict: given ?? null,
    ...(dated && given === 'date' ? returnValues(dated.returnOn, month) : NO_RETURN),
  };

  function validate(values: Values) {
    if (values.verdict !== 'date') return { verdict: values.verdict ? undefined : 'unanswered' };
    if (!values.returnIn) return { returnOn: 'unanswered' };
    const untouched = returnDateOf(values, month) === dated?.returnOn && dated.returnOn;
    return { returnOn: untouched ? undefined : returnProblem(values, month, today) };
  }

  function onSave(values: Values, { close }: Saving<Values>) {
    const verdict = values.verdict ?? 'undecided';
    const returnOn = returnDateOf(values, month);
    return savePerson(setVerdict(matter, { verdict, returnOn }, now()), {
      say: t(verdict === 'undecided' ? 'verdict.stillOpen' : 'verdict.saved'),
      undo: undoVerdict(matter, person, now()),
      onSaved: close,
    });
  }

  return (
    <EditForm initialValues={initialValues} validate={validate} onSave={onSave}>
      <FormScreen title={t('verdict.title')} about={check.name}>
        <Text tone="muted">{t('verdict.why')}</Text>
        <Subjects matter={matter} />
        <Fields matter={matter} from={month} />
      </FormScreen>
    </EditForm>
  );
}

/** All that the answer will be taken to cover, and the other checks that it changes. */
function Subjects({ matter: { checkId, unsettled, diagnoses, risks } }: Props) {
  const words = useWords();
  const { t } = words;
  const { checks } = useGuidance();
  const lines = [
    ...unsettled.map((record) =>
      t('verdict.result', {
        test: testName(record, byId(checks, checkId), words),
        date: words.date(record.doneOn),
      }),
    ),
    ...diagnoses.map((id) => byId(checks, id).hadBefore),
    ...risks.map((risk) => (risk === 'family' ? t('verdict.family') : healthName(risk, words))),
  ];
  const others = checks
    .filter(({ id }) => id !== checkId)
    .filter(({ id, endedBy }) => [id, ...endedBy].some((it) => diagnoses.includes(it)));
  if (lines.length === 0) return null;
  return (
    <Card gap="xs">
      <Text preset="small" tone="muted">
        {t('verdict.about')}
      </Text>
      {[...new Set(lines)].map((line) => (
        <Text key={line} preset="smallStrong">
          {line}
        </Text>
      ))}
      {others.length > 0 && (
        <Text preset="small" tone="muted">
          {t('verdict.alsoFor', { checks: others.map(({ shortName }) => shortName).join(', ') })}
        </Text>
      )}
    </Card>
  );
}

function Fields({ matter: { offered }, from }: Props & { from: string }) {
  const { t } = useWords();
  const { values, problems, attempted, set } = useValues<Values>();
  return (
    <>
      <Radios<Values['verdict']>
        label={t('verdict.title')}
        options={offered.map((value) => ({ value, label: t(`verdict.answers.${value}`) }))}
        value={values.verdict}
        onChange={(verdict) => set({ verdict })}
      />
      <FieldError>
        {attempted && problems.verdict ? t('problems.unanswered') : undefined}
      </FieldError>
      {values.verdict === 'date' && (
        <Revealed>
          <ReturnInput from={from} hint={t('verdict.fromToday')} />
        </Revealed>
      )}
    </>
  );
}
