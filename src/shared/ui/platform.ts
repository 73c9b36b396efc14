import {
  AccessibilityInfo,
  PixelRatio,
  Platform,
  type GestureResponderEvent,
  type ScrollView,
  type Text,
  type TextProps,
  type View,
} from 'react-native';
import type { Language } from '../i18n/languages';
import type { Tap } from './doubleTap';

/** Long enough for a new screen's or dialog's native views to be mounted. */
const MOUNT_MS = 350;
/** Leaves the field that an error is about in view above it. */
const REVEAL_MARGIN = 160;

/** Phones scale points by the system's text size themselves, up to `maxFontSizeMultiplier`. */
export const textSize: (points: number, mostScale?: number) => number = (points) => points;

/** A width that grows with the text, so that what stands beside large text moves off its line. */
export const textWidth = (points: number): number => points * PixelRatio.getFontScale();

export const spokenIn = (language: Language): TextProps => ({ accessibilityLanguage: language });

export const oneLine: TextProps = { numberOfLines: 1, adjustsFontSizeToFit: true };

/** iOS has no trait for a tab, and would read one as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export const tapOf = ({ nativeEvent }: GestureResponderEvent): Tap => ({
  at: nativeEvent.timestamp,
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

/** Returns how to call it off. */
export function focusText(text: Text): () => void {
  const timer = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(text, 'focus'), MOUNT_MS);
  return () => clearTimeout(timer);
}

export function scrollIntoView(view: View, scroll: ScrollView): void {
  // The method is public, and missing from the types.
  const content = (scroll as ScrollView & { getInnerViewRef(): View }).getInnerViewRef();
  view.measureLayout(content, (_, top) => scroll.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN) }));
}

/** iOS has no live regions, so a phone is told outright. */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibility(message);
