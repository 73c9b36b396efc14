export { OtherSourcesScreen } from './OtherSourcesScreen';
export { SourcesScreen } from './SourcesScreen';
