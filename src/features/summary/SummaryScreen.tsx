import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useWords } from '../../shared/i18n';
import { Checkbox, LANGUAGE_OPTIONS, Notice, Segments, Text } from '../../shared/ui';
import { HandoutScreen } from './HandoutScreen';
import { HandoutView } from './HandoutView';
import { useSummary } from './useSummary';

export function SummaryScreen() {
  const { t } = useWords();
  const [withNotes, setWithNotes] = useState(false);
  const { current, shown, language, chooseLanguage, failed } = useSummary(withNotes);
  return (
    <HandoutScreen title={t('summary.title')} current={current}>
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
    </HandoutScreen>
  );
}
