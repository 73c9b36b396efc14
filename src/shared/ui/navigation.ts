import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CheckId } from '../content/ids';
import type { CheckGoal, Goal, Question } from '../stored';

/** A place to phone, from a list. */
export type Callee = { name: string; phone: string | null; afterDialling?: string | null };

export type TabParams = { MyChecks: undefined; Sources: undefined; Settings: undefined };

type OfCheck = { checkId: CheckId };

/** The step that one goal of a check is in. With no goal, its first. */
export type StepParams = OfCheck & {
  goal?: Goal;
  /** Another of its routes than the one to take now. */
  routeId?: string;
  /** The one place that is being called, on a route that lists several. */
  place?: Callee;
  /** The checks that were ticked off the step, or on. */
  toggled?: string[];
};

export type StackParams = Record<'Welcome' | 'Region' | Question, undefined> &
  Record<'Check' | 'HowTo' | 'Expect' | 'Rule' | 'Symptoms' | 'Nearby', OfCheck> & {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
    /** One check's past tests, or all of them. */
    History: OfCheck | undefined;
    /** With a `goal`, the test was had at the appointment for it. `resultOnly` completes one that was awaited. */
    Record: OfCheck & { recordId?: string; goal?: Goal; resultOnly?: boolean };
    /** What a professional decided about a follow-up, a risk or a diagnosis. */
    Verdict: OfCheck;
    /** One further question by its key, or all that are open. `review` reopens the details that follow it. */
    Details: { key: string; review?: boolean } | undefined;
    Step: StepParams;
    Steps: undefined;
    Places: StepParams & { routeId: string };
    ReadAloud: StepParams;
    Interpreter: undefined;
    Appointment: { id: string };
    Booking: {
      checks: CheckGoal[];
      /** Others that it may cover too. */
      offered?: CheckGoal[];
      /** The appointment to change. Without it, the form starts empty. */
      appointmentId?: string;
      place?: Callee;
      /** Asks only for the day on which they mean to use a home kit. */
      kit?: boolean;
    };
    Calendar: (OfCheck & { event: 'due' | 'start' }) | { event: 'booking'; appointmentId: string };
    CallSheet: undefined;
    Summary: undefined;
    /** With no `id`, it adds someone. */
    Person: { id: string } | undefined;
    OtherSources: { jurisdiction: string };
    EditAnswer: { question: Question };
    /** `ownCountry` opens it on the country's own guidance. */
    EditRegion: { ownCountry?: boolean } | undefined;
    Backup: undefined;
    Restore: undefined;
    About: undefined;
  };

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
