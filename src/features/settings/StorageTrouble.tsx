import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { dismissSaveFailure, storage, useStored } from '../../services/storage';
import { useWords } from '../../shared/i18n';
import { Button, column, Heading, Notice, space, Text } from '../../shared/ui';
import { DeleteAll } from './DeleteAll';

/** Stands above every screen while a save has failed or a stored value could not be read. */
export function StorageNotices() {
  const { t } = useWords();
  const failure = useStored((state) => state.failure);
  const damaged = useStored((state) => state.damaged);
  if (!failure && damaged.length === 0) return null;
  const what = damaged.map((part) => t(`storage.parts.${part}`)).join(', ');
  return (
    <ScrollView style={styles.banner} contentContainerStyle={styles.column}>
      <Notice
        announced
        tone={failure ? 'error' : 'attention'}
        icon={CircleAlert}
        text={failure ? t(`storage.failures.${failure}`) : t('storage.damaged', { what })}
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

/** Stands in place of the app, so that nothing is written over data that was not read. */
export function CannotOpen({ why }: { why: 'readFailed' | 'newerFormat' }) {
  const { t } = useWords();
  return (
    <ScrollView contentContainerStyle={styles.column}>
      <Heading level={1} focusOn>
        {t('storage.cannotOpen')}
      </Heading>
      <Text>{t(`storage.${why}`)}</Text>
      <Button kind="primary" label={t('common.tryAgain')} onPress={storage.load} />
      <DeleteAll />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  column: {
    ...column,
    padding: space.l,
    gap: space.m,
  },
});
