import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { today } from '../../services/clock';
import { forgetHandOff, useLastHandOff } from '../../services/hand-off';
import { saveAndTell, tell } from '../../services/messages';
import { useJourney, useProgress, useStatus } from '../../services/person';
import type { Way } from '../../shared/access';
import { useWords, type Words } from '../../shared/i18n';
import type { Callee, StackParams } from '../../shared/navigation';
import type { CheckStatus } from '../../shared/screening';
import { including, setProgress } from '../../shared/stored/changes';
import { Button, Heading, NoticeBar, Stack, Wrap } from '../../shared/ui';
import type { CheckId } from '../../shared/vocabulary';

export const markTried = (checkId: CheckId, key: string, tried: boolean) =>
  setProgress(checkId, (before) => ({
    tried: including(before.tried, key, tried),
    searchedOn: today(),
  }));

const noLuckWith = (way: Way, checkId: CheckId, { t }: Words) =>
  saveAndTell(
    markTried(checkId, way.key, true),
    t('where.noLuckNoted'),
    markTried(checkId, way.key, false),
  );

type ButtonsProps = {
  checkId: CheckId;
  place?: Callee;
  kit?: boolean;
  label: string;
  onNoLuck: () => unknown;
};

function Buttons({ checkId, place, kit, label, onNoLuck }: ButtonsProps) {
  const { t } = useWords();
  const { navigate } = useNavigation();
  const booked = () => {
    forgetHandOff();
    navigate('Booking', { checkId, place, kit });
  };
  const noLuck = () => {
    forgetHandOff();
    return onNoLuck();
  };
  return (
    <Wrap style={{ columnGap: 8 }}>
      <Button
        grow
        icon={CalendarCheck}
        label={t(kit ? 'where.kitOrdered' : 'where.booked')}
        onPress={booked}
      />
      <Button grow label={label} onPress={noLuck} />
    </Wrap>
  );
}

/** Booked, or no luck and on to the next way. */
export function Outcome({ status }: { status: CheckStatus }) {
  const words = useWords();
  const { t } = words;
  const { checkId } = status;
  const { tried } = useProgress(checkId);
  const { main, exhausted } = useJourney(status).journey;
  const startOver = () =>
    saveAndTell(
      setProgress(checkId, { tried: [] }),
      t('where.startedOver'),
      setProgress(checkId, { tried }),
    );
  return (
    <Stack gap="xs">
      <Heading level={3}>{t('where.outcome')}</Heading>
      <Buttons
        checkId={checkId}
        kit={main.byPost}
        label={t(exhausted ? 'where.startOver' : 'where.noLuck')}
        onNoLuck={exhausted ? startOver : () => noLuckWith(main, checkId, words)}
      />
    </Stack>
  );
}

/** The same question, pinned in view on that check's screens on return from a call or a booking site. */
export function OutcomePrompt() {
  const handOff = useLastHandOff();
  const { name, params } = useRoute();
  const onItsScreen =
    ['Check', 'Way', 'ReadAloud', 'Places', 'Nearby'].includes(name) &&
    (params as { checkId: CheckId }).checkId === handOff?.checkId;
  return handOff && onItsScreen && <Prompt {...handOff} />;
}

type PromptProps = { checkId: CheckId; place?: Callee; routeId?: string };

function Prompt(props: PromptProps) {
  const status = useStatus(props.checkId);
  return status && !status.waiting && <PromptBar {...props} status={status} />;
}

function PromptBar({ status, checkId, place, routeId }: PromptProps & { status: CheckStatus }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation<NavigationProp<StackParams>>();
  const way = useJourney(status).journey.ways.find(({ id }) => id === routeId);
  // One place's "no" says nothing of the others on its list.
  async function noLuck() {
    if (!way || way.role !== 'step')
      return tell(t(place ? 'where.tryAnotherPlace' : 'where.tryAnotherWay'));
    if (await noLuckWith(way, checkId, words))
      navigation.navigate('Check', { checkId }, { pop: true });
  }
  return (
    <NoticeBar
      onClose={forgetHandOff}
      actions={
        <Buttons
          checkId={checkId}
          place={place}
          kit={way?.byPost}
          label={t('where.noLuck')}
          onNoLuck={noLuck}
        />
      }
    >
      <Heading level={2} preset="strong">
        {t('where.outcome')}
      </Heading>
    </NoticeBar>
  );
}
