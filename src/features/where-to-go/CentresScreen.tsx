import { useNavigation } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect } from 'react';
import { useProfile } from '../../services/plan';
import { healthRegionOf } from '../../shared/content/regions';
import { useWords } from '../../shared/i18n';
import type { ScreenProps, StackParams } from '../../shared/navigation';
import { sortedByName } from '../../shared/text/fold';
import { AfterFirstPaint, Button, Notice, Screen, Text, type ButtonKind } from '../../shared/ui';
import { LinkButton, PlaceCard } from '../hand-off';
import { loadPlaceList, usePlaceList } from './placeList';

const FIRST_PAINT_CARDS = 3;

export function CentresButton({ kind, ...params }: StackParams['Centres'] & { kind: ButtonKind }) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  useEffect(loadPlaceList, []);
  return (
    <Button
      kind={kind}
      icon={MapPin}
      label={t('where.chooseCentre')}
      onPress={() => navigate('Centres', params)}
    />
  );
}

export function CentresScreen({ route: { params }, navigation }: ScreenProps<'Centres'>) {
  const { t, language } = useWords();
  const region = healthRegionOf(useProfile());
  const list = usePlaceList();

  if (typeof list === 'string') {
    return (
      <Screen title={t('centres.title')}>
        {list === 'loading' ? (
          <Text tone="muted">{t('common.loading')}</Text>
        ) : (
          <Notice announced tone="error" text={t('common.loadFailed')}>
            <Button kind="link" label={t('common.tryAgain')} onPress={loadPlaceList} />
          </Notice>
        )}
      </Screen>
    );
  }

  const centres = list.places.filter(
    ({ kind, healthRegion }) => kind === 'mammography_centre' && healthRegion === region?.code,
  );
  const cards = sortedByName(centres, ({ city, name }) => city + name).map((centre) => (
    <PlaceCard key={centre.name} place={centre}>
      <Button
        kind="link"
        icon={ALargeSmall}
        label={t('script.title')}
        about={centre.name}
        onPress={() => navigation.navigate('ReadAloud', { ...params, language, centre })}
      />
    </PlaceCard>
  ));
  return (
    <Screen title={t('centres.title')}>
      <Text>{t('centres.count', { count: centres.length, region: region?.name })}</Text>
      {cards.slice(0, FIRST_PAINT_CARDS)}
      <AfterFirstPaint>
        {cards.slice(FIRST_PAINT_CARDS)}
        <Button
          label={t('centres.nearest')}
          onPress={() => navigation.navigate('Nearby', { checkId: params.checkId })}
        />
        <LinkButton url={list.placeSources.mammography} label={t('centres.all')} />
      </AfterFirstPaint>
    </Screen>
  );
}
