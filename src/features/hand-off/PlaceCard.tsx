import type { ReactNode } from 'react';
import type { Place } from '../../shared/content/schemas/places';
import { Card, Heading, space, Stack, Text } from '../../shared/ui';
import { CallButton } from './HandOff';

type Props = { place: Place; distance?: string; children: ReactNode };

export const PlaceCard = ({ place, distance, children }: Props) => (
  <Card gap="xs" style={{ paddingBottom: space.xs }}>
    <Stack gap="none" style={{ marginBottom: space.xs }}>
      <Heading level={2} preset="strong" language="fr">
        {place.name}
      </Heading>
      <Text preset="small" tone="muted" language="fr">
        {place.address}, {place.city}
      </Text>
      {distance ? <Text preset="smallStrong">{distance}</Text> : null}
    </Stack>
    {place.phone && (
      <CallButton phone={place.phone} afterDialling={place.afterDialling} about={place.name} />
    )}
    {children}
  </Card>
);
