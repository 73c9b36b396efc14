import { now, useToday } from '../../../services/device/clock';
import { useGuidance, useProfile } from '../../../services/plan';
import { useValues } from '../../../services/ui/forms';
import type { Check } from '../../../shared/content/schemas/check';
import { useWords } from '../../../shared/i18n';
import { checklistOf } from '../../../shared/screening';
import { including } from '../../../shared/stored';
import { Checkbox, Chips, Field, FieldError, Revealed, space, Stack } from '../../../shared/ui';
import {
  healthProblems,
  healthValues,
  saveHealth,
  type Followed,
  type HealthValues,
} from './healthForm';
import { Page } from './Page';

export function HealthPage() {
  const { t } = useWords();
  const profile = useProfile();
  const guidance = useGuidance();
  const list = checklistOf(profile, useToday(), guidance);
  return (
    <Page
      title={t('details.health.title')}
      why={t('details.health.why')}
      initialValues={healthValues(profile)}
      validate={(values) => healthProblems(values, list.diagnoses)}
      toChange={(values, initial) => saveHealth(values, initial, guidance.checks, now())}
    >
      <Checklist {...list} />
    </Page>
  );
}

/** "None of these" comes last, so that the list is read first. */
function Checklist({ facts, diagnoses }: ReturnType<typeof checklistOf>) {
  const { t } = useWords();
  const { values, problems, attempted, set } = useValues<HealthValues>();
  const unlisted = (ids: string[], listed: string[]) => ids.filter((id) => !listed.includes(id));
  const tickNone = (none: boolean) =>
    set({
      none,
      facts: unlisted(values.facts, facts),
      hadBefore: unlisted(
        values.hadBefore,
        diagnoses.map(({ id }) => id),
      ),
    });
  return (
    <Stack role="group" aria-label={t('details.health.title')}>
      {facts.map((fact) => (
        <Checkbox
          key={fact}
          label={t(`details.health.facts.${fact}.short`)}
          hint={t(`details.health.facts.${fact}.hint`)}
          checked={values.facts.includes(fact)}
          onChange={(on) => set({ facts: including(values.facts, fact, on), none: false })}
        />
      ))}
      {diagnoses.map((check) => (
        <Diagnosis key={check.id} check={check} />
      ))}
      <Checkbox label={t('details.none')} checked={values.none} onChange={tickNone} />
      <FieldError>
        {attempted && problems.none ? t('details.health.unanswered') : undefined}
      </FieldError>
    </Stack>
  );
}

function Diagnosis({ check: { id, hadBefore: label } }: { check: Check }) {
  const { t } = useWords();
  const { hadBefore, assessed } = useProfile();
  const { values, attempted, set } = useValues<HealthValues>();
  const checked = values.hadBefore.includes(id);
  const question = t('details.health.followed');
  const Asked = hadBefore.includes(id) ? Stack : Revealed;
  const options: { value: Followed; label: string }[] = [
    { value: 'followed', label: t('answers.yes') },
    { value: 'no', label: t('answers.no') },
  ];
  if (hadBefore.includes(id) && assessed[id] === 'routine')
    options.push({ value: 'routine', label: t('verdict.short.routine') });
  return (
    <>
      <Checkbox
        label={label}
        checked={checked}
        onChange={(on) => set({ hadBefore: including(values.hadBefore, id, on), none: false })}
      />
      {checked && (
        <Asked>
          <Stack style={{ paddingLeft: space.xl, paddingBottom: space.m }}>
            <Field
              label={question}
              error={attempted && !values.followed[id] ? t('problems.unanswered') : undefined}
            >
              <Chips
                label={`${label}. ${question}`}
                options={options}
                value={values.followed[id]}
                onChange={(answer) => set({ followed: { ...values.followed, [id]: answer } })}
              />
            </Field>
          </Stack>
        </Asked>
      )}
    </>
  );
}
