import { useNavigation } from '@react-navigation/native';
import { tell } from '../../../services/app/messages';
import { today } from '../../../services/device/clock';
import { savePerson } from '../../../services/plan';
import {
  endWait,
  groupByListing,
  journeyAfterNoLuck,
  noteNoLuck,
  startWait,
  undoFor,
  waitOf,
  type Errand,
  type Outcome,
} from '../../../shared/access';
import { useWords, type Words } from '../../../shared/i18n';
import { together, type CheckGoal, type PersonChange } from '../../../shared/stored';
import type { StepParams } from '../../../shared/ui/navigation';

const goalsOf = (errands: readonly Errand[]): CheckGoal[] =>
  errands.map(({ checkId, goal }) => ({ checkId, goal }));

/** Says what a no has changed: the next route of the first check, or that it has not moved. */
function afterNoLuck(errand: Errand, { t }: Words): string {
  const { main, exhausted } = journeyAfterNoLuck(errand);
  if (exhausted) return t('step.noted.lastResort', { route: main.name });
  const moved = main.destination !== errand.journey.main.destination;
  return t(moved ? 'step.noted.next' : 'step.noted.unchanged', { route: main.name });
}

/** Gives what to do about an outcome, for the errands that it is true of. */
export function useNoteOutcome({ checkId: opened, place }: StepParams, onSaved?: () => void) {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const phone = place?.phone ?? null;

  return function note(outcome: Outcome, errands: readonly Errand[]) {
    const [first] = errands;
    if (!first) return;
    const day = today();
    const { checkId } = first;
    const saveEach = (change: (errand: Errand) => PersonChange, say: string, then = onSaved) =>
      savePerson(together(...errands.map(change)), { say, undo: undoFor(errands), onSaved: then });

    switch (outcome) {
      case 'booked': {
        // On a site with a booking for each listing, it is that of the check which they came from.
        const listings = first.route.booksEach ? groupByListing(errands) : [errands];
        const covered =
          listings.find((group) => group.some((it) => it.checkId === opened)) ?? listings[0] ?? [];
        return navigate('Booking', { offered: goalsOf(errands), checks: goalsOf(covered), place });
      }
      case 'done':
        return navigate('Record', { checkId });
      case 'came':
        if (first.wait?.awaits === 'result') {
          return navigate('Record', {
            checkId,
            recordId: first.situation.status.record?.id,
            resultOnly: true,
          });
        }
        if (first.wait?.awaits === 'call')
          return saveEach((it) => endWait(it, day), t('step.noted.called'));
        if (first.journey.asksLetter) {
          return saveEach((it) => endWait(it, day, true), t('step.noted.letterCame'));
        }
        // Any other letter gives an appointment, or says how to make one.
        return navigate('Booking', { checks: goalsOf(errands), kit: first.wait?.awaits === 'kit' });
      case 'noAnswer':
        return tell(
          [t('step.noted.noAnswer'), !place && first.route.hours].filter(Boolean).join(' '),
        );
      case 'noLuck':
        if (!phone) return saveEach((it) => noteNoLuck(it, day), afterNoLuck(first, words));
        return saveEach(
          (it) => noteNoLuck(it, day, phone),
          t('where.tryAnotherPlace'),
          () => {
            onSaved?.();
            navigate(
              'Places',
              { checkId, goal: first.goal, routeId: first.route.id },
              { pop: true },
            );
          },
        );
      default:
        return saveEach(
          (it) => startWait(it.checkId, waitOf(it, outcome, day, phone)),
          t('step.noted.wait', { date: words.date(waitOf(first, outcome, day).chaseOn) }),
        );
    }
  };
}
