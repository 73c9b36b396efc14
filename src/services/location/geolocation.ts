import Geolocation from '@react-native-community/geolocation';

// The system's own provider, not Google Play services.
Geolocation.setRNConfiguration({
  skipPermissionRequests: false,
  authorizationLevel: 'whenInUse',
  locationProvider: 'android',
});

export { Geolocation };
