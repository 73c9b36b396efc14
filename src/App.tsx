import { useEffect } from 'react';
import { KeyboardAvoidingView, StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CannotOpen, StorageNotices } from './features/settings';
import { Navigation } from './Navigation';
import { startServices } from './services/lifecycle';
import { declareLanguage, deviceLocale } from './services/locale';
import { useStored } from './services/storage';
import { WordsProvider } from './shared/i18n';
import { guessFromLocale } from './shared/i18n/locale';
import { ThemeProvider, useColors } from './shared/ui';

export function App() {
  const chosen = useStored(({ settings }) => settings.language);
  const language = chosen ?? guessFromLocale(deviceLocale()).language;
  useEffect(startServices, []);
  useEffect(() => declareLanguage(language), [language]);
  return (
    <SafeAreaProvider>
      <ThemeProvider>
        <WordsProvider language={language}>
          <Page />
        </WordsProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

/** Blank while loading, so that Welcome never flashes before saved answers. */
function Page() {
  const phase = useStored((state) => state.phase);
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().page;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{ flex: 1, backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar barStyle={useColorScheme() === 'dark' ? 'light-content' : 'dark-content'} />
      <StorageNotices />
      {phase === 'ready' && <Navigation />}
      {(phase === 'readFailed' || phase === 'newerFormat') && <CannotOpen why={phase} />}
    </KeyboardAvoidingView>
  );
}
