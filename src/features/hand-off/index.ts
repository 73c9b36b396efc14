export { CopyButton } from './CopyButton';
export { CallButton, LinkButton, MapButton } from './HandOff';
export { PlaceCard } from './PlaceCard';
