import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { storage } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { Button, Confirm } from '../../shared/ui';

export function DeleteAll() {
  const { t } = useWords();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button icon={Trash} label={t('settings.deleteAll')} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={t('settings.deleteTitle')}
          text={t('settings.deleteText')}
          action={t('settings.deleteYes')}
          onConfirm={storage.deleteAll}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
