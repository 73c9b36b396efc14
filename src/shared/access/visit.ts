import { addDays, earliestDay, isRoughDate, latestDay, type Day, type RoughDate } from '../dates';
import { appointmentFor, type CheckRecord, type Goal, type Person } from '../stored';

/** A test this close to an appointment's day may have been that appointment. */
const NEAR_DAYS = 31;

function isNear(doneOn: RoughDate, day: Day): boolean {
  return (
    earliestDay(doneOn) <= addDays(day, NEAR_DAYS) && latestDay(doneOn) >= addDays(day, -NEAR_DAYS)
  );
}

/**
 * The appointment that a new record may end. `goal` is given when the form was opened from one.
 * Unless the record is `sure` to be of that visit, the person is asked.
 */
export function visitFor(
  person: Pick<Person, 'appointments'>,
  { checkId, doneOn }: Pick<CheckRecord, 'checkId' | 'doneOn'>,
  goal?: Goal,
) {
  if (!isRoughDate(doneOn)) return undefined;
  const goals: Goal[] = goal ? [goal] : ['test', 'assessment'];
  const [visit] = goals.flatMap((it) => {
    const day = appointmentFor(person, checkId, it)?.day;
    return day && (goal ?? isNear(doneOn, day))
      ? { checkId, goal: it, day, sure: doneOn === day }
      : [];
  });
  return visit;
}
