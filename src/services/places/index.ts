export { hasDirectory, loadDirectory, useDirectory, usePlaceCredits } from './directories';
export { createPlacesProvider } from './provider';
