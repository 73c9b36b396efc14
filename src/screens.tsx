import * as checks from './features/checks';
import { NearbyScreen, PlacesScreen } from './features/nearby';
import { EditAnswer, EditRegion } from './features/onboarding';
import * as settings from './features/settings';
import { OtherSourcesScreen, SourcesScreen } from './features/sources';
import { CalendarScreen, SummaryScreen } from './features/summary';
import * as whereToGo from './features/where-to-go';
import type { ScreenProps } from './shared/navigation';

/** Every screen but the first, by its name in navigation. It loads once My checks is showing. */
export const screens = {
  Sources: SourcesScreen,
  Settings: settings.SettingsScreen,
  Check: (props: ScreenProps<'Check'>) => (
    <checks.CheckScreen {...props} WhereToGo={whereToGo.WhereToGo} />
  ),
  HowTo: checks.HowToScreen,
  Expect: checks.ExpectScreen,
  Rule: checks.RuleScreen,
  Symptoms: checks.SymptomsScreen,
  History: checks.HistoryScreen,
  Record: checks.RecordScreen,
  Details: checks.DetailsScreen,
  Way: whereToGo.WayScreen,
  ReadAloud: whereToGo.ReadAloudScreen,
  Booking: whereToGo.BookingScreen,
  Places: PlacesScreen,
  Nearby: NearbyScreen,
  Calendar: CalendarScreen,
  Summary: SummaryScreen,
  OtherSources: OtherSourcesScreen,
  EditAnswer,
  EditRegion,
  Backup: settings.BackupScreen,
  Restore: settings.RestoreScreen,
  About: settings.AboutScreen,
};

export const { OutcomePrompt } = whereToGo;
