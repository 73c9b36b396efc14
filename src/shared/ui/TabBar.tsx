import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { column, space, themedStyles } from './theme';

type Props = BottomTabBarProps & { icons: Record<string, Glyph> };

/** The library's own bar has a fixed height, and cuts labels off when the text is large. */
export function TabBar({ state, descriptors, navigation, insets, icons }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'muted';
          const icon = icons[name];
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [
                styles.tab,
                selected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              {icon && <Icon glyph={icon} tone={tone} />}
              <Text preset="smallStrong" tone={tone}>
                {descriptors[key]?.options.title}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    ...column,
  },
  tab: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  pressed: { backgroundColor: colors.accentSoft },
}));
