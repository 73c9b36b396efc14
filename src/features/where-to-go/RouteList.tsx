import { useNavigation } from '@react-navigation/native';
import type { Journey, ResolvedRoute } from '../../shared/access';
import { useWords } from '../../shared/i18n';
import { fold } from '../../shared/wording/fold';
import { Card, Disclosure, Heading, Row, Stack } from '../../shared/ui';
import type { Errand } from './RouteActions';

const numberOf = ({ line }: ResolvedRoute) =>
  line && [line.phone, line.afterDialling].filter(Boolean).join(', ');

/** Some services are named after their number. */
const inOneLine = (way: ResolvedRoute) => {
  const number = numberOf(way);
  return number && !fold(way.name).includes(fold(number)) ? `${way.name} ${number}` : way.name;
};

type Props = { title: string; ways: ResolvedRoute[]; errand: Errand };

function Rows({ ways, errand, ruled }: Omit<Props, 'title'> & { ruled?: boolean }) {
  const { navigate } = useNavigation();
  return ways.map((way, index) => (
    <Row
      key={way.key}
      small
      first={index === 0 && !ruled}
      title={way.name}
      detail={numberOf(way)}
      onPress={() => navigate('Route', { ...errand, routeId: way.id })}
    />
  ));
}

/** Compact rows that each open the whole way. */
export const RouteList = ({ title, ways, errand }: Props) =>
  ways.length > 0 && (
    <Stack>
      <Heading level={3}>{title}</Heading>
      <Card kind="list">
        <Rows ways={ways} errand={errand} />
      </Card>
    </Stack>
  );

/** The ways after the first, behind rows that name them all. */
export function OtherRoutes({ journey, errand }: { journey: Journey; errand: Errand }) {
  const { t } = useWords();
  const groups = [
    { title: t('where.onceLetter'), ways: journey.needsLetter },
    { title: t('where.ifNot'), ways: journey.next },
    { title: t('where.also'), ways: journey.also },
  ].filter(({ ways }) => ways.length > 0);
  return groups.map(({ title, ways }, index) => (
    <Disclosure
      key={title}
      small
      flush
      first={index === 0}
      title={title}
      detail={ways.map(inOneLine).join(' · ')}
    >
      <Rows ruled ways={ways} errand={errand} />
    </Disclosure>
  ));
}
