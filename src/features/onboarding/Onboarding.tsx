import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { Form, useForm } from 'react-final-form';
import { holdUpdates } from '../../services/app/updates';
import { useGuidanceOf } from '../../services/content/useGuidanceOf';
import { now, today } from '../../services/device/clock';
import { deviceLocale } from '../../services/device/locale';
import { currentPerson, save, useCommon } from '../../services/plan';
import { storage } from '../../services/storage';
import { useValues } from '../../services/ui/forms';
import { usageCounts } from '../../services/usage-counts';
import type { Listing } from '../../shared/content/guidance';
import { useWords, WordsProvider } from '../../shared/i18n';
import { wordsIn } from '../../shared/i18n/words';
import {
  forNewPerson,
  GoneError,
  isAnswered,
  newProfile,
  QUESTIONS,
  type Change,
  type Edit,
  type Person,
  type Question,
} from '../../shared/stored';
import { Attempts, Button, ProgressBar, Screen } from '../../shared/ui';
import type { ScreenProps } from '../../shared/ui/navigation';
import { parseAge, problemOf, type FirstAnswers } from './answers';
import {
  chosenJurisdiction,
  placeFromLocale,
  placeFromProfile,
  placeOf,
  placeProblem,
  withAreaIn,
} from './place';
import { QuestionFields } from './QuestionFields';
import { RegionFields } from './RegionFields';

/** Only an empty device's own person is made by their answers. One who was added may since have been removed. */
function forFirstQuestions(edit: Edit<Person>): Change {
  const { id, name } = currentPerson();
  return (data) => {
    if (name !== null && !data.people.some((person) => person.id === id)) throw new GoneError();
    return forNewPerson(id, edit)(data);
  };
}

async function finish(answers: FirstAnswers, jurisdictions: Listing[]) {
  const profile = newProfile({
    ...Object.fromEntries(QUESTIONS.map((question) => [question, answers[question]])),
    ...placeOf(answers, jurisdictions),
    age: Number(parseAge(answers.age)),
    ageAnsweredOn: today(),
    updatedAt: now(),
  });
  const saved = await save(forFirstQuestions({ profile, draft: null }));
  if (saved) void usageCounts.count('onboarding_done');
}

/** Someone who is added most often lives where the others do. It is shown, and can be changed. */
function likelyPlace(jurisdictions: Listing[]) {
  const other = storage.store.getState().people.find(isAnswered);
  return other
    ? placeFromProfile(other.profile, jurisdictions)
    : placeFromLocale(deviceLocale(), jurisdictions);
}

/** One form across several screens, so that the system's Back steps through the questions. */
export function OnboardingForm({ children }: { children: ReactNode }) {
  const { jurisdictions } = useCommon();
  const [initialValues] = useState(() => ({
    ...likelyPlace(jurisdictions),
    ...withAreaIn(currentPerson().draft),
  }));
  return (
    <Form<FirstAnswers>
      initialValues={initialValues}
      onSubmit={(answers) => finish(answers, jurisdictions)}
      subscription={{}}
    >
      {() => (
        <>
          {children}
          <KeepDraft />
        </>
      )}
    </Form>
  );
}

/** Saves each answer as it is given, so that closing the app loses none. */
function KeepDraft() {
  const form = useForm<FirstAnswers>();
  useEffect(() => {
    let last = form.getState().values;
    return form.subscribe(
      ({ values }) => {
        if (values === last) return;
        last = values;
        const keep = ({ profile }: Person) => (profile ? {} : { draft: values });
        void storage.saveQuietly(forFirstQuestions(keep));
      },
      { values: true },
    );
  }, [form]);
  return null;
}

type StepProps = Omit<ComponentProps<typeof Screen>, 'children'> & {
  action: string;
  valid: boolean;
  /** Only a wrong age disables the button. Otherwise it says what is missing. */
  disabled?: boolean;
  onDone: () => void;
  children: (next: () => void) => ReactNode;
};

function Step({ action, valid, disabled, onDone, children, ...screen }: StepProps) {
  const [attempts, setAttempts] = useState(0);
  const next = () => (valid ? onDone() : setAttempts(attempts + 1));
  useEffect(holdUpdates, []);
  return (
    <Attempts value={attempts}>
      <Screen
        {...screen}
        footer={<Button kind="primary" label={action} disabled={disabled} onPress={next} />}
      >
        {children(next)}
      </Screen>
    </Attempts>
  );
}

/**
 * Only the top two steps can be seen, even during a swipe back. Letting go of the others one at a
 * time spares each answer from redrawing them, and the last tap from tearing them all down.
 */
const useIsBuried = (key: string) =>
  useNavigationState(({ routes }) => routes.slice(0, -2).some((route) => route.key === key));

export const RegionStep = (props: ScreenProps<'Region'>) =>
  !useIsBuried(props.route.key) && <RegionPage {...props} />;

export const QuestionStep = (props: ScreenProps<Question>) =>
  !useIsBuried(props.route.key) && <QuestionPage {...props} />;

function RegionPage({ navigation }: ScreenProps<'Region'>) {
  const { t } = useWords();
  const { jurisdictions } = useCommon();
  const { values } = useValues<FirstAnswers>();
  return (
    <Step
      root={currentPerson().name !== null}
      title={t('region.title')}
      action={t('common.next')}
      valid={!placeProblem(values, jurisdictions)}
      onDone={() => navigation.navigate(QUESTIONS[0])}
    >
      {() => <RegionFields />}
    </Step>
  );
}

function QuestionPage({ navigation, route: { name: question } }: ScreenProps<Question>) {
  const { language } = useWords();
  const form = useForm<FirstAnswers>();
  const { jurisdictions } = useCommon();
  const { values } = useValues<FirstAnswers>();
  const { guidance } = useGuidanceOf(chosenJurisdiction(values, jurisdictions)?.id);
  // They have no plan yet, so the app's own words are not yet those of where they live.
  const { name } = currentPerson();
  const { t } = wordsIn(language, guidance?.usage, undefined, name);
  const number = QUESTIONS.indexOf(question) + 1;
  const following = QUESTIONS[number];
  const valid = !problemOf(question, values);

  // A browser's Forward button can carry the person past a step that they left invalid.
  function submit() {
    const skipped = QUESTIONS.find((other) => problemOf(other, values));
    if (placeProblem(values, jurisdictions)) navigation.popTo('Region');
    else if (skipped) navigation.popTo(skipped);
    else void form.submit();
  }

  return (
    <Step
      title={t(`questions.${question}.title`)}
      lead={<ProgressBar number={number} total={QUESTIONS.length} />}
      action={t(following ? 'common.next' : 'questions.finish')}
      valid={valid}
      disabled={question === 'age' && !valid}
      onDone={() => (following ? navigation.navigate(following) : submit())}
    >
      {(next) => (
        <WordsProvider language={language} usage={guidance?.usage} name={name}>
          <QuestionFields question={question} doctorNote={guidance?.doctorNote} onSubmit={next} />
        </WordsProvider>
      )}
    </Step>
  );
}
