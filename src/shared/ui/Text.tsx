import type { Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { Language } from '../vocabulary';
import { spokenIn, textSize } from './platform';
import { fonts, themedStyles, type Colors, type Tone } from './theme';

const type = (fontFamily: string, size: number, line: number) => ({
  fontFamily,
  fontSize: textSize(size),
  lineHeight: textSize(line),
  flexShrink: 1,
});

export const presets = StyleSheet.create({
  title: type(fonts.bold, 26, 32),
  heading: type(fonts.bold, 22, 27),
  strong: type(fonts.bold, 18, 24),
  body: type(fonts.regular, 18, 25),
  smallStrong: type(fonts.bold, 16, 22),
  small: type(fonts.regular, 16, 22),
  readAloud: type(fonts.bold, 28, 38),
});

const useTones = themedStyles(
  (colors: Colors) =>
    Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])) as Record<
      Tone,
      { color: string }
    >,
);

export type Props = TextProps & {
  preset?: keyof typeof presets;
  tone?: Tone;
  /** Set for text that may not be in the app's language, so that it is pronounced right. */
  language?: Language;
  ref?: Ref<NativeText>;
};

export function Text({ preset = 'body', tone = 'text', language, style, ...rest }: Props) {
  const tones = useTones();
  return (
    <NativeText
      {...(language && spokenIn(language))}
      {...rest}
      style={[presets[preset], tones[tone], style]}
    />
  );
}
