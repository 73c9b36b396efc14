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
export { openQuestions } from './openQuestions';
export { CIGARETTES_IN_A_PACK, personFacts } from './personFacts';
export { isFamilyRule, yearsOutside } from './ruleBook';
export { PURPOSES, REASONS, type CheckStatus, type PlanInput } from './status';
