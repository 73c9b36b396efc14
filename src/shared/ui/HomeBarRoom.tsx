import { createContext, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const AboveTabs = createContext(false);

/** Keeps whatever is lowest clear of the home bar. A bar, such as the tabs, does that itself. */
export function HomeBarRoom() {
  const { bottom } = useSafeAreaInsets();
  return !use(AboveTabs) && <View style={{ height: bottom }} />;
}
