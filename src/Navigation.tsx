import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo, useReducer } from 'react';
import { CheckScreen, MyChecksScreen, RecordScreen } from './features/checks';
import { NearbyScreen } from './features/nearby';
import {
  EditAnswer,
  EditRegion,
  OnboardingForm,
  QuestionStep,
  RegionStep,
  WelcomeStep,
} from './features/onboarding';
import { AboutScreen, SettingsScreen } from './features/settings';
import { SourcesScreen } from './features/sources';
import { BookingScreen, CentresScreen, ReadAloudScreen } from './features/where-to-go';
import { linking } from './services/history';
import { useStored } from './services/storage';
import { useWords } from './shared/i18n';
import type { StackParams, TabParams } from './shared/navigation';
import { TabBar, useColors } from './shared/ui';
import { QUESTIONS } from './shared/vocabulary';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

// `Screen` draws its own header, which wraps when the text is large.
const screenOptions = { headerShown: false };

const TAB_ICONS = { MyChecks: ListChecks, Sources: BookOpen, Settings };

export function Navigation() {
  const { t } = useWords();
  const background = useColors().page;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const answered = useStored(({ profile }) => profile !== null);
  // A browser's history outlives the screens that finishing the questions or deleting everything
  // takes away. Stepping onto such an entry cannot be handled, so navigation starts afresh.
  const [restarts, restart] = useReducer((count: number) => count + 1, 0);
  return (
    // One title for every screen: a browser's history keeps titles, and a check's name is private.
    <NavigationContainer
      key={restarts}
      theme={theme}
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
            <Stack.Screen name="Check" component={CheckScreen} />
            <Stack.Screen name="Record" component={RecordScreen} />
            <Stack.Screen name="ReadAloud" component={ReadAloudScreen} />
            <Stack.Screen name="Centres" component={CentresScreen} />
            <Stack.Screen name="Booking" component={BookingScreen} />
            <Stack.Screen name="Nearby" component={NearbyScreen} />
            <Stack.Screen name="EditAnswer" component={EditAnswer} />
            <Stack.Screen name="EditRegion" component={EditRegion} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeStep} />
            <Stack.Screen name="Region" component={RegionStep} />
            {QUESTIONS.map((question) => (
              <Stack.Screen key={question} name={question} component={QuestionStep} />
            ))}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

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
