export { BookingScreen } from './BookingScreen';
export { OutcomePrompt } from './Outcome';
export { ReadAloudScreen } from './ReadAloudScreen';
export { RouteScreen } from './RouteScreen';
export { WhereToGo } from './WhereToGo';
