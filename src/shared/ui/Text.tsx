import { createContext, memo, use, type Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import type { Language } from '../i18n/languages';
import { spokenIn, textSize } from './platform';
import { fonts, useColors, type Tone } from './theme';

/** Text in a bar that does not scroll grows this much at most, so that the content keeps its room. */
const BAR_SCALE = 1.3;
export const InBar = createContext(false);

/** The font, the size and the line's height. */
const PRESETS = {
  title: [fonts.bold, 26, 31],
  heading: [fonts.bold, 21, 26],
  strong: [fonts.bold, 18, 23],
  body: [fonts.regular, 18, 25],
  smallStrong: [fonts.bold, 16, 21],
  small: [fonts.regular, 16, 22],
  captionStrong: [fonts.bold, 14, 17],
  caption: [fonts.regular, 14, 19],
  barLabel: [fonts.bold, 13, 16],
  readAloud: [fonts.bold, 28, 38],
} as const;
type Preset = keyof typeof PRESETS;

const made = new Map<string, TextStyle>();

/** Made on first use: of all the combinations, a screen needs only a few. */
export function textStyle(preset: Preset, color: string, mostScale?: number): TextStyle {
  const key = `${preset} ${color} ${mostScale}`;
  const [fontFamily, size, line] = PRESETS[preset];
  const style =
    made.get(key) ??
    StyleSheet.create({
      text: {
        fontFamily,
        color,
        fontSize: textSize(size, mostScale),
        lineHeight: textSize(line, mostScale),
        flexShrink: 1,
      },
    }).text;
  made.set(key, style);
  return style;
}

export type Props = TextProps & {
  preset?: Preset;
  tone?: Tone;
  /** Set for text that may not be in the app's language. iOS heeds it only on the outermost text. */
  language?: Language;
  ref?: Ref<NativeText>;
};

export const Text = memo(function Text({
  preset = 'body',
  tone = 'text',
  language,
  style,
  ...rest
}: Props) {
  const color = useColors()[tone];
  const mostScale = use(InBar) ? BAR_SCALE : undefined;
  return (
    <NativeText
      {...(language && spokenIn(language))}
      maxFontSizeMultiplier={mostScale}
      {...rest}
      style={[textStyle(preset, color, mostScale), style]}
    />
  );
});
