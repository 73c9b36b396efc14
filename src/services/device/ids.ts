// The package root also brings in its MD5 and SHA-1.
import { v4 } from 'react-native-uuid/dist/v4';

export const newId = (): string => String(v4());
