import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo, useReducer, useState } from 'react';
import {
  CheckScreen,
  DetailsScreen,
  ExpectScreen,
  HistoryScreen,
  HowToScreen,
  MyChecksScreen,
  RecordScreen,
  RuleScreen,
  SymptomsScreen,
} from './features/checks';
import { NearbyScreen, PlacesScreen } from './features/nearby';
import {
  EditAnswer,
  EditRegion,
  OnboardingForm,
  QuestionStep,
  RegionStep,
  resumedSteps,
  Welcome,
} from './features/onboarding';
import { AboutScreen, BackupScreen, RestoreScreen, SettingsScreen } from './features/settings';
import { OtherSourcesScreen, SourcesScreen } from './features/sources';
import { CalendarScreen, SummaryScreen } from './features/summary';
import {
  BookingScreen,
  OutcomePrompt,
  ReadAloudScreen,
  WayScreen,
  WhereToGo,
} from './features/where-to-go';
import { linking } from './services/history';
import { MessageBar } from './services/MessageBar';
import { screenChanged } from './services/messages';
import { storage } from './services/storage';
import { useWords } from './shared/i18n';
import type { ScreenProps, StackParams, TabParams } from './shared/navigation';
import { ScreenNotices, TabBar, useColors } from './shared/ui';
import { QUESTIONS } from './shared/vocabulary';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

// `Screen` draws its own header, which wraps when the text is large.
const screenOptions = { headerShown: false };

const TAB_ICONS = { MyChecks: ListChecks, Sources: BookOpen, Settings };

const notices = (
  <>
    <MessageBar />
    <OutcomePrompt />
  </>
);

export function Navigation({ answered }: { answered: boolean }) {
  const { t } = useWords();
  const background = useColors().page;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const [resumed] = useState(() => {
    const { draft } = storage.store.getState();
    return !answered && draft
      ? { routes: resumedSteps(draft).map((name) => ({ name })) }
      : undefined;
  });
  // A browser's history outlives the screens that finishing the questions or deleting everything
  // takes away. Stepping onto such an entry cannot be handled, so navigation starts afresh.
  const [restarts, restart] = useReducer((count: number) => count + 1, 0);
  return (
    <ScreenNotices value={notices}>
      {/* One title for every screen: a browser's history keeps titles, and a check's name is private. */}
      <NavigationContainer
        key={restarts}
        theme={theme}
        initialState={restarts === 0 ? resumed : undefined}
        onStateChange={screenChanged}
        onUnhandledAction={({ type }) => type === 'RESET' && restart()}
        linking={linking}
        documentTitle={{ formatter: () => t('app.name') }}
      >
        <Stack.Navigator
          screenOptions={screenOptions}
          layout={({ children }) =>
            answered ? <>{children}</> : <OnboardingForm>{children}</OnboardingForm>
          }
        >
          {answered ? (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Check" component={Check} />
              <Stack.Screen name="HowTo" component={HowToScreen} />
              <Stack.Screen name="Expect" component={ExpectScreen} />
              <Stack.Screen name="Rule" component={RuleScreen} />
              <Stack.Screen name="Symptoms" component={SymptomsScreen} />
              <Stack.Screen name="History" component={HistoryScreen} />
              <Stack.Screen name="Record" component={RecordScreen} />
              <Stack.Screen name="Details" component={DetailsScreen} />
              <Stack.Screen name="Way" component={WayScreen} />
              <Stack.Screen name="ReadAloud" component={ReadAloudScreen} />
              <Stack.Screen name="Booking" component={BookingScreen} />
              <Stack.Screen name="Places" component={PlacesScreen} />
              <Stack.Screen name="Nearby" component={NearbyScreen} />
              <Stack.Screen name="Calendar" component={CalendarScreen} />
              <Stack.Screen name="Summary" component={SummaryScreen} />
              <Stack.Screen name="OtherSources" component={OtherSourcesScreen} />
              <Stack.Screen name="EditAnswer" component={EditAnswer} />
              <Stack.Screen name="EditRegion" component={EditRegion} />
              <Stack.Screen name="Backup" component={BackupScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
            </>
          ) : (
            <>
              <Stack.Screen name="Welcome" component={Welcome} />
              <Stack.Screen name="Region" component={RegionStep} />
              {QUESTIONS.map((question) => (
                <Stack.Screen key={question} name={question} component={QuestionStep} />
              ))}
            </>
          )}
          <Stack.Screen name="Restore" navigationKey={String(answered)} component={RestoreScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ScreenNotices>
  );
}

const Check = (props: ScreenProps<'Check'>) => <CheckScreen {...props} WhereToGo={WhereToGo} />;

function Tabs() {
  const { t } = useWords();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={({ route }) => ({ ...screenOptions, title: t(`tabs.${route.name}`) })}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tab.Screen name="MyChecks" component={MyChecksScreen} />
      <Tab.Screen name="Sources" component={SourcesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
