import { useMemo } from 'react';
import { createPlacesProvider } from '../../services/places';
import { useGuidance } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import {
  NEARBY_KM,
  placesAround,
  placesBeside,
  withUnplaced,
  type Directory,
} from '../../shared/places';
import { Announced, Heading, Text } from '../../shared/ui';
import { PlaceList } from './PlaceList';
import { SortedList } from './SortedList';
import { TownList } from './TownList';
import type { SpotSearch } from './useSpot';

type Props = {
  checkId: string;
  kinds: string[];
  directory: Directory;
  found: NonNullable<SpotSearch['found']>;
};

export const Results = (props: Props) =>
  props.found.spot.position ? <Nearest {...props} /> : <Beside {...props} />;

function Nearest({ checkId, kinds, directory, found }: Props) {
  const { t } = useWords();
  const { routes } = useGuidance();
  const places = useMemo(() => {
    const { spot, query, home } = found;
    const provider = createPlacesProvider(directory, kinds, home);
    if (query !== undefined) return provider.searchByText(query);
    if (spot.name === null && spot.position) {
      return provider.search(spot.position.lat, spot.position.lon);
    }
    return placesAround(ofKinds(directory, kinds), spot);
  }, [found, directory, kinds]);
  const list = useMemo(
    () => withUnplaced(places, ofKinds(directory, kinds), found.spot, directory),
    [places, found, directory, kinds],
  );

  if (list.sorted.length + list.unplaced.length === 0) {
    return <Announced>{t('nearby.none', { km: NEARBY_KM })}</Announced>;
  }
  return (
    <SortedList
      key={found.spot.name}
      {...{ ...list, checkId, directory, routes }}
      caption={
        <Text preset="small" tone="muted">
          {t('nearby.found', { count: list.sorted.length })}
        </Text>
      }
    />
  );
}

/** A village with no position: its district's places, then the rest of its region's by town. */
function Beside({ checkId, kinds, directory, found: { spot } }: Props) {
  const { t } = useWords();
  const { routes } = useGuidance();
  const { close, others } = useMemo(
    () => placesBeside(ofKinds(directory, kinds), spot),
    [directory, kinds, spot],
  );
  if (close.length + others.length === 0) return <Announced>{t('nearby.noneInRegion')}</Announced>;

  const list = { checkId, directory, routes };
  const district = close.length > 0 && spot.district;
  return (
    <>
      <Text>{district ? t('nearby.onlyDistrict', { district }) : t('nearby.onlyArea')}</Text>
      <PlaceList key={spot.name} {...list} places={close} />
      {close.length > 0 && others.length > 0 && <Heading level={2}>{t('nearby.alsoIn')}</Heading>}
      {others.length > 0 && <TownList key={`${spot.name} others`} {...list} places={others} />}
    </>
  );
}

const ofKinds = ({ places }: Directory, kinds: string[]) =>
  places.filter(({ kind }) => kinds.includes(kind));
