import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { today } from '../../services/device/clock';
import { savePerson, type CheckView } from '../../services/plan';
import { useWords } from '../../shared/i18n';
import { editSearch, type Search } from '../../shared/stored';
import {
  AfterFirstPaint,
  Button,
  Card,
  Disclosure,
  Heading,
  ScrollToTop,
  Segments,
  space,
  Stack,
  Text,
  Wrap,
} from '../../shared/ui';
import { ExceptionsRow } from './Exceptions';
import { FamilyRuleNote } from './FamilyWarning';
import { markTried, Outcome } from './Outcome';
import { Script } from './Script';
import { MainButton, SecondaryActions } from './RouteActions';
import { RouteFacts, RouteSources } from './RouteFacts';

/** The one thing to do now, the words for it, and what to try if the answer is no. */
export function Steps({ view }: { view: CheckView }) {
  const { t } = useWords();
  const { status, search } = view;
  const { situation, journey } = view.routes;
  const errand = { checkId: status.checkId };
  const { main, exhausted, next, lastTried, lead } = journey;
  const moved = useMoved(`${main.key} ${main.needsArea} ${exhausted}`);
  const call = [main, ...next].find((way) => way.takesScript);
  const heading = exhausted ? 'where.lastResort' : lastTried ? 'where.tryNext' : 'where.startHere';

  return (
    <>
      <ScrollToTop on={moved} />
      {journey.asksLetter && <LetterQuestion search={search} />}
      {lead && <Text preset="small">{lead.text}</Text>}
      <Card kind="main">
        <Heading level={3} focusOn={moved}>
          <Text preset="smallStrong" tone="accent">
            {t(heading)}
          </Text>
          {'\n'}
          {main.name}
        </Heading>
        <Text preset="small">
          {exhausted ? (main.lastResort ?? t('where.keepTrying')) : main.why}
        </Text>
        <MainButton way={main} errand={errand} kind="primary" />
        <AfterFirstPaint>
          <SecondaryActions way={main} errand={errand} />
          <RouteFacts way={main} kinds={main.steps ? [] : ['hours', 'ready']} />
          {lastTried && (
            <Button
              kind="link"
              icon={Undo}
              label={t('where.undo', { route: lastTried.name })}
              onPress={() => savePerson(markTried(status.checkId, lastTried.key, false))}
            />
          )}
          <Stack gap="none" style={{ marginBottom: -space.m }}>
            <Disclosure small title={t('where.moreFacts')}>
              <RouteFacts
                way={main}
                kinds={main.steps ? ['ready', 'cost', 'hours', 'next'] : ['cost', 'next']}
              />
              <RouteSources way={main} />
            </Disclosure>
            <ExceptionsRow situation={situation} />
          </Stack>
        </AfterFirstPaint>
      </Card>

      <AfterFirstPaint>
        <FamilyRuleNote view={view} />
        {call === main && <Script situation={situation} errand={errand} routeId={main.id} />}
        <Outcome view={view} />
        {call && call !== main && (
          <Script
            situation={situation}
            errand={errand}
            routeId={call.id}
            title={t('script.ratherPhone')}
          >
            {!call.lists && <Text preset="small">{call.name}</Text>}
            <MainButton way={call} errand={errand} kind="secondary" />
          </Script>
        )}
      </AfterFirstPaint>
    </>
  );
}

function LetterQuestion({ search }: { search: Search }) {
  const { t } = useWords();
  return (
    <Wrap gap="xs">
      <Text preset="smallStrong" style={{ flexGrow: 1, flexBasis: 170 }}>
        {t('where.letter')}
      </Text>
      <Segments
        label={t('where.letter')}
        options={[
          { value: true, label: t('answers.yes') },
          { value: false, label: t('answers.no') },
        ]}
        value={search.hasLetter}
        onChange={(hasLetter) =>
          savePerson(editSearch(search.checkId, { hasLetter, searchedOn: today() }))
        }
      />
    </Wrap>
  );
}

/** Counts the changes of the main way, so that each new one gets the focus and the view. */
function useMoved(way: string): number {
  const [seen, setSeen] = useState({ way, moves: 0 });
  if (seen.way !== way) setSeen({ way, moves: seen.moves + 1 });
  return seen.moves;
}
