import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useMemo, useState } from 'react';
import { loadDirectory, useDirectory } from '../../services/places';
import { useGuidance, useProfile } from '../../services/plan';
import { LinkButton } from '../../services/ui/hand-off';
import type { AccessRoute } from '../../shared/content/schemas/routes';
import { useWords } from '../../shared/i18n';
import {
  byDistance,
  listedBy,
  withUnplaced,
  type Directory,
  type Found,
} from '../../shared/places';
import { AfterFirstPaint, Button, Notice, Screen, Stack, Text } from '../../shared/ui';
import type { ScreenProps } from '../../shared/ui/navigation';
import { PlaceList } from './PlaceList';
import { SortedList } from './SortedList';
import { SpotForm, SpotUsed } from './SpotForm';
import { useSpot } from './useSpot';

/** The places that a route lists in the person's own area, or in every area if none is chosen. */
export function PlacesScreen({ route: { params }, navigation }: ScreenProps<'Places'>) {
  const { t } = useWords();
  const { id, routes, areas, nearby } = useGuidance();
  const home = useProfile().area;
  const directory = useDirectory(id);
  const { checkId, routeId } = params;
  const route = routes.find((one) => one.id === routeId);
  const area = areas?.list.find(({ code }) => code === home);
  const links = [
    ...(area?.links?.[route?.areaLinks ?? ''] ?? []),
    ...(route?.link ? [route.link] : []),
  ];

  return (
    <Screen title={route?.lists?.label ?? t('nearby.title')}>
      {route?.lists?.note && <Text>{route.lists.note}</Text>}
      {directory === 'loading' && <Text tone="muted">{t('common.loading')}</Text>}
      {directory === 'failed' && (
        <Notice announced tone="error" text={t('common.loadFailed')}>
          <Button kind="link" label={t('common.tryAgain')} onPress={() => loadDirectory(id)} />
        </Notice>
      )}
      {route && typeof directory === 'object' && (
        <AreaPlaces {...{ checkId, route, directory }} code={area?.code} name={area?.name} />
      )}
      <AfterFirstPaint>
        {nearby[checkId] && (
          <Button
            label={t('centres.nearest')}
            onPress={() => navigation.navigate('Nearby', { checkId })}
          />
        )}
        <Stack gap="none">
          {links.map((link) => (
            <LinkButton key={link.url} {...link} />
          ))}
        </Stack>
      </AfterFirstPaint>
    </Screen>
  );
}

type Props = {
  checkId: string;
  route: AccessRoute;
  directory: Directory;
  code: string | undefined;
  name: string | undefined;
};

function AreaPlaces({ checkId, route, directory, code, name }: Props) {
  const { t } = useWords();
  const guidance = useGuidance();
  const search = useSpot();
  const spot = search.found?.spot;
  // The form folds away once it has given a new spot, so that the list comes back into view.
  const [opened, setOpened] = useState<{ over?: Found }>();
  const sorting = opened !== undefined && (!spot || search.found === opened.over);
  const routes = useMemo(() => [route], [route]);
  const places = useMemo(() => listedBy(route, directory, code), [directory, route, code]);
  const nearest = useMemo(
    () => spot && withUnplaced(byDistance(places, spot), places, spot, directory),
    [places, spot, directory],
  );

  const area = name ?? guidance.name;
  if (places.length === 0) return <Text preset="strong">{t('centres.none', { area })}</Text>;
  return (
    <>
      <Stack gap="none">
        <Text preset="strong">{t('centres.count', { count: places.length, area })}</Text>
        {!sorting && places.length > 1 && (
          <Button
            kind="link"
            icon={ArrowDownUp}
            label={t(spot ? 'centres.sortAgain' : 'centres.sort')}
            onPress={() => setOpened({ over: search.found })}
          />
        )}
      </Stack>
      {sorting && <SpotForm search={search} />}
      <SpotUsed search={search} />
      {nearest ? (
        <SortedList {...{ ...nearest, routes, directory, checkId }} />
      ) : (
        <PlaceList {...{ places, routes, directory, checkId }} />
      )}
    </>
  );
}
