import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { CheckView } from '../../services/plan';
import { AppointmentRow } from '../../services/ui/steps';
import { useWords } from '../../shared/i18n';
import { AfterFirstPaint, Card, Heading, Notice, Row, ScrollToTop, Text } from '../../shared/ui';
import { safetyLine } from '../../shared/wording/safety';
import { AreaRow } from './AreaRow';
import { ConfirmedExceptions, ExceptionsRow } from './Exceptions';
import { FamilyRuleNote, FamilyWarning } from './FamilyWarning';
import { RouteRows } from './RouteRows';
import { StartHere, WordsToSay } from './StartHere';
import { Terms } from './step/Terms';

export function WhereToGo({ view }: { view: CheckView }) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { status, errands, deciding, appointment } = view;
  const [errand, second] = errands;
  const { situation, journey, stage } = errand;
  const { checkId, purpose, rule } = status;
  // While one answer would settle whether it applies, that answer is the main action.
  const stepping = (stage === 'toDo' || stage === 'optional') && !deciding;
  // An invitation is to routine screening, and the letter has a question of its own.
  const routine =
    purpose === 'screen' || (status.reason === 'startsLater' && !status.startsWithAssessment);
  const invited =
    routine && rule?.recommendation === 'recommended' && !journey.asksLetter
      ? rule.invited
      : undefined;
  const others = journey.routes.filter(({ role }) => role !== 'also');
  // A destination is shown once, whether it serves the test, the assessment or both.
  const secondAt = second?.stage === 'toDo' ? second.route.destination : undefined;
  const oneStep = stepping && secondAt === errand.route.destination;
  const [next = [], also = []] = [journey.next, journey.also].map((routes) =>
    routes.filter(({ destination }) => destination !== secondAt),
  );
  const listed = stepping ? [...journey.needsLetter, ...journey.next, ...journey.also] : others;

  function restingTitle() {
    if (stage === 'booked') return t('where.bookAgain');
    return t(
      stage === 'waiting' || purpose === 'screen' || purpose === 'follow_up'
        ? 'where.whenTime'
        : 'where.whomToAsk',
    );
  }

  return (
    <>
      <ScrollToTop on={`${stage} ${errand.route.id}`} />
      <Heading level={2}>{t('where.title')}</Heading>
      <ConfirmedExceptions situation={situation} />
      <FamilyWarning view={view} />
      {!deciding && <StartHere errand={errand} />}
      {second && !oneStep && <StartHere second errand={second} />}
      {appointment && !errands.some((it) => it.appointment === appointment && !deciding) && (
        <Card kind="list">
          <AppointmentRow first appointment={appointment} />
        </Card>
      )}
      {!stage && !appointment && !view.declined && (
        <Text>{t(status.state === 'later' ? 'where.notYet' : 'where.nothingToBook')}</Text>
      )}
      <AfterFirstPaint>
        <FamilyRuleNote view={view} />
        {stepping ? (
          <>
            <WordsToSay errand={errand} />
            <RouteRows title={t('where.onceLetter')} routes={journey.needsLetter} errand={errand} />
            <RouteRows title={t('where.ifNot')} routes={next} errand={errand} />
            <RouteRows title={t('where.also')} routes={also} errand={errand} />
          </>
        ) : (
          <RouteRows title={restingTitle()} routes={others} errand={errand} />
        )}
        <Terms texts={[errand.route.name, errand.route.why, ...listed.map(({ name }) => name)]} />
        {invited !== undefined && (
          <Text preset="small">{t(invited ? 'where.invited' : 'where.notInvited')}</Text>
        )}
        <Card kind="list">
          <Row
            small
            first
            title={t('where.nearby')}
            onPress={() => navigate('Nearby', { checkId })}
          />
          <AreaRow />
          <ExceptionsRow situation={situation} />
        </Card>
        <Notice plain icon={HeartPulse} text={safetyLine(situation, words)} />
      </AfterFirstPaint>
    </>
  );
}
