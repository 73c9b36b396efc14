import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Form } from 'react-final-form';
import { now, today } from '../../services/clock';
import { useProfile } from '../../services/plan';
import { save } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import type { ScreenProps, StackParams } from '../../shared/navigation';
import { editProfile } from '../../shared/stored/changes';
import type { Profile } from '../../shared/stored/schemas';
import { ageAnswer, regionOf, toAnswers, validate, type Answers } from './answers';
import { QuestionPage } from './QuestionPage';
import { RegionPage } from './RegionPage';

type Props = {
  /** The part of the profile that this page may change. */
  edited: (answers: Answers, before: Profile) => Partial<Profile>;
  children: (page: { action: string; onDone: () => void }) => ReactNode;
};

function EditForm({ edited, children }: Props) {
  const { t } = useWords();
  const navigation = useNavigation<NavigationProp<StackParams>>();
  const profile = useProfile();
  const [initialValues] = useState(() => toAnswers(profile, today()));
  const submit = async (answers: Answers) => {
    const saved = await save(editProfile({ ...edited(answers, profile), updatedAt: now() }));
    if (saved && navigation.isFocused()) navigation.goBack();
  };
  return (
    <Form<Answers> initialValues={initialValues} onSubmit={submit} validate={validate}>
      {({ form }) => children({ action: t('common.save'), onDone: () => void form.submit() })}
    </Form>
  );
}

export function EditAnswer({ route }: ScreenProps<'EditAnswer'>) {
  const { question } = route.params;
  return (
    <EditForm
      edited={(answers, before) =>
        question === 'age'
          ? ageAnswer(answers.age, today(), before)
          : { [question]: answers[question] }
      }
    >
      {(page) => <QuestionPage question={question} {...page} />}
    </EditForm>
  );
}

export const EditRegion = () => (
  <EditForm edited={regionOf}>{(page) => <RegionPage {...page} />}</EditForm>
);
