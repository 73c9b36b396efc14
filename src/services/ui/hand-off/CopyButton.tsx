import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { copy } from '../../device/clipboard';
import { useWords } from '../../../shared/i18n';
import { Announced, Button, Stack, type ButtonKind } from '../../../shared/ui';

type Props = { text: string; label?: string; kind?: ButtonKind; onCopied?: () => void };

export function CopyButton({ text, label, kind = 'link', onCopied }: Props) {
  const { t } = useWords();
  const [last, setLast] = useState<{ text: string; copied: boolean }>();
  const outcome = last?.text === text ? last : undefined;
  const press = async () => {
    const copied = await copy(text);
    setLast({ text, copied });
    if (copied) onCopied?.();
  };
  return (
    <Stack gap="xs" style={{ flexGrow: kind === 'link' ? 0 : 1, maxWidth: '100%' }}>
      <Button
        kind={kind}
        icon={outcome?.copied ? Check : Copy}
        label={label ?? t('handOff.copy')}
        onPress={press}
      />
      {outcome && (
        <Announced preset="smallStrong" tone={outcome.copied ? 'accent' : 'error'}>
          {t(outcome.copied ? 'handOff.copied' : 'handOff.copyFailed')}
        </Announced>
      )}
    </Stack>
  );
}
