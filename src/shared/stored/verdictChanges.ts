import type { CheckId } from '../content/ids';
import { toDay, type Day, type RoughDate } from '../dates';
import { editProfile, withEntry } from './answerChanges';
import { together, type PersonChange } from './changes';
import type { Profile } from './profile';
import type { Answered, CheckRecord, Goal } from './schemas';
import { appointmentFor, putAppointment, putSearch, searchOf, unbook } from './searchChanges';

/** What a professional decided about a follow-up, a risk or a diagnosis. */
export type Verdict = 'routine' | 'followed' | 'date' | 'undecided';

/** What a verdict is about. `matterOf` works it out. */
export type Matter = {
  checkId: CheckId;
  /** It is still a thing to do. Otherwise a verdict replaces an earlier one. */
  open: boolean;
  /** The entries of `assessed` that it sets. A follow-up alone has none. */
  ids: CheckId[];
  /** A risk or a diagnosis takes the check out of routine screening. */
  outside: boolean;
  unsettled: CheckRecord[];
  /** The record that would hold a return date. */
  dated: CheckRecord | undefined;
};

type Said = Profile['assessed'][string] | undefined;

const assess = (ids: CheckId[], said: (id: CheckId, before: Said) => Said, updatedAt: string) =>
  editProfile(
    ({ assessed }) => ({
      assessed: ids.reduce((all, id) => withEntry(all, id, said(id, all[id])), assessed),
    }),
    updatedAt,
  );

const mark =
  (marked: CheckRecord[], edit: (record: CheckRecord) => Partial<CheckRecord>): PersonChange =>
  ({ records }) => ({
    records: records.map((record) => {
      const then = marked.find(({ id }) => id === record.id);
      return then ? { ...record, ...edit(then) } : record;
    }),
  });

const isAssessmentOf = (id: CheckId) => (item: { checkId: CheckId; goal: Goal }) =>
  item.checkId === id && item.goal === 'assessment';

/**
 * The visit for it is over. A test that is booked or awaited for the same check stays, and so does
 * a later visit or a call that is owed, while nothing is decided.
 */
const endAssessment =
  (checkId: CheckId, verdict: Verdict, today: Day): PersonChange =>
  (person) => {
    const goal = { checkId, goal: 'assessment' } as const;
    const search = searchOf(person, checkId);
    const waits = search.waits.filter((wait) => wait.goal !== goal.goal);
    if (verdict !== 'undecided')
      return together(unbook(goal), putSearch({ ...search, waits }))(person);
    const day = appointmentFor(person, checkId, goal.goal)?.day;
    return day && day <= today ? unbook(goal)(person) : {};
  };

function effectsOf(matter: Matter, verdict: Verdict, returnOn: RoughDate | null, at: string) {
  const { checkId, ids, unsettled, dated } = matter;
  const all = unsettled.length > 0 ? [...ids, checkId] : ids;
  switch (verdict) {
    case 'routine':
      // The end of a follow-up says nothing of a risk that comes with a later birthday.
      return [
        assess(all, (id, was) => (ids.includes(id) || was === verdict ? verdict : undefined), at),
        mark(unsettled, () => ({ backToRoutine: true })),
      ];
    case 'followed':
      return [assess(all, () => verdict, at), mark(unsettled, () => ({ followed: true }))];
    case 'date':
      // On an abnormal result the date alone holds it, so the next test asks again what is next.
      return [
        assess(
          matter.outside && !unsettled.some((it) => it === dated) ? ids : [],
          () => 'followed',
          at,
        ),
        mark(dated ? [dated] : [], () => ({ returnOn })),
      ];
    case 'undecided':
      return matter.open
        ? []
        : [assess(all, () => undefined, at), mark(unsettled, () => ({ followed: false }))];
  }
}

export const setVerdict = (
  matter: Matter,
  { verdict, returnOn = null }: { verdict: Verdict; returnOn?: RoughDate | null },
  updatedAt: string,
): PersonChange =>
  together(
    ...effectsOf(matter, verdict, returnOn, updatedAt),
    endAssessment(matter.checkId, verdict, toDay(new Date(updatedAt))),
  );

/** Puts back only what a verdict can change. `before` is the person as they were without it. */
export function undoVerdict(matter: Matter, before: Answered, updatedAt: string): PersonChange {
  const { checkId, ids, unsettled, dated } = matter;
  return together(
    assess([...ids, checkId], (id) => before.profile.assessed[id], updatedAt),
    mark(unsettled, ({ backToRoutine, followed }) => ({ backToRoutine, followed })),
    mark(dated ? [dated] : [], ({ returnOn }) => ({ returnOn })),
    ...before.appointments
      .filter(({ checks }) => checks.some(isAssessmentOf(checkId)))
      .map(putAppointment),
    putSearch(searchOf(before, checkId)),
  );
}
