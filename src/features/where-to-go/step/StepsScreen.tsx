import { useNavigation } from '@react-navigation/native';
import Printer from 'lucide-react-native/icons/printer';
import { usePlacesAhead } from '../../../services/places/usePlacesAhead';
import { useGuidance, usePlan } from '../../../services/plan';
import { AppointmentRow, StepCard, WaitRow } from '../../../services/ui/steps';
import type { Step } from '../../../shared/access';
import { useWords } from '../../../shared/i18n';
import { Button, Card, Row, Screen, Section, Text } from '../../../shared/ui';
import { checkNames } from '../../../shared/wording/steps';
import { keyOf } from './useStep';

function StepRows({ steps }: { steps: readonly Step[] }) {
  const { navigate } = useNavigation();
  const { checks } = useGuidance();
  return (
    <Card kind="list">
      {steps.map(({ destination, errands }, index) => {
        const [{ checkId, goal, route }] = errands;
        return (
          <Row
            small
            key={destination}
            first={index === 0}
            title={route.name}
            detail={checkNames(errands, checks)}
            onPress={() => navigate('Step', { checkId, goal })}
          />
        );
      })}
    </Card>
  );
}

/** The way on from a step that is done. */
export function OtherSteps({ besides }: { besides?: string }) {
  const { t } = useWords();
  const steps = usePlan((plan) => plan.steps).filter(({ destination }) => destination !== besides);
  return (
    steps.length > 0 && (
      <Section title={t('step.stillToDo')}>
        <StepRows steps={steps} />
      </Section>
    )
  );
}

function CallSheetButton() {
  usePlacesAhead(useGuidance().id);
  const { t } = useWords();
  const { navigate } = useNavigation();
  return (
    <Button
      kind="link"
      icon={Printer}
      label={t('callSheet.open')}
      onPress={() => navigate('CallSheet')}
    />
  );
}

/** Every step, wait and appointment. */
export function StepsScreen() {
  const { t } = useWords();
  const steps = usePlan((plan) => plan.steps);
  const waits = usePlan((plan) => plan.waits);
  const appointments = usePlan((plan) => plan.appointments);
  return (
    <Screen title={t('step.all')}>
      {steps.length === 0 && <Text>{t('step.none')}</Text>}
      {steps.map((step, index) => (
        <StepCard
          key={step.destination}
          step={step}
          kind={index === 0 ? 'primary' : 'secondary'}
          label={t('step.number', { number: index + 1, total: steps.length })}
        />
      ))}
      {appointments.length + waits.length > 0 && (
        <Section title={t('step.underWay')}>
          <Card kind="list">
            {appointments.map((appointment, index) => (
              <AppointmentRow key={appointment.id} first={index === 0} appointment={appointment} />
            ))}
            {waits.map((errand, index) => (
              <WaitRow
                key={keyOf(errand)}
                first={index + appointments.length === 0}
                errand={errand}
              />
            ))}
          </Card>
        </Section>
      )}
      <CallSheetButton />
    </Screen>
  );
}
