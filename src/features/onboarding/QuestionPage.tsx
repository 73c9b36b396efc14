import type { ReactNode } from 'react';
import { useWords } from '../../shared/i18n';
import { ADULT_AGE } from '../../shared/screening';
import { Button, FieldError, Notice, Radios, Screen, Text, TextField } from '../../shared/ui';
import type { Question } from '../../shared/vocabulary';
import { choiceKey, CHOICES, parseAge, type Choice, type Problem } from './answers';
import { useAnswer } from './useAnswer';

type Props = {
  question: Question;
  action: string;
  corner?: ReactNode;
  /** Called only when the answer is valid. */
  onDone: () => void;
};

/** One question on one page, inside a form of `Answers`. */
export function QuestionPage({ question, action, corner, onDone }: Props) {
  const { t } = useWords();
  const { input, meta } = useAnswer(question);
  const region = useAnswer('region').input.value;
  const problem = meta.error as Problem | undefined;
  const shown = problem && (meta.touched || meta.modified) ? t(`problems.${problem}`) : undefined;
  const next = () => (problem ? input.onBlur() : onDone());
  const title = t(`questions.${question}.title`);
  const age = question === 'age' && parseAge(input.value);

  return (
    <Screen
      title={title}
      corner={corner}
      footer={
        <Button
          kind="primary"
          label={action}
          disabled={question === 'age' && Boolean(problem)}
          onPress={next}
        />
      }
    >
      <Text tone="muted">{t(`questions.${question}.why`)}</Text>
      {question === 'age' ? (
        <TextField
          label={t('questions.age.label')}
          inputMode="numeric"
          maxLength={20}
          value={input.value}
          error={shown}
          onChangeText={input.onChange}
          onBlur={() => input.onBlur()}
          onSubmitEditing={next}
        />
      ) : (
        <>
          <Radios<Choice>
            label={title}
            options={CHOICES[question].map((value) => ({ value, label: t(choiceKey(value)) }))}
            value={input.value}
            onChange={input.onChange}
          />
          <FieldError>{shown}</FieldError>
        </>
      )}
      {typeof age === 'number' && age < ADULT_AGE && <Notice announced text={t('checks.minor')} />}
      {question === 'hasCervix' && <Notice text={t('questions.hasCervix.note')} />}
      {question === 'hasFamilyDoctor' && region === 'quebec' && (
        <Notice text={t('questions.hasFamilyDoctor.note')} />
      )}
    </Screen>
  );
}
