export { choiceKey } from './answers';
export { Disclaimers } from './Disclaimers';
export { EditAnswer, EditRegion } from './EditScreens';
export { HealthRegionPicker } from './HealthRegionPicker';
export { LanguageSwitch } from './LanguageSwitch';
export { OnboardingForm, QuestionStep, RegionStep, WelcomeStep } from './Onboarding';
