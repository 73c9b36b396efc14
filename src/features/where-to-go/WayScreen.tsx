import { useCheck, useJourney } from '../../services/person';
import { withStatus } from '../../services/withStatus';
import { useWords } from '../../shared/i18n';
import type { ScreenProps } from '../../shared/navigation';
import { AfterFirstPaint, Card, Notice, Screen, Text } from '../../shared/ui';
import { Script } from './Script';
import { MainButton, SecondaryActions } from './WayActions';
import { WayFacts, WaySources } from './WayFacts';
import { WayList } from './WayList';

/** One way in full. With no `routeId`, the first way to have a family history assessed. */
export const WayScreen = withStatus<ScreenProps<'Way'>>(function Way({ route, status }) {
  const { t } = useWords();
  const { routeId, ...errand } = route.params;
  const { situation, journey } = useJourney(status, errand.assessment);
  const { familyNote } = useCheck(status.checkId);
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
