import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { View, type ScrollView } from 'react-native';
import { scrollIntoView } from './platform';
import { space } from './theme';

/** The scroll view of the screen or dialog around. */
export const Scroll = createContext<RefObject<ScrollView | null> | null>(null);

/** How many times the form around has been submitted. Each time, its errors show themselves again. */
export const Attempts = createContext(0);

/** Scrolls its screen to the top when `on` changes. A covered screen waits until it is shown. */
export function ScrollToTop({ on }: { on: unknown }) {
  const scroll = use(Scroll);
  const shown = useIsFocused();
  const last = useRef(on);
  useEffect(() => {
    if (!shown || last.current === on) return;
    last.current = on;
    scroll?.current?.scrollTo({ y: 0, animated: false });
  }, [on, shown, scroll]);
  return null;
}

let revealing = false;

/** Scrolls into sight when it appears. Of several at once, the first wins. */
export function Revealed({ again, children }: { again?: unknown; children: ReactNode }) {
  const view = useRef<View>(null);
  const scroll = use(Scroll);
  useEffect(() => {
    if (revealing || !view.current || !scroll?.current) return;
    revealing = true;
    void Promise.resolve().then(() => (revealing = false));
    scrollIntoView(view.current, scroll.current);
  }, [scroll, again]);
  return (
    <View ref={view} style={{ gap: space.m }}>
      {children}
    </View>
  );
}
