import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps whatever is lowest clear of the home bar. A bar, such as the tabs, does that itself. */
export function HomeBarRoom() {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return !isAboveTabs && <View style={{ height: bottom }} />;
}
