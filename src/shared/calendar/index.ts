export { eventOf, type CalendarEvent } from './event';
export { icsOf } from './ics';
