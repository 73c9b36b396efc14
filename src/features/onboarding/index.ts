export { EditAnswer, EditRegion } from './EditScreens';
export { OnboardingForm, QuestionStep, RegionStep } from './Onboarding';
export { resumedSteps } from './answers';
export { Welcome } from './Welcome';
