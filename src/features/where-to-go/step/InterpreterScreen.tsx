import { useNavigation } from '@react-navigation/native';
import { savePerson, useCaller, useGuidance } from '../../../services/plan';
import { EditForm, FormScreen, useValues } from '../../../services/ui/forms';
import { useWords } from '../../../shared/i18n';
import { editChoices } from '../../../shared/stored';
import { Row, Text, TextField } from '../../../shared/ui';

const MAX_LENGTH = 40;

type Values = { language: string };

export function InterpreterRow() {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { interpreter } = useCaller();
  return (
    <Row
      small
      title={t('step.interpreter.title')}
      detail={interpreter ?? undefined}
      onPress={() => navigate('Interpreter')}
    />
  );
}

/** Adds a sentence to every script, until the language is taken out again. */
export function InterpreterScreen() {
  const { t } = useWords();
  const { interpreterNote } = useGuidance();
  return (
    <EditForm<Values>
      initialValues={{ language: useCaller().interpreter ?? '' }}
      validate={({ language }) => (language.trim().length > MAX_LENGTH ? { language: 'long' } : {})}
      onSave={({ language }, { close }) =>
        savePerson(editChoices({ interpreter: language.trim() || null }), { onSaved: close })
      }
    >
      <FormScreen title={t('step.interpreter.title')}>
        <Text>{interpreterNote ?? t('step.interpreter.ask')}</Text>
        <LanguageField />
      </FormScreen>
    </EditForm>
  );
}

function LanguageField() {
  const { t } = useWords();
  const { values, problems, set } = useValues<Values>();
  return (
    <TextField
      label={t('step.interpreter.language')}
      hint={t('step.interpreter.hint')}
      value={values.language}
      error={problems.language && t('step.interpreter.tooLong', { max: MAX_LENGTH })}
      onChangeText={(language) => set({ language })}
    />
  );
}
