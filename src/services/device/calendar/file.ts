import { icsOf, type CalendarEvent } from '../../../shared/calendar';
import { now } from '../clock';
import type { TextFile } from '../files';
import { newId } from '../ids';

/**
 * The id is random: one made from the check would tell which it is, and clash in a calendar that
 * two people share.
 */
export const fileOf = (event: CalendarEvent, name: string): TextFile => ({
  name,
  mimeType: 'text/calendar',
  text: icsOf(event, newId(), now()),
});
