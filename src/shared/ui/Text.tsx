import { createContext, use, type Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { Language } from '../vocabulary';
import { spokenIn, textSize } from './platform';
import { fonts, themedStyles, type Colors, type Tone } from './theme';

/** Text in a bar that does not scroll grows this much at most, so that the content keeps its room. */
const BAR_SCALE = 1.3;
export const InBar = createContext(false);

function presetsUpTo(mostScale?: number) {
  const type = (fontFamily: string, size: number, line: number) => ({
    fontFamily,
    fontSize: textSize(size, mostScale),
    lineHeight: textSize(line, mostScale),
    flexShrink: 1,
  });
  return StyleSheet.create({
    title: type(fonts.bold, 26, 31),
    heading: type(fonts.bold, 21, 26),
    strong: type(fonts.bold, 18, 23),
    body: type(fonts.regular, 18, 25),
    smallStrong: type(fonts.bold, 16, 21),
    small: type(fonts.regular, 16, 22),
    captionStrong: type(fonts.bold, 14, 17),
    caption: type(fonts.regular, 14, 19),
    barLabel: type(fonts.bold, 13, 16),
    readAloud: type(fonts.bold, 28, 38),
  });
}

export const presets = presetsUpTo();
const barPresets = presetsUpTo(BAR_SCALE);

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
  /** Set for text that may not be in the app's language. iOS heeds it only on the outermost text. */
  language?: Language;
  ref?: Ref<NativeText>;
};

export function Text({ preset = 'body', tone = 'text', language, style, ...rest }: Props) {
  const tones = useTones();
  const inBar = use(InBar);
  return (
    <NativeText
      {...(language && spokenIn(language))}
      maxFontSizeMultiplier={inBar ? BAR_SCALE : undefined}
      {...rest}
      style={[(inBar ? barPresets : presets)[preset], tones[tone], style]}
    />
  );
}
