import type { Guidance } from '../content/guidance';
import { latestDay, type Day } from '../dates';
import { isDeclined, type CheckStatus } from '../screening';
import {
  appointmentFor,
  searchOf,
  type Answered,
  type Goal,
  type Search,
  type Wait,
} from '../stored';
import { chaseDay } from './chaseDay';
import { routeFor } from './chooseRoutes';
import { journeyOf, routeIdOf } from './journey';
import { situationOf } from './situation';

/** All that errands read of a person. */
export type Seeker = Pick<Answered, 'profile' | 'choices' | 'searches' | 'appointments'>;

/** A result is awaited from the day of its test, until the person says that it is still to come. */
function resultWait({ checkId, record }: CheckStatus, { waits }: Search, guidance: Guidance) {
  if (!record) return undefined;
  const [since = ''] = [latestDay(record.doneOn), record.createdAt.slice(0, 10)].sort();
  const chaseOn = chaseDay(since, { awaits: 'result', checkId }, guidance);
  const first: Wait = { goal: 'test', awaits: 'result', from: null, since, chaseOn };
  return waits.find((wait) => wait.awaits === 'result' && wait.since >= since) ?? first;
}

/** The way to one goal of one check, and how far the person has come along it. */
function errandOf(status: CheckStatus, goal: Goal, person: Seeker, guidance: Guidance, today: Day) {
  const { checkId, need, goals, nothingToBook } = status;
  const search = searchOf(person, checkId, today);
  const wanted = !isDeclined(status, person.choices) && !nothingToBook;
  const appointment = need === 'waiting' ? undefined : appointmentFor(person, checkId, goal);
  const asked = search.waits.find((wait) => wait.goal === goal && wait.awaits !== 'result');
  const wait =
    need === 'waiting'
      ? resultWait(status, search, guidance)
      : wanted && !appointment
        ? asked
        : undefined;
  const chasing = wait && wait.chaseOn <= today ? wait.awaits : null;

  // An assessment that is needed beside the test has routes of its own.
  const beside = goals.indexOf(goal) > 0;
  const situation = situationOf(
    beside ? { ...status, purpose: 'risk', routineAge: false } : status,
    { ...person, searches: [search] },
    guidance,
    chasing,
  );
  const journey = journeyOf(situation, search.tried);
  const sender = wait?.from && routeIdOf(wait.from, situation);

  function stage() {
    if (appointment) return 'booked';
    if (wait) return chasing ? 'toDo' : 'waiting';
    if (!wanted) return undefined;
    return goals.length > 0 ? 'toDo' : 'optional';
  }
  return {
    checkId,
    goal,
    stage: stage(),
    search,
    appointment,
    wait,
    /** What is being chased, once its day has come. */
    chasing,
    situation,
    journey,
    /** Whoever was to send what is awaited, or else the first untried route. */
    route: (sender && routeFor(situation, sender)) || journey.main,
  } as const;
}

export type Errand = ReturnType<typeof errandOf>;

/** One for each thing to do. A check with none still has its routes, for a choice or a question. */
export function errandsOf(status: CheckStatus, person: Seeker, guidance: Guidance, today: Day) {
  const [first = 'test', ...others] = status.goals;
  const of = (goal: Goal) => errandOf(status, goal, person, guidance, today);
  return [of(first), ...others.map(of)] as [Errand, ...Errand[]];
}
