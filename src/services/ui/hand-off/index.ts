export { CopyButton } from './CopyButton';
export { CallButton, EmailButton, LinkButton, MapButton, MapSearchButton } from './HandOff';
