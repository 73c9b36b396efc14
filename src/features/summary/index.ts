export { CalendarScreen } from './CalendarScreen';
export { CallSheetScreen } from './CallSheetScreen';
export { SummaryScreen } from './SummaryScreen';
