import { withCheck } from '../../services/ui/withCheck';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/ui/navigation';
import { AfterFirstPaint, Card, Notice, Screen, Text } from '../../shared/ui';
import { Script } from './Script';
import { MainButton, SecondaryActions } from './RouteActions';
import { RouteFacts, RouteSources } from './RouteFacts';
import { RouteList } from './RouteList';

/** One way in full. With no `routeId`, the first way to have a family history assessed. */
export const RouteScreen = withCheck<ScreenProps<'Route'>>(function Route({ route, view }) {
  const { t } = useWords();
  const { routeId, ...errand } = route.params;
  const { situation, journey } = (errand.assessment && view.assessment) || view.routes;
  const familyNote = situation.facts.aboutFamily ? view.check.familyNote : undefined;
  const way = journey.ways.find(({ id }) => id === routeId) ?? journey.main;
  return (
    <Screen title={way.name}>
      {!routeId && familyNote && <Notice tone="attention" text={familyNote} />}
      <Text>{way.why}</Text>
      <MainButton way={way} errand={errand} kind="primary" />
      <SecondaryActions way={way} errand={errand} />
      {way.takesScript && <Script situation={situation} errand={errand} routeId={way.id} />}
      <AfterFirstPaint>
        <Card>
          <RouteFacts way={way} kinds={['cost', 'hours', 'ready', 'next']} />
          <RouteSources way={way} />
        </Card>
        {!routeId && <RouteList title={t('where.ifNot')} ways={journey.next} errand={errand} />}
      </AfterFirstPaint>
    </Screen>
  );
});
