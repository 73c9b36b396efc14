// The library's setRNConfiguration throws in a browser.
export { default as Geolocation } from '@react-native-community/geolocation';

export const LIBRARY_TIMEOUT_MS = 10_000;
