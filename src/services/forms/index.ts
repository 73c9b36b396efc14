export { EditForm, FormScreen, useFormControls } from './FormScreen';
export { changedFields, useValues } from './useValues';
