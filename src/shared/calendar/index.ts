export { eventOf, type CalendarEvent } from './event';
export { icsOf } from './ics';
export { clockAt, endOf, startOf, type When } from './times';
