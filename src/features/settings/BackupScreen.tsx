import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { today, useToday } from '../../services/device/clock';
import { saveFileAs, type SaveOutcome } from '../../services/device/files';
import { storage, useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { writeBackup } from '../../shared/stored/backup';
import { Button, Notice, Screen, Stack, Text } from '../../shared/ui';
import { BackupContents } from './BackupContents';

export function BackupScreen() {
  const { t } = useWords();
  const people = useStored((state) => state.people);
  const name = t('backup.fileName', { day: useToday() });
  const [outcome, setOutcome] = useState<SaveOutcome | 'saving'>();

  async function backUp() {
    if (outcome === 'saving') return;
    setOutcome('saving');
    const text = writeBackup(storage.store.getState(), today());
    setOutcome(await saveFileAs({ name, mimeType: 'application/json', text }));
  }

  const footer = (
    <Stack>
      {outcome === 'saved' && <Notice announced icon={CircleCheck} text={t('backup.saved')} />}
      {outcome === 'failed' && (
        <Notice announced tone="error" icon={CircleAlert} text={t('backup.failed')} />
      )}
      <Button kind="primary" icon={Download} label={t('backup.save')} onPress={backUp} />
    </Stack>
  );
  return (
    <Screen title={t('backup.title')} footer={footer}>
      <Text>{t('backup.why')}</Text>
      <Notice tone="attention" icon={LockOpen} text={t('backup.readable')} />
      <BackupContents title={t('backup.holds')} people={people} />
      <Text preset="small" tone="muted">
        {t('backup.named', { name })}
      </Text>
    </Screen>
  );
}
