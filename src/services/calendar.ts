import { icsOf, type CalendarEvent } from '../shared/calendar';
import { now } from './clock';
import { saveFile, type SaveOutcome } from './files';
import { newId } from './ids';

/**
 * A browser downloads the event's file, and a phone shares it, which needs no permission. The id is
 * random: one made from the check would tell which it is, and clash in a calendar that two share.
 */
export const addToCalendar = (event: CalendarEvent, name: string): Promise<SaveOutcome> =>
  saveFile({ name, mimeType: 'text/calendar', text: icsOf(event, newId(), now()) });
