import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewStyle } from 'react-native';

export type Props = { ms: number; style: ViewStyle };

/** Grows from nothing to its full width. */
export function FillingLine({ ms, style }: Props) {
  const [done] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const filling = Animated.timing(done, {
      toValue: 1,
      duration: ms,
      easing: Easing.linear,
      useNativeDriver: false,
    });
    filling.start();
    return () => filling.stop();
  }, [done, ms]);
  return <Animated.View style={[style, { transform: [{ scaleX: done }] }]} />;
}
