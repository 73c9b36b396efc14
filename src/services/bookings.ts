import type { Words } from '../shared/i18n';
import { setProgress } from '../shared/stored/changes';
import type { Booking } from '../shared/stored/schemas';
import type { CheckId } from '../shared/vocabulary';
import { saveAndTell } from './messages';

export const removeBooking = (checkId: CheckId, booking: Booking, { t }: Words) =>
  saveAndTell(
    setProgress(checkId, { booking: null }),
    t('booking.removed'),
    setProgress(checkId, { booking }),
  );
