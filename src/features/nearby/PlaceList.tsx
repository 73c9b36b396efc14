import { useRoute } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState, type ComponentProps } from 'react';
import { useCheckView } from '../../services/plan';
import { routeToPlace } from '../../shared/access';
import type { AccessRoute } from '../../shared/content/schemas/routes';
import { useWords } from '../../shared/i18n';
import { MAX_QUERY_LENGTH, type Place } from '../../shared/places';
import { Announced, TextField } from '../../shared/ui';
import { IncrementalList } from '../../shared/ui/IncrementalList';
import type { StepParams } from '../../shared/ui/navigation';
import { searchOf } from '../../shared/wording/fold';
import { PlaceCard } from './PlaceCard';

const LONGEST_UNFILTERED = 10;
const FIRST_PAINT_CARDS = 2;
const CARDS_AT_A_TIME = 3;

type Props = Pick<ComponentProps<typeof PlaceCard>, 'directory' | 'checkId'> & {
  places: Place[];
  /** A place takes the script of the first of these that lists its kind for this check. */
  routes: AccessRoute[];
};

const keyOf = (place: Place | undefined) => `${place?.name} ${place?.address}`;

export function PlaceList({ places, routes, directory, checkId }: Props) {
  const { t } = useWords();
  const { goal } = useRoute().params as StepParams;
  const [typed, setTyped] = useState('');
  const isLong = places.length > LONGEST_UNFILTERED;
  const filter = useDeferredValue(isLong ? typed.trim() : '');
  const search = useMemo(
    () => searchOf(places, (p) => [p.name, p.city, p.neighbourhood ?? '', p.address ?? '']),
    [places],
  );
  const tried = useCheckView(checkId)?.errands[0].search.tried;
  const saidNo = useCallback(
    ({ phone }: Place) => Boolean(phone && tried?.some((it) => it.phone === phone)),
    [tried],
  );
  const cards = useMemo(
    () =>
      [...search(filter)]
        .sort((a, b) => Number(saidNo(a)) - Number(saidNo(b)))
        .map((place) => (
          <PlaceCard
            key={keyOf(place)}
            {...{ place, directory, checkId, goal }}
            saidNo={saidNo(place)}
            route={routeToPlace(routes, checkId, place.kind)}
          />
        )),
    [search, filter, directory, checkId, goal, routes, saidNo],
  );

  return (
    <>
      {isLong && (
        <TextField
          label={t('centres.filter')}
          value={typed}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setTyped}
        />
      )}
      {filter ? (
        <Announced preset="small">
          {cards.length ? t('centres.matches', { count: cards.length }) : t('picker.noMatch')}
        </Announced>
      ) : null}
      <IncrementalList
        key={filter + keyOf(places[0])}
        first={FIRST_PAINT_CARDS}
        step={CARDS_AT_A_TIME}
      >
        {cards}
      </IncrementalList>
    </>
  );
}
