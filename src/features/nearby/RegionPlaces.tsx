import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { now } from '../../services/device/clock';
import { savePerson, useGuidance, useProfile } from '../../services/plan';
import { AreaPicker } from '../../services/ui/AreaPicker';
import { areaOf } from '../../shared/access';
import { useWords } from '../../shared/i18n';
import type { Directory } from '../../shared/places';
import { editProfile } from '../../shared/stored';
import { Button, Heading, Stack, Text } from '../../shared/ui';
import { TownList } from './TownList';

type Props = { checkId: string; kinds: string[]; directory: Directory };

/** Where a search that could not be placed leads: the person's own region, or one they choose. */
export function RegionPlaces({ checkId, kinds, directory }: Props) {
  const { t } = useWords();
  const guidance = useGuidance();
  const { id, areas, routes } = guidance;
  const home = areaOf(useProfile(), guidance);
  const [visited, setVisited] = useState<string | null>(null);
  const [picking, setPicking] = useState(false);
  const area = areaOf({ area: visited }, guidance) ?? home;
  const places = useMemo(
    () => directory.places.filter((one) => one.area === area?.code && kinds.includes(one.kind)),
    [directory, area, kinds],
  );
  if (!areas) return null;

  /** A look at another region must not change the numbers that the person is given elsewhere. */
  const pick = (code: string | null) =>
    home ? setVisited(code) : savePerson(editProfile({ area: code }, now()));

  return (
    <>
      <Stack gap="none">
        {area && <Heading level={2}>{t('nearby.byTown', { area: area.name })}</Heading>}
        <Button
          kind={area ? 'link' : undefined}
          icon={MapPin}
          label={t(area ? 'nearby.otherRegion' : 'nearby.chooseRegion')}
          onPress={() => setPicking(true)}
        />
      </Stack>
      {area && places.length === 0 && <Text>{t('nearby.noneInRegion')}</Text>}
      {places.length > 0 && (
        <TownList key={area?.code} {...{ places, checkId, directory, routes }} />
      )}
      {picking && (
        <AreaPicker
          jurisdiction={id}
          areas={areas}
          value={area?.code}
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
