import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { ShownData, storage } from './index';

/** Long enough for the screen on top to be painted first. */
const CATCH_UP_MS = 400;

/**
 * Gives a screen its own view of the stored data. A covered screen catches up a moment after a
 * save, or as soon as it is shown, so that a tap redraws only what can be seen.
 */
export function ScreenData({ children }: { children: ReactNode }) {
  const [view] = useState(() => createStore(storage.store.getState));
  const shown = useIsFocused();
  useLayoutEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const catchUp = () => view.setState(storage.store.getState(), true);
    const soon = () => {
      clearTimeout(timer);
      timer = setTimeout(catchUp, CATCH_UP_MS);
    };
    const follow = shown ? catchUp : soon;
    follow();
    const unsubscribe = storage.store.subscribe(follow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [view, shown]);
  return <ShownData value={view}>{children}</ShownData>;
}
