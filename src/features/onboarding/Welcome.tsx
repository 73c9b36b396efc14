import { useWords } from '../../shared/i18n';
import { Button, Mark, Screen, Stack, Text, Wrap } from '../../shared/ui';
import { Disclaimers } from './Disclaimers';
import { LanguageSwitch } from './LanguageSwitch';

export function Welcome({ onDone }: { onDone: () => void }) {
  const { t } = useWords();
  return (
    <Screen
      root
      title={t('app.name')}
      lead={
        <Wrap style={{ justifyContent: 'space-between' }}>
          <Mark />
          <LanguageSwitch />
        </Wrap>
      }
    >
      <Text>{t('app.pitch')}</Text>
      <Disclaimers />
      {/* Not the pinned footer: on a small phone, the disclaimers come before the way on. */}
      <Stack style={{ marginTop: 'auto' }}>
        <Button kind="primary" label={t('common.continue')} onPress={onDone} />
      </Stack>
    </Screen>
  );
}
