import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { today } from '../../../services/device/clock';
import { savePerson, useCheck } from '../../../services/plan';
import { endWait, undoFor, type Errand } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { Beside, Button, Card, Heading, Icon, Screen, space, Text, Wrap } from '../../../shared/ui';
import { awaited, waitTitle } from '../../../shared/wording/steps';
import { OtherSteps } from './StepsScreen';
import { useNoteOutcome } from './useNoteOutcome';

/** What is awaited, when to ask after it, and what to press when it comes. */
export function WaitCard({ errand, titled }: { errand: Errand; titled?: boolean }) {
  const words = useWords();
  const { t, date } = words;
  const { navigate } = useNavigation();
  const note = useNoteOutcome({ checkId: errand.checkId });
  const { checkId, goal, wait, route } = errand;
  if (!wait) return null;
  const kind = awaited(wait);
  const stop = () =>
    savePerson(endWait(errand, today()), { say: t('step.noted.stopped'), undo: undoFor([errand]) });
  return (
    <Card kind="main">
      {titled && (
        <Heading level={3} preset="strong">
          {waitTitle(wait, words)}
        </Heading>
      )}
      <Beside lead={<Icon glyph={Hourglass} />}>
        <Text>{t(`step.until.${kind}`, { date: date(wait.chaseOn) })}</Text>
        <Text preset="caption" tone="muted">
          {t('step.ourDay')}
        </Text>
      </Beside>
      <Button
        kind="primary"
        label={t(`step.came.${kind}`)}
        onPress={() => note('came', [errand])}
      />
      <Wrap gap="none" style={{ justifyContent: 'space-between', marginBottom: -space.s }}>
        <Button
          kind="link"
          label={t('step.askNow')}
          onPress={() => navigate('Step', { checkId, goal, routeId: route.id })}
        />
        {kind !== 'result' && <Button kind="link" label={t('step.stopWaiting')} onPress={stop} />}
      </Wrap>
    </Card>
  );
}

export function WaitPage({ errand }: { errand: Errand }) {
  const words = useWords();
  const { name } = useCheck(errand.checkId);
  return (
    errand.wait && (
      <Screen title={waitTitle(errand.wait, words)} about={name}>
        <WaitCard errand={errand} />
        <OtherSteps />
      </Screen>
    )
  );
}
