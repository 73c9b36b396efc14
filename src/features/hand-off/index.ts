export { CopyButton } from './CopyButton';
export { CallButton, LinkButton, MapButton, MapSearchButton } from './HandOff';
export { PlaceCard } from './PlaceCard';
