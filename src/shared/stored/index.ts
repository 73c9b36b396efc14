export * from './answerChanges';
export * from './changes';
export * from './counts';
export * from './peopleChanges';
export * from './profile';
export {
  cancersIn,
  FAMILY_CANCERS,
  HEALTH_FACTS,
  MAX_AGE,
  type FamilyCancer,
  type HealthFact,
  type Relatives,
} from './profileFacts';
export * from './recordChanges';
export * from './schemas';
export * from './searchChanges';
export * from './verdictChanges';
