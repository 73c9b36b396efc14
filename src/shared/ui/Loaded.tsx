import { useEffect, useState, type ReactNode } from 'react';
import { useWords } from '../i18n';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

type Props<T> = {
  /** Must keep its identity between renders. */
  load: () => Promise<T>;
  children: (value: T) => ReactNode;
};

/** Shows bundled data that is read only when a screen needs it. */
export function Loaded<T>({ load, children }: Props<T>) {
  const { t } = useWords();
  const [outcome, setOutcome] = useState<{ value: T } | 'loading' | 'failed'>('loading');
  useEffect(() => {
    if (outcome !== 'loading') return;
    load().then(
      (value) => setOutcome({ value }),
      () => setOutcome('failed'),
    );
  }, [load, outcome]);

  if (outcome === 'loading') return <Text tone="muted">{t('common.loading')}</Text>;
  if (outcome !== 'failed') return children(outcome.value);
  return (
    <Notice announced tone="error" text={t('common.loadFailed')}>
      <Button kind="link" label={t('common.tryAgain')} onPress={() => setOutcome('loading')} />
    </Notice>
  );
}
