export { NearbyScreen } from './NearbyScreen';
export { PlacesScreen } from './PlacesScreen';
