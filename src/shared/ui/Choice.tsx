import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import type { Language } from '../i18n/languages';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { memoControl } from './memoControl';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

export type Option<T> = { value: T; label: string; hint?: string; language?: Language };

type BoxProps = Omit<Option<never>, 'value'> & {
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
};

const Box = memoControl(function Box({ role, checked, onPress, label, hint, language }: BoxProps) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={onPress}
      style={({ pressed }) => [styles.box, checked && styles.checked, pressed && styles.pressed]}
    >
      <View style={[styles.mark, role === 'radio' && styles.round, checked && styles.filled]}>
        {checked && <Icon glyph={Check} tone="onAccent" size={16} />}
      </View>
      <View style={styles.words}>
        <Text preset="strong" language={language}>
          {label}
        </Text>
        {hint ? (
          <Text preset="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
});

export type GroupProps<T> = {
  label: string;
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
};

export const Radios = <T,>({ label, options, value, onChange }: GroupProps<T>) => (
  <Stack role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <Box
        key={option.label}
        {...option}
        role="radio"
        checked={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </Stack>
);

type CheckboxProps = Pick<BoxProps, 'label' | 'hint' | 'checked'> & {
  onChange: (checked: boolean) => void;
};

export const Checkbox = ({ onChange, ...box }: CheckboxProps) => (
  <Box {...box} role="checkbox" onPress={() => onChange(!box.checked)} />
);

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 56,
    padding: space.m,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  pressed: { opacity: 0.6 },
  words: { flex: 1 },
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 5,
    borderColor: colors.outline,
  },
  round: { borderRadius: radius.round },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
