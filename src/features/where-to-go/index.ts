export { BookingScreen } from './BookingScreen';
export { OutcomePrompt } from './Outcome';
export { ReadAloudScreen } from './ReadAloudScreen';
export { WayScreen } from './WayScreen';
export { WhereToGo } from './WhereToGo';
