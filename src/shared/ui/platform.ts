import { AccessibilityInfo, type Text, type TextProps } from 'react-native';
import type { Language } from '../vocabulary';

/** Phones scale points by the system's text size themselves. */
export const textSize = (points: number): number => points;

export const spokenIn = (language: Language): TextProps => ({ accessibilityLanguage: language });

export const focusText = (text: Text): void =>
  AccessibilityInfo.sendAccessibilityEvent(text, 'focus');

/** iOS has no live regions, so a phone is told outright. */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibility(message);
