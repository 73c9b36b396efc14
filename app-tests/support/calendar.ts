import { LAVAL, openCheck, press } from './phone';
import { FileSystem } from 'react-native-file-access';
import { readBack } from '../../src/shared/calendar/testing/readBack';
import { appointmentOf, recordOf } from '../../src/shared/testing/people';

export const PLACE = 'Côté, 2e étage; <b>B</b>\nLaval';
export const disk = FileSystem.filesystem;

/** The event in the file that another app was sent to. */
export const eventAt = (url) => readBack(disk.get(decodeURI(url).replace('file://', '')));

export async function openBooking(more) {
  const booking = appointmentOf('breast', '2027-02-01', {
    time: '14:30',
    place: PLACE,
    phone: '450 555-0100',
    ...more,
  });
  await openCheck('Breast screening', LAVAL, { appointments: [booking] });
  await press(/^Booked for/);
  await press('Add to calendar');
}

export async function openReminder() {
  await openCheck('Colorectal', LAVAL, { records: [recordOf('colorectal', 'fit', '2026-06')] });
  await press('Add to calendar');
}
