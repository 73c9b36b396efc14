import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useToday } from '../../../services/device/clock';
import { useGuidance, usePlan } from '../../../services/plan';
import { AppointmentRow, StepCard, WaitRow } from '../../../services/ui/steps';
import { useWords } from '../../../shared/i18n';
import { Button, Card, Heading, space, Stack, Text } from '../../../shared/ui';
import { bookingLine } from '../../../shared/wording/answers';
import { checkNames } from '../../../shared/wording/steps';

/** The one thing to do now. An appointment that has passed is asked about before anything else. */
export function NextStep() {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const today = useToday();
  const { checks } = useGuidance();
  const steps = usePlan((plan) => plan.steps);
  const waits = usePlan((plan) => plan.waits);
  const appointments = usePlan((plan) => plan.appointments);
  const [step] = steps;
  const [soonest] = appointments;
  const [wait] = waits;
  const underWay = appointments.length + waits.length;
  const label = [
    steps.length > 0 && t('step.count', { count: steps.length }),
    underWay > 0 && t('step.countUnderWay', { count: underWay }),
  ]
    .filter(Boolean)
    .join(', ');
  const all = (step ?? underWay > 1) && (
    <Stack style={{ marginTop: step ? -space.xs : 0, marginBottom: -space.l }}>
      <Button
        kind="link"
        icon={ListOrdered}
        label={t('step.seeAll', { what: label })}
        onPress={() => navigate('Steps')}
      />
    </Stack>
  );

  if (soonest && soonest.day < today) {
    return (
      <Card kind="main">
        <Heading level={2} preset="strong">
          {bookingLine(soonest, today, words)}
        </Heading>
        <Text preset="small" tone="muted">
          {checkNames(soonest.checks, checks)}
        </Text>
        <Button
          kind="primary"
          label={t('visit.say')}
          onPress={() => navigate('Appointment', { id: soonest.id })}
        />
        {all}
      </Card>
    );
  }
  if (step) {
    return (
      <StepCard step={step} label={t('step.next')}>
        {all}
      </StepCard>
    );
  }
  return (
    underWay > 0 && (
      <Card kind="main" gap="none" style={{ paddingTop: 0, paddingBottom: all ? space.l : 0 }}>
        {soonest ? (
          <AppointmentRow first appointment={soonest} />
        ) : (
          wait && <WaitRow first errand={wait} />
        )}
        {all}
      </Card>
    )
  );
}
