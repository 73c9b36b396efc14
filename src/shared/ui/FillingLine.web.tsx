import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Props } from './FillingLine';

const { filling } = StyleSheet.create({
  filling: {
    animationKeyframes: [{ from: { transform: 'scaleX(0)' } }],
    animationTimingFunction: 'linear',
  } as ViewStyle,
});

/** Animated would add a seventh to the script that start-up waits for. */
export const FillingLine = ({ ms, style }: Props) => (
  <View style={[style, filling, { animationDuration: `${ms}ms` } as ViewStyle]} />
);
