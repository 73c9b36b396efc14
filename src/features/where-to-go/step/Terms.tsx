import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';
import { useGuidance } from '../../../services/plan';
import { useWords } from '../../../shared/i18n';
import { Button, Dialog, space, Text, Wrap } from '../../../shared/ui';

/** The local names that these texts use, each of which can be tapped for its meaning. */
export function Terms({ texts }: { texts: (string | undefined)[] }) {
  const { t } = useWords();
  const [shown, setShown] = useState<string>();
  const all = texts.join(' ');
  const used = useGuidance().terms.filter(({ term }) => all.includes(term));
  const opened = used.find(({ term }) => term === shown);
  const close = () => setShown(undefined);
  return (
    used.length > 0 && (
      <Wrap gap="none" style={{ marginVertical: -space.s }}>
        {used.map(({ term }) => (
          <Button
            key={term}
            kind="link"
            icon={CircleQuestionMark}
            label={term}
            about={t('step.termMeaning')}
            onPress={() => setShown(term)}
          />
        ))}
        {opened && (
          <Dialog title={opened.term} onClose={close}>
            <Text>{opened.meaning}</Text>
            <Button label={t('common.close')} onPress={close} />
          </Dialog>
        )}
      </Wrap>
    )
  );
}
