import Trash from 'lucide-react-native/icons/trash';
import { storage } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { ConfirmedButton } from '../../shared/ui';

export function DeleteAll() {
  const { t } = useWords();
  return (
    <ConfirmedButton
      icon={Trash}
      label={t('settings.deleteAll')}
      title={t('settings.deleteTitle')}
      text={t('settings.deleteText')}
      action={t('settings.deleteYes')}
      onConfirm={storage.deleteAll}
    />
  );
}
