export { CheckScreen } from './detail/CheckScreen';
export { ExpectScreen } from './detail/ExpectScreen';
export { HowToScreen } from './detail/HowToScreen';
export { RuleScreen } from './detail/RuleScreen';
export { SymptomsScreen } from './detail/SymptomsScreen';
export { DetailsScreen } from './questions/DetailsScreen';
export { HistoryScreen } from './records/HistoryScreen';
export { RecordScreen } from './records/RecordScreen';
