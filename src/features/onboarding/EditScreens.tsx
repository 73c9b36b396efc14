import { now, today } from '../../services/clock';
import { preload, useCommon } from '../../services/content/loaded';
import { EditForm, FormScreen, useFormControls } from '../../services/forms';
import { useGuidance, useProfile } from '../../services/person';
import { save } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { ageAnswer, currentAge } from '../../shared/screening';
import { editProfile, editProgress, together } from '../../shared/stored/changes';
import type { Question } from '../../shared/vocabulary';
import { parseAge, problemOf, type Answers } from './answers';
import { placeFromProfile, placeOf, placeProblem, type PlaceAnswers } from './place';
import { QuestionFields } from './QuestionFields';
import { RegionFields } from './RegionFields';

export function EditAnswer({ route }: ScreenProps<'EditAnswer'>) {
  const { question } = route.params;
  const profile = useProfile();
  const edit = (answers: Partial<Answers>) =>
    editProfile(
      (before) =>
        question === 'age'
          ? ageAnswer(Number(parseAge(answers.age)), today(), before)
          : { [question]: answers[question] },
      now(),
    );
  return (
    <EditForm<Partial<Answers>>
      initialValues={{
        [question]: question === 'age' ? String(currentAge(profile, today())) : profile[question],
      }}
      validate={(answers) => ({ [question]: problemOf(question, answers) })}
      onSave={(answers) => save(edit(answers))}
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
  const { t, language } = useWords();
  const { jurisdictions } = useCommon();
  const stored = placeFromProfile(useProfile(), jurisdictions);

  async function onSave(answers: PlaceAnswers) {
    const place = placeOf(answers, jurisdictions);
    // So that the plan never shows one place's rules under another's name.
    await preload(place.jurisdiction, language).catch(() => undefined);
    return save(together(editProfile(place, now()), editProgress({ newGuidance: null })));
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
