import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PersonBar } from './features/people/PersonBar';
import { StorageNotices } from './features/settings/StorageNotices';
import { Navigation } from './Navigation';
import { startServices } from './services/app/lifecycle';
import { declareLanguage } from './services/device/locale';
import { onDemand } from './services/app/onDemand';
import { useSaveAwaitsContent, useViewModel } from './services/plan';
import { recover } from './services/app/recover';
import { useStored } from './services/storage';
import { WordsProvider } from './shared/i18n';
import { Loading, ErrorScreen, ThemeProvider, useColors } from './shared/ui';

const CannotOpen = onDemand(() => import('./features/settings/CannotOpen')).screen('CannotOpen');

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
          <ErrorScreen kind="crashed" onRetry={() => recover(resetErrorBoundary)} />
        )}
      >
        <Content />
      </ErrorBoundary>
    </KeyboardAvoidingView>
  );
}

const SlowSave = () => useSaveAwaitsContent() && <Loading />;

/** Welcome never flashes before saved answers. */
function Content() {
  const phase = useStored((state) => state.phase);
  const failed = useViewModel((state) => state.failed);
  const language = useViewModel(({ view }) => view?.language);
  const usage = useViewModel(({ view }) => view?.plan?.guidance.usage);
  const personId = useViewModel(({ view }) => view?.person.id);
  const name = useViewModel(({ view }) => view?.person.name);
  const several = useStored(({ people }) => people.length > 1);
  const answered = useViewModel(({ view }) => Boolean(view?.plan));
  useEffect(() => language && declareLanguage(language), [language]);

  if (failed) return <ErrorScreen kind="notLoaded" onRetry={() => recover()} />;
  if (!language) return <Loading />;
  return (
    <WordsProvider language={language} usage={usage} name={name}>
      {phase === 'ready' && several && <PersonBar />}
      <StorageNotices />
      <SlowSave />
      {/* No screen or form outlives the person whom it was opened for. */}
      {phase === 'ready' && <Navigation key={personId} answered={answered} />}
      {(phase === 'readFailed' || phase === 'newerFormat') && <CannotOpen why={phase} />}
    </WordsProvider>
  );
}
