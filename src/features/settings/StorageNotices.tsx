import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView } from 'react-native';
import { dismissSaveFailure, storage, useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { MAX_PEOPLE } from '../../shared/stored';
import { Button, Notice, paddedColumn } from '../../shared/ui';

/** Stands above every screen while a save has failed or a stored value could not be read. */
export function StorageNotices() {
  const { t } = useWords();
  const failure = useStored((state) => state.failure);
  const untold = useStored((state) => state.quarantined).filter(({ told }) => !told);
  const damaged = [...new Set(untold.map(({ part }) => part))];
  if (!failure && damaged.length === 0) return null;
  const what = damaged.map((part) => t(`storage.parts.${part}`)).join(', ');
  return (
    <ScrollView
      style={{ flexGrow: 0, flexShrink: 0, maxHeight: '45%' }}
      contentContainerStyle={paddedColumn}
    >
      <Notice
        announced
        tone={failure ? 'error' : 'attention'}
        icon={CircleAlert}
        text={
          failure
            ? t(`storage.failures.${failure}`, { most: MAX_PEOPLE })
            : t('storage.damaged', { what })
        }
      >
        <Button
          kind="link"
          label={t('common.close')}
          onPress={failure ? dismissSaveFailure : storage.acceptDamage}
        />
      </Notice>
    </ScrollView>
  );
}
