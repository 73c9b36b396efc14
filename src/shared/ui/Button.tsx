import { Pressable } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles, type Tone } from './theme';

export type ButtonKind = 'primary' | 'secondary' | 'link';

type Props = {
  label: string;
  /** Added for screen readers, where several buttons have the same label. */
  about?: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: Glyph;
  disabled?: boolean;
  /** Shares a row's width equally with the buttons beside it. */
  grow?: boolean;
  role?: 'button' | 'link';
};

export function Button({ label, about, kind = 'secondary', icon, grow, ...rest }: Props) {
  const styles = useStyles();
  const enabledTone: Tone = kind === 'primary' ? 'onAccent' : 'accent';
  const tone = rest.disabled ? 'muted' : enabledTone;
  return (
    <Pressable
      role="button"
      aria-label={about && `${label}, ${about}`}
      {...rest}
      style={({ pressed }) => [
        styles.base,
        styles[kind],
        grow && styles.grow,
        rest.disabled && styles.disabled,
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon glyph={icon} tone={tone} size={kind === 'link' ? 18 : 22} />}
      <Text
        preset={kind === 'link' ? 'smallStrong' : 'strong'}
        tone={tone}
        style={kind === 'link' ? !icon && styles.underlined : styles.centred}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => {
  const box = {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.accent,
  } as const;
  return {
    base: { flexDirection: 'row', alignItems: 'center', gap: space.s, maxWidth: '100%' },
    primary: { ...box, backgroundColor: colors.accent },
    secondary: box,
    link: {
      minHeight: MIN_TARGET,
      minWidth: MIN_TARGET,
      paddingVertical: space.xs,
      alignSelf: 'flex-start',
    },
    grow: { flexGrow: 1 },
    disabled: { backgroundColor: colors.neutralSoft, borderColor: colors.line },
    pressed: { opacity: 0.6 },
    centred: { textAlign: 'center' },
    underlined: { textDecorationLine: 'underline' },
  };
});
