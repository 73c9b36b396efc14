import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Day } from './dates';
import type { CheckId, Language, Question } from './vocabulary';

export type Centre = { name: string; phone: string | null; afterDialling: string | null };

export type TabParams = { MyChecks: undefined; Sources: undefined; Settings: undefined };

export type StackParams = Record<'Welcome' | 'Region' | Question, undefined> & {
  Tabs: undefined;
  Check: { checkId: CheckId };
  Record: { checkId: CheckId; recordId?: string; doneOn?: Day };
  ReadAloud: { checkId: CheckId; routeId: string; language: Language; centre?: Centre };
  Centres: { checkId: CheckId; routeId: string };
  Booking: { checkId: CheckId };
  Nearby: { checkId: CheckId };
  EditAnswer: { question: Question };
  EditRegion: undefined;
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
