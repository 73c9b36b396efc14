import { View } from 'react-native';
import type { GroupProps } from './Choice';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles } from './theme';

/** Many short choices, such as years, that wrap over a few lines. */
export function Chips<T>({ label, options, value, onChange }: GroupProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.chip, checked && styles.on, pressed && styles.pressed]}
          >
            <Text preset="smallStrong" tone={checked ? 'onAccent' : 'text'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  chip: {
    maxWidth: '100%',
    minHeight: MIN_TARGET,
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
  pressed: { opacity: 0.6 },
}));
