import { useWords } from '../../shared/i18n';
import { setSettings } from '../../shared/stored/changes';
import { LANGUAGE_OPTIONS, Segments } from '../../shared/ui';
import { useOtherLanguage } from '../content/useOtherLanguage';
import { save, useView } from '../plan';

export function LanguageSwitch() {
  const { t, language } = useWords();
  useOtherLanguage(useView(({ person }) => person.profile?.jurisdiction));
  return (
    <Segments
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(chosen) => save(setSettings({ language: chosen }))}
    />
  );
}
