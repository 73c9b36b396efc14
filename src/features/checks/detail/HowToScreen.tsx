import { withStatus } from '../../../services/withStatus';
import { useWords } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, Card, Heading, Notice, Path, Screen, Text } from '../../../shared/ui';
import { AiNotice } from './AiNotice';
import { usePart } from './usePart';

export const HowToScreen = withStatus<ScreenProps<'HowTo'>>(function HowTo({ status, navigation }) {
  const { t } = useWords();
  const { check, situation, own } = usePart(status);
  const { purpose } = status;
  const { coverage } = situation.guidance;
  return (
    <Screen title={t('test.howTo')} about={check.name}>
      {(purpose === 'follow_up' || purpose === 'history') && (
        <Notice tone="attention" text={t(`test.notRoutine.${purpose}`)} />
      )}
      <Path
        steps={own(check.howTo).map((text) => (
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
