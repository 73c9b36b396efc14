import { useNavigation, type NavigationProp } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { memo } from 'react';
import { useGuidance } from '../../services/plan';
import { CallButton, LinkButton, MapButton } from '../../services/ui/hand-off';
import { noteAbout } from '../../shared/access';
import type { AccessRoute } from '../../shared/content/schemas/routes';
import { useWords } from '../../shared/i18n';
import type { Directory, Place } from '../../shared/places';
import { Button, Card, Heading, space, Stack, Text, Wrap } from '../../shared/ui';
import type { StackParams, StepParams } from '../../shared/ui/navigation';

type Props = {
  place: Place & { distanceM?: number | null };
  directory: Directory;
  checkId: string;
  goal: StepParams['goal'];
  /** A call to its number gave no luck. */
  saidNo: boolean;
  /** The route whose script fits a call to this place, if one does. */
  route: AccessRoute | undefined;
};

export const PlaceCard = memo(function PlaceCard({
  place,
  directory,
  checkId,
  goal,
  route,
  saidNo,
}: Props) {
  const { t, language } = useWords();
  const { navigate } = useNavigation<NavigationProp<StackParams>>();
  const { name, address, city, postalCode, phone, distanceM = null } = place;
  const afterDialling = place.afterDialling?.[language];
  const note = noteAbout(place, checkId, directory, useGuidance())?.[language];
  const openStep = () =>
    navigate(
      'Step',
      { checkId, goal, routeId: route?.id, place: { name, phone, afterDialling } },
      { pop: true },
    );
  return (
    <Card gap="xs" style={{ paddingBottom: space.xs }}>
      <Stack gap="none" style={{ marginBottom: space.xs }}>
        <Heading level={2} preset="strong" language={directory.language}>
          {name}
        </Heading>
        <Text preset="small" tone="muted" language={directory.language}>
          {address && address !== city ? `${address}, ${city}` : city}
        </Text>
        {distanceM !== null && (
          <Text preset="smallStrong">
            {t('nearby.distance', { km: Math.max(1, Math.round(distanceM / 1000)) })}
          </Text>
        )}
        {saidNo && (
          <Text preset="smallStrong" tone="attention">
            {t('nearby.saidNo')}
          </Text>
        )}
        {place.offers?.includes(checkId) && (
          <Text preset="smallStrong" tone="accent">
            {t('nearby.offers')}
          </Text>
        )}
      </Stack>
      {phone && (
        <CallButton
          phone={phone}
          afterDialling={afterDialling}
          about={name}
          onOpened={route && openStep}
        />
      )}
      {note ? <Text preset="small">{note}</Text> : null}
      {!phone && route?.link && <LinkButton {...route.link} about={name} />}
      <Wrap gap="none" style={{ columnGap: space.xl }}>
        {route && (
          <Button
            kind="link"
            icon={ALargeSmall}
            label={t('nearby.whatToSay')}
            about={name}
            onPress={openStep}
          />
        )}
        {address && (
          <MapButton
            directions
            kind="link"
            label={t('nearby.directions')}
            about={name}
            place={[address, city, directory.addressEndings[0], postalCode]
              .filter(Boolean)
              .join(', ')}
          />
        )}
      </Wrap>
    </Card>
  );
});
