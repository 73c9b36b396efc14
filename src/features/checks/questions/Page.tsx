import { createContext, use, type ReactNode } from 'react';
import { EditForm, FormScreen, useFormControls, useValues } from '../../../services/ui/forms';
import { now } from '../../../services/device/clock';
import { savePerson, useGuidance } from '../../../services/plan';
import { required } from '../../../shared/content/lookup';
import { useWords } from '../../../shared/i18n';
import { editAnswers } from '../../../shared/screening';
import type { Edit, PersonChange, Profile } from '../../../shared/stored';
import { Button, FieldError, ProgressBar, Text } from '../../../shared/ui';

/** Where a question stands in its run. With no `step`, it was opened by itself. */
export type Run = {
  step?: { number: number; total: number };
  /** The main button's label, where that is not Save. */
  action?: string;
  /** Begins the id of each record made in this run, so that answering again replaces it. */
  id: string;
  onBack?: () => void;
  onSkip: () => void;
  onAnswered: () => void;
};

export const RunContext = createContext<Run | undefined>(undefined);

export const useRun = (): Run => required(use(RunContext), 'run of questions');

/** Makes the change that saves an answer. */
export function useEditAnswers() {
  const { checks } = useGuidance();
  return (edit: Edit<Profile>) => editAnswers(edit, checks, now());
}

type Props<T> = {
  title: string;
  about?: string;
  why: string;
  initialValues: T;
  validate: (values: T) => object;
  toChange: (values: T, initial: T) => PersonChange;
  children: ReactNode;
};

/** One follow-up question on one page. */
export function Page<T extends object>({ initialValues, validate, toChange, ...page }: Props<T>) {
  return (
    <EditForm
      initialValues={initialValues}
      validate={validate}
      onSave={(values, { initial, close }) =>
        savePerson(toChange(values, initial), { onSaved: close })
      }
      onFinished={useRun().onAnswered}
    >
      <PageScreen {...page} />
    </EditForm>
  );
}

function PageScreen({
  why,
  children,
  ...screen
}: Pick<Props<never>, 'title' | 'about' | 'why' | 'children'>) {
  const { t } = useWords();
  const { step, action, onBack, onSkip } = useRun();
  const { abandon } = useFormControls();
  return (
    <FormScreen
      {...screen}
      onBack={onBack && (() => abandon(onBack))}
      lead={step && <ProgressBar {...step} />}
      corner={
        step && <Button kind="link" label={t('details.skip')} onPress={() => abandon(onSkip)} />
      }
      action={action}
    >
      <Text tone="muted">{why}</Text>
      {children}
    </FormScreen>
  );
}

/** For a page whose one field is `answer`. */
export const mustAnswer = ({ answer }: { answer: unknown }) =>
  answer === null ? { answer: 'unanswered' } : {};

export function Unanswered() {
  const { t } = useWords();
  const { attempted, problems } = useValues<{ answer: unknown }>();
  return (
    <FieldError>{attempted && problems.answer ? t('problems.unanswered') : undefined}</FieldError>
  );
}
