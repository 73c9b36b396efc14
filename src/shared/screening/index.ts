export {
  ADULT_AGE,
  ageAnswer,
  ageIsStale,
  currentAge,
  dayOfTurning,
  earliestBirthDay,
} from './age';
export { buildPlan } from './buildPlan';
export { intervalsOf } from './dueDate';
export { canDecline, isDeclined, overviewOf, type CheckProgress, type Overview } from './overview';
export {
  allQuestions,
  decidingQuestion,
  evidentQuestions,
  isOffered,
  openDetails,
  type OpenQuestion,
} from './openQuestions';
export { pastTestsOf } from './pastTests';
export { isDated, isFamilyRule, yearsOutside } from './ruleBook';
export { checklistOf, editAnswers } from './riskAnswers';
export { CIGARETTES_IN_A_PACK, smokingConflict, smokingTotals } from './smoking';
export {
  isDue,
  NEEDS,
  PURPOSES,
  REASONS,
  type CheckStatus,
  type Need,
  type PlanInput,
} from './status';
export { awaitsVerdict, matterOf } from './verdict';
