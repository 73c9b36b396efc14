import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CheckId } from '../content/ids';
import type { Question } from '../stored';

/** A place to phone, from a list. */
export type Callee = { name: string; phone: string | null; afterDialling?: string | null };

export type TabParams = { MyChecks: undefined; Sources: undefined; Settings: undefined };

type OfCheck = { checkId: CheckId };
/** `assessment` takes the ways to have a family history assessed, in place of the check's own. */
type Errand = OfCheck & { assessment?: boolean };

export type StackParams = Record<'Welcome' | 'Region' | Question, undefined> &
  Record<'Check' | 'HowTo' | 'Expect' | 'Rule' | 'Symptoms' | 'Nearby', OfCheck> & {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
    /** One check's past tests, or all of them. */
    History: OfCheck | undefined;
    /** `resultOnly` completes a record whose result was awaited. */
    Record: OfCheck & { recordId?: string; booked?: boolean; resultOnly?: boolean };
    /** What a professional decided about a follow-up, a risk or a diagnosis. */
    Verdict: OfCheck;
    /** One further question by its key, or all that are open. `review` reopens the details that follow it. */
    Details: { key: string; review?: boolean } | undefined;
    Route: Errand & { routeId?: string };
    Places: OfCheck & { routeId: string };
    ReadAloud: Errand & { routeId: string; place?: Callee };
    /** `kit` asks only for the day on which they mean to use a home kit. */
    Booking: OfCheck & { place?: Callee; kit?: boolean };
    Calendar: OfCheck & { event: 'booking' | 'due' | 'start' };
    Summary: undefined;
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
