import { useNavigationState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Form, useForm } from 'react-final-form';
import { now, today } from '../../services/clock';
import { deviceLocale } from '../../services/locale';
import { save } from '../../services/storage';
import { usageCounts } from '../../services/usage-counts';
import { useWords } from '../../shared/i18n';
import { guessFromLocale } from '../../shared/i18n/locale';
import type { ScreenProps } from '../../shared/navigation';
import { Text } from '../../shared/ui';
import { QUESTIONS, type Question } from '../../shared/vocabulary';
import { ageAnswer, regionOf, validate, type Answers } from './answers';
import { QuestionPage } from './QuestionPage';
import { RegionPage } from './RegionPage';
import { Welcome } from './Welcome';

async function finish(answers: Answers) {
  const profile = {
    ...answers,
    ...regionOf(answers),
    ...ageAnswer(answers.age, today()),
    updatedAt: now(),
  };
  if (await save(() => ({ profile }))) void usageCounts.count('onboarding_done');
}

/** One form across several screens, so that the system's Back steps through the questions. */
export function OnboardingForm({ children }: { children: ReactNode }) {
  const [initialValues] = useState<Partial<Answers>>(() => {
    const { region, countryCode } = guessFromLocale(deviceLocale());
    return { region, countryCode, healthRegion: null };
  });
  return (
    <Form<Answers>
      initialValues={initialValues}
      validate={validate}
      onSubmit={finish}
      subscription={{}}
    >
      {() => children}
    </Form>
  );
}

export const WelcomeStep = ({ navigation }: ScreenProps<'Welcome'>) => (
  <Welcome onDone={() => navigation.navigate('Region')} />
);

export function RegionStep({ navigation }: ScreenProps<'Region'>) {
  const { t } = useWords();
  return <RegionPage action={t('common.next')} onDone={() => navigation.navigate(QUESTIONS[0])} />;
}

export function QuestionStep({ navigation, route }: ScreenProps<Question>) {
  const { t } = useWords();
  const form = useForm<Answers>();
  const number = QUESTIONS.indexOf(route.name) + 1;
  const next = QUESTIONS[number];
  // Only the top two steps can be seen, even during a swipe back. Letting go of the others one at
  // a time spares the last tap from tearing them all down.
  const buried = useNavigationState(({ routes }) =>
    routes.slice(0, -2).some(({ key }) => key === route.key),
  );
  if (buried) return null;

  // A browser's Forward button can carry the person past a step that they left invalid.
  function submit() {
    const problems = validate(form.getState().values);
    const skipped = QUESTIONS.find((question) => problems[question]);
    if (problems.region ?? problems.countryCode) navigation.popTo('Region');
    else if (skipped) navigation.popTo(skipped);
    else void form.submit();
  }

  return (
    <QuestionPage
      question={route.name}
      corner={
        <Text preset="small" tone="muted">
          {t('questions.progress', { number, total: QUESTIONS.length })}
        </Text>
      }
      action={t(next ? 'common.next' : 'questions.finish')}
      onDone={() => (next ? navigation.navigate(next) : submit())}
    />
  );
}
