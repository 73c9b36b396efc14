import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useIsOffline } from '../../services/connectivity';
import { useProfile } from '../../services/plan';
import { checks } from '../../shared/content/guidelines';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { Notice, Screen, Section, Text } from '../../shared/ui';
import { MapSearchButton } from '../hand-off';
import { PlaceSearch } from './PlaceSearch';

export function NearbyScreen({ route }: ScreenProps<'Nearby'>) {
  const { t, say } = useWords();
  const { placeKinds, nearbyNote } = checks[route.params.checkId];
  const inQuebec = useProfile().region === 'quebec';
  const offline = useIsOffline();
  const [near, setNear] = useState('');

  return (
    <Screen title={t('nearby.title')}>
      {offline && (
        <Notice
          announced
          tone="attention"
          icon={WifiOff}
          text={t(inQuebec ? 'nearby.offlineSaved' : 'nearby.offline')}
        />
      )}
      <Text>{inQuebec ? say(nearbyNote) : t('nearby.elsewhere')}</Text>
      {inQuebec && <PlaceSearch kinds={placeKinds} onSearch={setNear} />}
      <Section title={t('nearby.maps')}>
        <MapSearchButton what="clinics" near={near} />
        <MapSearchButton what="pharmacies" near={near} />
      </Section>
    </Screen>
  );
}
