export { StepButton } from './StepButton';
export { StepCard } from './StepCard';
export { AppointmentRow, WaitRow } from './UnderWayRows';
