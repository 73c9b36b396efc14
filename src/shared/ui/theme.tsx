import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

const light = {
  page: '#FAF6EE',
  card: '#FFFFFF',
  line: '#E2DCCD',
  outline: '#74807D',
  text: '#1B2A2A',
  muted: '#4E5C5B',
  accent: '#0B5C5C',
  onAccent: '#FFFFFF',
  accentSoft: '#E0EFEB',
  accentMid: '#8FC2BB',
  attention: '#754500',
  attentionSoft: '#FBEBC8',
  talk: '#4A3E86',
  talkSoft: '#ECE9F8',
  neutralSoft: '#EFEBE0',
  sun: '#F4C56A',
  hero: '#0B5C5C',
  heroLine: '#5E9C97',
  onHero: '#FFFFFF',
  error: '#A32118',
  errorSoft: '#FCE9E6',
  scrim: '#0A1414A6',
};
export type Colors = typeof light;
export type Tone = keyof Colors;

const dark: Colors = {
  page: '#111A1A',
  card: '#1B2727',
  line: '#324040',
  outline: '#879693',
  text: '#EFF2EC',
  muted: '#B2C0BD',
  accent: '#7FD6CE',
  onAccent: '#062A2A',
  accentSoft: '#173A39',
  accentMid: '#3A7772',
  attention: '#F4C56A',
  attentionSoft: '#3B2F14',
  talk: '#C9C0FA',
  talkSoft: '#2C2946',
  neutralSoft: '#273333',
  sun: '#F4C56A',
  hero: '#124645',
  heroLine: '#4F8C87',
  onHero: '#EFF2EC',
  error: '#FFB0A6',
  errorSoft: '#44201C',
  scrim: '#000000B3',
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { control: 12, card: 18, round: 999 } as const;
export const fonts = {
  regular: 'AtkinsonHyperlegibleNext-Regular',
  bold: 'AtkinsonHyperlegibleNext-Bold',
} as const;
export const MIN_TARGET = 48;
/** In a wide window, the app is a centred column. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;
export const paddedColumn = { ...column, padding: space.l, gap: space.m };

const ColorsContext = createContext(light);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const colors = useColorScheme() === 'dark' ? dark : light;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export const useColors = (): Colors => use(ColorsContext);

const builders: ((colors: Colors) => unknown)[] = [];

/** Makes a hook for a style sheet that is built on first use, once per colour scheme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T) {
  const sheets = new Map<Colors, T>();
  function sheetFor(colors: Colors): T {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  }
  builders.push(sheetFor);
  return function useStyles(): T {
    return sheetFor(useColors());
  };
}

/** Builds the sheets of all loaded code ahead of a tap: a browser restyles the page for a new rule. */
export const prepareStyles = (colors: Colors): void => builders.forEach((build) => build(colors));
