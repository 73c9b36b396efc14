import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo, useReducer, type ComponentType, type ReactNode } from 'react';
import { MyChecksScreen } from './features/checks/list/MyChecksScreen';
import { screenChanged } from './services/app/messages';
import { onDemand } from './services/app/onDemand';
import { useGetReady } from './services/app/useGetReady';
import { linking } from './services/device/browserHistory';
import { currentPerson, ScreenView } from './services/plan';
import { MessageBar } from './services/ui/MessageBar';
import { useWords } from './shared/i18n';
import { QUESTIONS } from './shared/stored';
import { AboveTabs, Loading, ScreenNotices, TabBar, useColors } from './shared/ui';
import type { ScreenProps, StackParams, TabParams } from './shared/ui/navigation';
import { createStack, createTabs } from './shared/ui/navigators';

const Stack = createStack<StackParams>();
const Tab = createTabs<TabParams>();

// Start-up loads My checks or the first questions. The other features follow the first paint.
const features = {
  onboarding: onDemand(() => import('./features/onboarding')),
  checks: onDemand(() => import('./features/checks')),
  whereToGo: onDemand(() => import('./features/where-to-go')),
  nearby: onDemand(() => import('./features/nearby')),
  people: onDemand(() => import('./features/people')),
  summary: onDemand(() => import('./features/summary')),
  sources: onDemand(() => import('./features/sources')),
  settings: onDemand(() => import('./features/settings')),
};
const { onboarding, checks, whereToGo, nearby, people, summary, sources, settings } = features;

const CheckScreen = checks.screen('CheckScreen');
const WhereToGo = whereToGo.screen('WhereToGo');
const RestoreScreen = settings.screen('RestoreScreen');

const TABS = {
  MyChecks: MyChecksScreen,
  Sources: sources.screen('SourcesScreen'),
  Settings: settings.screen('SettingsScreen'),
} satisfies Record<keyof TabParams, ComponentType>;

type Stacked = { [Name in keyof StackParams]?: ComponentType<ScreenProps<Name>> };

const SCREENS: Stacked = {
  Check: (props) => <CheckScreen {...props} WhereToGo={WhereToGo} />,
  HowTo: checks.screen('HowToScreen'),
  Expect: checks.screen('ExpectScreen'),
  Rule: checks.screen('RuleScreen'),
  Symptoms: checks.screen('SymptomsScreen'),
  History: checks.screen('HistoryScreen'),
  Step: whereToGo.screen('StepScreen'),
  Steps: whereToGo.screen('StepsScreen'),
  Appointment: whereToGo.screen('AppointmentScreen'),
  ReadAloud: whereToGo.screen('ReadAloudScreen'),
  Places: nearby.screen('PlacesScreen'),
  Nearby: nearby.screen('NearbyScreen'),
  Calendar: summary.screen('CalendarScreen'),
  CallSheet: summary.screen('CallSheetScreen'),
  Summary: summary.screen('SummaryScreen'),
  OtherSources: sources.screen('OtherSourcesScreen'),
  Backup: settings.screen('BackupScreen'),
  About: settings.screen('AboutScreen'),
  Record: checks.screen('RecordScreen'),
  Details: checks.screen('DetailsScreen'),
  Verdict: checks.screen('VerdictScreen'),
  Booking: whereToGo.screen('BookingScreen'),
  Interpreter: whereToGo.screen('InterpreterScreen'),
  Person: people.screen('PersonScreen'),
  EditAnswer: onboarding.screen('EditAnswer'),
  EditRegion: onboarding.screen('EditRegion'),
};

const entries = <Name extends string>(screens: { [N in Name]?: unknown }) =>
  Object.entries(screens) as [Name, ComponentType][];

const STACKED = entries(SCREENS).map(([name, component]) => (
  <Stack.Screen key={name} name={name} component={component} />
));

// `Screen` draws its own header, which wraps when the text is large.
const screenOptions = { headerShown: false };

const screenLayout = ({ children }: { children: ReactNode }) => <ScreenView>{children}</ScreenView>;

const preloadFeatures = () => Promise.all(Object.values(features).map(({ preload }) => preload()));

const TAB_ICONS = { MyChecks: ListChecks, Sources: BookOpen, Settings };

const notices = <MessageBar />;

export function Navigation({ answered }: { answered: boolean }) {
  const { t } = useWords();
  const background = useColors().page;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const first = onboarding.useModule(!answered);
  useGetReady(preloadFeatures);
  // A browser's history outlives the screens that finishing the questions or deleting everything
  // takes away. Stepping onto such an entry cannot be handled, so navigation starts afresh.
  const [restarts, restart] = useReducer((count: number) => count + 1, 0);
  if (!answered && !first) return <Loading />;

  const isSomeoneElse = currentPerson().name !== null;
  const resumed = first?.resumedSteps(restarts === 0 ? currentPerson().draft : null, isSomeoneElse);
  return (
    <ScreenNotices value={notices}>
      {/* One title for every screen: a browser's history keeps titles, and a check's name is private. */}
      <NavigationContainer
        key={restarts}
        theme={theme}
        initialState={resumed && { routes: resumed.map((name) => ({ name })) }}
        onStateChange={screenChanged}
        onUnhandledAction={({ type }) => type === 'RESET' && restart()}
        linking={linking}
        documentTitle={{ formatter: () => t('app.name') }}
      >
        <Stack.Navigator
          screenOptions={screenOptions}
          screenLayout={screenLayout}
          layout={({ children }) =>
            first ? <first.OnboardingForm>{children}</first.OnboardingForm> : <>{children}</>
          }
        >
          {first ? (
            <>
              {!isSomeoneElse && <Stack.Screen name="Welcome" component={first.Welcome} />}
              <Stack.Screen name="Region" component={first.RegionStep} />
              {QUESTIONS.map((question) => (
                <Stack.Screen key={question} name={question} component={first.QuestionStep} />
              ))}
            </>
          ) : (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              {STACKED}
            </>
          )}
          <Stack.Screen name="Restore" navigationKey={String(answered)} component={RestoreScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ScreenNotices>
  );
}

function Tabs() {
  const { t } = useWords();
  return (
    <AboveTabs value>
      <Tab.Navigator
        backBehavior="history"
        screenLayout={screenLayout}
        screenOptions={({ route }) => ({ ...screenOptions, title: t(`tabs.${route.name}`) })}
        tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
      >
        {entries(TABS).map(([name, component]) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </AboveTabs>
  );
}
