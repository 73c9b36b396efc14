export { eventOf, type CalendarEvent } from './event';
export { icsOf } from './ics';
export { alertFor, clockAt, endOf, startOf, type When } from './times';
