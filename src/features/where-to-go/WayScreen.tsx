import { withCheck } from '../../services/withCheck';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { AfterFirstPaint, Card, Notice, Screen, Text } from '../../shared/ui';
import { Script } from './Script';
import { MainButton, SecondaryActions } from './WayActions';
import { WayFacts, WaySources } from './WayFacts';
import { WayList } from './WayList';

/** One way in full. With no `routeId`, the first way to have a family history assessed. */
export const WayScreen = withCheck<ScreenProps<'Way'>>(function Way({ route, view }) {
  const { t } = useWords();
  const { routeId, ...errand } = route.params;
  const { situation, journey } = (errand.assessment && view.assessment) || view.routes;
  const { familyNote } = view.check;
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
          <WayFacts way={way} kinds={['cost', 'hours', 'ready', 'next']} />
          <WaySources way={way} />
        </Card>
        {!routeId && <WayList title={t('where.ifNot')} ways={journey.next} errand={errand} />}
      </AfterFirstPaint>
    </Screen>
  );
});
