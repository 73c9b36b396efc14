import { useNavigation } from '@react-navigation/native';
import type { Errand, ResolvedRoute } from '../../shared/access';
import { Card, Heading, Row, Stack } from '../../shared/ui';

type Props = { title: string; routes: readonly ResolvedRoute[]; errand: Errand };

/** Compact rows that each open the step by that route. */
export function RouteRows({ title, routes, errand: { checkId, goal } }: Props) {
  const { navigate } = useNavigation();
  return (
    routes.length > 0 && (
      <Stack gap="xs">
        <Heading level={3} preset="smallStrong">
          {title}
        </Heading>
        <Card kind="list">
          {routes.map((route, index) => (
            <Row
              small
              key={route.id}
              first={index === 0}
              title={route.name}
              number={route.line?.phone}
              detail={route.line?.afterDialling}
              onPress={() => navigate('Step', { checkId, goal, routeId: route.id })}
            />
          ))}
        </Card>
      </Stack>
    )
  );
}
