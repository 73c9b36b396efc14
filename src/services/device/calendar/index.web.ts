import type { CalendarWay } from '.';
import type { CalendarEvent } from '../../../shared/calendar';
import { saveFileAs, type SaveOutcome } from '../files';
import { fileOf } from './file';

export const calendarMethod = (): CalendarWay => 'download';

export const addToCalendar = (event: CalendarEvent, name: string): Promise<SaveOutcome> =>
  saveFileAs(fileOf(event, name));
