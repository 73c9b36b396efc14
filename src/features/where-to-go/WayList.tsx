import { useNavigation } from '@react-navigation/native';
import type { Way } from '../../shared/access';
import { Card, Disclosure, Heading, Row, Stack } from '../../shared/ui';
import type { Errand } from './WayActions';

const numberOf = ({ line }: Way) =>
  line && [line.phone, line.afterDialling].filter(Boolean).join(', ');

type Props = { title: string; ways: Way[]; errand: Errand };

function Rows({ ways, errand, ruled }: Omit<Props, 'title'> & { ruled?: boolean }) {
  const { navigate } = useNavigation();
  return ways.map((way, index) => (
    <Row
      key={way.key}
      small
      first={index === 0 && !ruled}
      title={way.name}
      detail={numberOf(way)}
      onPress={() => navigate('Way', { ...errand, routeId: way.id })}
    />
  ));
}

/** Compact rows that each open the whole way. */
export const WayList = ({ title, ways, errand }: Props) =>
  ways.length > 0 && (
    <Stack>
      <Heading level={3}>{title}</Heading>
      <Card kind="list">
        <Rows ways={ways} errand={errand} />
      </Card>
    </Stack>
  );

/** The same behind one row, which names them all. */
export const FoldedWays = ({ title, ways, errand }: Props) =>
  ways.length > 0 && (
    <Card kind="list">
      <Disclosure
        small
        first
        flush
        title={title}
        detail={ways
          .map((way) => [way.name, way.line?.phone].filter(Boolean).join('\u00a0'))
          .join(' · ')}
      >
        <Rows ruled ways={ways} errand={errand} />
      </Disclosure>
    </Card>
  );
