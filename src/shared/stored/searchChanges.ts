import type { CheckId } from '../content/ids';
import { addMonths, type Day } from '../dates';
import { edited, withItem, type Edit, type PersonChange } from './changes';
import type { Appointment, CheckGoal, Goal, Person, Search } from './schemas';

/** After this long, who said no and whether a letter came belong to another round of screening. */
const SEARCH_MONTHS = 12;

export function searchOf(
  { searches }: Pick<Person, 'searches'>,
  checkId: CheckId,
  today?: Day,
): Search {
  const search = searches.find((other) => other.checkId === checkId);
  const isOld = today && search?.searchedOn && addMonths(search.searchedOn, SEARCH_MONTHS) < today;
  return search && !isOld
    ? search
    : { checkId, tried: [], hasLetter: false, waits: [], searchedOn: null };
}

export const putSearch =
  (search: Search): PersonChange =>
  ({ searches }) => {
    const others = searches.filter(({ checkId }) => checkId !== search.checkId);
    const isEmpty = !search.hasLetter && search.tried.length + search.waits.length === 0;
    return { searches: isEmpty ? others : [...others, search] };
  };

export const editSearch =
  (checkId: CheckId, today: Day, edit: Edit<Search>): PersonChange =>
  (person) =>
    putSearch({ ...edited(searchOf(person, checkId, today), edit), searchedOn: today })(person);

/** The test has been had. A wait for an assessment outlasts it. */
export const endSearch =
  (checkId: CheckId): PersonChange =>
  (person) => {
    const search = searchOf(person, checkId);
    const waits = search.waits.filter(({ goal }) => goal === 'assessment');
    return putSearch({ ...search, tried: [], hasLetter: false, waits })(person);
  };

/** With no goal, any appointment for the check. */
export const appointmentFor = (
  { appointments }: Pick<Person, 'appointments'>,
  checkId: CheckId,
  goal?: Goal,
) =>
  appointments.find(({ checks }) =>
    checks.some((check) => check.checkId === checkId && check.goal === (goal ?? check.goal)),
  );

export const putAppointment =
  (appointment: Appointment): PersonChange =>
  ({ appointments }) => ({ appointments: withItem(appointments, appointment) });

export const removeAppointment =
  (id: string): PersonChange =>
  ({ appointments }) => ({ appointments: appointments.filter((other) => other.id !== id) });

/** Takes one goal of a check off its appointment. One that has no check left is over. */
export const unbook =
  ({ checkId, goal }: CheckGoal): PersonChange =>
  ({ appointments }) => ({
    appointments: appointments.flatMap((appointment) => {
      const checks = appointment.checks.filter((it) => it.checkId !== checkId || it.goal !== goal);
      if (checks.length === appointment.checks.length) return appointment;
      return checks.length > 0 ? { ...appointment, checks } : [];
    }),
  });
