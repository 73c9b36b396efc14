import { useNavigation } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';
import { usageCounts } from '../../services/usage-counts';
import { useWords } from '../../shared/i18n';
import { Button, LANGUAGE_OPTIONS, Segments, Stack, Text, Wrap } from '../../shared/ui';
import type { Language } from '../../shared/vocabulary';
import { CopyButton } from '../hand-off';
import { callScript } from './callScript';
import type { RouteInput } from './situation';

const spoken = (input: RouteInput, routeId: string, language: Language): string =>
  callScript(input, routeId, language).sentences.join(' ');

type SwitchProps = { value: Language; onChange: (language: Language) => void };

export function ScriptLanguage(props: SwitchProps) {
  const { t } = useWords();
  return <Segments label={t('script.language')} options={LANGUAGE_OPTIONS} {...props} />;
}

export const CopyScript = ({ text }: { text: string }) => (
  <CopyButton kind="secondary" text={text} onCopied={() => usageCounts.count('script_copied')} />
);

/** The words for one call, with their meaning beneath when they are in the other language. */
export function Script({ input, routeId }: { input: RouteInput; routeId: string }) {
  const { t, language: appLanguage } = useWords();
  const { navigate } = useNavigation();
  const [chosen, setChosen] = useState<Language>();
  const language = chosen ?? appLanguage;
  const text = spoken(input, routeId, language);
  return (
    <Stack gap="m">
      <ScriptLanguage value={language} onChange={setChosen} />
      <Text language={language} selectable>
        {text}
      </Text>
      {language !== appLanguage && (
        <Text preset="small" tone="muted">
          {t('script.meaning', { text: spoken(input, routeId, appLanguage) })}
        </Text>
      )}
      <Wrap style={{ alignItems: 'flex-start' }}>
        <CopyScript text={text} />
        <Button
          grow
          icon={ALargeSmall}
          label={t('script.readAloud')}
          onPress={() =>
            navigate('ReadAloud', { checkId: input.status.checkId, routeId, language })
          }
        />
      </Wrap>
    </Stack>
  );
}
