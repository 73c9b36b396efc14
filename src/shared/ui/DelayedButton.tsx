import { useEffect, useState } from 'react';
import { Animated, Easing, View } from 'react-native';
import { Button } from './Button';
import { radius, themedStyles } from './theme';

const DELAY_MS = 1000;

/** The Yes of a confirmation. It is disabled for its first second, while a line fills beneath it. */
export function DelayedButton({ label, onPress }: { label: string; onPress: () => unknown }) {
  const [waiting, setWaiting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setWaiting(false), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      <Button kind="primary" label={label} disabled={waiting} onPress={onPress} />
      {waiting && <Countdown />}
    </View>
  );
}

function Countdown() {
  const styles = useStyles();
  const [done] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const filling = Animated.timing(done, {
      toValue: 1,
      duration: DELAY_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    });
    filling.start();
    return () => filling.stop();
  }, [done]);
  return (
    <View style={styles.overlay}>
      <Animated.View style={[styles.line, { transform: [{ scaleX: done }] }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
  line: { height: 5, transformOrigin: 'left', backgroundColor: colors.accent },
}));
