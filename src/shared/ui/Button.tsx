import { Icon, type Glyph } from './Icon';
import { memoControl } from './memoControl';
import { oneLine } from './platform';
import { Tappable } from './Tappable';
import { InBar, Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles, type Tone } from './theme';

export type ButtonKind = 'primary' | 'secondary' | 'link';

type Props = {
  label: string;
  /** Added for screen readers, where several buttons have the same label. */
  about?: string;
  /** Follows the label, and is never broken over two lines. */
  number?: string;
  onPress: () => unknown;
  kind?: ButtonKind;
  icon?: Glyph;
  disabled?: boolean;
  /** Shares a row's width equally with the buttons beside it. */
  grow?: boolean;
  /** A link within text, whose large target takes up less of the page. */
  tight?: boolean;
  role?: 'button' | 'link';
};

export const Button = memoControl(function Button({
  label,
  number,
  about,
  kind = 'secondary',
  icon,
  grow,
  tight,
  ...rest
}: Props) {
  const styles = useStyles();
  const enabledTone: Tone = kind === 'primary' ? 'onAccent' : 'accent';
  const tone = rest.disabled ? 'muted' : enabledTone;
  const name = number ? `${label} ${number}` : label;
  return (
    <Tappable
      role="button"
      aria-label={(about ?? number) && [name, about].filter(Boolean).join(', ')}
      {...rest}
      style={({ pressed }) => [
        styles.base,
        styles[kind],
        grow && styles.grow,
        tight && styles.tight,
        Boolean(number) && styles.wraps,
        rest.disabled && kind !== 'link' && styles.disabled,
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon glyph={icon} tone={tone} size={kind === 'link' ? 18 : 22} />}
      <Text
        preset={kind === 'link' ? 'smallStrong' : 'strong'}
        tone={tone}
        style={kind === 'link' ? !icon && styles.underlined : styles.centred}
      >
        {number ? `${label} ` : label}
      </Text>
      {number ? (
        <InBar value>
          <Text preset="strong" tone={tone} {...oneLine} style={styles.number}>
            {number}
          </Text>
        </InBar>
      ) : null}
    </Tappable>
  );
});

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
    wraps: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
    number: { marginLeft: -space.s },
    tight: { marginVertical: -10 },
    grow: { flexGrow: 1 },
    disabled: { backgroundColor: colors.neutralSoft, borderColor: colors.line },
    pressed: { opacity: 0.6 },
    centred: { textAlign: 'center' },
    underlined: { textDecorationLine: 'underline' },
  };
});
