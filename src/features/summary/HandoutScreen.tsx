import Print from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import { useEffect, type ReactNode } from 'react';
import { shareText } from '../../services/app/shareText';
import { printer } from '../../services/device/print';
import { handoutAsText, type Handout } from '../../shared/handout';
import { useWords } from '../../shared/i18n';
import { Button, Screen, Wrap } from '../../shared/ui';

type Props = { title: string; current: () => Handout; children: ReactNode };

/** A screen whose handout can be shared as text, or printed where there is a printer. */
export function HandoutScreen({ title, current, children }: Props) {
  const { t } = useWords();
  useEffect(() => printer?.load(current), [current]);
  const send = () =>
    shareText(handoutAsText(current()), {
      copied: t('summary.copied'),
      failed: t('summary.failed'),
    });
  const footer = (
    <Wrap>
      <Button grow kind="primary" icon={Share} label={t('summary.share')} onPress={send} />
      {printer && <Button grow icon={Print} label={t('summary.print')} onPress={printer.print} />}
    </Wrap>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
    </Screen>
  );
}
