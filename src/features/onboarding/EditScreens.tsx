import { now, today } from '../../services/device/clock';
import { EditForm, FormScreen, useFormControls, type Saving } from '../../services/ui/forms';
import { savePerson, useCommon, useGuidance, useProfile } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/ui/navigation';
import { ageAnswer, currentAge, editAnswers } from '../../shared/screening';
import { editChoices, editProfile, type Question } from '../../shared/stored';
import { together } from '../../shared/stored/changes';
import { parseAge, problemOf, type Answers } from './answers';
import { placeFromProfile, placeOf, placeProblem, type PlaceAnswers } from './place';
import { QuestionFields } from './QuestionFields';
import { RegionFields } from './RegionFields';

export function EditAnswer({ route }: ScreenProps<'EditAnswer'>) {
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
  return (
    <EditForm<Partial<Answers>>
      initialValues={{
        [question]: question === 'age' ? String(currentAge(profile, today())) : profile[question],
      }}
      validate={(answers) => ({ [question]: problemOf(question, answers) })}
      onSave={(answers, { close }) => savePerson(edit(answers), { onSaved: close })}
    >
      <AnswerPage question={question} />
    </EditForm>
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
