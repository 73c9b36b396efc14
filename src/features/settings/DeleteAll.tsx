import Trash from 'lucide-react-native/icons/trash';
import { forgetFiles } from '../../services/device/files';
import { storage, useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { ConfirmedButton } from '../../shared/ui';

export function DeleteAll() {
  const { t } = useWords();
  const optedOut = useStored(({ settings }) => !settings.sendCounts);
  return (
    <ConfirmedButton
      icon={Trash}
      label={t('settings.deleteAll')}
      title={t('settings.deleteTitle')}
      text={t('settings.deleteText') + (optedOut ? ` ${t('storage.staysOff')}` : '')}
      action={t('settings.deleteYes')}
      onConfirm={() => Promise.all([storage.deleteAll(), forgetFiles()])}
    />
  );
}
