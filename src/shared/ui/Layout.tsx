import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Heading } from './Heading';
import { radius, space, themedStyles } from './theme';

const gaps = StyleSheet.create({
  none: {},
  xs: { gap: space.xs },
  s: { gap: space.s },
  m: { gap: space.m },
  l: { gap: space.l },
});

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  beside: { flexDirection: 'row', gap: space.m },
  fill: { flex: 1 },
  section: { gap: space.s, marginTop: space.s },
});

type StackProps = ViewProps & { gap?: keyof typeof gaps };

export const Stack = ({ gap = 's', style, ...rest }: StackProps) => (
  <View {...rest} style={[gaps[gap], style]} />
);

/** Side by side while there is room, and one under the other when the text is large. */
export const Wrap = ({ gap = 's', style, ...rest }: StackProps) => (
  <View {...rest} style={[gaps[gap], styles.wrap, style]} />
);

/** An icon or marker, with text that takes the rest of the width. */
export const Beside = ({ lead, children }: { lead: ReactNode; children: ReactNode }) => (
  <View style={styles.beside}>
    {lead}
    <Stack gap="xs" style={styles.fill}>
      {children}
    </Stack>
  </View>
);

export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <View style={styles.section}>
    <Heading level={2}>{title}</Heading>
    {children}
  </View>
);

export const useCardStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.l,
  },
  main: { borderColor: colors.accent, borderWidth: 2 },
  list: { paddingVertical: 0 },
  invite: {
    paddingVertical: 0,
    borderColor: colors.attentionSoft,
    backgroundColor: colors.attentionSoft,
  },
  pressed: { backgroundColor: colors.accentSoft },
}));

/** `main` marks the one thing to do. `list` holds rows, which bring their own padding, and so does
 * `invite`, which asks for attention. */
export function Card({ kind, style, ...rest }: StackProps & { kind?: 'main' | 'list' | 'invite' }) {
  const card = useCardStyles();
  return (
    <Stack
      gap={kind === 'list' ? 'none' : 's'}
      {...rest}
      style={[card.card, kind && card[kind], style]}
    />
  );
}
