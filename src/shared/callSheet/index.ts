export { callSheetOf } from './callSheetOf';
