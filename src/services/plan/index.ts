export { useCaller, useCallLanguage } from './caller';
export * from './hooks';
export type { CheckView, PlanView } from './planView';
export { save, savePerson, useSaveAwaitsContent } from './save';
export { ScreenView, useView } from './ScreenView';
export { showPerson } from './showPerson';
export { currentPerson, turnTo, useViewModel } from './viewModel';
