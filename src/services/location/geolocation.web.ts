// The library's setRNConfiguration throws in a browser.
export { default as Geolocation } from '@react-native-community/geolocation';
