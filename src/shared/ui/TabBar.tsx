import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type Glyph } from './Icon';
import { memoControl } from './memoControl';
import { TAB_ROLE } from './platform';
import { Tappable } from './Tappable';
import { InBar, Text } from './Text';
import { column, MIN_TARGET, radius, space, themedStyles } from './theme';

type Item = { label: string; icon?: Glyph; selected?: boolean; onPress: () => void };

const BarItem = memoControl(function BarItem({
  label,
  icon,
  selected,
  onPress,
  tab,
}: Item & { tab?: boolean }) {
  const styles = useStyles();
  const tone = tab && !selected ? 'muted' : 'accent';
  return (
    <Tappable
      role={tab ? TAB_ROLE : 'button'}
      aria-label={label.replace('\n', ' ')}
      aria-selected={selected}
      onPress={onPress}
      style={({ pressed }) => [styles.item, tab && styles.tab, pressed && styles.pressed]}
    >
      <View style={[styles.pill, tab && styles.wide, selected && styles.pressed]}>
        {icon && <Icon glyph={icon} tone={tone} />}
      </View>
      <Text preset={tab ? 'captionStrong' : 'barLabel'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
});

/** A row of destinations at the foot of the screen. The library's own has a fixed height. */
export function BottomBar({ items, tabs }: { items: Item[]; tabs?: boolean }) {
  const styles = useStyles();
  return (
    <InBar value>
      <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
        <View role={tabs ? 'tablist' : undefined} style={styles.items}>
          {items.map((item) => (
            <BarItem key={item.label} {...item} tab={tabs} />
          ))}
        </View>
      </View>
    </InBar>
  );
}

type Props = BottomTabBarProps & { icons: Record<string, Glyph> };

export const TabBar = ({ state, descriptors, navigation, icons }: Props) => (
  <BottomBar
    tabs
    items={state.routes.map(({ key, name }, index) => ({
      label: descriptors[key]?.options.title ?? name,
      icon: icons[name],
      selected: index === state.index,
      onPress: () => navigation.navigate(name),
    }))}
  />
);

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  items: { flexDirection: 'row', flexWrap: 'wrap', ...column },
  item: {
    flexGrow: 1,
    minWidth: MIN_TARGET,
    minHeight: 60,
    alignItems: 'center',
    paddingVertical: 6,
  },
  tab: { flexBasis: 0 },
  wide: { paddingHorizontal: space.l },
  pill: { paddingVertical: 3, borderRadius: radius.round },
  label: { textAlign: 'center', paddingHorizontal: 1 },
  pressed: { backgroundColor: colors.accentSoft },
}));
