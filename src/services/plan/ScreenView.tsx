import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { required } from '../../shared/content/lookup';
import { useWords, WordsContext } from '../../shared/i18n';
import { lookAgain, useViewModel, type View } from './viewModel';

type Source = Pick<typeof useViewModel, 'getState' | 'getInitialState' | 'subscribe'>;

const SourceContext = createContext<Source>(useViewModel);

function sourceFor(isInView: () => boolean): Source {
  const { getState, getInitialState, subscribe } = useViewModel;
  let shown = getState();
  return {
    getInitialState,
    subscribe,
    getState() {
      const now = getState();
      if (shown !== now && (now.painted || isInView())) shown = now;
      return shown;
    },
  };
}

/**
 * Stands around each screen. The one in view always has the current view model. A covered one gets
 * it once it is painted, or as it is uncovered if that comes first, so no save waits for it.
 */
export function ScreenView({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const [source] = useState(() => sourceFor(navigation.isFocused));
  const focused = useIsFocused();
  useLayoutEffect(() => void (focused && lookAgain()), [focused]);
  // Its words change with its view, since they follow the language and the place.
  const isCurrent = useStore(source, ({ view }) => view === useViewModel.getState().view);
  const words = useWords();
  const [shownWords, setShownWords] = useState(words);
  if (isCurrent && shownWords !== words) setShownWords(words);
  return (
    <SourceContext value={source}>
      <WordsContext value={shownWords}>{children}</WordsContext>
    </SourceContext>
  );
}

export const useView = <T,>(select: (view: View) => T): T =>
  useStore(use(SourceContext), ({ view }) => select(required(view, 'language')));
