export { handoutAsText } from './asText';
export * from './handout';
