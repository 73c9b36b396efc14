import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useJourney, useProgress } from '../../services/person';
import { useWords } from '../../shared/i18n';
import type { CheckStatus } from '../../shared/screening';
import { AfterFirstPaint, Card, Heading, Notice, Row, ScrollToTop, Text } from '../../shared/ui';
import { safetyLine } from '../../shared/wording/safety';
import { AreaRow } from './Area';
import { BookingCard } from './BookingCard';
import { ConfirmedExceptions, ExceptionsRow } from './Exceptions';
import { FamilyWarning } from './FamilyWarning';
import { Steps } from './Steps';
import { WayList } from './WayList';

export function WhereToGo({ status }: { status: CheckStatus }) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { checkId, waiting, purpose, rule } = status;
  const { situation, journey } = useJourney(status);
  const { booking } = useProgress(checkId);
  const stepping = !booking && !waiting;
  const nothingAhead = purpose === 'ask' && status.state !== 'later';
  const invitation =
    !nothingAhead && rule?.recommendation === 'recommended' ? rule.invited : undefined;

  return (
    <>
      <ScrollToTop on={booking?.day} />
      {booking && <BookingCard checkId={checkId} booking={booking} />}
      <Heading level={2}>{t('where.title')}</Heading>
      <ConfirmedExceptions situation={situation} />
      <FamilyWarning status={status} />
      {!stepping ? (
        <>
          {!booking && <Text>{t(nothingAhead ? 'where.nothingToBook' : 'where.notYet')}</Text>}
          <WayList
            title={t(
              booking
                ? 'where.bookAgain'
                : purpose === 'ask'
                  ? 'where.whomToAsk'
                  : 'where.whenTime',
            )}
            ways={journey.ways.filter(({ role }) => role !== 'also')}
            errand={{ checkId }}
          />
        </>
      ) : (
        <Steps situation={situation} journey={journey} />
      )}
      <AfterFirstPaint>
        {invitation !== undefined && !journey.asksLetter && purpose !== 'follow_up' && (
          <Text preset="small">{t(invitation ? 'where.invited' : 'where.notInvited')}</Text>
        )}
        <Card kind="list">
          <Row
            small
            first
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
