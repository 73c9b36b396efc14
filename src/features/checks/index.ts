export { CheckScreen } from './CheckScreen';
export { MyChecksScreen } from './MyChecksScreen';
export { RecordScreen } from './RecordScreen';
