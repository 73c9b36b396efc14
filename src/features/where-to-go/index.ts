export { AppointmentScreen } from './appointment/AppointmentScreen';
export { BookingScreen } from './appointment/BookingScreen';
export { InterpreterScreen } from './step/InterpreterScreen';
export { ReadAloudScreen } from './step/ReadAloudScreen';
export { StepScreen } from './step/StepScreen';
export { StepsScreen } from './step/StepsScreen';
export { WhereToGo } from './WhereToGo';
