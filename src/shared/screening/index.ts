export { buildPlan } from './buildPlan';
export {
  ADULT_AGE,
  ageOn,
  earliestBirthDay,
  hasFamilyHistory,
  ruleAt,
  rulesFor,
  rulesOfCheck,
} from './person';
export { Reason, type CheckStatus, type Plan, type State } from './status';
