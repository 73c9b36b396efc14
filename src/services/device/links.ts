import { Linking } from 'react-native';

/** Resolves to whether the link opened, or to undefined where that cannot be known. */
export const openLink = (url: string): Promise<boolean | undefined> =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );
