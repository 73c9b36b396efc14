import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { FillingLine } from './FillingLine';
import { radius, themedStyles } from './theme';

const DELAY_MS = 1000;

/** The Yes of a confirmation. It is disabled for its first second, while a line fills beneath it. */
export function DelayedButton({ label, onPress }: { label: string; onPress: () => unknown }) {
  const styles = useStyles();
  const [waiting, setWaiting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setWaiting(false), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      <Button kind="primary" label={label} disabled={waiting} onPress={onPress} />
      {waiting && (
        <View style={styles.overlay}>
          <FillingLine ms={DELAY_MS} style={styles.line} />
        </View>
      )}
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
