export * from './hooks';
export type { CheckView, PlanView } from './planView';
export { save, savePerson } from './save';
export { currentPerson, useViewModel } from './viewModel';
