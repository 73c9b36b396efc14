import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { tell } from '../../services/app/messages';
import { today } from '../../services/device/clock';
import { savePerson, useCheckView, type CheckView } from '../../services/plan';
import { forgetHandOff, useLastHandOff } from '../../services/ui/hand-off';
import type { ResolvedRoute } from '../../shared/access';
import type { CheckId } from '../../shared/content/ids';
import { useWords, type Words } from '../../shared/i18n';
import { editSearch, type PersonChange } from '../../shared/stored';
import { Button, Heading, NoticeBar, Stack, Wrap } from '../../shared/ui';
import type { Callee, StackParams } from '../../shared/ui/navigation';

export const markTried =
  (checkId: CheckId, route: string, failed: boolean): PersonChange =>
  (person) =>
    editSearch(checkId, ({ tried }) => ({
      tried: [
        ...tried.filter((attempt) => attempt.route !== route),
        ...(failed ? [{ route, area: person.profile.area, phone: null }] : []),
      ],
      searchedOn: today(),
    }))(person);

const noLuckWith = (way: ResolvedRoute, checkId: CheckId, { t }: Words, onSaved?: () => void) =>
  savePerson(markTried(checkId, way.key, true), {
    say: t('where.noLuckNoted'),
    undo: markTried(checkId, way.key, false),
    onSaved,
  });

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
export function Outcome({ view }: { view: CheckView }) {
  const words = useWords();
  const { t } = words;
  const { checkId, tried } = view.search;
  const { main, exhausted } = view.routes.journey;
  const startOver = () =>
    savePerson(editSearch(checkId, { tried: [] }), {
      say: t('where.startedOver'),
      undo: editSearch(checkId, { tried }),
    });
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
    ['Check', 'Route', 'ReadAloud', 'Places', 'Nearby'].includes(name) &&
    (params as { checkId: CheckId }).checkId === handOff?.checkId;
  return handOff && onItsScreen && <Prompt {...handOff} />;
}

type PromptProps = { checkId: CheckId; place?: Callee; routeId?: string };

function Prompt(props: PromptProps) {
  const view = useCheckView(props.checkId);
  return view && !view.status.nothingToBook && <PromptBar {...props} view={view} />;
}

function PromptBar({ view, checkId, place, routeId }: PromptProps & { view: CheckView }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation<NavigationProp<StackParams>>();
  const way = view.routes.journey.ways.find(({ id }) => id === routeId);
  // One place's "no" says nothing of the others on its list.
  function noLuck() {
    if (!way || way.role !== 'step')
      return tell(t(place ? 'where.tryAnotherPlace' : 'where.tryAnotherWay'));
    return noLuckWith(way, checkId, words, () =>
      navigation.navigate('Check', { checkId }, { pop: true }),
    );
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
