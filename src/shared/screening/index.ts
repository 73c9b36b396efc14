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
export { awaitsFollowUp, groupOf, GROUPS, isUpToDate } from './groups';
export {
  allQuestions,
  decidingQuestion,
  evidentQuestions,
  openDetails,
  type OpenQuestion,
} from './openQuestions';
export { isFamilyRule, yearsOutside } from './ruleBook';
export { CIGARETTES_IN_A_PACK, smokingTotals } from './smoking';
export { PURPOSES, REASONS, type CheckStatus, type PlanInput } from './status';
