import { ScrollView } from 'react-native';
import { storage } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { Button, Heading, HomeBarRoom, paddedColumn, Text } from '../../shared/ui';
import { DeleteAll } from './DeleteAll';

/** Stands in place of the app, so that nothing is written over data that was not read. */
export function CannotOpen({ why }: { why: 'readFailed' | 'newerFormat' }) {
  const { t } = useWords();
  return (
    <ScrollView contentContainerStyle={paddedColumn}>
      <Heading level={1} focusOn>
        {t('storage.cannotOpen')}
      </Heading>
      <Text>{t(`storage.${why}`)}</Text>
      <Button kind="primary" label={t('common.tryAgain')} onPress={storage.load} />
      <DeleteAll />
      <HomeBarRoom />
    </ScrollView>
  );
}
