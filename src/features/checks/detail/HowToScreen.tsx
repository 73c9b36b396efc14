import { useGuidance } from '../../../services/plan';
import { withCheck } from '../../../services/ui/withCheck';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/ui/navigation';
import { Button, Card, Heading, Notice, Path, Screen, Text } from '../../../shared/ui';
import { AiNotice } from './AiNotice';
import { Notes } from '../../../services/ui/Notes';
import { ownLines } from './ownLines';

export const HowToScreen = withCheck<ScreenProps<'HowTo'>>(function HowTo({ view, navigation }) {
  const { t } = useWords();
  const { check, status } = view;
  const { purpose } = status;
  const { coverage } = useGuidance();
  return (
    <Screen title={t('test.howTo')} about={check.name}>
      {purpose !== 'screen' && purpose !== 'discuss' && purpose !== 'ask' && (
        <Notice tone="attention" text={t(`test.notRoutine.${purpose}`)} />
      )}
      <Notes errand={view.errands[0]} kind="riskNotes" />
      <Path
        steps={ownLines(view, check.howTo).map((text) => (
          <Text key={text}>{text}</Text>
        ))}
      />
      <AiNotice check={check} />
      {coverage && (
        <Card>
          <Heading level={2} preset="strong">
            {t('test.whoPays')}
          </Heading>
          <Text preset="small">{coverage}</Text>
        </Card>
      )}
      <Button label={t('test.backToWhere')} onPress={() => navigation.goBack()} />
    </Screen>
  );
});
