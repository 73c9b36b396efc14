import { viewDocument } from '@react-native-documents/viewer';
import type { CalendarEvent } from '../../../shared/calendar';
import type { SaveOutcome } from '../files';
import { handOver } from '../outgoing';
import { fileOf } from './file';

/** How an event reaches the calendar on this device. None needs a permission. */
export type CalendarWay = 'download' | 'importer' | 'editor' | 'mail';

export const calendarMethod = (): CalendarWay => 'importer';

/** Android's calendars import a file that is viewed. Their new-event intent can carry no alert. */
export function addToCalendar(event: CalendarEvent, name: string): Promise<SaveOutcome> {
  const file = fileOf(event, name);
  return handOver(file, (uri) =>
    viewDocument({ uri, mimeType: file.mimeType }).then(() => 'saved'),
  );
}
