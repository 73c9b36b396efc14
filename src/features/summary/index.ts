export { CalendarScreen } from './CalendarScreen';
export { SummaryScreen } from './SummaryScreen';
