export { EditForm, FormScreen, useFormControls, type Saving } from './FormScreen';
export { changedFields, useValues } from './useValues';
