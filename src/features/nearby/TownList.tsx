import { useMemo, type ComponentProps } from 'react';
import { useWords } from '../../shared/i18n';
import { byTown } from '../../shared/places';
import { Disclosure, Stack } from '../../shared/ui';
import { PlaceList } from './PlaceList';

/** Places under their towns, for someone who knows better than we do which town is close. */
export function TownList({ places, ...list }: ComponentProps<typeof PlaceList>) {
  const { t } = useWords();
  const towns = useMemo(() => byTown(places), [places]);
  if (towns.length === 1) return <PlaceList {...list} places={places} />;
  return (
    <Stack gap="none">
      {towns.map(({ town, places: own }, index) => (
        <Disclosure
          key={town}
          first={index === 0}
          title={town}
          detail={own.length === 1 ? own[0]?.name : t('nearby.places', { count: own.length })}
        >
          <PlaceList {...list} places={own} />
        </Disclosure>
      ))}
    </Stack>
  );
}
