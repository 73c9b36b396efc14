import { useState } from 'react';
import { save } from '../../services/storage';
import { routeOrders } from '../../shared/content/routes';
import { useWords } from '../../shared/i18n';
import { setProgress } from '../../shared/stored/changes';
import {
  AfterFirstPaint,
  Card,
  Heading,
  Notice,
  ScrollToTop,
  Segments,
  space,
  Stack,
  Text,
  Wrap,
} from '../../shared/ui';
import { orderFor } from './chooseRoutes';
import { journeyOf } from './journey';
import { Outcome } from './Outcome';
import { MainButton, OtherWays } from './RouteActions';
import { RouteFacts } from './RouteFacts';
import { RouteList } from './RouteList';
import { Script } from './Script';
import { choose } from './situation';
import { useProgress, type useRoutes } from './useRoutes';
import { WaysOut } from './WaysOut';

/** The one thing to do now, the words for it, and what to try if the answer is no. */
export function Steps({ input, situation, routes }: ReturnType<typeof useRoutes>) {
  const { t, say } = useWords();
  const { checkId } = situation;
  const { tried, hasLetter } = useProgress(checkId);
  const journey = journeyOf(routes, tried);
  const { main, exhausted, next, lastTried, needsLetter, also } = journey;
  const moved = useMoved(`${main.key} ${main.needsRegion} ${exhausted}`);
  const lead = lastTried ? null : choose(routeOrders.leads, situation);
  const call = [main, ...next].find((route) => route.takesScript);
  const heading = exhausted ? 'where.lastResort' : lastTried ? 'where.tryNext' : 'where.startHere';

  return (
    <Stack gap="m">
      <ScrollToTop on={moved} />
      {orderFor(situation).asksLetter && (
        <Wrap gap="xs">
          <Text preset="strong" style={{ flexGrow: 1, flexBasis: 180 }}>
            {t('where.letter')}
          </Text>
          <Segments
            label={t('where.letter')}
            options={[
              { value: true, label: t('answers.yes') },
              { value: false, label: t('answers.no') },
            ]}
            value={hasLetter}
            onChange={(answer) => save(setProgress(checkId, { hasLetter: answer }))}
          />
        </Wrap>
      )}
      {lead && <Notice tone="attention" text={say(lead)} />}
      <Card kind="main" style={{ paddingBottom: space.xs }}>
        <Heading level={3} focusOn={moved}>
          <Text preset="smallStrong" tone="accent">
            {t(heading)}
          </Text>
          {'\n'}
          {say(main.name)}
        </Heading>
        <Text preset="small">{say((exhausted && main.lastResort) || main.why)}</Text>
        <MainButton route={main} checkId={checkId} kind="primary" />
        <OtherWays route={main} />
        <WaysOut situation={situation} />
      </Card>

      <AfterFirstPaint>
        {call === main && (
          <Card gap="m">
            <Heading level={3}>{t('script.title')}</Heading>
            <Script input={input} routeId={main.id} />
          </Card>
        )}
        <RouteFacts route={main} />
        <Outcome checkId={checkId} journey={journey} />
        {call && call !== main && (
          <Card gap="m">
            <Heading level={3}>{t('script.ratherPhone')}</Heading>
            <Text>{say(call.name)}</Text>
            <MainButton route={call} checkId={checkId} kind="secondary" />
            <Script input={input} routeId={call.id} />
          </Card>
        )}
        <RouteList title={t('where.onceLetter')} routes={needsLetter} input={input} />
        <RouteList title={t('where.ifNot')} routes={next} input={input} />
        <RouteList title={t('where.also')} routes={also} input={input} />
      </AfterFirstPaint>
    </Stack>
  );
}

/** Counts the changes of the main route, so that each new one gets the focus and the view. */
function useMoved(route: string): number {
  const [seen, setSeen] = useState({ route, moves: 0 });
  if (seen.route !== route) setSeen({ route, moves: seen.moves + 1 });
  return seen.moves;
}
