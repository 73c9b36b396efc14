import { NEARBY_KM, type PlaceResult } from '../../services/places';
import { byId, published, required } from '../../shared/content/lookup';
import { routes } from '../../shared/content/routes';
import { useWords } from '../../shared/i18n';
import { AfterFirstPaint, Announced, Text } from '../../shared/ui';
import { LinkButton, MapButton, PlaceCard } from '../hand-off';

const FIRST_PAINT_CARDS = 2;

export function Results({ places }: { places: PlaceResult[] }) {
  const { t } = useWords();
  if (places.length === 0) {
    return <Announced preset="strong">{t('nearby.none', { km: NEARBY_KM })}</Announced>;
  }
  const cards = places.map((place) => <Result key={place.name + place.address} place={place} />);
  return (
    <>
      <Announced preset="strong">{t('nearby.found', { count: places.length })}</Announced>
      {cards.slice(0, FIRST_PAINT_CARDS)}
      <AfterFirstPaint>{cards.slice(FIRST_PAINT_CARDS)}</AfterFirstPaint>
    </>
  );
}

function Result({ place }: { place: PlaceResult }) {
  const { t, say, language } = useWords();
  const { name, address, city, postalCode, phone } = place;
  const km = Math.max(1, Math.round(place.distanceM / 1000));
  const finder = required(byId(routes, 'clsc').link, 'CLSC finder');
  return (
    <PlaceCard place={place} distance={t('nearby.distance', { km })}>
      {place.source === 'laval' && <Text preset="small">{t('nearby.sharedLine')}</Text>}
      {!phone && (
        <LinkButton
          url={published(finder.url, language).value}
          label={say(finder.label)}
          about={name}
        />
      )}
      <MapButton
        directions
        kind="link"
        label={t('nearby.directions')}
        about={name}
        place={[address, city, 'QC', postalCode].filter(Boolean).join(', ')}
      />
    </PlaceCard>
  );
}
