export { buildPlan } from './buildPlan';
export { ADULT_AGE, ageOn, earliestBirthDay, hasFamilyHistory, ruleAt, rulesFor } from './person';
export { Reason, type CheckStatus } from './status';
