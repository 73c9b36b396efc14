import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useToday } from '../../services/device/clock';
import { pickTextFile } from '../../services/device/files';
import { useWords } from '../../shared/i18n';
import {
  MAX_BACKUP_MB,
  readBackup,
  type Backup,
  type BackupProblem,
} from '../../shared/stored/backup';
import { Button, Notice, Screen, Text } from '../../shared/ui';
import { RestorePreview } from './RestorePreview';

type Chosen = Backup | BackupProblem | 'tooLarge' | 'failed';

export function RestoreScreen() {
  const { t } = useWords();
  const name = t('backup.fileName', { day: useToday() });
  const [chosen, setChosen] = useState<Chosen>();

  async function choose() {
    const picked = await pickTextFile(MAX_BACKUP_MB * 1e6);
    if (picked === 'cancelled') return;
    setChosen(typeof picked === 'string' ? picked : readBackup(picked.text));
  }

  if (typeof chosen === 'object') {
    return <RestorePreview backup={chosen} onChooseAnother={() => setChosen(undefined)} />;
  }
  const footer = (
    <Button kind="primary" icon={FolderOpen} label={t('backup.restore.choose')} onPress={choose} />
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
