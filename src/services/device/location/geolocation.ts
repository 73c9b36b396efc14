import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

// The system's own provider, not Google Play services.
Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  locationProvider: 'android',
});

/**
 * On iOS this runs while the person reads the permission prompt. Asking for permission first is no
 * cure: there, `requestAuthorization` calls back only when the permission changes.
 */
export const LIBRARY_TIMEOUT_MS = Platform.OS === 'ios' ? 600_000 : 10_000;

export { Geolocation };
