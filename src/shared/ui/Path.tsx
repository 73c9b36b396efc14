import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InBar, Text } from './Text';
import { radius, space, themedStyles } from './theme';

const DISC = 32;

/** Numbered steps, joined by a line. */
export function Path({ steps }: { steps: ReactNode[] }) {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map((step, index) => (
        <View role="listitem" key={index} style={styles.step}>
          <View style={styles.rail}>
            <View style={styles.disc}>
              <InBar value>
                <Text preset="smallStrong" tone="onAccent">
                  {index + 1}
                </Text>
              </InBar>
            </View>
            {index < steps.length - 1 && <View style={styles.line} />}
          </View>
          <View style={[styles.words, index < steps.length - 1 && styles.spaced]}>{step}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexDirection: 'row', gap: space.m },
  rail: { alignItems: 'center' },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.accentMid },
  words: { flex: 1, gap: 6, paddingTop: 3 },
  spaced: { paddingBottom: space.l },
}));
