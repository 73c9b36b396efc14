import { Linking } from 'react-native';

/** Resolves to true only when the link is known to have opened. */
export const openLink = (url: string): Promise<boolean> =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
