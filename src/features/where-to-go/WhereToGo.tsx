import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useWords } from '../../shared/i18n';
import type { CheckStatus } from '../../shared/screening';
import {
  AfterFirstPaint,
  Button,
  Heading,
  Notice,
  ScrollToTop,
  Stack,
  Text,
} from '../../shared/ui';
import { BookingCard } from './Booking';
import { HealthRegionRow } from './HealthRegion';
import { RouteList } from './RouteList';
import { Steps } from './Steps';
import { useProgress, useRoutes } from './useRoutes';
import { WaysOut } from './WaysOut';

export function WhereToGo({ status }: { status: CheckStatus }) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const { checkId } = status;
  const { input, situation, routes } = useRoutes(status);
  const { bookedOn } = useProgress(checkId);
  const inQuebec = situation.region === 'quebec';
  const outsideAges = situation.purpose === 'ask';
  const waiting = outsideAges || (situation.purpose === 'screen' && status.state === 'later');
  const safety = !inQuebec ? 'elsewhere' : situation.has811 ? 'quebec' : 'north';

  return (
    <Stack gap="m">
      <Heading level={2}>{t('where.title')}</Heading>
      <ScrollToTop on={bookedOn} />
      {bookedOn && <BookingCard checkId={checkId} bookedOn={bookedOn} />}
      {bookedOn || waiting ? (
        <>
          {!bookedOn && <Text>{t(outsideAges ? 'where.nothingToBook' : 'where.notYet')}</Text>}
          <RouteList
            title={t(
              outsideAges ? 'where.whomToAsk' : bookedOn ? 'where.bookAgain' : 'where.whenTime',
            )}
            routes={routes.filter(({ role }) => role !== 'also')}
            input={input}
          />
          <WaysOut situation={situation} />
        </>
      ) : (
        <Steps input={input} situation={situation} routes={routes} />
      )}
      <AfterFirstPaint>
        {inQuebec && <HealthRegionRow />}
        <Button
          icon={MapPin}
          label={t('nearby.open')}
          onPress={() => navigate('Nearby', { checkId })}
        />
        <Notice text={t(`where.safety.${safety}`)} />
      </AfterFirstPaint>
    </Stack>
  );
}
