import type { CheckId } from '../../shared/content/ids';
import type { Words } from '../../shared/i18n';
import { putAppointment, unbook, type Appointment } from '../../shared/stored';
import { savePerson } from './save';

export const removeBooking = (checkId: CheckId, appointment: Appointment, { t }: Words) =>
  savePerson(unbook(checkId), { say: t('booking.removed'), undo: putAppointment(appointment) });
