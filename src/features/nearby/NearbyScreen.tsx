import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOffline } from '../../services/device/connectivity';
import { hasDirectory, useDirectory } from '../../services/places';
import { useCheckView, useGuidance } from '../../services/plan';
import { MapSearchButton } from '../../services/ui/hand-off';
import { useWords } from '../../shared/i18n';
import type { QueryProblem } from '../../shared/places';
import { Button, Notice, Screen, Section, Text } from '../../shared/ui';
import type { ScreenProps } from '../../shared/ui/navigation';
import { RegionPlaces } from './RegionPlaces';
import { Results } from './Results';
import { SpotForm, SpotUsed } from './SpotForm';
import { useSpot } from './useSpot';

/** The person may well be in the jurisdiction, at a place that the directory cannot tell. */
const UNPLACED: (QueryProblem | undefined)[] = ['unknownTown', 'unsureName', 'wideCode'];

export function NearbyScreen({ route: { params }, navigation }: ScreenProps<'Nearby'>) {
  const { t } = useWords();
  const { id, nearby } = useGuidance();
  const listed = hasDirectory(id) ? nearby[params.checkId] : undefined;
  const directory = useDirectory(id);
  const search = useSpot();
  const offline = useIsOffline();
  const errand = useCheckView(params.checkId)?.errands[0];
  const needsLetter = errand?.stage !== 'booked' && Boolean(errand?.journey.needsLetter.length);

  return (
    <Screen title={t('nearby.title')}>
      {offline && (
        <Notice
          announced
          tone="attention"
          icon={WifiOff}
          text={t(listed ? 'nearby.offlineSaved' : 'nearby.offline')}
        />
      )}
      {needsLetter ? (
        <Notice tone="attention" text={t('nearby.letterFirst')}>
          <Button
            tight
            kind="link"
            label={t('nearby.getLetter')}
            onPress={() => navigation.navigate('Step', params)}
          />
        </Notice>
      ) : (
        <Text>{listed?.note ?? t('nearby.mapsOnly')}</Text>
      )}
      {listed && <SpotForm search={search} />}
      <SpotUsed search={search} />
      {listed && search.found && typeof directory === 'object' && (
        <Results {...params} kinds={listed.kinds} directory={directory} found={search.found} />
      )}
      {listed && UNPLACED.includes(search.error?.problem) && typeof directory === 'object' && (
        <RegionPlaces {...params} kinds={listed.kinds} directory={directory} />
      )}
      <Section title={t('nearby.maps')}>
        <MapSearchButton what="clinics" near={search.near} />
        <MapSearchButton what="pharmacies" near={search.near} />
      </Section>
    </Screen>
  );
}
