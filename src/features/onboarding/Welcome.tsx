import { LanguageSwitch } from '../../services/ui/LanguageSwitch';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/ui/navigation';
import { Button, Disclaimers, Mark, Screen, Stack, Text, Wrap } from '../../shared/ui';
import { WelcomePicture } from '../../shared/ui/pictures/WelcomePicture';

export function Welcome({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useWords();
  return (
    <Screen
      root
      title={t('app.headline')}
      about={t('app.name')}
      lead={
        <>
          <Wrap style={{ justifyContent: 'space-between' }}>
            <Mark />
            <LanguageSwitch />
          </Wrap>
          <Stack style={{ width: '100%', maxWidth: 342, alignSelf: 'center' }}>
            <WelcomePicture label={t('app.picture')} />
          </Stack>
        </>
      }
    >
      <Text style={{ marginTop: -6 }}>{t('app.pitch')}</Text>
      <Disclaimers />
      {/* Not the pinned footer: on a small phone, the disclaimers come before the way on. */}
      <Stack gap="none" style={{ marginTop: 'auto', marginBottom: -20 }}>
        <Button
          kind="primary"
          label={t('common.continue')}
          onPress={() => navigation.navigate('Region')}
        />
        <Stack style={{ alignSelf: 'center', maxWidth: '100%' }}>
          <Button
            kind="link"
            label={t('app.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
        </Stack>
      </Stack>
    </Screen>
  );
}
