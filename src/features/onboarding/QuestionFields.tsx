import { useState } from 'react';
import { useValues } from '../../services/ui/forms';
import { useWords } from '../../shared/i18n';
import { ADULT_AGE } from '../../shared/screening';
import type { Question } from '../../shared/stored';
import { FieldError, Notice, Radios, Text, TextField } from '../../shared/ui';
import { optionsOf, type Choice } from '../../shared/wording/answers';
import { parseAge, problemOf, type Answers } from './answers';

type Props = {
  question: Question;
  /** The jurisdiction's own advice on the doctor question. */ doctorNote?: string;
  onSubmit: () => void;
};

/** One question, inside a form of `Answers`. */
export function QuestionFields({ question, doctorNote, onSubmit }: Props) {
  const words = useWords();
  const { t } = words;
  const { values, attempted, set } = useValues<Partial<Answers>>();
  const [touched, setTouched] = useState(false);
  const problem = problemOf(question, values);
  // Only an answer that is missing waits until the person tries to go on.
  const waits = problem === 'unanswered' || (problem === 'ageMissing' && !touched);
  const error = problem && (attempted || !waits) ? t(`problems.${problem}`) : undefined;
  const age = question === 'age' && parseAge(values.age);
  const note =
    question === 'hasBreasts' || question === 'hasCervix'
      ? t(`questions.${question}.note`)
      : question === 'hasFamilyDoctor' && doctorNote;

  return (
    <>
      <Text tone="muted">{t(`questions.${question}.why`)}</Text>
      {question === 'age' ? (
        <TextField
          label={t('questions.age.label')}
          inputMode="numeric"
          maxLength={20}
          value={values.age ?? ''}
          error={error}
          onChangeText={(typed) => {
            setTouched(true);
            set({ age: typed });
          }}
          onSubmitEditing={onSubmit}
        />
      ) : (
        <>
          <Radios<Choice>
            label={t(`questions.${question}.title`)}
            options={optionsOf(question, words)}
            value={values[question]}
            onChange={(choice) => set({ [question]: choice })}
          />
          <FieldError>{error}</FieldError>
        </>
      )}
      {typeof age === 'number' && age < ADULT_AGE && <Notice announced text={t('checks.minor')} />}
      {note && <Notice text={note} />}
    </>
  );
}
