import { withCheck } from '../../../services/ui/withCheck';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/ui/navigation';
import { Card, Heading, List, Notice, Screen, Text } from '../../../shared/ui';
import { safetyLine } from '../../../shared/wording/safety';
import { ownLines } from './ownLines';

export const SymptomsScreen = withCheck<ScreenProps<'Symptoms'>>(function Symptoms({ view }) {
  const words = useWords();
  const { t } = words;
  const { check, errands } = view;
  const cards = [
    { kind: 'emergency', signs: ownLines(view, check.emergencies) },
    { kind: 'soon', signs: ownLines(view, check.symptoms) },
  ] as const;
  return (
    <Screen title={t('test.symptoms')} about={check.name}>
      <Notice text={safetyLine(errands[0].situation, words)} />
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
