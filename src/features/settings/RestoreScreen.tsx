import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useToday } from '../../services/device/clock';
import { pickTextFile } from '../../services/device/files';
import { tell } from '../../services/app/messages';
import { save } from '../../services/plan';
import { wantedBy } from '../../services/plan/viewModel';
import { useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { wordsIn } from '../../shared/i18n/words';
import {
  MAX_BACKUP_MB,
  readBackup,
  restore,
  type Backup,
  type BackupProblem,
} from '../../shared/stored/backup';
import { Button, ConfirmedButton, Notice, Screen, Text } from '../../shared/ui';
import { BackupContents } from './BackupContents';

type Chosen = Backup | BackupProblem | 'tooLarge' | 'failed';

export function RestoreScreen() {
  const { t, date } = useWords();
  const navigation = useNavigation();
  const name = t('backup.fileName', { day: useToday() });
  const people = useStored((state) => state.people);
  const replaces = people.some(({ profile, records }) => profile ?? records[0]);
  const [chosen, setChosen] = useState<Chosen>();

  async function choose() {
    const picked = await pickTextFile(MAX_BACKUP_MB * 1e6);
    if (picked === 'cancelled') return;
    setChosen(typeof picked === 'string' ? picked : readBackup(picked.text));
  }

  const restoreFrom = (backup: Backup) =>
    save(restore(backup), {
      onSaved() {
        if (navigation.isFocused()) navigation.goBack();
        // The backup may have changed the language.
        tell(wordsIn(wantedBy(backup.data).language).t('backup.restore.done'));
      },
    });

  if (typeof chosen !== 'object') {
    const footer = (
      <Button
        kind="primary"
        icon={FolderOpen}
        label={t('backup.restore.choose')}
        onPress={choose}
      />
    );
    return (
      <Screen title={t('backup.restore.title')} footer={footer}>
        {chosen && (
          <Notice
            announced
            tone="error"
            icon={CircleAlert}
            text={t(`backup.restore.problems.${chosen}`, { megabytes: MAX_BACKUP_MB })}
          />
        )}
        <Text>{t('backup.restore.how', { name })}</Text>
        <Text>{t('backup.restore.safe')}</Text>
      </Screen>
    );
  }

  const madeOn = { date: date(chosen.madeOn) };
  const action = { kind: 'primary', label: t('backup.restore.action') } as const;
  const footer = replaces ? (
    <ConfirmedButton
      {...action}
      title={t('backup.restore.askTitle')}
      text={t('backup.restore.askText', madeOn)}
      action={t('backup.restore.askYes')}
      onConfirm={() => restoreFrom(chosen)}
    />
  ) : (
    <Button {...action} onPress={() => restoreFrom(chosen)} />
  );
  return (
    <Screen title={t('backup.restore.title')} footer={footer}>
      <BackupContents main title={t('backup.restore.madeOn', madeOn)} people={chosen.data.people} />
      {replaces && <BackupContents title={t('backup.restore.here')} people={people} />}
      <Button
        kind="link"
        icon={FolderOpen}
        label={t('backup.restore.chooseAnother')}
        onPress={choose}
      />
    </Screen>
  );
}
