import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Times are milliseconds since 1970. */
export type NewEvent = {
  title: string;
  place: string;
  notes: string;
  allDay: boolean;
  start: number;
  end: number;
  alert: number;
};

/** Codegen reads this spec, and `ios/CheckupGuide/EventEditor.mm` implements it. iOS only. */
export interface Spec extends TurboModule {
  /** Shows the system's new-event screen. Resolves to whether the person saved the event. */
  open(event: NewEvent): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('EventEditor');
