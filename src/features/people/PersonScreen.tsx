import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { newId } from '../../services/device/ids';
import { save, turnTo } from '../../services/plan';
import { useStored } from '../../services/storage';
import {
  EditForm,
  FormScreen,
  useFormControls,
  useValues,
  type Saving,
} from '../../services/ui/forms';
import { useWords } from '../../shared/i18n';
import {
  addPerson,
  MAX_PEOPLE,
  newPerson,
  removePerson,
  renamePerson,
  setSettings,
  together,
  type Person,
} from '../../shared/stored';
import { ConfirmedButton, Notice, Screen, Text, TextField } from '../../shared/ui';
import type { ScreenProps } from '../../shared/ui/navigation';
import { nameOf } from '../../shared/wording/answers';
import { MAX_NAME_LENGTH, nameProblem, typedName } from './nameForm';

type Values = { name: string };

/** Adds someone, or with an `id`, renames or removes them. */
export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { t } = useWords();
  const people = useStored((state) => state.people);
  const [id] = useState(() => route.params?.id ?? newId());
  const isNew = !route.params?.id;
  const person = people.find((other) => other.id === id);
  const others = people.filter((other) => other !== person);

  function onSave(values: Values, { close }: Saving<Values>) {
    const name = typedName(values.name) || null;
    if (!isNew) return save(renamePerson(id, name), { onSaved: close });
    const change = together(addPerson(newPerson(id, name)), setSettings({ lastPerson: id }));
    return save(change, { onSaved: () => turnTo(id) });
  }

  if (isNew && others.length >= MAX_PEOPLE) {
    return (
      <Screen title={t('people.add')}>
        <Notice tone="attention" text={t('people.full', { most: MAX_PEOPLE })} />
      </Screen>
    );
  }
  return (
    <EditForm<Values>
      initialValues={{ name: person?.name ?? '' }}
      validate={({ name }) => ({ name: nameProblem(name, others, isNew) })}
      onSave={onSave}
    >
      <FormScreen
        title={t(isNew ? 'people.add' : 'people.edit')}
        action={isNew ? t('common.continue') : undefined}
      >
        {isNew && <Text>{t('people.why')}</Text>}
        <NameField
          hint={t(
            isNew || others.some(({ name }) => name === null)
              ? 'people.nameHint'
              : 'people.ownHint',
          )}
        />
        {!isNew && person && others.length > 0 && (
          <RemovePerson person={person} at={people.indexOf(person)} />
        )}
      </FormScreen>
    </EditForm>
  );
}

function NameField({ hint }: { hint: string }) {
  const { t } = useWords();
  const { submit } = useFormControls();
  const { values, problems, attempted, set } = useValues<
    Values,
    NonNullable<ReturnType<typeof nameProblem>>
  >();
  return (
    <TextField
      label={t('people.name')}
      hint={hint}
      autoComplete="off"
      value={values.name}
      error={
        attempted && problems.name
          ? t(`people.problems.${problems.name}`, { max: MAX_NAME_LENGTH })
          : undefined
      }
      onChangeText={(name) => set({ name })}
      onSubmitEditing={submit}
    />
  );
}

function RemovePerson({ person, at }: { person: Person; at: number }) {
  const words = useWords();
  const { t } = words;
  const { close } = useFormControls();
  const name = nameOf(person, words);
  return (
    <ConfirmedButton
      kind="link"
      icon={Trash}
      label={t('people.remove')}
      title={t('people.removeTitle', { name })}
      text={t('people.removeText')}
      action={t('people.removeYes')}
      onConfirm={() =>
        save(removePerson(person.id), {
          say: t('people.removed', { name }),
          undo: addPerson(person, at),
          onSaved: close,
        })
      }
    />
  );
}
