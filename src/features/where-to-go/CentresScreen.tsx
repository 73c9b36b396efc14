import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useProfile } from '../../services/plan';
import { healthRegionOf } from '../../shared/content/regions';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { sortedByName } from '../../shared/text/fold';
import { AfterFirstPaint, Button, Loaded, Screen, Text } from '../../shared/ui';
import { LinkButton, PlaceCard } from '../hand-off';

const FIRST_PAINT_CARDS = 4;

const loadPlaces = () => import('../../shared/content/places');

export function CentresScreen({ route, navigation }: ScreenProps<'Centres'>) {
  const { t, language } = useWords();
  const region = healthRegionOf(useProfile());
  return (
    <Screen title={t('centres.title')}>
      <Loaded load={loadPlaces}>
        {({ places, placeSources }) => {
          const centres = sortedByName(
            places.filter(
              ({ kind, healthRegion }) =>
                kind === 'mammography_centre' && healthRegion === region?.code,
            ),
            ({ city, name }) => city + name,
          );
          const cards = centres.map((centre) => (
            <PlaceCard key={centre.name} place={centre}>
              <Button
                kind="link"
                icon={ALargeSmall}
                label={t('script.title')}
                about={centre.name}
                onPress={() =>
                  navigation.navigate('ReadAloud', { ...route.params, language, centre })
                }
              />
            </PlaceCard>
          ));
          return (
            <>
              <Text>{t('centres.count', { count: centres.length, region: region?.name })}</Text>
              {cards.slice(0, FIRST_PAINT_CARDS)}
              <AfterFirstPaint>
                {cards.slice(FIRST_PAINT_CARDS)}
                <Button
                  label={t('centres.nearest')}
                  onPress={() => navigation.navigate('Nearby', { checkId: route.params.checkId })}
                />
                <LinkButton url={placeSources.mammography} label={t('centres.all')} />
              </AfterFirstPaint>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
