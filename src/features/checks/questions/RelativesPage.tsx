import { useProfile } from '../../../services/plan';
import { useValues } from '../../../services/ui/forms';
import { useWords } from '../../../shared/i18n';
import { withEntry, type FamilyCancer } from '../../../shared/stored';
import { Checkbox, Chips, Field, TextField } from '../../../shared/ui';
import { Page, useEditAnswers } from './Page';
import {
  asksUnusual,
  relativesProblems,
  relativesValues,
  toRelatives,
  type RelativesValues,
} from './relativesForm';

type Props = { cancer: FamilyCancer };

/** How many relatives had one cancer, and how young. */
export function RelativesPage({ cancer }: Props) {
  const { t } = useWords();
  const edit = useEditAnswers();
  return (
    <Page
      title={t('details.relatives.title', { cancer: t(`cancers.${cancer}.phrase`) })}
      why={t('details.relatives.why')}
      initialValues={relativesValues(useProfile().relativeDetails[cancer])}
      validate={(values) => relativesProblems(values, cancer)}
      toChange={(values) =>
        edit(({ relativeDetails }) => ({
          relativeDetails: withEntry(relativeDetails, cancer, toRelatives(values)),
        }))
      }
    >
      <Fields cancer={cancer} />
    </Page>
  );
}

function Fields({ cancer }: Props) {
  const { t } = useWords();
  const { values, problems, attempted, set } = useValues<RelativesValues>();
  const unanswered = (field: keyof RelativesValues) =>
    attempted && problems[field] ? t('problems.unanswered') : undefined;
  const [count, unusual] = [t('details.relatives.count'), t('details.relatives.unusual')];
  return (
    <>
      <Field label={count} error={unanswered('count')}>
        <Chips<RelativesValues['count']>
          label={count}
          options={([1, 2] as const).map((value) => ({
            value,
            label: t(`details.relatives.counts.${value}`),
          }))}
          value={values.count}
          onChange={(answer) => set({ count: answer })}
        />
      </Field>
      <TextField
        label={t(values.count === 2 ? 'details.relatives.youngest' : 'details.relatives.age')}
        hint={t('details.relatives.ageHint')}
        inputMode="numeric"
        maxLength={24}
        value={values.age}
        error={attempted && problems.age ? t('details.relatives.notAnAge') : undefined}
        onChangeText={(age) => set({ age, ageUnknown: false })}
      />
      <Checkbox
        label={t('details.relatives.ageUnknown')}
        checked={values.ageUnknown}
        onChange={(ageUnknown) => set({ ageUnknown, age: '' })}
      />
      {asksUnusual(cancer) && (
        <Field label={unusual} error={unanswered('unusual')}>
          <Chips<boolean | null>
            label={unusual}
            options={[
              { value: true, label: t('answers.yes') },
              { value: false, label: t('details.relatives.notUnusual') },
            ]}
            value={values.unusual}
            onChange={(answer) => set({ unusual: answer })}
          />
        </Field>
      )}
    </>
  );
}
