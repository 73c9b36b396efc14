import { useWords, type Words } from '../../shared/i18n';
import { afterDiallingIn } from '../../shared/text/phone';
import { Card, Disclosure, Heading, Stack, Text } from '../../shared/ui';
import type { Route } from './chooseRoutes';
import { MainButton, OtherWays } from './RouteActions';
import { RouteFacts } from './RouteFacts';
import { Script } from './Script';
import type { RouteInput } from './situation';

/** The number with what it is, or else why to try the route. */
function summary({ phone, afterDialling, lineLabel, why }: Route, { say, language }: Words) {
  if (!phone) return say(why);
  const number = afterDialling ? `${phone}, ${afterDiallingIn(afterDialling, language)}` : phone;
  return lineLabel ? `${number}\n${say(lineLabel)}` : number;
}

type Props = { title: string; routes: Route[]; input: RouteInput };

/** Compact rows that open to the whole route. */
export function RouteList({ title, routes, input }: Props) {
  const words = useWords();
  if (routes.length === 0) return null;
  return (
    <Stack>
      <Heading level={3}>{title}</Heading>
      <Card kind="list">
        {routes.map((route, index) => (
          <Disclosure
            key={route.key}
            first={index === 0}
            title={words.say(route.name)}
            detail={summary(route, words)}
          >
            {route.phone && <Text>{words.say(route.why)}</Text>}
            <MainButton route={route} checkId={input.status.checkId} kind="secondary" />
            <OtherWays route={route} />
            {route.takesScript && <Script input={input} routeId={route.id} />}
            <RouteFacts route={route} />
          </Disclosure>
        ))}
      </Card>
    </Stack>
  );
}
