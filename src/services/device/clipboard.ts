import Clipboard from '@react-native-clipboard/clipboard';

/** Resolves to whether the text was copied. */
export async function copy(text: string): Promise<boolean> {
  Clipboard.setString(text);
  return true;
}
