import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState } from 'react';
import { tell } from '../../services/app/messages';
import { save } from '../../services/plan';
import { wantedBy } from '../../services/plan/viewModel';
import { storage, useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { wordsIn } from '../../shared/i18n/words';
import { MAX_PEOPLE, type Change } from '../../shared/stored';
import type { Backup } from '../../shared/stored/backup';
import { matchPeople, type Matches } from '../../shared/stored/matchPeople';
import {
  lackingIn,
  replaceWith,
  restore,
  undoReplace,
  withPeople,
} from '../../shared/stored/restore';
import { Button, ConfirmedButton, List, Notice, Screen, Section, Text } from '../../shared/ui';
import { BackupContents } from './BackupContents';
import { useDifferenceLines } from './useDifferenceLines';
import { WhoIsThis } from './WhoIsThis';

type Props = { backup: Backup; onChooseAnother: () => void };

/** What a backup would add. It first asks about anyone whom it cannot place. */
export function RestorePreview({ backup, onChooseAnother }: Props) {
  const { t, date } = useWords();
  const navigation = useNavigation();
  const here = useStored((state) => state.people);
  const [answered, setAnswered] = useState<Matches>({});
  const isEmpty = !here.some(({ profile, records }) => profile ?? records[0]);
  const { doubt, added, lost, total, unnamed } = useMemo(() => {
    const name = t('backup.restore.unnamed', { date: date(backup.madeOn) });
    const merged = withPeople(here, backup.data.people, answered, name);
    return {
      unnamed: name,
      doubt: matchPeople(here, backup.data.people, answered).doubt,
      added: lackingIn(here, merged),
      lost: lackingIn(backup.data.people, here),
      total: merged.length,
    };
  }, [here, backup, answered, t, date]);
  const addedLines = useDifferenceLines(added);
  const lostLines = useDifferenceLines(lost);

  const apply = (change: Change, undo?: Change) =>
    save(change, {
      onSaved() {
        if (!isEmpty && navigation.isFocused()) navigation.goBack();
        // The backup may have brought a language.
        tell(wordsIn(wantedBy(storage.store.getState()).language).t('backup.restore.done'), undo);
      },
    });

  if (doubt) {
    return (
      <WhoIsThis
        {...doubt}
        onAnswer={(id) => setAnswered({ ...answered, [doubt.person.id]: id })}
      />
    );
  }
  const tooMany = total > MAX_PEOPLE;
  const footer = (
    <Button
      kind="primary"
      disabled={tooMany}
      label={t('backup.restore.action')}
      onPress={() => apply(restore(backup, answered, unnamed))}
    />
  );
  return (
    <Screen title={t('backup.restore.title')} footer={footer}>
      {tooMany && <Notice announced tone="error" text={t('people.full', { most: MAX_PEOPLE })} />}
      <BackupContents
        main
        title={t('backup.restore.madeOn', { date: date(backup.madeOn) })}
        people={backup.data.people}
      />
      {!isEmpty && (
        <>
          <Section title={t('backup.restore.adds')}>
            {addedLines.length > 0 ? (
              <List small items={addedLines} />
            ) : (
              <Text>{t('backup.restore.addsNothing')}</Text>
            )}
            <Text preset="small" tone="muted">
              {t('backup.restore.removesNothing')}
            </Text>
          </Section>
          <ConfirmedButton
            kind="link"
            label={t('backup.restore.replace')}
            title={t('backup.restore.askTitle')}
            text={
              lostLines.length > 0
                ? [t('backup.restore.wouldGo'), ...lostLines.map((line) => `• ${line}`)].join('\n')
                : t('backup.restore.nothingWouldGo')
            }
            action={t('backup.restore.askYes')}
            onConfirm={() => apply(replaceWith(backup), undoReplace(here, backup, unnamed))}
          />
        </>
      )}
      <Button
        kind="link"
        icon={FolderOpen}
        label={t('backup.restore.chooseAnother')}
        onPress={onChooseAnother}
      />
    </Screen>
  );
}
