import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { space, themedStyles } from './theme';

type Props = Pick<PressableProps, 'onPress' | 'aria-expanded' | 'role' | 'aria-checked'> & {
  title: string;
  detail?: string;
  /** Stands in place of the chevron. */
  icon?: Glyph | null;
  /** The word for what a tap does, such as "Change". */
  action?: string;
  /** The first row of a list has no line above it. */
  first?: boolean;
};

export function Row({ title, detail, icon = ChevronRight, action, first, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.row, !first && styles.ruled, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text preset="strong">{title}</Text>
        {detail ? (
          <Text preset="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {action ? (
        <Text preset="smallStrong" tone="accent">
          {action}
        </Text>
      ) : (
        icon && <Icon glyph={icon} />
      )}
    </Pressable>
  );
}

type DisclosureProps = Pick<Props, 'title' | 'detail' | 'first'> & { children: ReactNode };

/** A row that opens in place. */
export function Disclosure({ children, ...row }: DisclosureProps) {
  const [open, setOpen] = useState(false);
  const styles = useStyles();
  return (
    <View>
      <Row
        {...row}
        aria-expanded={open}
        icon={open ? ChevronUp : ChevronDown}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Stack gap="m" style={styles.opened}>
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
    paddingVertical: space.m,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  pressed: { opacity: 0.6 },
  opened: { paddingBottom: space.l },
}));
