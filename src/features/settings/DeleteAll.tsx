import Trash from 'lucide-react-native/icons/trash';
import { forgetFiles } from '../../services/device/files';
import { storage, useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { ConfirmedButton } from '../../shared/ui';
import { nameOf } from '../../shared/wording/answers';

export function DeleteAll() {
  const words = useWords();
  const { t } = words;
  const people = useStored((state) => state.people);
  const names = people.map((person) => nameOf(person, words)).join(', ');
  const what =
    people.length > 1 ? t('settings.deleteEveryone', { names }) : t('settings.deleteText');
  const optedOut = useStored(({ settings }) => !settings.sendCounts);
  return (
    <ConfirmedButton
      icon={Trash}
      label={t('settings.deleteAll')}
      title={t('settings.deleteTitle')}
      text={what + (optedOut ? ` ${t('storage.staysOff')}` : '')}
      action={t('settings.deleteYes')}
      onConfirm={() => Promise.all([storage.deleteAll(), forgetFiles()])}
    />
  );
}
