import { useNavigation } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactNode } from 'react';
import { save, useCaller, useCallLanguage, useGuidance } from '../../../services/plan';
import { CopyButton } from '../../../services/ui/hand-off';
import { usageCounts } from '../../../services/usage-counts';
import { stepScript, type Step } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { setSettings } from '../../../shared/stored';
import {
  Button,
  Card,
  Heading,
  LANGUAGE_OPTIONS,
  Segments,
  space,
  Text,
  Wrap,
} from '../../../shared/ui';
import type { StepParams } from '../../../shared/ui/navigation';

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
  <CopyButton text={text} onCopied={() => usageCounts.count('script_copied')} />
);

type Props = {
  errands: Step['errands'];
  params: StepParams;
  /** For a screen whose main matter it is not. */
  small?: boolean;
  /** Makes it a second choice, under this heading. */
  title?: string;
  /** Whom the words are for, when that is not the route just above. */
  children?: ReactNode;
};

/** The words for one call. Read aloud gives their meaning when they are in the other language. */
export function Script({ errands, params, small, title, children }: Props) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const language = useCallLanguage();
  const text = stepScript(errands, language, useCaller()).sentences.join(' ');
  return (
    <Card gap="xs" style={{ paddingTop: space.s, paddingBottom: 0 }}>
      {title && <Heading level={3}>{title}</Heading>}
      {children}
      <Wrap gap="xs" style={{ justifyContent: 'space-between' }}>
        <Heading level={title ? 3 : 2} preset="smallStrong">
          {t('script.title')}
        </Heading>
        <CallLanguageSwitch />
      </Wrap>
      <Text preset={small ? 'small' : 'body'} language={language} selectable>
        {text}
      </Text>
      <Wrap gap="none" style={{ alignItems: 'flex-start', justifyContent: 'space-between' }}>
        <Button
          kind="link"
          icon={ALargeSmall}
          label={t('script.readAloud')}
          onPress={() => navigate('ReadAloud', params)}
        />
        <CopyScript text={text} />
      </Wrap>
    </Card>
  );
}
