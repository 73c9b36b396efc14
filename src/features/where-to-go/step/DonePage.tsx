import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../../services/device/clock';
import { useCheck } from '../../../services/plan';
import type { Errand } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { Button, Card, Screen, Text } from '../../../shared/ui';
import { headlineOf } from '../../../shared/wording/explain';
import { OtherSteps } from './StepsScreen';

/** What a step's screen becomes once its check asks for nothing more. */
export function DonePage({ errand: { checkId, situation } }: { errand: Errand }) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  return (
    <Screen title={t('step.done')} about={useCheck(checkId).name}>
      <Card kind="main">
        <Text>{headlineOf(situation.status, useToday(), words, false)}</Text>
        <Button
          kind="primary"
          label={t('step.backToList')}
          onPress={() => navigate('Tabs', { screen: 'MyChecks' }, { pop: true })}
        />
      </Card>
      <OtherSteps />
    </Screen>
  );
}
