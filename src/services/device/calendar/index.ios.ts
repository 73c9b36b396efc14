import { Platform, Share } from 'react-native';
import type { CalendarWay } from '.';
import { endOf, startOf, type CalendarEvent } from '../../../shared/calendar';
import type { SaveOutcome } from '../files';
import { handOver } from '../outgoing';
import { fileOf } from './file';
import EventEditor from './NativeEventEditor';

/** Before iOS 17 the editor needs access to the calendar, and Mail can add a file without it. */
export const calendarMethod = (): CalendarWay =>
  parseInt(String(Platform.Version), 10) >= 17 ? 'editor' : 'mail';

export function addToCalendar(event: CalendarEvent, name: string): Promise<SaveOutcome> {
  if (calendarMethod() === 'mail') {
    return handOver(fileOf(event, name), async (url) =>
      (await Share.share({ url })).action === Share.sharedAction ? 'saved' : 'cancelled',
    );
  }
  const { title, time, place, lines, alert } = event;
  const start = startOf(event);
  return EventEditor.open({
    title,
    place: place ?? '',
    notes: lines.join('\n'),
    allDay: !time,
    start,
    // An all-day event ends on its last day, where iCalendar has the day after.
    end: time ? endOf(event) : start,
    alert,
  }).then(
    (saved) => (saved ? 'saved' : 'cancelled'),
    () => 'failed',
  );
}
