export { AreaPicker } from './AreaPicker';
export { hasDirectory, loadDirectory, useDirectory, usePlaceCredits } from './directories';
export { createPlacesProvider, type PlacesProvider } from './provider';
