import { useMemo } from 'react';
import { useGuidance, useProfile } from '../../services/person';
import { createPlacesProvider } from '../../services/places';
import { useWords } from '../../shared/i18n';
import { NEARBY_KM, placesAround, unmeasuredAround, type Directory } from '../../shared/places';
import { Announced, Disclosure, Text } from '../../shared/ui';
import { PlaceList } from './PlaceList';
import type { SpotSearch } from './useSpot';

type Props = {
  checkId: string;
  kinds: string[];
  directory: Directory;
  found: NonNullable<SpotSearch['found']>;
};

export function Results({ checkId, kinds, directory, found }: Props) {
  const { t } = useWords();
  const { routes } = useGuidance();
  const { area } = useProfile();
  const { nearest, unmeasured } = useMemo(() => {
    const { spot, query } = found;
    const provider = createPlacesProvider(directory, kinds, area);
    const places = directory.places.filter(({ kind }) => kinds.includes(kind));
    const here = spot.name === null && spot.position;
    const typed = query === undefined ? undefined : provider.searchByText(query);
    return {
      nearest: here ? provider.search(here.lat, here.lon) : (typed ?? placesAround(places, spot)),
      unmeasured: unmeasuredAround(places, spot),
    };
  }, [found, directory, kinds, area]);

  const list = { checkId, directory, routes };
  const rest = <PlaceList {...list} places={unmeasured} />;
  if (nearest.length === 0) {
    if (unmeasured.length === 0)
      return <Announced>{t('nearby.none', { km: NEARBY_KM })}</Announced>;
    return (
      <>
        <Text>{t('nearby.onlyArea')}</Text>
        {rest}
      </>
    );
  }
  return (
    <>
      <Text preset="small" tone="muted">
        {t('nearby.found', { count: nearest.length })}
      </Text>
      <PlaceList key={found.spot.name} {...list} places={nearest} />
      {unmeasured.length > 0 && (
        <Disclosure
          first
          title={t('nearby.alsoIn')}
          detail={t('nearby.alsoWhy', { count: unmeasured.length })}
        >
          {rest}
        </Disclosure>
      )}
    </>
  );
}
