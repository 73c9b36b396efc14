import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { StorageNotices } from './features/settings/StorageNotices';
import { Navigation } from './Navigation';
import { useContent } from './services/content/loaded';
import { startServices } from './services/lifecycle';
import { declareLanguage } from './services/locale';
import { onDemand } from './services/onDemand';
import { recover } from './services/recover';
import { useStored } from './services/storage';
import { WordsProvider } from './shared/i18n';
import { Mishap, ThemeProvider, useColors } from './shared/ui';

const CannotOpen = onDemand(() => import('./features/settings/CannotOpen')).screen(
  (it) => it.CannotOpen,
);

export function App() {
  useEffect(startServices, []);
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <Page />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

function Page() {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().page;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar barStyle={useColorScheme() === 'dark' ? 'light-content' : 'dark-content'} />
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => (
          <Mishap kind="crashed" onRetry={() => recover(resetErrorBoundary)} />
        )}
      >
        <Content />
      </ErrorBoundary>
    </KeyboardAvoidingView>
  );
}

/** Blank while loading, so that Welcome never flashes before saved answers. */
function Content() {
  const phase = useStored((state) => state.phase);
  const answered = useStored(({ profile }) => profile !== null);
  const { loaded, failed } = useContent();
  const language = loaded?.language;
  useEffect(() => language && declareLanguage(language), [language]);

  if (failed) return <Mishap kind="notLoaded" onRetry={() => recover()} />;
  if (!loaded) return null;
  return (
    <WordsProvider language={loaded.language}>
      <StorageNotices />
      {phase === 'ready' && (!answered || loaded.guidance) && <Navigation answered={answered} />}
      {(phase === 'readFailed' || phase === 'newerFormat') && <CannotOpen why={phase} />}
    </WordsProvider>
  );
}
