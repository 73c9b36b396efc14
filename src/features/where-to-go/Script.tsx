import { useNavigation } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactNode } from 'react';
import { CopyButton } from '../../services/ui/hand-off';
import { save, useGuidance } from '../../services/plan';
import { usageCounts } from '../../services/usage-counts';
import { callScript, type Situation } from '../../shared/access';
import { useWords } from '../../shared/i18n';
import { setSettings } from '../../shared/stored/changes';
import { Button, Card, Heading, LANGUAGE_OPTIONS, Segments, Text, Wrap } from '../../shared/ui';
import type { Language } from '../../shared/i18n/languages';
import { useCallLanguage } from './useCallLanguage';
import type { Errand } from './RouteActions';

/** Offered only where the services speak both. The choice is remembered for every call. */
export function CallLanguageSwitch() {
  const { t } = useWords();
  const language = useCallLanguage();
  if (useGuidance().languages.length < 2) return null;
  return (
    <Segments
      label={t('script.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(callLanguage) => save(setSettings({ callLanguage }))}
    />
  );
}

export const CopyScript = ({ text }: { text: string }) => (
  <CopyButton kind="secondary" text={text} onCopied={() => usageCounts.count('script_copied')} />
);

type Props = {
  situation: Situation;
  errand: Errand;
  routeId: string;
  /** Makes it a second choice, in less room. Read aloud still gives its meaning. */
  title?: string;
  /** Whom the words are for, when that is not the way just above. */
  children?: ReactNode;
};

/** The words for one call, with their meaning beneath when they are in the other language. */
export function Script({ situation, errand, routeId, title, children }: Props) {
  const { t, language: appLanguage } = useWords();
  const { navigate } = useNavigation();
  const language = useCallLanguage();
  const spoken = (inLanguage: Language) =>
    callScript(situation, routeId, inLanguage).sentences.join(' ');
  const text = spoken(language);
  return (
    <Card>
      {title && <Heading level={3}>{title}</Heading>}
      {children}
      <Wrap gap="xs" style={{ justifyContent: 'space-between' }}>
        <Heading level={3} preset={title ? 'smallStrong' : 'strong'}>
          {t('script.title')}
        </Heading>
        <CallLanguageSwitch />
      </Wrap>
      <Text preset={title ? 'small' : 'body'} language={language} selectable>
        {text}
      </Text>
      {language !== appLanguage && !title && (
        <Text preset="caption" tone="muted">
          {t('script.meaning', { text: spoken(appLanguage) })}
        </Text>
      )}
      <Wrap style={{ alignItems: 'flex-start', columnGap: 8 }}>
        <CopyScript text={text} />
        <Button
          grow
          icon={ALargeSmall}
          label={t('script.readAloud')}
          onPress={() => navigate('ReadAloud', { ...errand, routeId })}
        />
      </Wrap>
    </Card>
  );
}
