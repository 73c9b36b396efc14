export { summaryAsText } from './asText';
export type { Entry, Section, Summary } from './document';
export { summaryOf } from './summaryOf';
