import { build } from '../../shared/content/build';
import { useWords } from '../../shared/i18n';
import { Disclaimers, Screen, Text } from '../../shared/ui';

export function AboutScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('about.title')}>
      <Text>
        {t('about.what')} {t('app.pitch')}
      </Text>
      <Disclaimers />
      <Text>{t('about.limits')}</Text>
      <Text preset="small" tone="muted">
        {t('about.version', { name: t('app.name'), version: build.appVersion })}
      </Text>
    </Screen>
  );
}
