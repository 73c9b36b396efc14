import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Print from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import { useEffect, useState } from 'react';
import { shareText } from '../../services/app/shareText';
import { printer } from '../../services/device/print';
import { handoutAsText } from '../../shared/handout';
import { useWords } from '../../shared/i18n';
import {
  Button,
  Checkbox,
  LANGUAGE_OPTIONS,
  Notice,
  Screen,
  Segments,
  Text,
  Wrap,
} from '../../shared/ui';
import { HandoutView } from './HandoutView';
import { useSummary } from './useSummary';

export function SummaryScreen() {
  const { t } = useWords();
  const [withNotes, setWithNotes] = useState(false);
  const { current, shown, language, chooseLanguage, failed } = useSummary(withNotes);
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
    <Screen title={t('summary.title')} footer={footer}>
      <Text preset="small">{t('summary.holds')}</Text>
      <Segments
        label={t('summary.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={chooseLanguage}
      />
      {failed && (
        <Notice announced tone="error" icon={CircleAlert} text={t('summary.languageFailed')} />
      )}
      {shown?.hasNotes && (
        <Checkbox label={t('summary.withNotes')} checked={withNotes} onChange={setWithNotes} />
      )}
      {shown && <HandoutView handout={shown} />}
    </Screen>
  );
}
