import type { CheckId } from '../content/ids';
import { edited, withItem, type Edit, type PersonChange } from './changes';
import type { Appointment, Person, Search } from './schemas';

export const searchOf = ({ searches }: Pick<Person, 'searches'>, checkId: CheckId): Search =>
  searches.find((search) => search.checkId === checkId) ?? {
    checkId,
    tried: [],
    hasLetter: false,
    waits: [],
    searchedOn: null,
  };

export const endSearch =
  (checkId: CheckId): PersonChange =>
  ({ searches }) => ({ searches: searches.filter((search) => search.checkId !== checkId) });

export const editSearch =
  (checkId: CheckId, edit: Edit<Search>): PersonChange =>
  (person) => ({
    searches: [
      ...person.searches.filter((search) => search.checkId !== checkId),
      edited(searchOf(person, checkId), edit),
    ],
  });

export const appointmentFor = ({ appointments }: Pick<Person, 'appointments'>, checkId: CheckId) =>
  appointments.find(({ checks }) => checks.some((check) => check.checkId === checkId));

export const putAppointment =
  (appointment: Appointment): PersonChange =>
  ({ appointments }) => ({ appointments: withItem(appointments, appointment) });

/** Takes a check off its appointments. One that has no check left is over. */
export const unbook =
  (checkId: CheckId): PersonChange =>
  ({ appointments }) => ({
    appointments: appointments.flatMap((appointment) => {
      const checks = appointment.checks.filter((check) => check.checkId !== checkId);
      return checks.length > 0 ? { ...appointment, checks } : [];
    }),
  });
