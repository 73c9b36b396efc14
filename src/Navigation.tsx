import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useMemo, useReducer, type ComponentType, type ReactNode } from 'react';
import { MyChecksScreen } from './features/checks/list/MyChecksScreen';
import { useLastHandOff } from './services/hand-off/lastHandOff';
import { linking } from './services/history';
import { MessageBar } from './services/MessageBar';
import { screenChanged } from './services/messages';
import { onDemand } from './services/onDemand';
import { storage } from './services/storage';
import { ScreenData } from './services/storage/ScreenData';
import { useWords } from './shared/i18n';
import type { StackParams, TabParams } from './shared/navigation';
import { afterPaint, ScreenNotices, TabBar, useColors } from './shared/ui';
import { QUESTIONS } from './shared/vocabulary';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

// Start-up loads My checks or the first questions, and no other screen.
const onboarding = onDemand(() => import('./features/onboarding'));
const rest = onDemand(() => import('./screens'));

type Name = keyof (typeof import('./screens'))['screens'];
const screen = (name: Name) => rest.screen(({ screens }) => screens[name] as ComponentType);

const STACKED = [
  ...(['Check', 'HowTo', 'Expect', 'Rule', 'Symptoms', 'History', 'Record', 'Details'] as const),
  ...(['Way', 'ReadAloud', 'Booking', 'Places', 'Nearby', 'Calendar', 'Summary'] as const),
  ...(['OtherSources', 'EditAnswer', 'EditRegion', 'Backup', 'About'] as const),
].map((name) => <Stack.Screen key={name} name={name} component={screen(name)} />);
const RestoreScreen = screen('Restore');
const SourcesScreen = screen('Sources');
const SettingsScreen = screen('Settings');
const OutcomePrompt = rest.screen((module) => module.OutcomePrompt);

// `Screen` draws its own header, which wraps when the text is large.
const screenOptions = { headerShown: false };

const screenLayout = ({ children }: { children: ReactNode }) => <ScreenData>{children}</ScreenData>;

const TAB_ICONS = { MyChecks: ListChecks, Sources: BookOpen, Settings };

const Notices = () => (
  <>
    <MessageBar />
    {useLastHandOff() && <OutcomePrompt />}
  </>
);
const notices = <Notices />;

export function Navigation({ answered }: { answered: boolean }) {
  const { t } = useWords();
  const background = useColors().page;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const first = onboarding.useModule(!answered);
  useEffect(() => afterPaint(rest.preload), []);
  // A browser's history outlives the screens that finishing the questions or deleting everything
  // takes away. Stepping onto such an entry cannot be handled, so navigation starts afresh.
  const [restarts, restart] = useReducer((count: number) => count + 1, 0);
  if (!answered && !first) return null;

  const resumed = first?.resumedSteps(restarts === 0 ? storage.store.getState().draft : null);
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
              <Stack.Screen name="Welcome" component={first.Welcome} />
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
    <Tab.Navigator
      backBehavior="history"
      screenLayout={screenLayout}
      screenOptions={({ route }) => ({ ...screenOptions, title: t(`tabs.${route.name}`) })}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tab.Screen name="MyChecks" component={MyChecksScreen} />
      <Tab.Screen name="Sources" component={SourcesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
