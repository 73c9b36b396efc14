import Undo from 'lucide-react-native/icons/undo-2';
import { today } from '../../services/device/clock';
import { savePerson, usePlan } from '../../services/plan';
import { AppointmentRow, StepButton, StepCard } from '../../services/ui/steps';
import { endWait, stepFor, tryAgain, type Errand } from '../../shared/access';
import { useWords } from '../../shared/i18n';
import { editSearch } from '../../shared/stored';
import { Button, Card, Segments, Text, Wrap } from '../../shared/ui';
import { Script } from './step/Script';
import { WaitCard } from './step/WaitPage';

/** One goal of a check: its appointment, its wait, or the same step that My checks shows. */
export function StartHere({ errand, second }: { errand: Errand; second?: boolean }) {
  const { t } = useWords();
  const all = usePlan(({ errands }) => errands);
  const { checkId, appointment, stage, journey } = errand;
  if (appointment) {
    return (
      <Card kind="main" style={{ paddingVertical: 0 }}>
        <AppointmentRow first appointment={appointment} />
      </Card>
    );
  }
  if (stage === 'waiting') return <WaitCard titled errand={errand} />;
  if (!stage) return null;

  const last = journey.tried.at(-1);
  const heading = journey.exhausted
    ? 'where.lastResort'
    : last
      ? 'where.tryNext'
      : 'where.startHere';
  return (
    <>
      {journey.asksLetter && !second && <LetterQuestion errand={errand} />}
      {journey.lead && !errand.chasing && !second && (
        <Text preset="small">{journey.lead.text}</Text>
      )}
      <StepCard
        step={stepFor(errand, all)}
        on={checkId}
        brief={second}
        kind={second ? 'secondary' : 'primary'}
        label={t(second ? 'where.family.assess' : heading)}
      >
        {last && (
          <Button
            kind="link"
            icon={Undo}
            label={t('where.undo', { route: last.name })}
            onPress={() => savePerson(tryAgain(errand, last, today()))}
          />
        )}
      </StepCard>
    </>
  );
}

/** The words for the step, or where that is a site, for the first route with someone to speak to. */
export function WordsToSay({ errand }: { errand: Errand }) {
  const { t } = useWords();
  const all = usePlan(({ errands }) => errands);
  const { checkId, goal, journey } = errand;
  const route = [errand.route, ...journey.next].find(({ takesScript }) => takesScript);
  if (!route) return null;
  const { errands } = stepFor(errand, all, route.id);
  if (route === errand.route) return <Script small errands={errands} params={{ checkId, goal }} />;
  const params = { checkId, goal, routeId: route.id };
  return (
    <Script
      small
      errands={errands}
      params={params}
      title={t((route.line ?? route.lists) ? 'script.ratherPhone' : 'script.ratherAsk')}
    >
      {!route.lists && <Text preset="small">{route.name}</Text>}
      <StepButton kind="secondary" route={route} params={params} />
    </Script>
  );
}

function LetterQuestion({ errand }: { errand: Errand }) {
  const { t } = useWords();
  const { checkId, search } = errand;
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
        onChange={(has) =>
          savePerson(
            has
              ? endWait(errand, today(), true)
              : editSearch(checkId, today(), { hasLetter: false }),
          )
        }
      />
    </Wrap>
  );
}
