import { View } from 'react-native';
import { useWords } from '../i18n';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

/** How far through a run of questions the person is. */
export function ProgressBar({ number, total }: { number: number; total: number }) {
  const { t } = useWords();
  const styles = useStyles();
  const label = t('questions.progress', { number, total });
  return (
    <View style={styles.whole}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={number}
        style={styles.track}
      >
        <View style={[styles.done, { width: `${(100 * number) / total}%` }]} />
      </View>
      <Text preset="caption" tone="muted" aria-hidden>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  whole: { gap: space.xs + 2 },
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.line },
  done: { height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
}));
