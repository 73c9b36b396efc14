import { useNavigation } from '@react-navigation/native';
import type { Way } from '../../shared/access';
import { Card, Heading, Row, Stack } from '../../shared/ui';
import type { Errand } from './WayActions';

/** The number to dial, or else what the way is for. */
const summary = ({ line, nextStep }: Way): string =>
  line ? [line.phone, line.afterDialling].filter(Boolean).join(', ') : nextStep;

type Props = { title: string; ways: Way[]; errand: Errand };

/** Compact rows that each open the whole way. */
export function WayList({ title, ways, errand }: Props) {
  const { navigate } = useNavigation();
  if (ways.length === 0) return null;
  return (
    <Stack>
      <Heading level={3}>{title}</Heading>
      <Card kind="list">
        {ways.map((way, index) => (
          <Row
            key={way.key}
            small
            first={index === 0}
            title={way.name}
            detail={summary(way)}
            onPress={() => navigate('Way', { ...errand, routeId: way.id })}
          />
        ))}
      </Card>
    </Stack>
  );
}
