import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { CheckView } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import { AfterFirstPaint, Card, Heading, Notice, Row, ScrollToTop, Text } from '../../shared/ui';
import { safetyLine } from '../../shared/wording/safety';
import { AreaRow } from './Area';
import { BookingCard } from './BookingCard';
import { ConfirmedExceptions, ExceptionsRow } from './Exceptions';
import { FamilyRuleNote, FamilyWarning } from './FamilyWarning';
import { Steps } from './Steps';
import { OtherRoutes, RouteList } from './RouteList';

export function WhereToGo({ view }: { view: CheckView }) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { status, appointment: booking } = view;
  const { checkId, nothingToBook, purpose, rule } = status;
  const { situation, journey } = view.routes;
  // While one answer would settle whether it applies, that answer is the main action.
  const undecided = Boolean(view.deciding);
  const stepping = !booking && !nothingToBook && !undecided;
  const nothingAhead = purpose === 'ask' && status.state !== 'later';
  // An invitation is to routine screening, and the letter has a question of its own.
  const routine = purpose === 'screen' || status.reason === 'startsLater';
  const invitation =
    routine &&
    rule?.recommendation === 'recommended' &&
    status.relative !== 'had' &&
    !journey.asksLetter
      ? rule.invited
      : undefined;

  return (
    <>
      <ScrollToTop on={booking?.day} />
      {booking && <BookingCard checkId={checkId} booking={booking} />}
      <Heading level={2}>{t('where.title')}</Heading>
      <ConfirmedExceptions situation={situation} />
      <FamilyWarning view={view} />
      {!stepping ? (
        <>
          {!booking && !undecided && (
            <Text>{t(nothingAhead ? 'where.nothingToBook' : 'where.notYet')}</Text>
          )}
          <FamilyRuleNote view={view} />
          <RouteList
            title={t(
              booking
                ? 'where.bookAgain'
                : purpose === 'ask' || purpose === 'discuss'
                  ? 'where.whomToAsk'
                  : 'where.whenTime',
            )}
            ways={journey.ways.filter(({ role }) => role !== 'also')}
            errand={{ checkId }}
          />
        </>
      ) : (
        <Steps view={view} />
      )}
      <AfterFirstPaint>
        {invitation !== undefined && (
          <Text preset="small">{t(invitation ? 'where.invited' : 'where.notInvited')}</Text>
        )}
        <Card kind="list">
          {stepping && <OtherRoutes journey={journey} errand={{ checkId }} />}
          <Row
            small
            first={!stepping}
            title={t('where.nearby')}
            onPress={() => navigate('Nearby', { checkId })}
          />
          <AreaRow />
          {!stepping && <ExceptionsRow situation={situation} />}
        </Card>
        <Notice plain icon={HeartPulse} text={safetyLine(situation, words)} />
      </AfterFirstPaint>
    </>
  );
}
