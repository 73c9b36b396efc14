import { useState } from 'react';
import { useGuidance, useProfile } from '../../services/plan';
import { CallButton, LinkButton } from '../../services/ui/hand-off';
import { useWords } from '../../shared/i18n';
import { Button, Card, Dialog, Row, Text } from '../../shared/ui';
import { hostOf } from '../../shared/wording/host';

/** The jurisdiction's quit line and its site. The help is free, though the call may not be. */
function QuitHelp() {
  const { t } = useWords();
  const { quitLine } = useGuidance();
  if (!quitLine) return <Text preset="small">{t('quit.noLine')}</Text>;
  const { text, phone, url } = quitLine;
  return (
    <>
      <Text preset="small">{text}</Text>
      {phone && <CallButton phone={phone} />}
      <LinkButton url={url} label={hostOf(url)} />
    </>
  );
}

/** Keeps that help one tap from a check, for anyone who has not said that they quit. */
export function QuitHelpRow({ onDismiss }: { onDismiss?: () => unknown }) {
  const { t } = useWords();
  const { smoking } = useProfile();
  const [open, setOpen] = useState(false);
  const title = t(useGuidance().quitLine ? 'quit.title' : 'quit.plainTitle');
  if (smoking?.quitYear) return null;
  return (
    <>
      <Card kind="list">
        <Row small first title={title} onPress={() => setOpen(true)} />
      </Card>
      {open && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <QuitHelp />
          {onDismiss && <Button kind="link" label={t('quit.close')} onPress={onDismiss} />}
          <Button label={t('common.close')} onPress={() => setOpen(false)} />
        </Dialog>
      )}
    </>
  );
}
