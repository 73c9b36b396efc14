import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useCheck, useGuidance } from '../../../services/plan';
import { CallButton } from '../../../services/ui/hand-off';
import { Notes } from '../../../services/ui/Notes';
import { StepButton } from '../../../services/ui/steps';
import type { Step } from '../../../shared/access';
import { byId } from '../../../shared/content/lookup';
import { useWords } from '../../../shared/i18n';
import { AfterFirstPaint, Card, Disclosure, Screen, Text } from '../../../shared/ui';
import type { ScreenProps, StepParams } from '../../../shared/ui/navigation';
import { chaseLine, checkNames } from '../../../shared/wording/steps';
import { AppointmentPage } from '../appointment/AppointmentScreen';
import { ExceptionsRow } from '../Exceptions';
import { CallingFor } from './CallingFor';
import { DonePage } from './DonePage';
import { InterpreterRow } from './InterpreterScreen';
import { Outcomes } from './Outcomes';
import { RouteFacts, RouteSources } from './RouteFacts';
import { HaveReady, OtherContacts, SiteSteps } from './RouteParts';
import { Script } from './Script';
import { OtherSteps } from './StepsScreen';
import { Terms } from './Terms';
import { Listings, Ticks } from './Ticks';
import { keyOf, spokenOf, useStep } from './useStep';
import { WaitPage } from './WaitPage';

/** One step: the action, the words to say, what to have ready, and the outcomes. */
export function StepScreen({ route: { params }, navigation }: ScreenProps<'Step'>) {
  const { t } = useWords();
  const { name } = useCheck(params.checkId);
  const found = useStep(params);
  // Once there is an outcome, the screen follows its check to whatever comes next.
  const moveOn = useLatestCallback(() => {
    if (params.routeId ?? params.place ?? params.toggled)
      navigation.setParams({ routeId: undefined, place: undefined, toggled: undefined });
  });
  const { stage, appointment } = found?.errand ?? {};
  const [began] = useState(stage);
  // Someone who is already booked may have opened a route in order to book again.
  const [bookedAs] = useState(appointment?.id);
  const bookedNow = appointment?.id;
  useEffect(() => {
    if (stage !== began || bookedNow !== bookedAs) moveOn();
  }, [stage, began, bookedNow, bookedAs, moveOn]);

  if (!found) {
    return (
      <Screen title={name}>
        <Text>{t('checks.leftOut')}</Text>
      </Screen>
    );
  }
  const { errand, step } = found;
  if (stage !== began && (!stage || stage === 'optional')) return <DonePage errand={errand} />;
  const chosen = params.routeId !== undefined;
  if (!chosen && errand.appointment) return <AppointmentPage appointment={errand.appointment} />;
  if (!chosen && errand.stage === 'waiting') return <WaitPage errand={errand} />;
  return (
    <StepPage
      key={step.destination}
      step={step}
      params={params}
      onToggle={(toggled) => navigation.setParams({ toggled })}
      onOutcome={moveOn}
    />
  );
}

type Props = {
  step: Step;
  params: StepParams;
  onToggle: (toggled: string[]) => void;
  onOutcome: () => void;
};

function StepPage({ step, params, onToggle, onOutcome }: Props) {
  const words = useWords();
  const { t } = words;
  const { checks } = useGuidance();
  const { place, toggled = [] } = params;
  const spoken = spokenOf(step, toggled);
  const [lead] = spoken;
  const { route, journey, situation } = lead;
  const lastResort = journey.exhausted && route.id === journey.main.id;
  const why =
    chaseLine(lead, words) ??
    (lastResort ? (route.lastResort ?? t('where.keepTrying')) : route.why);
  const familyNote =
    situation.status.purpose === 'risk' && situation.facts.aboutFamily
      ? byId(checks, lead.checkId).familyNote
      : undefined;
  const several = step.errands.length + step.optional.length > 1;
  const onSite = route.booksEach && several;

  return (
    <Screen title={place?.name ?? route.name} about={checkNames(spoken, checks)}>
      {journey.lead && !lead.chasing && <Text preset="small">{journey.lead.text}</Text>}
      {!place && <Text preset="small">{onSite ? t('step.oneEach') : why}</Text>}
      <CallingFor route={route} />
      {place?.phone ? (
        <CallButton kind="primary" phone={place.phone} afterDialling={place.afterDialling} />
      ) : (
        <StepButton onItsScreen route={route} params={params} />
      )}
      {route.takesScript && <Script errands={spoken} params={params} />}
      {onSite ? (
        <Listings step={step} toggled={toggled} onToggle={onToggle} />
      ) : (
        <SiteSteps route={route} />
      )}
      {!onSite && <HaveReady errands={spoken} />}
      <Outcomes errands={spoken} params={params} onSaved={onOutcome} />
      <AfterFirstPaint>
        {several && !onSite && <Ticks step={step} toggled={toggled} onToggle={onToggle} />}
        {spoken.map((errand) => (
          <Notes key={keyOf(errand)} errand={errand} kind="bookingNotes" />
        ))}
        {familyNote && <Text preset="small">{familyNote}</Text>}
        {!place && <OtherContacts route={route} />}
        <Terms texts={[route.name, why, route.ready, route.line?.label]} />
        <Card kind="list">
          <Disclosure small first title={t('where.moreFacts')}>
            <RouteFacts route={route} kinds={['cost', 'hours', 'next']} />
            <RouteSources route={route} />
          </Disclosure>
          {route.takesScript && <InterpreterRow />}
          <ExceptionsRow situation={situation} />
        </Card>
        <OtherSteps besides={step.destination} />
      </AfterFirstPaint>
    </Screen>
  );
}
