import type { ReactNode } from 'react';
import { useToday } from '../../../services/device/clock';
import { useValues } from '../../../services/ui/forms';
import { useProfile } from '../../../services/plan';
import { addMonths, monthName, twoDigits, yearOf } from '../../../shared/dates';
import { useWords } from '../../../shared/i18n';
import { currentAge, dayOfTurning } from '../../../shared/screening';
import { FAMILY_CANCERS, type Detail, type Profile } from '../../../shared/stored';
import { including } from '../../../shared/stored/changes';
import { Checkbox, Chips, Radios, Stack } from '../../../shared/ui';
import { optionsOf, type Choice } from '../../../shared/wording/answers';
import { mustAnswer, Page, Unanswered, useEditAnswers } from './Page';

type Answer<D extends Detail> = { answer: Profile[D] };

function DetailPage({
  detail,
  title,
  children,
}: {
  detail: Detail;
  title?: string;
  children: ReactNode;
}) {
  const { t } = useWords();
  const edit = useEditAnswers();
  return (
    <Page
      title={title ?? t(`details.${detail}.title`)}
      why={t(`details.${detail}.why`)}
      initialValues={{ answer: useProfile()[detail] }}
      validate={mustAnswer}
      toChange={({ answer }) => edit({ [detail]: answer })}
    >
      {children}
      <Unanswered />
    </Page>
  );
}

/** Any further question that is one of its declared choices. */
export const ChoicePage = ({ detail }: { detail: Detail }) => (
  <DetailPage detail={detail}>
    <Options detail={detail} />
  </DetailPage>
);

function Options({ detail }: { detail: Detail }) {
  const words = useWords();
  const { values, set } = useValues<{ answer: Choice | null }>();
  return (
    <Radios<Choice | null>
      label={words.t(`details.${detail}.title`)}
      options={optionsOf(detail, words)}
      value={values.answer}
      onChange={(answer) => set({ answer })}
    />
  );
}

export const CancersPage = () => (
  <DetailPage detail="relativesHad">
    <Cancers />
  </DetailPage>
);

function Cancers() {
  const { t } = useWords();
  const { values, set } = useValues<Answer<'relativesHad'>>();
  const ticked = Array.isArray(values.answer) ? values.answer : undefined;
  return (
    <Stack role="group" aria-label={t('details.relativesHad.title')}>
      {FAMILY_CANCERS.map((cancer) => (
        <Checkbox
          key={cancer}
          label={t(`cancers.${cancer}.name`)}
          checked={Boolean(ticked?.includes(cancer))}
          onChange={(on) => {
            const answer = including(ticked ?? [], cancer, on);
            // Unticking the last one is not the same as saying "none of these".
            set({ answer: answer.length > 0 ? answer : null });
          }}
        />
      ))}
      <Checkbox
        label={t('details.none')}
        checked={ticked?.length === 0}
        onChange={(on) => set({ answer: on ? [] : null })}
      />
      <Checkbox
        label={t('answers.unsure')}
        checked={values.answer === 'unsure'}
        onChange={(on) => set({ answer: on ? 'unsure' : null })}
      />
    </Stack>
  );
}

/** A year of months, and one more, since the birthday may fall on either side of today. */
const MONTHS_OFFERED = 13;

export function BornInPage() {
  const { t, language, date } = useWords();
  const profile = useProfile();
  const today = useToday();
  // Counted from the answered age alone, so that a wrong month can be put right.
  const answered = { ...profile, bornIn: null };
  const age = currentAge(answered, today);
  const options = Array.from({ length: MONTHS_OFFERED }, (_, index) => {
    const day = addMonths(dayOfTurning(answered, age), index);
    const month = Number(day.slice(5, 7));
    const label = index % 12 === 0 ? date(day.slice(0, 7)) : monthName(month, language);
    return { value: `${yearOf(day) - age - 1}-${twoDigits(month)}`, label };
  });
  const title = t('details.bornIn.title', { age: age + 1 });
  return (
    <DetailPage detail="bornIn" title={title}>
      <Months label={title} options={options} />
    </DetailPage>
  );
}

function Months(props: { label: string; options: { value: string; label: string }[] }) {
  const { values, set } = useValues<Answer<'bornIn'>>();
  return (
    <Chips<string | null> {...props} value={values.answer} onChange={(answer) => set({ answer })} />
  );
}
