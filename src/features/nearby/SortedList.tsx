import type { ComponentProps, ReactNode } from 'react';
import { useWords } from '../../shared/i18n';
import type { Arrangement } from '../../shared/places';
import { Heading, Stack, Text } from '../../shared/ui';
import { PlaceList } from './PlaceList';
import { TownList } from './TownList';

type Props = Omit<ComponentProps<typeof PlaceList>, 'places'> &
  Arrangement & {
    /** Stands above the places that are in order of distance. */
    caption?: ReactNode;
  };

/** Places in order of distance, and before or after them, those whose distance is unknown. */
export function SortedList({ sorted, unplaced, unplacedFirst, caption, ...list }: Props) {
  const { t } = useWords();
  const unknown = unplaced.length > 0 && (
    <>
      <Stack gap="xs">
        {!unplacedFirst && <Heading level={2}>{t('nearby.unplaced')}</Heading>}
        <Text>{t('nearby.unplacedWhy', { count: unplaced.length })}</Text>
      </Stack>
      <TownList {...list} places={unplaced} />
    </>
  );
  return (
    <>
      {unplacedFirst && unknown}
      {sorted.length > 0 && (
        <>
          {unplacedFirst && <Heading level={2}>{t('nearby.placed')}</Heading>}
          {caption}
          <PlaceList {...list} places={sorted} />
        </>
      )}
      {!unplacedFirst && unknown}
    </>
  );
}
