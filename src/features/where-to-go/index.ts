export { bookingLine, BookingScreen } from './Booking';
export { CentresScreen } from './CentresScreen';
export { ReadAloudScreen } from './ReadAloudScreen';
export { useProgress } from './useRoutes';
export { WhereToGo } from './WhereToGo';
export { withStatus } from './withStatus';
