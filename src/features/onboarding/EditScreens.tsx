import { useRef, useState } from 'react';
import { now, today } from '../../services/device/clock';
import { savePerson, useCommon, useGuidance, useProfile } from '../../services/plan';
import { EditForm, FormScreen, useFormControls, type Saving } from '../../services/ui/forms';
import { useWords } from '../../shared/i18n';
import { ageAnswer, currentAge, editAnswers } from '../../shared/screening';
import { editChoices, editProfile, type Question } from '../../shared/stored';
import { together } from '../../shared/stored/changes';
import { Button, Dialog, Text } from '../../shared/ui';
import type { ScreenProps } from '../../shared/ui/navigation';
import { parseAge, problemOf, type Answers } from './answers';
import { placeFromProfile, placeOf, placeProblem, type PlaceAnswers } from './place';
import { QuestionFields } from './QuestionFields';
import { RegionFields } from './RegionFields';

/** No slip of the finger or of the memory is this large. */
const LARGE_CHANGE_YEARS = 5;

export function EditAnswer({ route, navigation }: ScreenProps<'EditAnswer'>) {
  const [doubted, setDoubted] = useState<{ correct: () => unknown }>();
  const { question } = route.params;
  const profile = useProfile();
  const { checks } = useGuidance();
  const edit = (answers: Partial<Answers>) =>
    editAnswers(
      (before) =>
        question === 'age'
          ? ageAnswer(Number(parseAge(answers.age)), today(), before)
          : { [question]: answers[question] },
      checks,
      now(),
    );
  const addsSomeone = useRef(false);

  function onSave(answers: Partial<Answers>, { close }: Saving<Partial<Answers>>) {
    const correct = () => savePerson(edit(answers), { onSaved: close });
    const years =
      question === 'age' ? Number(parseAge(answers.age)) - currentAge(profile, today()) : 0;
    return Math.abs(years) >= LARGE_CHANGE_YEARS ? setDoubted({ correct }) : correct();
  }

  return (
    <EditForm<Partial<Answers>>
      initialValues={{
        [question]: question === 'age' ? String(currentAge(profile, today())) : profile[question],
      }}
      validate={(answers) => ({ [question]: problemOf(question, answers) })}
      onSave={onSave}
      onFinished={() => (addsSomeone.current ? navigation.replace('Person') : navigation.goBack())}
    >
      <AnswerPage question={question} />
      {doubted && (
        <SomeoneElse
          {...doubted}
          onAdd={() => (addsSomeone.current = true)}
          onClose={() => setDoubted(undefined)}
        />
      )}
    </EditForm>
  );
}

type DoubtProps = { correct: () => unknown; onAdd: () => void; onClose: () => void };

/** Otherwise one person's past tests would silently count as another's. */
function SomeoneElse({ correct, onAdd, onClose }: DoubtProps) {
  const { t } = useWords();
  const { close } = useFormControls();
  return (
    <Dialog title={t('people.ageDoubt.title')} onClose={onClose}>
      <Text>{t('people.ageDoubt.text')}</Text>
      <Button kind="primary" label={t('people.ageDoubt.add')} onPress={() => (onAdd(), close())} />
      <Button label={t('people.ageDoubt.correct')} onPress={() => (onClose(), correct())} />
      <Button kind="link" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

function AnswerPage({ question }: { question: Question }) {
  const { t } = useWords();
  const { submit } = useFormControls();
  return (
    <FormScreen title={t(`questions.${question}.title`)}>
      <QuestionFields question={question} doctorNote={useGuidance().doctorNote} onSubmit={submit} />
    </FormScreen>
  );
}

export function EditRegion({ route }: ScreenProps<'EditRegion'>) {
  const { t } = useWords();
  const { jurisdictions } = useCommon();
  const stored = placeFromProfile(useProfile(), jurisdictions);

  function onSave(answers: PlaceAnswers, { close }: Saving<PlaceAnswers>) {
    const move = editProfile(placeOf(answers, jurisdictions), now());
    return savePerson(together(move, editChoices({ newGuidance: null })), { onSaved: close });
  }

  return (
    <EditForm
      initialValues={route.params?.ownCountry ? { ...stored, international: false } : stored}
      validate={(answers) => ({ place: placeProblem(answers, jurisdictions) })}
      onSave={onSave}
    >
      <FormScreen title={t('region.title')}>
        <RegionFields />
      </FormScreen>
    </EditForm>
  );
}
