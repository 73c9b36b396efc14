import { withStatus } from '../../../services/withStatus';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { Card, Heading, List, Notice, Screen, Text } from '../../../shared/ui';
import { safetyLine } from '../../../shared/wording/safety';
import { usePart } from './usePart';

export const SymptomsScreen = withStatus<ScreenProps<'Symptoms'>>(function Symptoms({ status }) {
  const words = useWords();
  const { t } = words;
  const { check, situation, own } = usePart(status);
  const cards = [
    { kind: 'emergency', signs: own(check.emergencies) },
    { kind: 'soon', signs: own(check.symptoms) },
  ] as const;
  return (
    <Screen title={t('test.symptoms')} about={check.name}>
      <Notice text={safetyLine(situation, words)} />
      {cards.map(
        ({ kind, signs }) =>
          signs.length > 0 && (
            <Card
              key={kind}
              kind={kind === 'emergency' ? 'invite' : undefined}
              style={{ paddingVertical: 16 }}
            >
              <Heading level={2} preset="strong">
                {t(`test.signs.${kind}`)}
              </Heading>
              <List items={signs} />
            </Card>
          ),
      )}
      <Text tone="muted">{t('test.symptomsLead')}</Text>
    </Screen>
  );
});
