import NetInfo from '@react-native-community/netinfo';
import { useEffect, useState } from 'react';

// By default netinfo pings Google every minute on iOS. Its hooks that take a configuration, and a
// second call here, would turn that back on, so lint allows the library in this file only.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reads `isConnected` only: with the ping off, `isInternetReachable` stays false. */
export function useIsOffline(): boolean {
  const [offline, setOffline] = useState(false);
  useEffect(
    () => NetInfo.addEventListener(({ isConnected }) => setOffline(isConnected === false)),
    [],
  );
  return offline;
}
