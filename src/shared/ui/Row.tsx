import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Layout';
import { memoControl } from './memoControl';
import { oneLine, textWidth } from './platform';
import { Tappable } from './Tappable';
import { InBar, Text } from './Text';
import { MIN_TARGET, space, themedStyles } from './theme';

type Props = Pick<PressableProps, 'aria-expanded' | 'role' | 'aria-checked'> & {
  onPress: () => unknown;
  /** A picture before the words. */
  lead?: ReactNode;
  title: string;
  detail?: string;
  /** A phone number before the detail, which is never broken over two lines. */
  number?: string;
  /** Stands in place of the chevron. */
  icon?: Glyph | null;
  /** The word for what a tap does, such as "Change". */
  action?: string;
  /** The first row of a list has no line above it. */
  first?: boolean;
  /** For a list that is not the screen's main matter. */
  small?: boolean;
};

export const Row = memoControl(function Row({
  lead,
  title,
  detail,
  number,
  icon = ChevronRight,
  action,
  first,
  small,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="button"
      {...rest}
      style={({ pressed }) => [
        styles.row,
        small && styles.small,
        !first && styles.ruled,
        pressed && styles.pressed,
      ]}
    >
      {lead}
      <View style={styles.words}>
        <Text preset={small ? 'smallStrong' : 'strong'}>{title}</Text>
        <View style={styles.details}>
          {number ? (
            <InBar value>
              <Text preset="small" tone="muted" {...oneLine}>
                {detail ? `${number},\u00a0` : number}
              </Text>
            </InBar>
          ) : null}
          {detail ? (
            <Text preset="small" tone="muted" style={styles.detail}>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {action ? (
        <Text preset="smallStrong" tone="accent">
          {action}
        </Text>
      ) : (
        icon && <Icon glyph={icon} />
      )}
    </Tappable>
  );
});

type DisclosureProps = Pick<Props, 'lead' | 'title' | 'detail' | 'first' | 'small'> & {
  /** It opens to rows, which bring their own spacing. */
  flush?: boolean;
  children: ReactNode;
};

/** A row that opens in place. */
export function Disclosure({ children, flush, ...row }: DisclosureProps) {
  const [open, setOpen] = useState(false);
  const styles = useStyles();
  return (
    <View>
      <Row
        {...row}
        detail={open ? undefined : row.detail}
        aria-expanded={open}
        icon={open ? ChevronUp : ChevronDown}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Stack gap={flush ? 'none' : 'm'} style={!flush && styles.opened}>
          {children}
        </Stack>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    minHeight: 56,
    alignContent: 'center',
    paddingVertical: space.s + 2,
  },
  small: { minHeight: MIN_TARGET, paddingVertical: space.s },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(150) },
  details: { flexDirection: 'row', flexWrap: 'wrap' },
  detail: { flexShrink: 1 },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  pressed: { opacity: 0.6 },
  opened: { paddingBottom: space.l },
}));
